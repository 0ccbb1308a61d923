/** __tests__/fixtures/format-1/ is what version 1 stored. Every later version must open it unchanged. */

import { randomUUID } from 'node:crypto';

import firestoreSample from '@/__tests__/fixtures/format-1/firestore.json';
import sampleIds from '@/__tests__/fixtures/format-1/ids.json';
import phoneSample from '@/__tests__/fixtures/format-1/phone.json';
import { TestDevice } from '@/__tests__/support/test-device';
import { createSignedInDevice, setUpEmulatorTests } from '@/__tests__/support/test-troop';
import { FORMAT_VERSION } from '@/services/storage/format-version';
import { FORMAT_VERSION_KEY } from '@/services/storage/storage-keys';

const admin = setUpEmulatorTests();

/** Writes the Firestore sample under new section and user ids, so that tests do not share it. */
async function restoreSample() {
  const coordinator = await admin.createUser();
  const sectionId = randomUUID();
  const leaderId = randomUUID();
  const copySample = (sample) =>
    JSON.parse(
      JSON.stringify(sample)
        .replaceAll(sampleIds.sectionId, sectionId)
        .replaceAll(sampleIds.coordinatorId, coordinator.id)
        .replaceAll(sampleIds.leaderId, leaderId),
      (_, value) => (value?.timestampValue ? new Date(value.timestampValue) : value),
    );
  const batch = admin.firestore.batch();
  for (const [path, fields] of Object.entries(copySample(firestoreSample))) {
    batch.set(admin.firestore.doc(path), fields);
  }
  await batch.commit();
  return { coordinator, sectionId, phoneValues: Object.entries(copySample(phoneSample)) };
}

/** Returns an offline device that holds the phone sample and a Firebase sign-in. */
async function openPhoneSample() {
  const { coordinator, sectionId, phoneValues } = await restoreSample();
  const device = await createSignedInDevice(coordinator);
  await device.stopApp();
  const keys = await device.storage.getAllKeys();
  await device.storage.multiRemove(keys.filter((key) => key.startsWith('trailmark/')));
  await device.storage.multiSet(phoneValues);
  device.goOffline();
  await device.startApp();
  return { device, sectionId };
}

async function summarizeSection(device, sectionId) {
  const view = await device.readView(sectionId);
  const [{ youth, currentRank, currentRankProgress, recordByRequirementId }] = view.activeYouth;
  return {
    sectionName: view.section.name,
    memberCount: view.members.length,
    intervalDays: view.reminderSetting.intervalDays,
    isFavorite: view.favoriteYouthIds.has(youth.id),
    firstName: youth.firstName,
    patrolName: youth.patrolName,
    rankName: currentRank.name,
    percent: currentRankProgress.percent,
    notes: [...recordByRequirementId.values()].flatMap(({ note }) => note || []).sort(),
  };
}

const SYNCED_SUMMARY = {
  sectionName: '1st Lakeside Troop',
  memberCount: 2,
  intervalDays: 14,
  isFavorite: true,
  firstName: 'Amara',
  patrolName: '',
  rankName: 'Pathfinder',
  percent: 0,
  notes: ['Tied it behind her back'],
};
const SUMMARY_WITH_OUTBOX = {
  ...SYNCED_SUMMARY,
  patrolName: 'Otters',
  percent: 50,
  notes: ['Found every control', 'Tied it behind her back'],
};

test('a new device opens the Firestore sample', async () => {
  const { coordinator, sectionId } = await restoreSample();

  const device = await createSignedInDevice(coordinator);

  expect(await summarizeSection(device, sectionId)).toEqual(SYNCED_SUMMARY);
});

test('the phone sample opens offline, with its unsent writes', async () => {
  const { device, sectionId } = await openPhoneSample();

  expect(await summarizeSection(device, sectionId)).toEqual(SUMMARY_WITH_OUTBOX);
});

test('the phone sample sends its pending writes and keeps its failed one', async () => {
  const { device, sectionId } = await openPhoneSample();

  device.goOnline();
  await device.waitUntilSynced();

  expect(await summarizeSection(device, sectionId)).toEqual(SUMMARY_WITH_OUTBOX);
  expect(device.session.store.listOutboxEntries()).toMatchObject([
    { state: 'failed', write: { fields: { note: 'Promoted too early' } } },
  ]);
});

test('storage from a newer format asks for an update and is left untouched', async () => {
  const newerValues = { ...phoneSample, [FORMAT_VERSION_KEY]: String(FORMAT_VERSION + 1) };
  const device = await TestDevice.create();
  await device.stopApp();
  await device.storage.multiSet(Object.entries(newerValues));

  await device.startApp();
  device.services.preferences.update({ pendingInviteCode: 'ABCD2345' });

  expect(device.services.account.state.getState().status).toBe('update_required');
  expect(Object.fromEntries(device.storage.values)).toEqual(newerValues);
});
