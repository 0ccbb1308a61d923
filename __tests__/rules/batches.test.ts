import { randomUUID } from 'node:crypto';

import { doc, maximum, serverTimestamp, writeBatch } from 'firebase/firestore';

import {
  buildRank,
  buildRankChange,
  buildRequirement,
  buildRevision,
  buildYouth,
} from '@/__tests__/support/admin/section-documents';

import { getOutcome, setUpRulesEnvironment, writeDocument } from './rules-environment';

const { fixtures, clients, userIds, ids, getSectionPath } = setUpRulesEnvironment();

const BATCH_SIZE = 100;
const authorId = userIds.coordinator;

/** Commits `[path, fields, options]` writes as the coordinator. */
function commitBatch(writes) {
  const batch = writeBatch(clients.coordinator);
  for (const [path, fields, options = {}] of writes) {
    batch.set(doc(clients.coordinator, path), { ...fields, syncedAt: serverTimestamp() }, options);
  }
  return batch.commit();
}

test.each([
  ['youth', () => buildYouth()],
  ['ranks', () => buildRank()],
  ['requirements', () => buildRequirement()],
  ['progressRecords', () => buildRevision({ authorId, isCoordinatorOverride: true })],
  ['rankChanges', () => buildRankChange({ authorId, changeType: 'correction' })],
])('a full batch of %s can be committed and then repeated', async (name, buildFields) => {
  const writes = Array.from({ length: BATCH_SIZE }, () => [getSectionPath(name), buildFields()]);

  expect(await getOutcome(commitBatch(writes))).toBe('allowed');
  expect(await getOutcome(commitBatch(writes))).toBe('allowed');
});

test('one batch creates a document and merges a change into it', async () => {
  const path = getSectionPath('youth');

  await commitBatch([
    [path, buildYouth({ firstName: 'Noah' })],
    [path, { patrolName: 'Foxes', updatedAt: Date.now() }, { merge: true }],
  ]);

  expect(await fixtures.readDocument(path)).toMatchObject({
    firstName: 'Noah',
    patrolName: 'Foxes',
  });
});

test.each([
  ['youth', buildYouth],
  ['ranks', buildRank],
  ['requirements', buildRequirement],
])('in %s, a creation cannot be repeated after a later merge', async (name, buildFields) => {
  const path = getSectionPath(name);
  const fields = buildFields({ updatedAt: 1_000 });
  await commitBatch([[path, fields]]);
  await commitBatch([[path, { archived: true, updatedAt: maximum(1_001) }, { merge: true }]]);

  expect(await getOutcome(commitBatch([[path, fields]]))).toBe('denied');
});

test('a merge from a device with an earlier clock is allowed', async () => {
  const path = getSectionPath('youth');
  await commitBatch([[path, buildYouth({ updatedAt: 2_000 })]]);

  await commitBatch([[path, { archived: true, updatedAt: maximum(1_000) }, { merge: true }]]);

  expect(await fixtures.readDocument(path)).toMatchObject({ archived: true, updatedAt: 2_000 });
});

test('a merge does not create a partial document', async () => {
  const change = { archived: true, updatedAt: Date.now() };

  const request = writeDocument(clients.coordinator, getSectionPath('youth'), change, {
    merge: true,
  });

  expect(await getOutcome(request)).toBe('denied');
});

test('one batch stars a youth and unstars them', async () => {
  const youthId = randomUUID();
  const reference = doc(clients.leader, `users/${userIds.leader}/favorites/${youthId}`);

  await writeBatch(clients.leader)
    .set(reference, { sectionId: ids.section, youthId })
    .delete(reference)
    .commit();

  expect(await fixtures.readDocument(reference.path)).toBeUndefined();
});
