import type { EpochMs, HistoryEntry, SectionDocument } from './documents';
import { compareCodeUnits } from './text';

function compareEntries(left: HistoryEntry, right: HistoryEntry): number {
  return left.updatedAt - right.updatedAt || compareCodeUnits(left.id, right.id);
}

/**
 * Returns `entries` in the order that they apply, without undo entries and the entries that they
 * undo. An undo has no effect if it failed or if it names another author's entry.
 */
export function listVisibleEntries<Entry extends HistoryEntry>(entries: readonly Entry[]): Entry[] {
  const undos = entries.filter((entry) => entry.undoneId !== null && !isFailed(entry));
  const isUndone = (entry: Entry) =>
    undos.some((undo) => undo.undoneId === entry.id && undo.authorId === entry.authorId);
  return entries
    .filter((entry) => entry.undoneId === null && !isUndone(entry))
    .sort(compareEntries);
}

export function isFailed(entry: HistoryEntry): boolean {
  return entry.outboxState === 'failed';
}

/** Returns when `entry` was recorded. The server time bounds a device clock that runs ahead. */
export function getRecordedAt(entry: Pick<HistoryEntry, 'updatedAt' | 'syncedAt'>): EpochMs {
  return Math.min(entry.updatedAt, entry.syncedAt ?? Infinity);
}

/** Returns an `updatedAt` that orders a new write after all of `documents`, whatever the clock says. */
export function getNextUpdatedAt(documents: readonly SectionDocument[], now: EpochMs): EpochMs {
  return documents.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt + 1), now);
}
