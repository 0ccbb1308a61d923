import { TestSection } from '@/__tests__/support/test-section';
import { correctRank } from '@/domain/commands/change-rank';
import { renameRank, setRequirementArchived } from '@/domain/commands/edit-catalog';
import { setYouthArchived } from '@/domain/commands/edit-roster';
import { recordGroupProgress, recordProgress } from '@/domain/commands/record-progress';
import { setFavorite } from '@/domain/commands/set-favorite';
import { undoSave } from '@/domain/commands/undo';
import { canRetryEntries, describeNotSentItem, listNotSentItems } from '@/domain/feed/not-sent';

const section = new TestSection();
const youthId = section.addYouth();
const requirementId = section.getRequirementId('Knots');
const groupTargets = [youthId, section.addYouth()].map((id) => ({ youthId: id, requirementId }));

const COMMANDS = {
  record: recordProgress({ youthId, requirementId }, { state: 'done' }),
  override: recordProgress(
    { youthId, requirementId },
    { state: 'in_progress', isCoordinatorOverride: true },
  ),
  group: recordGroupProgress(groupTargets, { state: 'done', date: '2027-01-11', note: '' }),
  correction: correctRank(youthId, section.getRankId('Voyager')),
  youth: setYouthArchived(youthId, true),
  rank: renameRank(section.getRankId('Voyager'), 'Explorer'),
  requirement: setRequirementArchived(requirementId, true),
  favorite: setFavorite(youthId, true),
};

const createEntries = (writes, state = 'failed') =>
  writes.map((write, sequence) => ({ sequence, state, write }));
const listDescriptions = (writes, view) =>
  listNotSentItems(createEntries(writes)).map((item) => describeNotSentItem(item, view));

test.each([
  ['record', 'Amara Diallo finished Knots'],
  ['group', '2 youth finished Knots'],
  ['correction', 'Amara Diallo was moved to Voyager'],
  ['youth', 'Change to a youth: Amara Diallo'],
  ['rank', 'Change to a rank: Explorer'],
  ['requirement', 'Change to a requirement: Knots'],
  ['favorite', 'New favorite: Amara Diallo'],
])('a failed %s save is one item: %s', (name, expected) => {
  expect(listDescriptions(section.prepare(COMMANDS[name]), section.getView())).toEqual([expected]);
});

test('no item names a youth once the user has left the section', () => {
  const writes = [
    ...section.writes,
    ...Object.values(COMMANDS).flatMap((command) => section.prepare(command)),
  ];

  expect(listDescriptions(writes, null).join()).not.toMatch(/Amara|Diallo/);
});

test('a pending entry is not listed', () => {
  expect(listNotSentItems(createEntries(section.prepare(COMMANDS.record), 'pending'))).toEqual([]);
});

test('a failed undo is in the item of the entry that it undoes', () => {
  const ownSection = new TestSection();
  const target = {
    youthId: ownSection.addYouth(),
    requirementId: ownSection.getRequirementId('Tent'),
  };
  const writes = ownSection.save(recordProgress(target, { state: 'done' }));
  const undoWrites = ownSection.save(undoSave(writes));

  expect(listDescriptions([...writes, ...undoWrites], ownSection.getView())).toEqual([
    'Amara Diallo finished Tent (undone)',
  ]);
});

test.each([
  ['record', ['coordinator', 'leader']],
  ['favorite', ['coordinator', 'leader']],
  ['override', ['coordinator']],
  ['correction', ['coordinator']],
  ['youth', ['coordinator']],
  ['rank', ['coordinator']],
])('a failed %s save can be retried by %j only', (name, expectedRoles) => {
  const entries = createEntries(section.prepare(COMMANDS[name]));
  const roles = ['coordinator', 'leader', 'youth', undefined];

  expect(roles.filter((role) => canRetryEntries(entries, role))).toEqual(expectedRoles);
});
