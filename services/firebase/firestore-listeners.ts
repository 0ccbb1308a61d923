import {
  onSnapshot,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';

import type { SnapshotObserver } from '@/services/backend';
import type { Unsubscribe } from '@/services/emitter';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Adds the id and converts timestamps to epoch milliseconds. The rules guarantee the other fields. */
function toDocument<Document>(snapshot: DocumentSnapshot): Document {
  const document: Record<string, unknown> = { id: snapshot.id, ...snapshot.data() };
  for (const name in document) {
    const value = document[name];
    if (value instanceof Timestamp) document[name] = Math.floor(value.toMillis());
  }
  return document as Document;
}

function deliverWholeSnapshot<Document>(
  metadata: SnapshotMetadata,
  snapshots: readonly DocumentSnapshot[],
  observer: SnapshotObserver<Document>,
): void {
  if (metadata.fromCache) observer.onDisconnect();
  else if (!metadata.hasPendingWrites) observer.onSnapshot(snapshots.map(toDocument<Document>));
}

/** Delivers the document as a list of one, or an empty list if it does not exist. */
export function listenToDocument<Document>(
  reference: DocumentReference,
  observer: SnapshotObserver<Document>,
): Unsubscribe {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (snapshot) =>
      deliverWholeSnapshot(snapshot.metadata, snapshot.exists() ? [snapshot] : [], observer),
    observer.onError,
  );
}

/** Delivers every document of `query` on each change. */
export function listenToQuery<Document>(
  query: Query,
  observer: SnapshotObserver<Document>,
): Unsubscribe {
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => deliverWholeSnapshot(snapshot.metadata, snapshot.docs, observer),
    observer.onError,
  );
}

/** Delivers the documents of `query` that changed since the previous delivery. */
export function listenToChanges<Document>(
  query: Query,
  observer: SnapshotObserver<Document>,
): Unsubscribe {
  // The SDK reports a change once, also in a `fromCache` snapshot, so changes are buffered until
  // the next server snapshot.
  const changedSnapshots = new Map<string, DocumentSnapshot>();
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => {
      for (const { type, doc } of snapshot.docChanges(LISTEN_OPTIONS)) {
        if (type === 'removed' || doc.metadata.hasPendingWrites) changedSnapshots.delete(doc.id);
        else changedSnapshots.set(doc.id, doc);
      }
      if (snapshot.metadata.fromCache) {
        observer.onDisconnect();
      } else {
        observer.onSnapshot(Array.from(changedSnapshots.values(), toDocument<Document>));
        changedSnapshots.clear();
      }
    },
    observer.onError,
  );
}
