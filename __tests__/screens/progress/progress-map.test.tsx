import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeviceWithFailedRecord } from '@/__tests__/support/failed-record';
import {
  fillField,
  pressButton,
  renderApp,
  renderSection,
  user,
} from '@/__tests__/support/render-app';
import { createTestTroop, setUpEmulatorTests } from '@/__tests__/support/test-troop';
import { DAY_MS, toIsoDate } from '@/domain/dates';

const admin = setUpEmulatorTests();

async function openMap(member, { sectionId }) {
  const device = await renderSection(member, sectionId);
  await pressButton(/^Amara Diallo/);
  return device;
}

async function openRecordSheet(member, troop) {
  const device = await openMap(member, troop);
  await pressButton(/^Tie a bowline, /);
  return device;
}

function findCheckBox(name: string, checked?: boolean) {
  return screen.findByRole('checkbox', { name, checked });
}

async function chooseState(name: string) {
  await user.press(await screen.findByRole('radio', { name }));
}

function addRevision({ sectionId, target }, author, fields = {}) {
  return admin.addRevision(sectionId, { ...target, authorId: author.id, ...fields });
}

async function createReadyTroop() {
  const troop = await createTestTroop(admin);
  for (const requirementId of troop.newcomer.requirementIds) {
    await addRevision(troop, troop.leader, { requirementId });
  }
  return troop;
}

async function listRevisions(device, { sectionId, youthId }) {
  return (await device.readView(sectionId)).youthById.get(youthId).history.revisions;
}

describe('the check box', () => {
  test('acceptance 5: offline, a requirement marked done shows at once, as pending', async () => {
    const troop = await createTestTroop(admin);
    const device = await openMap(troop.leader, troop);
    device.goOffline();

    await user.press(await findCheckBox('Tie a bowline'));

    expect(await findCheckBox('Tie a bowline', true)).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 · 33%')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('one requirement is done for one youth in 2 presses from the youth list', async () => {
    const troop = await createTestTroop(admin);
    await renderSection(troop.leader, troop.sectionId);
    const press = jest.spyOn(user, 'press');

    await pressButton(/^Amara Diallo/);
    await user.press(await findCheckBox('Tie a bowline'));

    await findCheckBox('Tie a bowline', true);
    expect(press).toHaveBeenCalledTimes(2);
    press.mockRestore();
  });

  test('a double tap saves once', async () => {
    const troop = await createTestTroop(admin);
    const device = await openMap(troop.leader, troop);
    const checkBox = await findCheckBox('Tie a bowline');

    fireEvent.press(checkBox);
    fireEvent.press(checkBox);

    await findCheckBox('Tie a bowline', true);
    expect(await listRevisions(device, troop)).toHaveLength(1);
  });

  test('Undo in the toast clears it', async () => {
    const troop = await createTestTroop(admin);
    await openMap(troop.leader, troop);
    await user.press(await findCheckBox('Tie a bowline'));
    await findCheckBox('Tie a bowline', true);

    await pressButton('Undo');

    expect(await findCheckBox('Tie a bowline', false)).toBeOnTheScreen();
  });

  test('offline, a record and its Undo leave no Pending badge', async () => {
    const troop = await createTestTroop(admin);
    const device = await openMap(troop.leader, troop);
    device.goOffline();
    await user.press(await findCheckBox('Tie a bowline'));
    await screen.findByText('Pending');

    await pressButton('Undo');

    await findCheckBox('Tie a bowline', false);
    expect(screen.queryByText('Pending')).toBeNull();
  });

  test('an upcoming stage accepts a record', async () => {
    const troop = await createTestTroop(admin);
    await openMap(troop.leader, troop);
    await user.press(await screen.findByRole('tab', { name: 'Pathfinder, upcoming' }));

    await user.press(await findCheckBox('Follow a bearing'));

    expect(await screen.findByText('1 of 2 · 50%')).toBeOnTheScreen();
  });
});

describe('promotion', () => {
  test('acceptance 8: with all three requirements done, Promote moves to the next rank at 0%', async () => {
    const troop = await createReadyTroop();
    await openMap(troop.leader, troop);

    await pressButton('Promote to next rank');
    await pressButton('Promote');

    expect(await screen.findByRole('tab', { name: 'Pathfinder, current rank' })).toBeSelected();
    expect(screen.getByText('0 of 2 · 0%')).toBeOnTheScreen();
  });

  test('the button is disabled while a requirement is open', async () => {
    const troop = await createTestTroop(admin);

    await openMap(troop.leader, troop);

    expect(await screen.findByRole('button', { name: 'Promote to next rank' })).toBeDisabled();
  });

  test('its author can undo it later from the rank history', async () => {
    const troop = await createReadyTroop();
    await admin.addRankChange(troop.sectionId, {
      youthId: troop.youthId,
      fromRankId: troop.newcomer.id,
      toRankId: troop.pathfinder.id,
      authorId: troop.leader.id,
    });
    await openMap(troop.leader, troop);

    await pressButton('Undo the move to Pathfinder');
    await pressButton('Move back');

    expect(await screen.findByRole('tab', { name: 'Newcomer, current rank' })).toBeOnTheScreen();
  });
});

describe('the record sheet', () => {
  test('a save sends only the field that the user changed', async () => {
    const troop = await createTestTroop(admin);
    await addRevision(troop, troop.coordinator, { state: 'in_progress' });
    const device = await openRecordSheet(troop.leader, troop);
    await fillField('Note', 'One more try');

    await pressButton('Save');

    await screen.findByText('Saved for Amara');
    expect(await listRevisions(device, troop)).toContainEqual(
      expect.objectContaining({ state: null, date: null, note: 'One more try' }),
    );
  });

  test('a note of 501 characters shows an error and stores nothing', async () => {
    const troop = await createTestTroop(admin);
    const device = await openRecordSheet(troop.leader, troop);
    await fillField('Note', 'x'.repeat(501));

    await pressButton('Save');

    expect(await screen.findByText('Use 500 characters or fewer')).toBeOnTheScreen();
    expect(await listRevisions(device, troop)).toEqual([]);
  });

  test('a sheet left open past midnight dates the record on the new day', async () => {
    const troop = await createTestTroop(admin);
    const device = await openRecordSheet(troop.leader, troop);
    await chooseState('Done');

    device.clockOffsetMs = DAY_MS;
    device.bringToForeground();
    await pressButton('Save');

    await screen.findByText('Done · Today · You');
    const [{ date, updatedAt }] = await listRevisions(device, troop);
    expect(date).toBe(toIsoDate(updatedAt));
  });

  test("a leader is told why they cannot revert another's done", async () => {
    const troop = await createTestTroop(admin);
    await addRevision(troop, troop.coordinator);

    await openRecordSheet(troop.leader, troop);

    expect(
      await screen.findByText(/^Maya Chen marked this done\. Only the coordinator/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'In progress' })).toBeDisabled();
  });

  test("the coordinator can revert a leader's done", async () => {
    const troop = await createTestTroop(admin);
    await addRevision(troop, troop.leader);
    await openRecordSheet(troop.coordinator, troop);
    await chooseState('Not started');

    await pressButton('Save');

    expect(await screen.findByText('0 of 3 · 0%')).toBeOnTheScreen();
  });

  test('the history shows an earlier note and a blocked revert', async () => {
    const troop = await createTestTroop(admin);
    await addRevision(troop, troop.coordinator, { note: 'Tied it twice', updatedAt: 1_000 });
    await addRevision(troop, troop.leader, {
      state: 'in_progress',
      note: 'Slipped',
      updatedAt: 2_000,
    });

    await openRecordSheet(troop.leader, troop);

    expect(await screen.findByText('Earlier note: Tied it twice')).toBeOnTheScreen();
    expect(screen.getByText(/^Still done: Not changed to in progress/)).toBeOnTheScreen();
  });

  test('a note on the wrong youth is withdrawn from the history', async () => {
    const troop = await createTestTroop(admin);
    await addRevision(troop, troop.leader, { state: null, date: null, note: 'Liam has asthma' });
    await openRecordSheet(troop.leader, troop);

    await pressButton(/^Undo: /);
    await user.press(await screen.findByLabelText('Undo record'));

    await screen.findByText('Undone');
    await waitFor(() => expect(screen.queryByText(/Liam has asthma/)).toBeNull());
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('a failed record can be discarded from the history', async () => {
    const device = await createDeviceWithFailedRecord(admin, await createTestTroop(admin));
    renderApp(device);
    await pressButton(/^Amara Diallo/);
    await pressButton(/^Tie a bowline, Not started, failed/);

    await pressButton(/^Discard/);
    await screen.findByText('Discard this change?');
    await user.press(await screen.findByLabelText('Discard'));

    await waitFor(() => expect(screen.queryByText('Failed')).toBeNull());
    expect(device.session.store.listOutboxEntries()).toEqual([]);
  });
});

describe("a youth's own map", () => {
  async function openOwnMap({ sectionId, youthId }) {
    await renderSection(await admin.addMember(sectionId, { role: 'youth', youthId }), sectionId);
  }

  test('it shows what is left, with no edit controls', async () => {
    await openOwnMap(await createTestTroop(admin));

    expect(await screen.findByText('3 requirements to go before Pathfinder')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.queryByRole('button', { name: /Promote|More|favorites/ })).toBeNull();
  });

  test('a record opens read-only, with its note', async () => {
    const troop = await createTestTroop(admin);
    await addRevision(troop, troop.leader, { note: 'Tied it twice' });
    await openOwnMap(troop);

    await pressButton(/^Tie a bowline, Done/);

    expect(await screen.findByText('Tied it twice')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('a record omits replaced and removed notes', async () => {
    const troop = await createTestTroop(admin);
    await addRevision(troop, troop.leader, { note: 'Liam has asthma', updatedAt: 1_000 });
    await addRevision(troop, troop.leader, { note: '', updatedAt: 2_000 });
    await addRevision(troop, troop.leader, { note: 'Slipped', updatedAt: 3_000 });
    await addRevision(troop, troop.leader, { note: 'Tied it twice', updatedAt: 4_000 });
    await openOwnMap(troop);

    await pressButton(/^Tie a bowline, Done/);

    await screen.findByText('Note from Sam Okafor');
    expect(screen.queryByText(/asthma|Slipped|Removed/)).toBeNull();
  });

  test('an archived youth sees an explanation and can still reach Settings', async () => {
    const { sectionId, newcomer } = await createTestTroop(admin);
    const youthId = await admin.addYouth(sectionId, {
      startingRankId: newcomer.id,
      archived: true,
    });

    await openOwnMap({ sectionId, youthId });

    expect(await screen.findByText('Your map has been archived')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});
