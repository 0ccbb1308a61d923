import { DAY_MS } from '@/domain/dates';
import { createDevicePlan } from '@/domain/reminders/device-plan';
import { createDefaultReminderSetting } from '@/domain/reminders/reminder-setting';

const NOON = Date.parse('2027-01-11T12:00Z');

function buildState(sectionId, { setting = {}, ...fields } = {}) {
  return {
    sectionName: 'Otter Pack',
    membership: { sectionId, role: 'leader', status: 'active', joinedAt: 0 },
    setting: { ...createDefaultReminderSetting('UTC'), ...setting },
    zone: { getUtcOffsetMs: () => 0 },
    lastRecordAt: NOON,
    lastNotifiedDate: null,
    ...fields,
  };
}

test.each([1, 2, 7, 50])('%i sections schedule at most 60 reminders', (sectionCount) => {
  const states = Array.from({ length: sectionCount }, (_, index) => buildState(`${index}`));

  expect(createDevicePlan(states, NOON).futureReminders.length).toBeLessThanOrEqual(60);
});

test('an overdue section does not displace the first reminder of another', () => {
  const overdueState = buildState('troop', { lastRecordAt: NOON - 30 * DAY_MS });
  const currentState = buildState('pack', { setting: { intervalDays: 60 } });

  const { futureReminders } = createDevicePlan([overdueState, currentState], NOON);

  expect(futureReminders).toContainEqual(
    expect.objectContaining({ sectionId: 'pack', remindAt: NOON + 60 * DAY_MS }),
  );
});

test('a section with reminders off uses none of the limit', () => {
  const states = [buildState('troop'), buildState('pack', { setting: { enabled: false } })];

  expect(createDevicePlan(states, NOON).futureReminders).toHaveLength(60);
});

test('an undelivered reminder is not retained after a record', () => {
  const state = buildState('troop', { lastNotifiedDate: '2027-01-11' });

  expect(createDevicePlan([state], NOON).retainedIds).toEqual([]);
});
