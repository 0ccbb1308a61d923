import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import type { RevisionPageRequest } from '@/services/backend';

export const REVISION_PAGE_SIZE = 2_000;

function getRevisions(firestore: Firestore, sectionId: string) {
  return collection(firestore, 'sections', sectionId, 'progressRecords');
}

export function createLatestRevisionQuery(firestore: Firestore, sectionId: string): Query {
  return query(getRevisions(firestore, sectionId), orderBy('syncedAt', 'desc'), limit(1));
}

/** The order is unique and immutable, and it fills the store's shards one after another. */
export function createRevisionPageQuery(
  firestore: Firestore,
  { sectionId, afterKey }: RevisionPageRequest,
): Query {
  return query(
    getRevisions(firestore, sectionId),
    orderBy('youthId'),
    orderBy(documentId()),
    ...(afterKey ? [startAfter(afterKey.youthId, afterKey.id)] : []),
    limit(REVISION_PAGE_SIZE),
  );
}
