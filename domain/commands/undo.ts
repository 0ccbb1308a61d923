import { getRequired } from '@/domain/collections';
import type { HistoryEntry, ProgressRevision, RankChange } from '@/domain/documents';
import { AppError } from '@/domain/errors';
import { listVisibleEntries } from '@/domain/history';
import { isHistoryWrite, type DocumentWrite } from '@/domain/writes';
import type { YouthProgress } from '@/domain/youth-progress';

import { createRankChangeWrite } from './change-rank';
import type { Command, CommandContext } from './command';
import { createRevisionWrite } from './record-progress';

function findVisibleEntry<Entry extends HistoryEntry>(entries: readonly Entry[], id: string) {
  return listVisibleEntries(entries).find((entry) => entry.id === id);
}

/** Returns the youth's latest rank change if `userId` made it. */
export function findUndoableRankChange(progress: YouthProgress, userId: string): RankChange | null {
  const latestChange = progress.appliedRankChanges.at(-1);
  return latestChange?.authorId === userId ? latestChange : null;
}

export function undoRevision(youthId: string, revisionId: string): Command {
  return (context) => {
    const { revisions } = getRequired(context.view.youthById, youthId).history;
    const revision = findVisibleEntry(revisions, revisionId);
    if (!revision) return [];
    if (revision.authorId !== context.view.membership.userId)
      throw new AppError('undo_not_allowed');
    return [createRevisionWrite(context, revision, { undoneId: revisionId })];
  };
}

export function undoRevisions(revisions: readonly ProgressRevision[]): Command {
  return (context) => revisions.flatMap(({ youthId, id }) => undoRevision(youthId, id)(context));
}

export function undoRankChange(youthId: string, changeId: string): Command {
  return (context) => {
    const progress = getRequired(context.view.youthById, youthId);
    const change = findVisibleEntry(progress.history.rankChanges, changeId);
    if (!change) return [];
    // A later change that continues from this one would keep the youth in its own rank.
    const isSuperseded = progress.currentRankId !== change.toRankId;
    if (change.authorId !== context.view.membership.userId || isSuperseded) {
      throw new AppError('undo_not_allowed');
    }
    return [
      createRankChangeWrite(context, {
        youthId,
        toRankId: change.fromRankId,
        changeType: 'undo',
        undoneId: changeId,
      }),
    ];
  };
}

/** Undoes the revisions and rank changes among the writes that a save returned. */
export function undoSave(writes: readonly DocumentWrite[]): Command {
  return (context: CommandContext) =>
    writes.filter(isHistoryWrite).flatMap(({ collection, id, fields }) => {
      const undoEntry = collection === 'progressRecords' ? undoRevision : undoRankChange;
      return undoEntry(fields.youthId, id)(context);
    });
}
