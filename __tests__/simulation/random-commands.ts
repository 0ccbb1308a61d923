import type { SeededRandom } from '@/__tests__/support/seeded-random';
import { listActiveRequirements } from '@/domain/catalog';
import { correctRank, promoteYouth } from '@/domain/commands/change-rank';
import type { Command } from '@/domain/commands/command';
import { addYouth, editYouth } from '@/domain/commands/edit-roster';
import { recordGroupProgress, recordProgress } from '@/domain/commands/record-progress';
import { setFavorite } from '@/domain/commands/set-favorite';
import { undoRankChange, undoRevision } from '@/domain/commands/undo';
import { PROGRESS_STATES } from '@/domain/documents';

import { createYouthDraft } from './world';

/** Returns one user action on a random youth. Each text that it writes is unique. */
export function createRandomCommand(random: SeededRandom): Command {
  return (context) => {
    const { view, today } = context;
    const { activeRanks } = view.catalog;
    // Until a damaged shard is pulled again, the roster or the catalog can be empty.
    if ([view.youth, view.ranks, view.requirements].some((list) => list.length === 0)) return [];

    const newestYouth = view.youthById.get(view.youth.at(-1).id);
    const progress = random.getBoolean(0.3) ? newestYouth : random.pickItem(view.activeYouth);
    const youthId = progress.youth.id;
    const targets = listActiveRequirements(view.catalog, progress.currentRankId).map(({ id }) => ({
      youthId,
      requirementId: id,
    }));
    const target = random.pickItem(targets);
    const text = random.createId();
    const state = random.pickItem(PROGRESS_STATES);
    const findOwnLatestId = (entries) =>
      entries.findLast(({ authorId }) => authorId === view.membership.userId)?.id;

    const command = random.pickItem([
      recordProgress(target, { state }),
      recordProgress(target, { state, note: text, isCoordinatorOverride: true }),
      recordProgress(target, { note: text }),
      recordGroupProgress(targets, { state: 'done', date: today, note: '' }),
      undoRevision(youthId, findOwnLatestId(progress.history.revisions)),
      promoteYouth(youthId, progress.currentRankId),
      undoRankChange(youthId, findOwnLatestId(progress.history.rankChanges)),
      correctRank(youthId, random.pickItem(activeRanks).id),
      addYouth([createYouthDraft(text, activeRanks[0].id)]),
      editYouth(youthId, { patrolName: text }),
      editYouth(youthId, { patrolName: text, firstName: text }),
      setFavorite(youthId, random.getBoolean()),
    ]);
    return command(context);
  };
}
