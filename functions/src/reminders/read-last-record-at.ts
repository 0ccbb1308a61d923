import type { Query } from 'firebase-admin/firestore';

import type { EpochMs, HistoryEntry } from '@/domain/documents';
import { getRecordedAt, listVisibleEntries } from '@/domain/history';
import type { Database, StoredHistoryEntry } from '@/functions/src/database';

const PAGE_SIZE = 5;

/**
 * Reads `history` from the newest `updatedAt` down, until no unread entry can be later than the
 * latest visible one. An undo is ordered after its target, so it is always read first.
 */
async function readLatestTime(history: Query<StoredHistoryEntry>): Promise<EpochMs> {
  const entries: HistoryEntry[] = [];
  let query = history.orderBy('updatedAt', 'desc').limit(PAGE_SIZE);

  for (;;) {
    const { docs } = await query.get();
    for (const snapshot of docs) {
      const { syncedAt, ...fields } = snapshot.data();
      entries.push({ ...fields, id: snapshot.id, syncedAt: syncedAt.toMillis() });
    }
    const latestTime = Math.max(0, ...listVisibleEntries(entries).map(getRecordedAt));
    const lastOfFullPage = docs[PAGE_SIZE - 1];
    if (!lastOfFullPage || lastOfFullPage.data().updatedAt <= latestTime) return latestTime;
    query = query.startAfter(lastOfFullPage);
  }
}

/** Returns the time of the user's latest progress record or rank change that is not undone. */
export async function readLastRecordAt(
  database: Database,
  sectionId: string,
  userId: string,
): Promise<EpochMs | null> {
  const times = await Promise.all(
    (['progressRecords', 'rankChanges'] as const).map((name) =>
      readLatestTime(database.getHistory(sectionId, name).where('authorId', '==', userId)),
    ),
  );
  return Math.max(...times) || null;
}
