import { TestSection } from '@/__tests__/support/test-section';
import { recordGroupProgress, recordProgress } from '@/domain/commands/record-progress';
import { undoRevision, undoSave } from '@/domain/commands/undo';
import { DAY_MS } from '@/domain/dates';
import { resolveProgressRecord } from '@/domain/progress-record';

let section;
let target;

beforeEach(() => {
  section = new TestSection();
  target = { youthId: section.addYouth(), requirementId: section.getRequirementId('Knots') };
});

const save = (userId, edit) => section.save(recordProgress(target, edit), userId);
const saveOffline = (userId, edit) => section.prepare(recordProgress(target, edit), userId);
const getRecord = () => section.getRecord(target);

describe('saves made offline by different adults', () => {
  test('A marks done; B, later, saves in progress with a note: done by A, with B’s note', () => {
    section.receive(
      saveOffline('A', { state: 'done' }),
      saveOffline('B', { state: 'in_progress', note: 'Needs one more try' }),
    );

    expect(getRecord()).toMatchObject({
      state: 'done',
      completedByUserId: 'A',
      note: 'Needs one more try',
    });
  });

  test('A marks done; C, unaware, saves in progress: done by A', () => {
    section.receive(
      saveOffline('A', { state: 'done' }),
      saveOffline('C', { state: 'in_progress' }),
    );

    expect(getRecord()).toMatchObject({ state: 'done', completedByUserId: 'A' });
  });

  test('A writes a note; B marks done with one tap: done by B, with A’s note', () => {
    section.receive(saveOffline('A', { note: 'Knows three' }), saveOffline('B', { state: 'done' }));

    expect(getRecord()).toMatchObject({
      state: 'done',
      completedByUserId: 'B',
      note: 'Knows three',
    });
  });

  test('A marks done; C marks done; C undoes: done by A', () => {
    const writesOfA = saveOffline('A', { state: 'done' });
    section.save(undoSave(save('C', { state: 'done' })), 'C');
    section.receive(writesOfA);

    expect(getRecord()).toMatchObject({ state: 'done', completedByUserId: 'A' });
  });

  test('A and B each write a note: the later note shows, and the earlier one is history', () => {
    section.receive(saveOffline('A', { note: 'Earlier' }), saveOffline('B', { note: 'Later' }));

    expect(getRecord().note).toBe('Later');
    expect(getRecord().history[1].replacedNoteRevision).toMatchObject({
      authorId: 'A',
      note: 'Earlier',
    });
  });

  test('a blocked revert keeps the date of the completion and names who completed it', () => {
    section.receive(
      saveOffline('A', { state: 'done', date: '2027-01-04' }),
      saveOffline('B', { state: 'in_progress', date: '2027-01-10' }),
    );

    expect(getRecord().date).toBe('2027-01-04');
    expect(getRecord().history[1].blockedByUserId).toBe('A');
  });
});

describe('reverting a done record', () => {
  beforeEach(() => save('A', { state: 'done' }));

  test('is allowed for the leader who completed it', () => {
    save('A', { state: 'not_started' });

    expect(getRecord()).toMatchObject({ state: 'not_started', completedByUserId: null });
  });

  test('is allowed for a coordinator who overrides it', () => {
    save('C', { state: 'in_progress', isCoordinatorOverride: true });

    expect(getRecord().state).toBe('in_progress');
  });

  test('is refused for another leader', () => {
    expect(() => save('B', { state: 'in_progress', isCoordinatorOverride: true })).toThrow(
      'revert_not_allowed',
    );
  });
});

describe('saving', () => {
  test('a new state is dated today by default', () => {
    save('A', { state: 'done' });

    expect(getRecord().date).toBe('2027-01-11');
  });

  test('a revision holds only the changed fields', () => {
    save('A', { state: 'in_progress', date: '2027-01-04' });

    const [write] = save('A', { state: 'in_progress', date: '2027-01-04', note: 'Close' });

    expect(write.fields).toMatchObject({ state: null, date: null, note: 'Close' });
  });

  test('a repeated save writes nothing', () => {
    save('A', { state: 'done' });

    expect(save('A', { state: 'done' })).toEqual([]);
  });

  test('an empty note clears the note', () => {
    save('A', { note: 'Close' });
    save('A', { note: ' ' });

    expect(getRecord().note).toBe('');
  });

  test('a future date is refused', () => {
    expect(() => save('A', { state: 'done', date: '2027-01-12' })).toThrow(
      'today or an earlier date',
    );
  });

  test('a note of 501 characters is refused', () => {
    expect(() => save('A', { note: 'x'.repeat(501) })).toThrow('500 characters or fewer');
  });

  test('a youth member is refused', () => {
    expect(() => save('Y', { state: 'done' })).toThrow('not_leader');
  });

  test('a revision from a clock that is a year ahead does not outrank a later save', () => {
    section.now += 365 * DAY_MS;
    save('A', { note: 'From the wrong clock' });
    section.now -= 365 * DAY_MS;

    save('B', { note: 'Saved afterwards' });

    expect(getRecord().note).toBe('Saved afterwards');
  });

  test('a failed revision does not change the record', () => {
    const [{ id, fields }] = saveOffline('A', { state: 'done' });

    const record = resolveProgressRecord([{ id, ...fields, outboxState: 'failed' }]);

    expect(record).toMatchObject({ state: 'not_started', syncState: 'failed' });
  });
});

describe('undo', () => {
  test('leaves the revision and the undo out of the history', () => {
    section.save(undoSave(save('A', { state: 'done' })), 'A');

    expect(getRecord()).toMatchObject({ state: 'not_started', history: [] });
  });

  test('of another author’s revision is refused', () => {
    const [{ id }] = save('A', { state: 'done' });

    expect(() => section.save(undoRevision(target.youthId, id), 'B')).toThrow('undo_not_allowed');
  });

  test('that names another author’s revision has no effect when it arrives', () => {
    const [undo] = section.prepare(undoSave(save('A', { state: 'done' })), 'A');

    section.receive([{ ...undo, fields: { ...undo.fields, authorId: 'B' } }]);

    expect(getRecord().state).toBe('done');
  });
});

describe('a group save', () => {
  const saveGroup = (targets, note = '') =>
    section.save(recordGroupProgress(targets, { state: 'done', date: '2027-01-11', note }), 'B');

  test('gives its revisions one recordGroupId', () => {
    const [first, second] = saveGroup([target, { ...target, youthId: section.addYouth() }]);

    expect(first.fields.recordGroupId).toEqual(expect.any(String));
    expect(second.fields.recordGroupId).toBe(first.fields.recordGroupId);
  });

  test('keeps the date and author of a done record', () => {
    save('A', { state: 'done', date: '2027-01-04' });

    saveGroup([target], 'At camp');

    expect(getRecord()).toMatchObject({ date: '2027-01-04', completedByUserId: 'A' });
  });

  test('with a blank note keeps each record’s note', () => {
    save('A', { note: 'Knows three' });

    saveGroup([target]);

    expect(getRecord()).toMatchObject({ state: 'done', note: 'Knows three' });
  });
});

test.each([
  ['pending', 'synced'],
  [undefined, 'pending'],
])(
  'a pending undo of a revision whose outboxState is %s leaves the record %s',
  (outboxState, expectedState) => {
    section.save(undoSave(save('A', { state: 'done' })), 'A');
    const revisions = section.getProgress(target.youthId).history.revisions.map((revision) => ({
      ...revision,
      outboxState: revision.undoneId ? 'pending' : outboxState,
    }));

    expect(resolveProgressRecord(revisions).syncState).toBe(expectedState);
  },
);
