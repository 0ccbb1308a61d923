import { TestSection } from '@/__tests__/support/test-section';
import { listActiveRequirements } from '@/domain/catalog';
import {
  addRanks,
  addRequirements,
  moveRank,
  moveRequirement,
  renameRank,
  setRankArchived,
} from '@/domain/commands/edit-catalog';

let section;

beforeEach(() => {
  section = new TestSection();
});

const listRankNames = () => section.getView().catalog.activeRanks.map(({ name }) => name);
const listNewcomerTitles = () =>
  listActiveRequirements(section.getView().catalog, section.getRankId('Newcomer')).map(
    ({ title }) => title,
  );

test('a new requirement goes to the end of its rank', () => {
  section.save(addRequirements(section.getRankId('Newcomer'), ['Cook']));

  expect(listNewcomerTitles()).toEqual(['Knots', 'Tent', 'Fire', 'Cook']);
});

test('a move writes only the two requirements that change places', () => {
  const writes = section.save(moveRequirement(section.getRequirementId('Fire'), 'up'));

  expect(listNewcomerTitles()).toEqual(['Knots', 'Fire', 'Tent']);
  expect(writes).toHaveLength(2);
});

test('moving the first rank up writes nothing', () => {
  expect(section.save(moveRank(section.getRankId('Newcomer'), 'up'))).toEqual([]);
});

test('a move passes over an archived rank', () => {
  section.save(setRankArchived(section.getRankId('Pathfinder'), true));

  section.save(moveRank(section.getRankId('Voyager'), 'up'));

  expect(listRankNames()).toEqual(['Voyager', 'Newcomer']);
});

test('ranks that two devices gave the same order can change places', () => {
  const addRank = (name) => section.prepare(addRanks([{ name, requirementTitles: [] }]));
  section.receive(addRank('Summit'), addRank('Ranger'));
  const [fourthName, fifthName] = listRankNames().slice(3);

  section.save(moveRank(section.getRankId(fifthName), 'up'));

  expect(listRankNames().slice(3)).toEqual([fifthName, fourthName]);
});

test('archiving a rank that an active youth holds is refused', () => {
  section.addYouth();

  expect(() => section.save(setRankArchived(section.getRankId('Newcomer'), true))).toThrow(
    'rank_in_use',
  );
});

test('a leader cannot edit the catalog', () => {
  expect(() => section.save(renameRank(section.getRankId('Newcomer'), 'Cub'), 'A')).toThrow(
    'not_coordinator',
  );
});

test('a rank is not restored while another rank has its name', () => {
  const rankId = section.getRankId('Voyager');
  section.save(setRankArchived(rankId, true));
  section.save(renameRank(section.getRankId('Pathfinder'), 'VOYAGER'));

  expect(() => section.save(setRankArchived(rankId, false))).toThrow('rank_name_taken');
});
