import { isIncrementalCollection } from '@/domain/sync-collections';
import type { DocumentWrite, OutboxEntry } from '@/domain/writes';

/** A section document has a random id and one `set`, so its existence proves that write. */
export function isCreation(write: DocumentWrite): boolean {
  return write.operation === 'set' && isIncrementalCollection(write.collection);
}

export function isEarlierEditOfSameDocument(entry: OutboxEntry, laterEntry: OutboxEntry): boolean {
  return (
    entry.sequence < laterEntry.sequence &&
    entry.write.id === laterEntry.write.id &&
    entry.write.collection === laterEntry.write.collection &&
    !isCreation(entry.write)
  );
}

/** Returns `entry` without the fields that `laterWrite` replaces, or null if none remains. */
export function removeSupersededFields(
  entry: OutboxEntry,
  laterWrite: DocumentWrite,
): OutboxEntry | null {
  const { write } = entry;
  if (write.operation !== 'merge' || laterWrite.operation !== 'merge') return null;
  const remainingFields = Object.entries(write.fields).filter(
    ([name]) => !(name in laterWrite.fields),
  );
  if (remainingFields.length === 0) return null;
  const fields = { ...Object.fromEntries(remainingFields), updatedAt: write.fields.updatedAt };
  return { ...entry, write: { ...write, fields } };
}
