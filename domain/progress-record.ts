import type { IsoDate, ProgressRevision, ProgressState, Role, SyncState } from './documents';
import { isFailed, listVisibleEntries } from './history';

/** What one revision did to its record. */
export interface RevisionOutcome {
  revision: ProgressRevision;
  /** Set when the revision could not leave `done`: the user who had completed the record. */
  blockedByUserId: string | null;
  /** The revision whose non-empty note this revision replaced. */
  replacedNoteRevision: ProgressRevision | null;
}

/** The single record of one youth and one requirement. */
export interface ProgressRecord {
  state: ProgressState;
  date: IsoDate | null;
  note: string;
  /** Null while `note` is empty. */
  noteAuthorId: string | null;
  completedByUserId: string | null;
  syncState: SyncState;
  /** Oldest first. Includes failed revisions, which have no effect, and omits undone ones. */
  history: readonly RevisionOutcome[];
}

function isBlockedRevert(revision: ProgressRevision, completedByUserId: string | null): boolean {
  const leavesDone =
    completedByUserId !== null && revision.state !== null && revision.state !== 'done';
  return leavesDone && revision.authorId !== completedByUserId && !revision.isCoordinatorOverride;
}

/** A pending revision and its pending undo cancel out: they change nothing on other devices. */
function getRecordSyncState(revisions: readonly ProgressRevision[]): SyncState {
  if (revisions.some(isFailed)) return 'failed';
  const pendingRevisions = revisions.filter(({ outboxState }) => outboxState === 'pending');
  const isCanceledOut = ({ id, undoneId }: ProgressRevision) =>
    pendingRevisions.some((other) => other.undoneId === id || other.id === undoneId);
  return pendingRevisions.every(isCanceledOut) ? 'synced' : 'pending';
}

/** Merges the revisions of one record. The result does not depend on the order of `revisions`. */
export function resolveProgressRecord(revisions: readonly ProgressRevision[]): ProgressRecord {
  let state: ProgressState = 'not_started';
  let date: IsoDate | null = null;
  let completedByUserId: string | null = null;
  let noteRevision: ProgressRevision | null = null;
  const history: RevisionOutcome[] = [];

  for (const revision of listVisibleEntries(revisions)) {
    const outcome: RevisionOutcome = {
      revision,
      blockedByUserId: null,
      replacedNoteRevision: null,
    };
    history.push(outcome);
    if (isFailed(revision)) continue;

    if (isBlockedRevert(revision, completedByUserId)) {
      outcome.blockedByUserId = completedByUserId;
    } else {
      state = revision.state ?? state;
      date = revision.date ?? date;
      completedByUserId = state === 'done' ? (completedByUserId ?? revision.authorId) : null;
    }

    if (revision.note !== null) {
      const replacesNote = noteRevision?.note && noteRevision.note !== revision.note;
      if (replacesNote) outcome.replacedNoteRevision = noteRevision;
      noteRevision = revision;
    }
  }

  const note = noteRevision?.note ?? '';
  return {
    state,
    date,
    note,
    noteAuthorId: noteRevision?.note ? noteRevision.authorId : null,
    completedByUserId,
    syncState: getRecordSyncState(revisions),
    history,
  };
}

export const EMPTY_RECORD = resolveProgressRecord([]);

/** A done record can leave `done` only through the user who completed it or the coordinator. */
export function canChangeState(
  record: ProgressRecord,
  user: { userId: string; role: Role },
): boolean {
  return (
    record.state !== 'done' ||
    record.completedByUserId === user.userId ||
    user.role === 'coordinator'
  );
}
