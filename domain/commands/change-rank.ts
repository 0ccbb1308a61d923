import { getRequired } from '@/domain/collections';
import { AppError } from '@/domain/errors';
import { noteSchema } from '@/domain/fields';
import { getNextUpdatedAt } from '@/domain/history';
import type { FieldsOf, SetWrite } from '@/domain/writes';

import { assertAdult, assertCoordinator, type Command, type CommandContext } from './command';

type RankChangeFields = FieldsOf<'rankChanges'>;

/** Creates a change out of the youth's current rank, ordered after their known changes. */
export function createRankChangeWrite(
  { view, now, today, createId }: CommandContext,
  fields: Pick<RankChangeFields, 'youthId' | 'toRankId' | 'changeType'> & Partial<RankChangeFields>,
): SetWrite<'rankChanges'> {
  const progress = getRequired(view.youthById, fields.youthId);
  return {
    operation: 'set',
    collection: 'rankChanges',
    sectionId: view.section.id,
    id: createId(),
    fields: {
      fromRankId: progress.currentRankId,
      date: today,
      note: '',
      authorId: view.membership.userId,
      undoneId: null,
      updatedAt: getNextUpdatedAt(progress.history.rankChanges, now),
      ...fields,
    },
  };
}

/** Writes nothing if the youth has left `fromRankId`, so a repeated tap promotes once. */
export function promoteYouth(youthId: string, fromRankId: string): Command {
  return (context) => {
    assertAdult(context.view);
    const { currentRankId, nextRank, canPromote } = getRequired(context.view.youthById, youthId);
    if (currentRankId !== fromRankId) return [];
    if (!canPromote || !nextRank) throw new AppError('promotion_not_allowed');
    return [
      createRankChangeWrite(context, { youthId, toRankId: nextRank.id, changeType: 'promotion' }),
    ];
  };
}

export function correctRank(youthId: string, toRankId: string, note = ''): Command {
  return (context) => {
    assertCoordinator(context.view);
    if (getRequired(context.view.youthById, youthId).currentRankId === toRankId) return [];
    return [
      createRankChangeWrite(context, {
        youthId,
        toRankId,
        changeType: 'correction',
        note: noteSchema.parse(note),
      }),
    ];
  };
}
