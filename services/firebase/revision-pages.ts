import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  type Firestore,
  type Timestamp,
} from 'firebase/firestore/lite';

import type { ProgressRevision } from '@/domain/documents';
import type { RevisionPageRequest, SnapshotObserver } from '@/services/backend';
import type { Emitter, Unsubscribe } from '@/services/emitter';

export const REVISION_PAGE_SIZE = 2_000;

/** The order is unique and immutable, and it fills the store's shards one after another. */
async function readRevisionPage(
  firestore: Firestore,
  { sectionId, afterKey }: RevisionPageRequest,
): Promise<ProgressRevision[]> {
  const { docs } = await getDocs(
    query(
      collection(firestore, 'sections', sectionId, 'progressRecords'),
      orderBy('youthId'),
      orderBy(documentId()),
      ...(afterKey ? [startAfter(afterKey.youthId, afterKey.id)] : []),
      limit(REVISION_PAGE_SIZE),
    ),
  );
  return docs.map((snapshot) => {
    const fields = snapshot.data();
    const syncedAt = Math.floor((fields.syncedAt as Timestamp).toMillis());
    return { id: snapshot.id, ...fields, syncedAt } as ProgressRevision;
  });
}

/**
 * Reads with the Lite SDK, which indexes and caches nothing. Its requests have no timeout, so each
 * of `restarts` sends another one, and the first reply is delivered.
 */
export function listenToRevisionPage(
  firestore: Firestore,
  restarts: Emitter<void>,
  request: RevisionPageRequest,
  observer: SnapshotObserver<ProgressRevision>,
): Unsubscribe {
  let isActive = true;
  let requestCount = 0;
  const sendRequest = () => {
    const requestNumber = (requestCount += 1);
    readRevisionPage(firestore, request).then(
      (revisions) => isActive && observer.onSnapshot(revisions),
      (error: unknown) => isActive && requestNumber === requestCount && observer.onError(error),
    );
  };
  const unsubscribeFromRestarts = restarts.subscribe(sendRequest);
  sendRequest();
  return () => {
    isActive = false;
    unsubscribeFromRestarts();
  };
}
