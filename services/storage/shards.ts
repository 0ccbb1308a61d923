import { indexById } from '@/domain/collections';
import type { CollectionName, LocalDocument } from '@/domain/documents';
import { isHistoryWrite, type DocumentWrite, type OutboxEntry } from '@/domain/writes';

import { isCreation } from './outbox-rules';

/** The documents stored under one key: a whole collection, or one youth's part of a history collection. */
export type Shard = readonly LocalDocument[];

export function getShardName(collection: CollectionName, youthId?: string): string {
  const isHistory = collection === 'progressRecords' || collection === 'rankChanges';
  return isHistory ? `${collection}/${youthId}` : collection;
}

export function parseShardName(shardName: string) {
  const [collection, youthId] = shardName.split('/');
  return { collection: collection as CollectionName, youthId };
}

export function getWriteShardName(write: DocumentWrite): string {
  return getShardName(write.collection, isHistoryWrite(write) ? write.fields.youthId : undefined);
}

/** Documents have only primitive fields, so a shallow comparison is exact. */
function isSameDocument(left: LocalDocument, right: LocalDocument): boolean {
  const names = Object.keys(left) as (keyof LocalDocument)[];
  return (
    names.length === Object.keys(right).length && names.every((name) => left[name] === right[name])
  );
}

/** Adds or replaces `documents` by id. Returns `shard` itself if it already holds all of them. */
export function mergeDocuments(shard: Shard, documents: Shard): Shard {
  const documentById = indexById(shard);
  const changedDocuments = documents.filter((document) => {
    const storedDocument = documentById.get(document.id);
    return !storedDocument || !isSameDocument(storedDocument, document);
  });
  if (changedDocuments.length === 0) return shard;
  for (const document of changedDocuments) documentById.set(document.id, document);
  return [...documentById.values()];
}

/** Returns `shard` itself if it holds exactly `documents`. */
export function replaceDocuments(shard: Shard, documents: Shard): Shard {
  const isUnchanged =
    shard.length === documents.length && mergeDocuments(shard, documents) === shard;
  return isUnchanged ? shard : documents;
}

function applyWrite(
  documentById: Map<string, LocalDocument>,
  write: DocumentWrite,
  metadata?: Pick<LocalDocument, 'outboxState'>,
): void {
  const storedDocument = documentById.get(write.id);
  if (write.operation === 'delete') {
    documentById.delete(write.id);
  } else if (write.operation === 'merge') {
    if (storedDocument)
      documentById.set(write.id, { ...storedDocument, ...write.fields, ...metadata });
  } else if (!(storedDocument && isCreation(write))) {
    // A copy that was already pulled is at least as new as its creation.
    documentById.set(write.id, { id: write.id, ...write.fields, ...metadata });
  }
}

/** Returns `shard` after the server has accepted `writes`. */
export function applyConfirmedWrites(shard: Shard, writes: readonly DocumentWrite[]): Shard {
  const documentById = indexById(shard);
  for (const write of writes) applyWrite(documentById, write);
  return [...documentById.values()];
}

/** Returns `shard` as the user sees it. Of the failed writes, only history entries are shown. */
export function overlayOutboxEntries(shard: Shard, entries: readonly OutboxEntry[]): Shard {
  if (entries.length === 0) return shard;
  const documentById = indexById(shard);
  for (const { write, state } of entries) {
    const isShown = state === 'pending' || isHistoryWrite(write);
    if (isShown) applyWrite(documentById, write, { outboxState: state });
  }
  return [...documentById.values()];
}
