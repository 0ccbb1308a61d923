import { EMPTY_RECORD } from '@/domain/progress-record';
import { findRecordEdit, previewRecordEdit } from '@/domain/record-draft';

const TODAY = '2027-01-11';
const DONE_BY_A = {
  ...EMPTY_RECORD,
  state: 'done',
  date: '2027-01-04',
  note: 'Tied it twice',
  completedByUserId: 'A',
};

test('a draft that repeats the record is no edit', () => {
  const draft = { state: 'done', date: '2027-01-04', note: 'Tied it twice ' };
  expect(findRecordEdit(DONE_BY_A, draft, 'A')).toBeNull();
});

test('clearing the note is an edit', () => {
  expect(findRecordEdit(DONE_BY_A, { note: '' }, 'B')).toEqual({ note: '' });
});

test("reverting one's own done is not an override", () => {
  expect(findRecordEdit(DONE_BY_A, { state: 'in_progress' }, 'A')).toEqual({
    state: 'in_progress',
  });
});

test("reverting another user's done after seeing it is an override", () => {
  expect(findRecordEdit(DONE_BY_A, { state: 'in_progress', hasSeenOtherDone: true }, 'C')).toEqual({
    state: 'in_progress',
    isCoordinatorOverride: true,
  });
});

test('a done that arrives after the choice of a state stays, and the note is still sent', () => {
  const draft = { state: 'in_progress', hasSeenOtherDone: false, note: 'Slipped' };
  expect(findRecordEdit(DONE_BY_A, draft, 'C')).toEqual({ note: 'Slipped' });
});

test("a new state keeps a chosen date that equals the record's date", () => {
  const draft = { state: 'in_progress', date: '2027-01-04' };
  expect(findRecordEdit(DONE_BY_A, draft, 'A')).toEqual(draft);
});

test('a new state is dated today by default', () => {
  expect(previewRecordEdit(DONE_BY_A, { state: 'in_progress' }, TODAY).date).toBe(TODAY);
});

test("a new note keeps the record's date", () => {
  expect(previewRecordEdit(DONE_BY_A, { note: 'Again' }, TODAY).date).toBe('2027-01-04');
});
