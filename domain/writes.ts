import type { CollectionName, DocumentByCollection } from './documents';

/** The fields of a document that a client sends. */
export type FieldsOf<Name extends CollectionName> = Omit<
  DocumentByCollection[Name],
  'id' | 'outboxState' | 'syncedAt'
>;

interface WriteTarget<Name extends CollectionName> {
  sectionId: string;
  collection: Name;
  id: string;
}

export interface SetWrite<Name extends CollectionName> extends WriteTarget<Name> {
  operation: 'set';
  fields: FieldsOf<Name>;
}

export interface MergeWrite<Name extends CollectionName> extends WriteTarget<Name> {
  operation: 'merge';
  fields: Partial<FieldsOf<Name>>;
}

interface DeleteWrite<Name extends CollectionName> extends WriteTarget<Name> {
  operation: 'delete';
}

export type HistoryWrite = SetWrite<'progressRecords'> | SetWrite<'rankChanges'>;

/** Every write that a client may send to Firestore. */
export type DocumentWrite =
  | HistoryWrite
  | SetWrite<'youth'>
  | MergeWrite<'youth'>
  | SetWrite<'ranks'>
  | MergeWrite<'ranks'>
  | SetWrite<'requirements'>
  | MergeWrite<'requirements'>
  | SetWrite<'reminderSettings'>
  | SetWrite<'favorites'>
  | DeleteWrite<'favorites'>;

/** A write that the server has not confirmed. */
export interface OutboxEntry {
  /** Unique per user; entries are sent in ascending order. */
  sequence: number;
  state: 'pending' | 'failed';
  write: DocumentWrite;
}

export function isHistoryWrite(write: DocumentWrite): write is HistoryWrite {
  return write.collection === 'progressRecords' || write.collection === 'rankChanges';
}
