import assert from 'node:assert/strict';

import { SYNCED_COLLECTIONS } from '@/domain/sync-collections';
import { compareCodeUnits } from '@/domain/text';
import { isHistoryWrite, type DocumentWrite } from '@/domain/writes';
import { isCreation } from '@/services/storage/outbox-rules';

import { isSameWrite, listEditedFields, type Ledger, type LedgerEntry } from './ledger';
import type { SimulatedDevice } from './simulated-device';
import { YOUTH_LAST_NAME, type World } from './world';

function describeWrite({ operation, collection, id }: DocumentWrite): string {
  return `${operation} of ${collection}/${id}`;
}

function isCurrentMembership({ server }: World, { device, joinedAt }: LedgerEntry): boolean {
  const membership = server.findMembership(device.userId);
  return membership.status === 'active' && membership.joinedAt === joinedAt;
}

function isShownAsFailed({ device, write }: LedgerEntry): boolean {
  return device
    .listOutboxEntries()
    .some((entry) => entry.state === 'failed' && isSameWrite(entry.write, write));
}

function listViewDocuments(view) {
  const histories = view.allYouth.map(({ history }) => history);
  return {
    sections: [view.section],
    memberships: view.members,
    favorites: view.favorites,
    reminderSettings: view.reminderSetting ? [view.reminderSetting] : [],
    youth: view.youth,
    ranks: view.ranks,
    requirements: view.requirements,
    progressRecords: histories.flatMap(({ revisions }) => revisions),
    rankChanges: histories.flatMap(({ rankChanges }) => rankChanges),
  };
}

/** Holds at every moment: a device shows each record that it has confirmed to its user. */
export async function assertOwnSavesAreVisible(world: World, ledger: Ledger, device) {
  const confirmedEntries = ledger.listDeviceEntries(device).filter((entry) => entry.isConfirmed);
  const view = await device.readView();
  if (!view) return;
  const documents = listViewDocuments(view);
  for (const entry of confirmedEntries) {
    const { write, isDiscarded, mayBeDamaged } = entry;
    if (!isHistoryWrite(write) || !view.youthById.has(write.fields.youthId)) continue;
    if (isDiscarded || mayBeDamaged || !isCurrentMembership(world, entry)) continue;
    const count = documents[write.collection].filter(({ id }) => id === write.id).length;
    assert.equal(count, 1, `The ${describeWrite(write)} is shown ${count} times on its device`);
  }
}

/** An edit may instead be superseded by its device, or be purged with its membership. */
export function assertNoSaveIsLost(world: World, ledger: Ledger): void {
  const { acceptedWrites } = world.server;
  const isAccepted = ({ write }) => acceptedWrites.some((other) => isSameWrite(write, other));

  ledger.entries.forEach((entry, index) => {
    const { write, device } = entry;
    if (!entry.isConfirmed || entry.isDiscarded || isAccepted(entry) || isShownAsFailed(entry))
      return;
    if (!isHistoryWrite(write) && !isCurrentMembership(world, entry)) return;
    const laterWrites = ledger.entries
      .slice(index + 1)
      .filter((later) => later.device === device && later.write.id === write.id)
      .filter((later) => later.write.collection === write.collection && isAccepted(later))
      .map((later) => later.write);
    const isSuperseded =
      !isCreation(write) &&
      laterWrites.length > 0 &&
      listEditedFields(write).every(([name]) => laterWrites.some(({ fields }) => name in fields));
    assert.ok(isSuperseded, `The ${describeWrite(write)} is neither on the server nor failed`);
  });
}

/** Each history entry on the server comes from exactly one write, and is unchanged. */
export function assertNoSaveIsDuplicated({ server }: World, ledger: Ledger): void {
  for (const collection of ['progressRecords', 'rankChanges']) {
    for (const { id, syncedAt, ...fields } of server.listDocuments(collection)) {
      const savedFields = ledger.entries.flatMap(({ write }) =>
        write.id === id ? write.fields : [],
      );
      assert.deepEqual(savedFields, [fields], `${collection}/${id} matches no single save`);
    }
  }
}

/** A field holds the last edit to arrive, and that edit is not older than one from its own device. */
export function assertNoEditIsOverwritten({ server }: World, ledger: Ledger): void {
  for (const youth of server.listDocuments('youth')) {
    for (const name of ['firstName', 'patrolName']) {
      const isEdit = (write) =>
        write.operation === 'merge' && write.id === youth.id && name in write.fields;
      const values = server.acceptedWrites.filter(isEdit).map(({ fields }) => fields[name]);
      if (values.length === 0) continue;
      assert.equal(youth[name], values.at(-1), `A repeated creation erased ${name} of ${youth.id}`);

      const edits = ledger.entries.filter(({ write }) => isEdit(write));
      const index = edits.findIndex(({ write }) => write.fields[name] === youth[name]);
      const overwrittenEdit = edits
        .slice(index + 1)
        .filter((edit) => edit.device === edits[index].device)
        .filter((edit) => !edit.isDiscarded && !isShownAsFailed(edit))
        .find(({ write }) => values.includes(write.fields[name]));
      assert.ok(!overwrittenEdit, `An earlier edit replaced ${name} of ${youth.id}`);
    }
  }
}

/** Nothing is pending, and no member is told that a document failed which the server has. */
export function assertOutboxIsSettled({ server }: World, device: SimulatedDevice): void {
  const isMember = server.findMembership(device.userId).status === 'active';
  for (const { state, write } of device.listOutboxEntries()) {
    assert.equal(state, 'failed', `The ${describeWrite(write)} is still pending`);
    const isOnServer = isCreation(write) && server.findDocument(write.collection, write.id);
    assert.ok(!isMember || !isOnServer, `The failed ${describeWrite(write)} is on the server`);
  }
}

/** A member's device shows exactly the server's documents, and a removed member's holds no name. */
export async function assertDeviceMatchesServer({ server }: World, device: SimulatedDevice) {
  const view = await device.readView();
  if (server.findMembership(device.userId).status !== 'active') {
    assert.equal(view, null, 'A removed member can open the section');
    assert.deepEqual(device.disk.findKeysContaining(YOUTH_LAST_NAME), [], 'A youth name remains');
    return;
  }
  assert.ok(view, 'A member cannot open the section');
  const sortById = (list) => [...list].sort((left, right) => compareCodeUnits(left.id, right.id));
  const documents = listViewDocuments(view);
  for (const collection of SYNCED_COLLECTIONS) {
    // History is reached through its youth, whose creation may have been refused and discarded.
    const expectedDocuments = server
      .listDocuments(collection, device.userId)
      .filter(({ authorId, youthId }) => !authorId || view.youthById.has(youthId));
    assert.deepEqual(
      sortById(documents[collection]),
      sortById(expectedDocuments),
      `The device and the server differ in ${collection}`,
    );
  }
}
