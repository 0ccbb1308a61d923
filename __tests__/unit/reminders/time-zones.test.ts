import { DEVICE_TIME_ZONE, toLocalTime } from '@/domain/reminders/local-time';
import { findTimeZone } from '@/functions/src/reminders/named-time-zone';

afterEach(() => jest.restoreAllMocks());

test('the device zone converts the sign of getTimezoneOffset', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);

  expect(toLocalTime(Date.parse('2027-01-11T02:00Z'), DEVICE_TIME_ZONE)).toEqual({
    date: '2027-01-10',
    timeOfDay: '21:00',
  });
});

test('an unknown zone name is not found', () => {
  expect(findTimeZone('Mars/Olympus_Mons')).toBeNull();
});
