import type { OutboxEntry } from './writes';

export interface UnsentCounts {
  pendingCount: number;
  failedCount: number;
}

/** Counts documents, so that several edits to one youth are one change. */
export function countUnsentDocuments(entries: readonly OutboxEntry[]): UnsentCounts {
  const paths = { pending: new Set<string>(), failed: new Set<string>() };
  for (const { state, write } of entries) paths[state].add(`${write.collection}/${write.id}`);
  return { pendingCount: paths.pending.size, failedCount: paths.failed.size };
}
