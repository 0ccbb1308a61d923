import { MINUTE_MS } from '@/domain/dates';
import type {
  CollectionName,
  EpochMs,
  LocalDocument,
  Membership,
  ProgressRevision,
} from '@/domain/documents';
import { isIncrementalCollection } from '@/domain/sync-collections';
import type { RemoteDatabase, SnapshotObserver } from '@/services/backend';
import type { Unsubscribe } from '@/services/emitter';
import type { RevisionDownload } from '@/services/storage/pull-state';
import type { SyncStore } from '@/services/storage/sync-store';

import type { Listener } from './subscription';

/** `syncedAt` is request time and not commit order, so each pull starts before the cursor. */
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

interface PullContext {
  store: SyncStore;
  database: RemoteDatabase;
  membership: Membership;
  signal: AbortSignal;
  onPageStored: () => void;
  hasWritesInFlight: (sectionId: string, collection: CollectionName) => boolean;
}

function readFirstSnapshot(
  listen: (observer: SnapshotObserver<ProgressRevision>) => Unsubscribe,
  signal: AbortSignal,
): Promise<ProgressRevision[]> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new Error('The read was aborted before it started');
    const stopListening = () => {
      signal.removeEventListener('abort', rejectRead);
      unsubscribe();
    };
    const rejectRead = (cause: unknown) => {
      stopListening();
      reject(new Error('The listener ended before its first snapshot', { cause }));
    };
    const unsubscribe = listen({
      onSnapshot: (revisions) => {
        stopListening();
        resolve(revisions);
      },
      onDisconnect: () => {},
      onError: rejectRead,
    });
    signal.addEventListener('abort', rejectRead);
  });
}

/** Returns 0 if the section has no revision. */
async function readLatestSyncedAt({ database, membership, signal }: PullContext): Promise<EpochMs> {
  const [revision] = await readFirstSnapshot(
    (observer) => database.listenToLatestRevision(membership.sectionId, observer),
    signal,
  );
  return revision?.syncedAt ?? 0;
}

/**
 * Stores every revision, one page at a time, and returns the cursor to continue from. The cursor is
 * read before the first page, so it also covers a revision committed behind a page that was read.
 */
async function downloadRevisions(
  context: PullContext,
  interruptedDownload: RevisionDownload | null,
): Promise<EpochMs> {
  const { store, database, membership, signal, onPageStored } = context;
  const latestSyncedAt = interruptedDownload?.latestSyncedAt ?? (await readLatestSyncedAt(context));
  let lastKey = interruptedDownload?.lastKey ?? null;

  let hasMorePages = latestSyncedAt > 0;
  while (hasMorePages) {
    const request = { sectionId: membership.sectionId, afterKey: lastKey };
    const revisions = await readFirstSnapshot(
      (observer) => database.listenToRevisionPage(request, observer),
      signal,
    );
    const lastRevision = revisions.at(-1);
    if (!lastRevision) break;
    lastKey = { youthId: lastRevision.youthId, id: lastRevision.id };
    await store.storeRevisionPage(membership, { revisions, download: { latestSyncedAt, lastKey } });
    onPageStored();
    hasMorePages = revisions.length === database.revisionPageSize;
  }
  return latestSyncedAt;
}

/**
 * Returns where the listener of `collection` starts, and the lowest cursor that its first snapshot
 * proves. `minCursor` lets a collection that never changes leave its last writes behind the overlap.
 */
async function findCursors(context: PullContext, collection: CollectionName) {
  const { store, membership } = context;
  if (!isIncrementalCollection(collection)) return { cursor: 0, minCursor: 0 };

  const { cursors, revisionDownload } = await store.readPullState(membership.sectionId);
  const cursor = cursors[collection] ?? 0;
  // A youth member may read only their own revisions, which are few.
  if (cursor > 0 || membership.role === 'youth') {
    return { cursor, minCursor: Math.max(0, ...Object.values(cursors)) };
  }
  if (collection !== 'progressRecords') {
    return { cursor, minCursor: await readLatestSyncedAt(context) };
  }
  const latestSyncedAt = await downloadRevisions(context, revisionDownload);
  return { cursor: latestSyncedAt, minCursor: latestSyncedAt };
}

export function createCollectionListener(
  context: Omit<PullContext, 'signal'>,
  collection: CollectionName,
): Listener<LocalDocument> {
  const { store, database, membership } = context;
  let minCursor = 0;
  return {
    async listen(observer, signal) {
      const cursors = await findCursors({ ...context, signal }, collection);
      if (signal.aborted) return () => {};
      minCursor = cursors.minCursor;
      const syncedAfter = cursors.cursor > 0 ? cursors.cursor - CURSOR_OVERLAP_MS : null;
      return database.listenToCollection({ membership, collection, syncedAfter }, observer);
    },
    storeSnapshot: (documents) =>
      store.storeSnapshot(membership, {
        collection,
        documents,
        minCursor,
        hasPendingWrites: context.hasWritesInFlight(membership.sectionId, collection),
      }),
  };
}
