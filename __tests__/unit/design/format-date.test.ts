const TODAY = '2027-01-11';

/** Loads the formatters as a device with `locale` would. */
function loadFormatters(locale, uses24hourClock = null) {
  jest.doMock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock }] }));
  const { DateTimeFormat } = Intl;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locales, options) => new DateTimeFormat(locales ?? locale, options));
  jest.resetModules();
  const formatters = jest.requireActual('@/utils/format-date');
  spy.mockRestore();
  return formatters;
}

const american = loadFormatters('en-US');
const german = loadFormatters('de-DE');

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-04', 'Jan 4'],
  ['2027-01-12', 'Jan 12'],
  ['2026-12-14', 'Dec 14'],
  ['2026-03-17', 'Mar 17'],
  ['2026-03-16', 'Mar 16, 2026'],
  ['2028-01-04', 'Jan 4, 2028'],
])('the relative date of %s is "%s"', (date, expected) => {
  expect(american.formatRelativeDate(date, TODAY)).toBe(expected);
});

test('December 31 is yesterday on January 1', () => {
  expect(american.formatRelativeDate('2026-12-31', '2027-01-01')).toBe('Yesterday');
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-04', 'Monday, Jan 4'],
  ['2026-12-14', 'Monday, Dec 14'],
  ['2026-01-14', 'January 14, 2026'],
])('the day heading of %s is "%s"', (date, expected) => {
  expect(american.formatDayHeading(date, TODAY)).toBe(expected);
});

test("a long date follows the device's locale", () => {
  expect(german.formatLongDate('2015-03-01')).toBe('1. März 2015');
});

test("a time of day follows the device's clock format", () => {
  expect(american.formatTimeOfDay('21:05')).toMatch(/^9:05\sPM$/);
  expect(german.formatTimeOfDay('21:05')).toBe('21:05');
});

test("the device's 24-hour switch overrides the locale", () => {
  expect(loadFormatters('en-US', true).formatTimeOfDay('21:05')).toBe('21:05');
});

test("an instant is shown in the device's time zone", () => {
  expect(german.formatTime(new Date(2027, 0, 11, 19, 40).getTime())).toBe('19:40');
});
