import { Mutex } from 'async-mutex';
import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  maximum,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  terminate,
  where,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';
import type { Firestore as LiteFirestore } from 'firebase/firestore/lite';

import { createDefaultReminderSetting } from '@/domain/reminders/reminder-setting';
import { isIncrementalCollection } from '@/domain/sync-collections';
import type { DocumentWrite } from '@/domain/writes';
import type { RemoteDatabase } from '@/services/backend';
import { Emitter } from '@/services/emitter';

import { listenToChanges, listenToDocument, listenToQuery } from './firestore-listeners';
import { listenToRevisionPage, REVISION_PAGE_SIZE } from './revision-pages';
import { listenToSectionCollection } from './section-listeners';

const MAX_BATCH_SIZE = 100;

/** Errors that the same write would get again. */
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

/**
 * The last edit to arrive wins, but it never lowers `updatedAt`. The rules can therefore refuse a
 * creation that is sent again after a lost acknowledgement, which would erase the later edits.
 */
function getSentFields(write: Exclude<DocumentWrite, { operation: 'delete' }>) {
  if (!isIncrementalCollection(write.collection)) return write.fields;
  const fields = { ...write.fields, syncedAt: serverTimestamp() };
  if (write.operation === 'set') return fields;
  return { ...fields, updatedAt: maximum(write.fields.updatedAt ?? 0) };
}

function commitBatch(firestore: Firestore, userId: string, writes: readonly DocumentWrite[]) {
  const batch = writeBatch(firestore);
  for (const write of writes) {
    const isSectionDocument = isIncrementalCollection(write.collection);
    const parentPath = isSectionDocument ? `sections/${write.sectionId}` : `users/${userId}`;
    const reference = doc(firestore, parentPath, write.collection, write.id);
    if (write.operation === 'delete') batch.delete(reference);
    else batch.set(reference, getSentFields(write), { merge: write.operation === 'merge' });
  }
  return batch.commit();
}

export function createFirestoreDatabase(
  firestore: Firestore,
  liteFirestore: LiteFirestore,
  auth: Auth,
  userId: string,
): RemoteDatabase {
  // Two `enableNetwork` calls in a row open the write stream twice, which breaks the SDK for good.
  const restartMutex = new Mutex();
  const restarts = new Emitter<void>();
  const queryByField = (path: string, field: string, value: string) =>
    query(collection(firestore, path), where(field, '==', value));

  return {
    async commit(writes) {
      try {
        await commitBatch(firestore, userId, writes);
        return 'accepted';
      } catch (error) {
        // Every request is denied while signed out, which says nothing about the writes.
        const isRefusal = error instanceof FirebaseError && REFUSAL_CODES.includes(error.code);
        if (isRefusal && auth.currentUser?.uid === userId) return 'refused';
        throw error;
      }
    },
    maxBatchSize: MAX_BATCH_SIZE,
    listenToCollection: (request, observer) =>
      listenToSectionCollection(firestore, request, observer),
    listenToLatestRevision: (sectionId, observer) => {
      const revisions = collection(firestore, 'sections', sectionId, 'progressRecords');
      return listenToQuery(query(revisions, orderBy('syncedAt', 'desc'), limit(1)), observer);
    },
    listenToRevisionPage: (request, observer) =>
      listenToRevisionPage(liteFirestore, restarts, request, observer),
    revisionPageSize: REVISION_PAGE_SIZE,
    listenToOwnMemberships: (observer) =>
      listenToQuery(queryByField('memberships', 'userId', userId), observer),
    listenToProfile: (observer) => listenToDocument(doc(firestore, 'users', userId), observer),
    listenToInviteCodes: (sectionId, observer) =>
      listenToQuery(queryByField('inviteCodes', 'sectionId', sectionId), observer),
    listenToNotifications: (recipientId, observer) =>
      listenToChanges(collection(firestore, 'users', recipientId, 'notifications'), observer),
    setReminderTimeZone: (sectionId, timeZone) =>
      runTransaction(
        firestore,
        async (transaction) => {
          const reference = doc(firestore, 'users', userId, 'reminderSettings', sectionId);
          if ((await transaction.get(reference)).exists())
            transaction.update(reference, { timeZone });
          else transaction.set(reference, createDefaultReminderSetting(timeZone));
        },
        // The caller retries, so no back-off timer outlives `close`.
        { maxAttempts: 1 },
      ),
    restartConnection: () =>
      restartMutex.runExclusive(async () => {
        restarts.emit();
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      }),
    close: () => terminate(firestore),
  };
}
