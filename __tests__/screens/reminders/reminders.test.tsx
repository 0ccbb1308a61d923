import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createReminderDevice,
  createReminderTroop,
  NOON,
} from '@/__tests__/support/reminder-device';
import { confirmPicker, pressButton, renderApp } from '@/__tests__/support/render-app';
import { createTestTroop, setUpEmulatorTests } from '@/__tests__/support/test-troop';
import { recordProgress } from '@/domain/commands/record-progress';
import { DAY_MS } from '@/domain/dates';

const admin = setUpEmulatorTests();

const PROMPT_TITLE = 'Want a nudge if you forget?';

async function renderYouthList({ permission = 'granted', setting = {}, troop = null } = {}) {
  const { leader, sectionId, target } = troop ?? (await createReminderTroop(admin, { setting }));
  const { device, notifier } = await createReminderDevice(leader, { permission });
  device.services.preferences.update({ lastSectionId: sectionId });
  renderApp(device);
  await screen.findByRole('button', { name: /^Amara Diallo/ });
  const readSetting = () => admin.readDocument(`users/${leader.id}/reminderSettings/${sectionId}`);
  return { device, notifier, leader, sectionId, target, readSetting };
}

async function renderReminderSettings(options = {}) {
  const context = await renderYouthList(options);
  await pressButton(/^Settings/);
  await pressButton(/without a record|^Off$/);
  await screen.findByText('Next reminder');
  return context;
}

describe('the reminder settings', () => {
  test('a new interval moves the next reminder', async () => {
    await renderReminderSettings({ setting: { intervalDays: 2 } });

    await pressButton('One day fewer');

    expect(await screen.findByText(/^Tomorrow at\s12:00/)).toBeOnTheScreen();
  });

  test.each([
    [1, 'One day fewer'],
    [60, 'One day more'],
  ])('at an interval of %i, "%s" is disabled', async (intervalDays, name) => {
    await renderReminderSettings({ setting: { intervalDays } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('new quiet hours reach the server', async () => {
    const { readSetting } = await renderReminderSettings();

    await pressButton('From');
    await confirmPicker('19:30');

    await waitFor(async () =>
      expect(await readSetting()).toMatchObject({ quietStart: '19:30', quietEnd: '08:00' }),
    );
  });

  test('switching reminders on asks for the permission', async () => {
    const { notifier } = await renderReminderSettings({
      permission: 'undetermined',
      setting: { enabled: false },
    });

    fireEvent(screen.getByLabelText('Remind me to follow up'), 'valueChange', true);

    await waitFor(() => expect(notifier.promptCount).toBe(1));
    expect(await screen.findByText('Quiet hours')).toBeOnTheScreen();
  });

  test('a leader who is removed meanwhile is told so', async () => {
    const { leader, sectionId } = await renderReminderSettings();

    await admin.addMembership(sectionId, leader, { status: 'removed' });

    expect(await screen.findByText('You no longer lead this section')).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  test('a new leader is offered reminders only after their first record', async () => {
    const troop = await createTestTroop(admin);
    const { device, notifier } = await renderYouthList({ permission: 'undetermined', troop });
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();

    await device.save(troop.sectionId, recordProgress(troop.target, { state: 'done' }));

    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
    expect(notifier.promptCount).toBe(0);
  });

  test('accepting the offer schedules the reminder', async () => {
    const { notifier } = await renderYouthList({ permission: 'undetermined' });

    await pressButton('Remind me');

    await waitFor(() =>
      expect(notifier.listScheduledReminders()[0]?.remindAt).toBe(NOON + 14 * DAY_MS),
    );
  });

  test('"Not now" hides the offer', async () => {
    await renderYouthList({ permission: 'undetermined' });

    await pressButton('Not now');

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('when denied, the dot leads to a banner that opens the system settings', async () => {
    const { notifier } = await renderYouthList({ permission: 'denied' });

    await pressButton('Settings, notifications are turned off');
    await pressButton('Open phone settings');

    expect(notifier.settingsOpenCount).toBe(1);
  });

  test('the dot disappears on returning with the permission granted', async () => {
    const { device, notifier } = await renderYouthList({ permission: 'denied' });
    await screen.findByRole('button', { name: 'Settings, notifications are turned off' });

    notifier.permission = 'granted';
    device.bringToForeground();

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('tapping a reminder', () => {
  test('opens its section over another screen', async () => {
    const { notifier, sectionId } = await renderReminderSettings();

    notifier.tapReminder(sectionId);

    expect(await screen.findByRole('button', { name: /^Amara Diallo/ })).toBeOnTheScreen();
  });

  test('opens its section when it launches the app', async () => {
    const { leader, sectionId } = await createReminderTroop(admin);
    await admin.createSection(leader, { name: 'Otter Pack' });
    const { device, notifier } = await createReminderDevice(leader);
    notifier.tapReminder(sectionId);

    renderApp(device);

    expect(await screen.findByRole('button', { name: /^Amara Diallo/ })).toBeOnTheScreen();
  });
});
