import { TestSection } from '@/__tests__/support/test-section';
import { recordProgress } from '@/domain/commands/record-progress';
import { formatRecordNote } from '@/domain/record-note';

let section;
let target;

beforeEach(() => {
  section = new TestSection();
  target = { youthId: section.addYouth(), requirementId: section.getRequirementId('Knots') };
});

const save = (userId, edit) => section.save(recordProgress(target, edit), userId);
const formatNote = (userId) => formatRecordNote(section.getView(userId), section.getRecord(target));

test('a note by the user who completed the record has no name', () => {
  save('A', { state: 'done', note: 'Neat' });

  expect(formatNote('C')).toBe('“Neat”');
});

test('a note by another user names its author', () => {
  save('A', { state: 'done' });
  save('B', { note: 'Slipped' });

  expect(formatNote('A')).toBe('Member B: “Slipped”');
});

test('a note on an open record names its author to other users only', () => {
  save('B', { note: 'Slipped' });

  expect([formatNote('A'), formatNote('B')]).toEqual(['Member B: “Slipped”', '“Slipped”']);
});

test('a removed note is empty', () => {
  save('B', { note: 'Slipped' });
  save('B', { note: '' });

  expect(formatNote('A')).toBe('');
});
