import type { CollectionName } from './documents';

/** Small collections. Each snapshot holds all of their documents and replaces the stored ones. */
const WHOLE_COLLECTIONS: readonly CollectionName[] = [
  'sections',
  'memberships',
  'favorites',
  'reminderSettings',
];

/** Collections under `sections/{sectionId}/`. They are pulled from a cursor and merged by id. */
const INCREMENTAL_COLLECTIONS: readonly CollectionName[] = [
  'youth',
  'ranks',
  'requirements',
  'rankChanges',
  'progressRecords',
];

export const SYNCED_COLLECTIONS = [...WHOLE_COLLECTIONS, ...INCREMENTAL_COLLECTIONS];

export function isIncrementalCollection(collection: CollectionName): boolean {
  return INCREMENTAL_COLLECTIONS.includes(collection);
}
