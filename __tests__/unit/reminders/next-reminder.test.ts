import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/dates';
import {
  computeNextReminderAt,
  createReminder,
  getReminderId,
  listUpcomingReminders,
} from '@/domain/reminders/next-reminder';
import { isInQuietHours } from '@/domain/reminders/quiet-hours';
import { createDefaultReminderSetting } from '@/domain/reminders/reminder-setting';
import { findTimeZone } from '@/functions/src/reminders/named-time-zone';

const parseTime = Date.parse;
const NOW = parseTime('2027-01-11T12:00Z');

function buildState({ setting = {}, membership = {}, timeZone = 'UTC', ...fields } = {}) {
  return {
    sectionName: 'Otter Pack',
    membership: {
      sectionId: 'otters',
      role: 'leader',
      status: 'active',
      joinedAt: 0,
      ...membership,
    },
    setting: { ...createDefaultReminderSetting(timeZone), intervalDays: 1, ...setting },
    zone: findTimeZone(timeZone),
    lastRecordAt: NOW - 25 * HOUR_MS,
    lastNotifiedDate: null,
    ...fields,
  };
}

/** Returns the reminder time of a leader who becomes overdue at `overdueAt`. */
function computeTimeWhenOverdueAt(overdueAt, fields) {
  const lastRecordAt = parseTime(overdueAt) - DAY_MS;
  return computeNextReminderAt(buildState({ lastRecordAt, ...fields }), lastRecordAt);
}

describe('computeNextReminderAt', () => {
  test.each(['leader', 'coordinator'])('an overdue %s is due now', (role) => {
    expect(computeNextReminderAt(buildState({ membership: { role } }), NOW)).toBe(NOW);
  });

  test('the reminder falls due one interval after the last record', () => {
    const state = buildState({ lastRecordAt: NOW, setting: { intervalDays: 14 } });

    expect(computeNextReminderAt(state, NOW)).toBe(NOW + 14 * DAY_MS);
  });

  test.each([
    ['never recorded', null],
    ['last recorded before rejoining', NOW - 400 * DAY_MS],
  ])('a leader who %s counts from joinedAt', (_, lastRecordAt) => {
    const state = buildState({ lastRecordAt, membership: { joinedAt: NOW - HOUR_MS } });

    expect(computeNextReminderAt(state, NOW)).toBe(NOW + 23 * HOUR_MS);
  });

  test.each([
    ['a youth', { membership: { role: 'youth' } }],
    ['a removed member', { membership: { status: 'removed' } }],
    ['a leader who turned reminders off', { setting: { enabled: false } }],
  ])('%s is never reminded', (_, fields) => {
    expect(computeNextReminderAt(buildState(fields), NOW)).toBeNull();
  });

  test.each([
    ['21:00', '08:00'],
    ['01:00', '08:00'],
    ['08:00', '08:00'],
  ])('with quiet hours %s to %s, the next day reminds at their end', (quietStart, quietEnd) => {
    const state = buildState({ lastNotifiedDate: '2027-01-11', setting: { quietStart, quietEnd } });

    expect(computeNextReminderAt(state, NOW)).toBe(parseTime('2027-01-12T08:00Z'));
  });
});

describe('quiet hours', () => {
  test.each([
    ['2027-01-11T20:00Z', '2027-01-11T20:00Z'],
    ['2027-01-11T21:00Z', '2027-01-12T08:00Z'],
    ['2027-01-11T23:59Z', '2027-01-12T08:00Z'],
    ['2027-01-12T00:00Z', '2027-01-12T08:00Z'],
    ['2027-01-12T07:59Z', '2027-01-12T08:00Z'],
    ['2027-01-12T08:00Z', '2027-01-12T08:00Z'],
  ])('across midnight, overdue at %s reminds at %s', (overdueAt, expectedTime) => {
    expect(computeTimeWhenOverdueAt(overdueAt)).toBe(parseTime(expectedTime));
  });

  test('within one day, they defer a reminder to their end', () => {
    const setting = { quietStart: '09:00', quietEnd: '17:00' };

    const time = computeTimeWhenOverdueAt('2027-01-11T12:00Z', { setting });

    expect(time).toBe(parseTime('2027-01-11T17:00Z'));
  });

  test('equal start and end mean no quiet hours', () => {
    const setting = { quietStart: '08:00', quietEnd: '08:00' };

    const time = computeTimeWhenOverdueAt('2027-01-11T07:30Z', { setting });

    expect(time).toBe(parseTime('2027-01-11T07:30Z'));
  });

  test('nothing is scheduled ahead for the hour before them', () => {
    expect(computeTimeWhenOverdueAt('2027-01-11T20:01Z')).toBe(parseTime('2027-01-12T08:00Z'));
  });

  test('a reminder that is already due is delivered in the hour before them', () => {
    const now = parseTime('2027-01-11T20:45Z');

    expect(computeNextReminderAt(buildState(), now)).toBe(now);
  });

  test('a reminder still arrives if they leave less than an hour free', () => {
    const setting = { quietStart: '08:30', quietEnd: '08:00' };

    const time = computeTimeWhenOverdueAt('2027-01-11T12:00Z', { setting });

    expect(time).toBe(parseTime('2027-01-12T08:00Z'));
  });
});

describe('time zones', () => {
  test.each([
    ['Pacific/Pago_Pago', '-11:00'],
    ['America/St_Johns', '-03:30'],
    ['Europe/London', '+00:00'],
    ['Asia/Kathmandu', '+05:45'],
    ['Pacific/Tongatapu', '+13:00'],
  ])('%s (UTC%s) uses its own morning and date', (timeZone, offset) => {
    const now = parseTime(`2027-01-20T23:00${offset}`);

    const [reminder] = listUpcomingReminders(buildState({ timeZone }), now, 1);

    expect(reminder).toMatchObject({
      remindAt: parseTime(`2027-01-21T08:00${offset}`),
      localDate: '2027-01-21',
    });
  });

  test.each([
    ['08:00', '2027-03-13T22:00-05:00', '2027-03-14T08:00-04:00'],
    ['08:00', '2027-11-06T22:00-04:00', '2027-11-07T08:00-05:00'],
    ['02:30', '2027-03-13T22:00-05:00', '2027-03-14T03:30-04:00'],
    ['01:30', '2027-11-07T01:10-05:00', '2027-11-07T01:30-05:00'],
  ])(
    'over a daylight-saving change with quiet hours until %s, overdue at %s reminds at %s',
    (quietEnd, overdueAt, expectedTime) => {
      const fields = { timeZone: 'America/Toronto', setting: { quietEnd } };

      expect(computeTimeWhenOverdueAt(overdueAt, fields)).toBe(parseTime(expectedTime));
    },
  );
});

describe('createReminder', () => {
  test.each([
    [47, "You haven't recorded progress for Otter Pack in 1 day."],
    [48, "You haven't recorded progress for Otter Pack in 2 days."],
  ])('after %i hours the text is: %s', (hourCount, expectedBody) => {
    const state = buildState({ lastRecordAt: NOW - hourCount * HOUR_MS });

    expect(createReminder(state, NOW).body).toBe(expectedBody);
  });

  test('the id joins the section and the local date', () => {
    const state = buildState({ timeZone: 'Pacific/Tongatapu' });

    expect(getReminderId(createReminder(state, NOW))).toBe('otters_2027-01-12');
  });
});

describe('listUpcomingReminders', () => {
  test('lists one reminder a day, each with the day count at its own time', () => {
    const reminders = listUpcomingReminders(buildState({ lastRecordAt: NOW }), NOW, 3);

    expect(reminders.map(({ remindAt, body }) => [remindAt, body])).toEqual([
      [parseTime('2027-01-12T12:00Z'), expect.stringContaining('in 1 day.')],
      [parseTime('2027-01-13T08:00Z'), expect.stringContaining('in 1 day.')],
      [parseTime('2027-01-14T08:00Z'), expect.stringContaining('in 2 days.')],
    ]);
  });

  test('lists nothing when reminders are off', () => {
    expect(listUpcomingReminders(buildState({ setting: { enabled: false } }), NOW, 3)).toEqual([]);
  });

  test('never lists a reminder early, in quiet hours or twice for a date', () => {
    const timeOfDay = fc
      .integer({ min: 0, max: 47 })
      .map((index) => new Date(index * 30 * MINUTE_MS).toISOString().slice(11, 16));
    const scenario = fc.record({
      timeZone: fc.constantFrom('America/Toronto', 'America/Havana', 'Australia/Lord_Howe'),
      setting: fc.record({ quietStart: timeOfDay, quietEnd: timeOfDay }),
      // Each of these dates is within days of a daylight-saving change in one of the zones.
      startDate: fc.constantFrom('2027-03-11', '2027-04-01', '2027-09-30', '2027-11-04'),
      minuteCount: fc.nat(24 * 60),
    });

    fc.assert(
      fc.property(scenario, ({ timeZone, setting, startDate, minuteCount }) => {
        const now = parseTime(startDate) + minuteCount * MINUTE_MS;
        const state = buildState({ timeZone, setting, lastRecordAt: now });

        const reminders = listUpcomingReminders(state, now, 5);

        expect(new Set(reminders.map(getReminderId)).size).toBe(5);
        for (const { remindAt } of reminders) {
          expect(remindAt).toBeGreaterThanOrEqual(now + DAY_MS);
          expect(isInQuietHours(remindAt, setting, state.zone)).toBe(false);
        }
      }),
      { seed: 9, numRuns: 300 },
    );
  });
});
