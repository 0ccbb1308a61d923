import { randomUUID } from 'node:crypto';

import { buildRevision } from '@/__tests__/support/admin/section-documents';
import {
  createSignedInDevice,
  createTestTroop,
  setUpEmulatorTests,
} from '@/__tests__/support/test-troop';
import { waitUntil } from '@/__tests__/support/wait-until';
import { correctRank } from '@/domain/commands/change-rank';
import { addYouth, editYouth } from '@/domain/commands/edit-roster';
import { recordProgress } from '@/domain/commands/record-progress';
import { DAY_MS } from '@/domain/dates';
import { getRecord } from '@/domain/youth-progress';
import { REVISION_PAGE_SIZE } from '@/services/firebase/revision-pages';

const admin = setUpEmulatorTests();

async function readRecord(device, { sectionId, target }) {
  const view = await device.readView(sectionId);
  return getRecord(view.youthById.get(target.youthId), target.requirementId);
}

async function listServerNotes(sectionId) {
  const { docs } = await admin.firestore.collection(`sections/${sectionId}/progressRecords`).get();
  return docs.map((snapshot) => snapshot.get('note')).sort();
}

async function addYouthIds({ sectionId, newcomer }, youthCount) {
  const fields = { startingRankId: newcomer.id };
  return Promise.all(Array.from({ length: youthCount }, () => admin.addYouth(sectionId, fields)));
}

test('2,000 saves made offline over a month, with restarts, all sync once', async () => {
  const troop = await createTestTroop(admin);
  const youthIds = await addYouthIds(troop, 40);
  const device = await createSignedInDevice(troop.leader);
  const notes = Array.from({ length: 2_000 }, (_, index) => `Note ${index}`);
  device.goOffline();
  for (const [index, note] of notes.entries()) {
    device.clockOffsetMs = Math.round((index / notes.length - 1) * 30 * DAY_MS);
    if (index % 250 === 0) await device.restartApp();
    const target = { ...troop.target, youthId: youthIds[index % youthIds.length] };
    await device.save(troop.sectionId, recordProgress(target, { note }));
  }

  device.goOnline();

  await waitUntil(() => expect(device.session.getUnsentCount()).toBe(0), 100_000);
  expect(await listServerNotes(troop.sectionId)).toEqual(notes.sort());
});

test('a first download of more than one page has every revision', async () => {
  const troop = await createTestTroop(admin);
  const revisionCount = REVISION_PAGE_SIZE + 1;
  const fields = { ...troop.target, authorId: troop.leader.id };
  await admin.addRevision(troop.sectionId, fields);
  const revision = buildRevision({ ...fields, syncedAt: new Date(Date.now() - DAY_MS) });
  const batch = admin.firestore.batch();
  for (let index = 1; index < revisionCount; index += 1) {
    batch.set(
      admin.firestore.doc(`sections/${troop.sectionId}/progressRecords/${randomUUID()}`),
      revision,
    );
  }
  await batch.commit();

  const device = await createSignedInDevice(troop.leader);

  expect((await readRecord(device, troop)).history).toHaveLength(revisionCount);
});

test('one refused write does not hold up the others in its batch', async () => {
  const { sectionId, coordinator, youthId, pathfinder, target } = await createTestTroop(admin);
  const device = await createSignedInDevice(coordinator);
  device.goOffline();
  await device.save(sectionId, recordProgress(target, { note: 'Before' }));
  await device.save(sectionId, correctRank(youthId, pathfinder.id));
  await device.save(sectionId, recordProgress(target, { note: 'Later' }));
  await admin.firestore
    .doc(`memberships/${sectionId}_${coordinator.id}`)
    .update({ role: 'leader' });

  device.goOnline();
  await device.waitUntilSynced();

  expect(await listServerNotes(sectionId)).toEqual(['Before', 'Later']);
  expect(device.session.store.listOutboxEntries()).toMatchObject([
    { state: 'failed', write: { collection: 'rankChanges' } },
  ]);
});

describe('on a link that is connected but dead', () => {
  async function restartAndSave() {
    const troop = await createTestTroop(admin);
    const device = await createSignedInDevice(troop.leader);
    device.link.setState('dead');
    await device.restartApp();
    await device.save(troop.sectionId, recordProgress(troop.target, { state: 'done' }));
    return { troop, device };
  }

  test('the app starts and saves', async () => {
    const { troop, device } = await restartAndSave();

    expect(await readRecord(device, troop)).toMatchObject({ state: 'done', syncState: 'pending' });
  });

  test('the save syncs when the link recovers without a network event', async () => {
    const { troop, device } = await restartAndSave();

    device.link.setState('up');

    await waitUntil(async () => expect((await readRecord(device, troop)).syncState).toBe('synced'));
  });
});

test('a damaged shard is pulled again, from before the cursor', async () => {
  const troop = await createTestTroop(admin);
  const [otherYouthId] = await addYouthIds(troop, 1);
  const fields = { ...troop.target, authorId: troop.leader.id };
  await admin.addRevision(troop.sectionId, { ...fields, syncedAt: Date.now() - DAY_MS });
  await admin.addRevision(troop.sectionId, { ...fields, youthId: otherYouthId });
  const device = await createSignedInDevice(troop.leader);
  await device.stopApp();
  const keys = await device.storage.getAllKeys();
  const shardKey = keys.find((key) => key.endsWith(`progressRecords/${troop.youthId}`));
  await device.storage.setItem(shardKey, '[{"id":"trunc');

  await device.startApp();

  await waitUntil(async () => expect((await readRecord(device, troop)).state).toBe('done'));
});

test('overlapping reconnections leave the connection usable', async () => {
  const troop = await createTestTroop(admin);
  const device = await createSignedInDevice(troop.leader);
  device.goOffline();
  await device.save(troop.sectionId, recordProgress(troop.target, { state: 'done' }));

  device.goOnline();
  device.bringToForeground();
  device.bringToForeground();

  await waitUntil(async () => expect((await readRecord(device, troop)).syncState).toBe('synced'));
});

test('an edit from a device with a slow clock wins when it arrives last', async () => {
  const { sectionId, coordinator, youthId } = await createTestTroop(admin);
  const phone = await createSignedInDevice(coordinator);
  const tablet = await createSignedInDevice(coordinator);
  tablet.goOffline();
  tablet.clockOffsetMs = -DAY_MS;
  await tablet.save(sectionId, editYouth(youthId, { patrolName: 'Otters' }));
  await phone.save(sectionId, editYouth(youthId, { patrolName: 'Foxes' }));
  await phone.waitUntilSynced();

  tablet.goOnline();
  await tablet.waitUntilSynced();

  const youth = await admin.readDocument(`sections/${sectionId}/youth/${youthId}`);
  expect(youth.patrolName).toBe('Otters');
});

test('a creation that is sent again keeps a later edit and does not fail', async () => {
  const { sectionId, coordinator, newcomer } = await createTestTroop(admin);
  const phone = await createSignedInDevice(coordinator);
  const birthDate = `${new Date().getFullYear() - 11}-01-01`;
  const draft = { firstName: 'Mei', lastName: 'Chen', birthDate, patrolName: '' };
  phone.goOffline();
  const [{ id }] = await phone.save(sectionId, addYouth([{ ...draft, rankId: newcomer.id }]));
  const valuesBeforeAcknowledgement = [...phone.storage.values];
  phone.goOnline();
  await phone.save(sectionId, editYouth(id, { patrolName: 'Otters' }));
  await phone.waitUntilSynced();
  await phone.stopApp();
  await phone.storage.multiSet(valuesBeforeAcknowledgement);

  await phone.startApp();

  await waitUntil(() => expect(phone.session.getUnsentCount()).toBe(0));
  expect((await admin.readDocument(`sections/${sectionId}/youth/${id}`)).patrolName).toBe('Otters');
});
