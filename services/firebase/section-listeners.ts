import {
  collection,
  doc,
  query,
  Timestamp,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import type { LocalDocument } from '@/domain/documents';
import type { CollectionRequest, SnapshotObserver } from '@/services/backend';
import type { Unsubscribe } from '@/services/emitter';

import { listenToChanges, listenToDocument, listenToQuery } from './firestore-listeners';

/** Rules do not filter queries, so a youth member's queries name exactly what they may read. */
export function listenToSectionCollection(
  firestore: Firestore,
  { membership, collection: name, syncedAfter }: CollectionRequest,
  observer: SnapshotObserver<LocalDocument>,
): Unsubscribe {
  const { sectionId, userId, youthId } = membership;
  const inSection = where('sectionId', '==', sectionId);

  const listenFromCursor = (...constraints: QueryConstraint[]) => {
    const cursorConstraints =
      syncedAfter === null ? [] : [where('syncedAt', '>', Timestamp.fromMillis(syncedAfter))];
    const documents = collection(firestore, 'sections', sectionId, name);
    return listenToChanges(query(documents, ...constraints, ...cursorConstraints), observer);
  };

  switch (name) {
    case 'sections':
      return listenToDocument(doc(firestore, name, sectionId), observer);
    case 'memberships': {
      const roleConstraints = youthId ? [where('role', 'in', ['coordinator', 'leader'])] : [];
      return listenToQuery(
        query(collection(firestore, name), inSection, ...roleConstraints),
        observer,
      );
    }
    case 'favorites':
      return listenToQuery(
        query(collection(firestore, 'users', userId, name), inSection),
        observer,
      );
    case 'reminderSettings':
      return listenToDocument(doc(firestore, 'users', userId, name, sectionId), observer);
    case 'youth':
      return youthId
        ? listenToDocument(doc(firestore, 'sections', sectionId, name, youthId), observer)
        : listenFromCursor();
    case 'ranks':
    case 'requirements':
      return listenFromCursor();
    case 'progressRecords':
    case 'rankChanges':
      return youthId ? listenFromCursor(where('youthId', '==', youthId)) : listenFromCursor();
  }
}
