import { TestSection } from '@/__tests__/support/test-section';
import { setRequirementArchived } from '@/domain/commands/edit-catalog';
import { setYouthArchived } from '@/domain/commands/edit-roster';
import { recordProgress } from '@/domain/commands/record-progress';
import { setFavorite } from '@/domain/commands/set-favorite';
import { undoSave } from '@/domain/commands/undo';
import { addDaysToDate, toIsoDate } from '@/domain/dates';
import { listOverdueYouth, listReadyYouth } from '@/domain/plan/follow-up';
import { buildGrid, findLargestRank } from '@/domain/plan/grid';
import { countChangedRecords, listYouthPresets } from '@/domain/plan/group-selection';
import { listMostNeeded, listPlanRanks } from '@/domain/plan/requirement-needs';

let section: TestSection;

beforeEach(() => {
  section = new TestSection();
});

const getRank = (name) => section.getView().catalog.rankById.get(section.getRankId(name));
const addYouthTo = (rankName, fields = {}) =>
  section.addYouth({ rankId: section.getRankId(rankName), ...fields });
const record = (youthId, title, state = 'done') =>
  section.save(
    recordProgress({ youthId, requirementId: section.getRequirementId(title) }, { state }),
  );
const listIds = (youth) => youth.map((progress) => progress.youth.id);
const listNeeds = (rank = null) =>
  listMostNeeded(section.getView(), rank).map((need) => [need.requirement.title, need.needCount]);

describe('most needed', () => {
  test('orders by need count, then by catalog order, and omits what no one needs', () => {
    const [first, second] = [section.addYouth(), section.addYouth()];
    addYouthTo('Pathfinder');
    record(first, 'Knots');
    record(first, 'Tent');
    record(second, 'Tent');

    expect(listNeeds()).toEqual([
      ['Fire', 2],
      ['Knots', 1],
      ['Compass', 1],
    ]);
  });

  test('a rank filter also lists the requirements that no one needs', () => {
    record(section.addYouth(), 'Knots');

    expect(listNeeds(getRank('Newcomer'))).toEqual([
      ['Tent', 1],
      ['Fire', 1],
      ['Knots', 0],
    ]);
  });

  test('in-progress and undone records are still needed', () => {
    const youthId = section.addYouth();
    record(youthId, 'Knots', 'in_progress');
    section.save(undoSave(record(youthId, 'Tent')));

    expect(listNeeds()).toEqual([
      ['Knots', 1],
      ['Tent', 1],
      ['Fire', 1],
    ]);
  });

  test('archived youth and requirements do not count', () => {
    section.addYouth();
    section.save(setYouthArchived(section.addYouth(), true));
    section.save(setRequirementArchived(section.getRequirementId('Tent'), true));

    expect(listNeeds()).toEqual([
      ['Knots', 1],
      ['Fire', 1],
    ]);
  });

  test('an archived rank is listed only while an active youth holds it', () => {
    addYouthTo('Pathfinder');
    for (const name of ['Pathfinder', 'Voyager']) {
      const id = section.getRankId(name);
      section.receive([
        { operation: 'merge', collection: 'ranks', id, fields: { archived: true } },
      ]);
    }

    expect(listPlanRanks(section.getView()).map(({ name }) => name)).toEqual([
      'Newcomer',
      'Pathfinder',
    ]);
  });
});

describe('follow-up', () => {
  const listOverdueIds = (dayCount, view = section.getView()) =>
    listIds(listOverdueYouth(view, addDaysToDate(toIsoDate(section.now), dayCount)));

  test('a youth with a complete rank and a next rank is ready', () => {
    const readyId = addYouthTo('Pathfinder');
    record(readyId, 'Compass');
    record(addYouthTo('Voyager'), 'Hike');
    section.addYouth();

    expect(listIds(listReadyYouth(section.getView()))).toEqual([readyId]);
  });

  test('a youth is overdue from the 14th day by default', () => {
    const youthId = section.addYouth();
    record(youthId, 'Knots');

    expect([listOverdueIds(13), listOverdueIds(14)]).toEqual([[], [youthId]]);
  });

  test("the user's reminder interval replaces the default", () => {
    const youthId = section.addYouth();
    record(youthId, 'Knots');
    const view = { ...section.getView(), reminderSetting: { intervalDays: 3 } };

    expect([listOverdueIds(2, view), listOverdueIds(3, view)]).toEqual([[], [youthId]]);
  });

  test('favorites come first, then the longest without a record', () => {
    const [recent, old, never, favorite] = ['A', 'B', 'C', 'D'].map((lastName) =>
      section.addYouth({ lastName }),
    );
    [old, recent, favorite].forEach((youthId) => record(youthId, 'Knots'));
    section.save(setFavorite(favorite, true));

    expect(listOverdueIds(30)).toEqual([favorite, never, old, recent]);
  });

  test('a youth who finished the last rank is never overdue', () => {
    record(addYouthTo('Voyager'), 'Hike');

    expect(listOverdueIds(30)).toEqual([]);
  });
});

describe('grid', () => {
  test('youth of other ranks follow the rank’s own and do not change its counts', () => {
    const otherId = section.addYouth({ lastName: 'Abbas' });
    const ownId = addYouthTo('Pathfinder');
    record(otherId, 'Compass');

    const grid = buildGrid(section.getView(), getRank('Pathfinder'), true);

    expect(listIds(grid.rows)).toEqual([ownId, otherId]);
    expect(grid.columns).toMatchObject([{ youthCount: 1, doneCount: 0, needCount: 1 }]);
  });

  test('the default rank is the one with the most youth', () => {
    ['Newcomer', 'Voyager', 'Voyager'].forEach((name) => addYouthTo(name));

    expect(findLargestRank(section.getView()).name).toBe('Voyager');
  });
});

describe('group selection', () => {
  test('a patrol includes earlier ranks, but not youth who have it done or passed the rank', () => {
    const addOtter = (rankName, lastName) =>
      addYouthTo(rankName, { lastName, patrolName: 'Otters' });
    const [earlierId, currentId] = [addOtter('Newcomer', 'A'), addOtter('Pathfinder', 'B')];
    addOtter('Voyager', 'C');
    record(addOtter('Pathfinder', 'D'), 'Compass');
    section.save(setFavorite(earlierId, true));

    const presets = listYouthPresets(
      section.getView(),
      getRank('Pathfinder'),
      section.getRequirementId('Compass'),
    );

    expect(presets).toMatchObject([
      { label: 'All who need it', ids: [currentId] },
      { label: 'Otters', ids: [earlierId, currentId] },
      { label: 'Favorites', ids: [earlierId] },
    ]);
  });

  test.each([
    [{ state: 'done', note: '' }, 2],
    [{ state: 'in_progress', note: '' }, 1],
    [{ state: 'in_progress', note: 'Good effort' }, 2],
  ])('%j changes %i of a done, a started and a new record', (change, expectedCount) => {
    const youthIds = [section.addYouth(), section.addYouth(), section.addYouth()];
    record(youthIds[0], 'Knots');
    record(youthIds[1], 'Knots', 'in_progress');
    const requirementId = section.getRequirementId('Knots');
    const targets = youthIds.map((youthId) => ({ youthId, requirementId }));
    const date = toIsoDate(section.now);

    expect(countChangedRecords(section.getView(), targets, { ...change, date }, date)).toBe(
      expectedCount,
    );
  });
});
