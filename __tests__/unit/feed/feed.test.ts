import * as fc from 'fast-check';

import { TestSection } from '@/__tests__/support/test-section';
import { correctRank, promoteYouth } from '@/domain/commands/change-rank';
import { setRequirementArchived } from '@/domain/commands/edit-catalog';
import { setYouthArchived } from '@/domain/commands/edit-roster';
import { recordGroupProgress, recordProgress } from '@/domain/commands/record-progress';
import { undoSave } from '@/domain/commands/undo';
import { DAY_MS, toIsoDate } from '@/domain/dates';
import { buildFeed, groupFeedByDay } from '@/domain/feed/feed';
import { findBackDate } from '@/domain/feed/feed-item';
import { NewestKeys } from '@/domain/feed/newest-keys';
import {
  describeFeedItem,
  describeRevertPermission,
  explainBlockedRevert,
  formatSentence,
} from '@/domain/feed/sentences';
import { listYouthChoices, MAX_YOUTH_CHOICES } from '@/domain/feed/youth-choices';

let section: TestSection;
let amaraId: string;
let theoId: string;

beforeEach(() => {
  section = new TestSection();
  amaraId = section.addYouth();
  theoId = section.addYouth({ firstName: 'Theo', lastName: 'Brandt' });
});

const getTarget = (youthId, title) => ({ youthId, requirementId: section.getRequirementId(title) });
const record = (youthId, title, edit = { state: 'done' }) =>
  recordProgress(getTarget(youthId, title), edit);
const recordGroup = (targets) =>
  recordGroupProgress(targets, { state: 'done', date: toIsoDate(section.now), note: '' });
const recordKnotsForBoth = () =>
  recordGroup([getTarget(amaraId, 'Knots'), getTarget(theoId, 'Knots')]);
const setFields = (write, fields) => ({ ...write, fields: { ...write.fields, ...fields } });
const listItems = () => buildFeed(section.getView()).items;

function listSentences(filter = {}, itemCount = undefined) {
  const view = section.getView();
  return buildFeed(view, filter, itemCount).items.map((item) =>
    formatSentence(describeFeedItem(item, view.catalog)),
  );
}

test('each kind of save has its own sentence, newest first', () => {
  section.save(record(amaraId, 'Knots', { state: 'in_progress' }));
  section.save(record(amaraId, 'Knots', { note: 'Nearly' }));
  section.save(record(amaraId, 'Knots', { note: '' }));
  section.save(record(amaraId, 'Knots', { date: '2027-01-04' }));
  section.save(record(amaraId, 'Knots', { state: 'not_started' }));
  section.save(recordKnotsForBoth());
  section.save(recordGroup([getTarget(theoId, 'Tent'), getTarget(theoId, 'Fire')]));
  section.save(promoteYouth(theoId, section.getRankId('Newcomer')));
  section.save(correctRank(amaraId, section.getRankId('Voyager')));

  expect(listSentences()).toEqual([
    'Amara Diallo was moved to Voyager',
    'Theo Brandt moved up to Pathfinder',
    'Theo Brandt finished 2 requirements',
    '2 youth finished Knots',
    'Amara Diallo went back to not started on Knots',
    'Amara Diallo – date changed for Knots',
    'Amara Diallo – note removed from Knots',
    'Amara Diallo – note added to Knots',
    'Amara Diallo started Knots',
  ]);
});

test('a record from a clock that runs ahead is ordered by its server time', () => {
  const [write] = section.prepare(record(amaraId, 'Knots'));
  section.receive([setFields(write, { updatedAt: section.now + DAY_MS, syncedAt: section.now })]);
  section.save(record(theoId, 'Tent'));

  expect(listSentences()).toEqual(['Theo Brandt finished Tent', 'Amara Diallo finished Knots']);
});

test('a group is whole on a page that ends between the times of its revisions', () => {
  const [first, second] = section.prepare(recordKnotsForBoth());
  section.save(record(amaraId, 'Tent'));
  section.receive([first, setFields(second, { updatedAt: section.now + 1 })]);

  expect(listSentences({}, 1)).toEqual(['2 youth finished Knots']);
});

test('a group includes a youth whose own entries are all older than the page', () => {
  const [first, second] = section.prepare(recordKnotsForBoth());
  section.save(record(theoId, 'Tent'));
  section.save(record(theoId, 'Fire'));
  section.receive([first, setFields(second, { updatedAt: section.now + 1 })]);

  expect(listSentences({}, 1)).toEqual(['2 youth finished Knots']);
});

test("a failed record that is a youth's only entry is on the first page", () => {
  ['Knots', 'Tent', 'Fire', 'Compass'].forEach((title) => section.save(record(theoId, title)));
  const [write] = section.prepare(record(amaraId, 'Knots'));
  section.receive([setFields(write, { outboxState: 'failed' })]);

  expect(listSentences({}, 1)).toEqual(['Amara Diallo finished Knots']);
});

test('hasMore is set only while an item is beyond the page', () => {
  section.save(recordKnotsForBoth());
  section.save(record(amaraId, 'Tent'));

  expect([1, 2].map((count) => buildFeed(section.getView(), {}, count).hasMore)).toEqual([
    true,
    false,
  ]);
});

test('NewestKeys selects the same keys as a full sort', () => {
  const entries = fc.array(fc.tuple(fc.nat(30).map(String), fc.nat(20)), { size: 'large' });
  fc.assert(
    fc.property(entries, fc.integer({ min: 1, max: 10 }), (keyTimes, limit) => {
      const newestKeys = new NewestKeys(limit);
      keyTimes.forEach(([key, time]) => newestKeys.add(key, time));
      const sortedKeys = keyTimes
        .toSorted((left, right) => right[1] - left[1] || (left[0] < right[0] ? -1 : 1))
        .map(([key]) => key);

      expect(newestKeys.listEntries().map(([key]) => key)).toEqual(
        [...new Set(sortedKeys)].slice(0, limit),
      );
    }),
    { seed: 1 },
  );
});

test('an undone save is omitted with its undo', () => {
  section.save(undoSave(section.save(recordKnotsForBoth())));

  expect(listItems()).toEqual([]);
});

test('a duplicate promotion is omitted', () => {
  const rankId = section.getRankId('Pathfinder');
  const youthId = section.addYouth({ rankId });
  section.save(record(youthId, 'Compass'));
  section.receive(
    ...['A', 'B'].map((userId) => section.prepare(promoteYouth(youthId, rankId), userId)),
  );

  expect(listItems()).toMatchObject([{ type: 'rank_change', authorId: 'A' }, { type: 'record' }]);
});

test('a failed rank change is listed', () => {
  const [write] = section.prepare(correctRank(amaraId, section.getRankId('Voyager')));
  section.receive([setFields(write, { outboxState: 'failed' })]);

  expect(listItems()).toMatchObject([{ type: 'rank_change', syncState: 'failed' }]);
});

test('a group is failed if any of its revisions is', () => {
  const [first, second] = section.prepare(recordKnotsForBoth());
  section.receive([
    setFields(first, { outboxState: 'pending' }),
    setFields(second, { outboxState: 'failed' }),
  ]);

  expect(listItems()).toMatchObject([{ type: 'group', syncState: 'failed' }]);
});

test('archived youth and requirements are still named', () => {
  section.save(record(amaraId, 'Knots'));
  section.save(setYouthArchived(amaraId, true));
  section.save(setRequirementArchived(section.getRequirementId('Knots'), true));

  expect(listSentences()).toEqual(['Amara Diallo finished Knots']);
});

test("the youth filter shows only that youth's part of a group", () => {
  section.save(recordKnotsForBoth());
  section.save(record(amaraId, 'Tent'));

  expect(listSentences({ youthId: theoId })).toEqual(['Theo Brandt finished Knots']);
});

test('the author filter omits the records of other authors', () => {
  section.save(record(amaraId, 'Knots'), 'A');
  section.save(record(amaraId, 'Tent'), 'B');

  expect(listSentences({ authorId: 'A' })).toEqual(['Amara Diallo finished Knots']);
});

test('a blocked revert says who had completed the record', () => {
  const done = section.prepare(record(amaraId, 'Knots'), 'A');
  section.receive(done, section.prepare(record(amaraId, 'Knots', { state: 'in_progress' }), 'B'));

  expect(listSentences()[0]).toBe('Amara Diallo had already finished Knots');
  expect(explainBlockedRevert(listItems()[0], section.getView('B'))).toBe(
    'Not changed to in progress. Member A had already marked it done. Only they or the coordinator can change it back.',
  );
});

test.each([
  ['A', 'A', 'You can change it back.'],
  ['A', 'C', 'You can change it back.'],
  ['C', 'B', 'Only the coordinator can change it back.'],
  ['deleted', 'B', 'Only the coordinator can change it back.'],
])('of a record completed by %s, user %s reads %j', (completerId, userId, expectedText) => {
  expect(describeRevertPermission(section.getView(userId), completerId)).toBe(expectedText);
});

describe('the youth choices of the filter', () => {
  test('a roster of 400 is limited to MAX_YOUTH_CHOICES rows', () => {
    const allYouth = Array(400).fill(section.getProgress(amaraId));

    const { choices, omittedCount } = listYouthChoices(allYouth, '');

    expect([choices.length, omittedCount]).toEqual([MAX_YOUTH_CHOICES, 400 - MAX_YOUTH_CHOICES]);
  });

  test('a query finds a youth beyond the limit, ignoring case and accents', () => {
    const theo = section.getProgress(theoId);
    const allYouth = [...Array(399).fill(section.getProgress(amaraId)), theo];

    expect(listYouthChoices(allYouth, 'THÉO ')).toEqual({ choices: [theo], omittedCount: 0 });
  });
});

test('a back-dated record is under the day that it was recorded, with its own date', () => {
  section.save(record(amaraId, 'Knots', { state: 'done', date: '2027-01-04' }));
  section.now += DAY_MS;
  section.save(record(amaraId, 'Tent'));

  const days = groupFeedByDay(listItems());

  expect(days.map(({ date, items }) => [date, items.map(findBackDate)])).toEqual([
    ['2027-01-12', [null]],
    ['2027-01-11', ['2027-01-04']],
  ]);
});
