import { TestSection } from '@/__tests__/support/test-section';
import { correctRank, promoteYouth } from '@/domain/commands/change-rank';
import { setRankArchived, setRequirementArchived } from '@/domain/commands/edit-catalog';
import { recordProgress } from '@/domain/commands/record-progress';
import { undoSave } from '@/domain/commands/undo';

let section;
let youthId;

beforeEach(() => {
  section = new TestSection();
  youthId = section.addYouth();
});

function setState(state, ...titles) {
  for (const title of titles) {
    const target = { youthId, requirementId: section.getRequirementId(title) };
    section.save(recordProgress(target, { state }), 'A');
  }
}

const getProgress = () => section.getProgress(youthId);
const promoteFrom = (rankName) => promoteYouth(youthId, section.getRankId(rankName));
const correctTo = (rankName) => correctRank(youthId, section.getRankId(rankName));

describe('progress', () => {
  test('is rounded down', () => {
    setState('done', 'Knots', 'Tent');

    expect(getProgress().currentRankProgress.percent).toBe(66);
  });

  test('omits archived requirements', () => {
    setState('done', 'Knots', 'Tent');

    section.save(setRequirementArchived(section.getRequirementId('Knots'), true));

    expect(getProgress().currentRankProgress).toEqual({
      doneCount: 1,
      requirementCount: 2,
      percent: 50,
    });
  });

  test('is null in a rank with no requirements, which allows promotion', () => {
    section = new TestSection({ Visitor: [], Newcomer: ['Knots'] });
    youthId = section.addYouth();

    expect(getProgress()).toMatchObject({
      currentRankProgress: { percent: null },
      canPromote: true,
    });
  });

  test('of 100% in the last rank is finished, with no promotion', () => {
    section.save(correctTo('Voyager'));

    setState('done', 'Hike');

    expect(getProgress()).toMatchObject({ isFinished: true, canPromote: false });
  });
});

test('promotion is refused while a requirement is not done', () => {
  setState('done', 'Knots', 'Tent');

  expect(() => section.save(promoteFrom('Newcomer'), 'A')).toThrow('promotion_not_allowed');
});

test('a correction is refused for a leader', () => {
  expect(() => section.save(correctTo('Voyager'), 'A')).toThrow('not_coordinator');
});

describe('with every requirement of the first rank done', () => {
  beforeEach(() => setState('done', 'Knots', 'Tent', 'Fire'));

  test('A and B each promote; A undoes: promoted once', () => {
    const writesOfB = section.prepare(promoteFrom('Newcomer'), 'B');
    section.save(undoSave(section.save(promoteFrom('Newcomer'), 'A')), 'A');
    section.receive(writesOfB);

    expect(getProgress().currentRank.name).toBe('Pathfinder');
    expect(getProgress().appliedRankChanges).toHaveLength(1);
  });

  test('A promotes from rank 1 to 2; C, afterwards, corrects from rank 1 to 3: rank 3', () => {
    section.receive(
      section.prepare(promoteFrom('Newcomer'), 'A'),
      section.prepare(correctTo('Voyager')),
    );

    expect(getProgress().currentRank.name).toBe('Voyager');
  });

  test('C corrects from rank 1 to 3; A, afterwards, promotes from rank 1 to 2: rank 3', () => {
    section.receive(
      section.prepare(correctTo('Voyager')),
      section.prepare(promoteFrom('Newcomer'), 'A'),
    );

    expect(getProgress().currentRank.name).toBe('Voyager');
  });

  test('a repeated promotion writes nothing, even if the next rank is complete', () => {
    setState('done', 'Compass');
    section.save(promoteFrom('Newcomer'), 'A');

    expect(section.save(promoteFrom('Newcomer'), 'A')).toEqual([]);
  });

  test('a youth who was moved back can be promoted from the same rank again', () => {
    section.save(promoteFrom('Newcomer'), 'A');
    section.save(correctTo('Newcomer'));

    section.save(promoteFrom('Newcomer'), 'A');

    expect(getProgress().currentRank.name).toBe('Pathfinder');
  });

  test('promotion skips an archived rank', () => {
    section.save(setRankArchived(section.getRankId('Pathfinder'), true));

    section.save(promoteFrom('Newcomer'), 'A');

    expect(getProgress().currentRank.name).toBe('Voyager');
  });

  test('work done ahead counts after a promotion', () => {
    setState('done', 'Compass');

    section.save(promoteFrom('Newcomer'), 'A');

    expect(getProgress().currentRankProgress.percent).toBe(100);
  });

  test('reverting a requirement of a passed rank does not demote', () => {
    section.save(promoteFrom('Newcomer'), 'A');

    setState('not_started', 'Knots');

    expect(getProgress().currentRank.name).toBe('Pathfinder');
  });

  test('undoing a promotion is refused after a later rank change', () => {
    const writes = section.save(promoteFrom('Newcomer'), 'A');
    section.save(correctTo('Voyager'));

    expect(() => section.save(undoSave(writes), 'A')).toThrow('undo_not_allowed');
  });
});
