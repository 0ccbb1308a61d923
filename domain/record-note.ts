import type { ProgressRecord } from './progress-record';
import { getAuthorName, type SectionView } from './section-view';

/**
 * Returns the quoted note of `record`, or '' if it has none. The author is named unless a reader
 * would assume them: the user who completed the record or, before that, the signed-in user.
 */
export function formatRecordNote(view: SectionView, record: ProgressRecord): string {
  const { note, noteAuthorId, completedByUserId } = record;
  if (noteAuthorId === null) return '';
  const isAuthorImplied = noteAuthorId === (completedByUserId ?? view.membership.userId);
  return isAuthorImplied ? `“${note}”` : `${getAuthorName(view, noteAuthorId)}: “${note}”`;
}
