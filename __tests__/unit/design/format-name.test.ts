import { getInitials, joinDetails } from '@/utils/format-name';

test.each([
  ['Amara Diallo', 'AD'],
  ['  anna van der Berg ', 'AB'],
  ['Sam', 'S'],
  ['E\u0301mile Roy', 'E\u0301R'],
  ['𠮷田 明', '𠮷明'],
  ['Олег Петров', 'ОП'],
  ['"Jo" (Akela) 🐺', 'JA'],
  ['🐺', '?'],
  ['', '?'],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('joined details omit absent parts', () => {
  expect(joinDetails(['12 yrs', '', null, false, 'Today'])).toBe('12 yrs · Today');
});
