import { useCallback } from 'react';

import { recordProgress } from '@/domain/commands/record-progress';
import { undoRankChange } from '@/domain/commands/undo';
import type { RankChange, Requirement, Youth } from '@/domain/documents';
import { getRankName } from '@/domain/feed/feed-item';

import { useConfirm } from './use-confirm';
import { useSave } from './use-save';
import { useSection } from './use-section';

/** The edits that a leader makes directly on the map of `youth`. `markDone` is stable. */
export function useMapActions({ id: youthId, firstName }: Youth) {
  const { catalog } = useSection();
  const confirm = useConfirm();
  const save = useSave();

  const markDone = useCallback(
    ({ id: requirementId, title }: Requirement) =>
      void save(recordProgress({ youthId, requirementId }, { state: 'done' }), {
        message: `Done: ${title}`,
        undo: true,
      }),
    [save, youthId],
  );

  async function confirmUndoRankChange(change: RankChange): Promise<void> {
    const rankName = getRankName(catalog, change.fromRankId);
    const isConfirmed = await confirm({
      title: `Move ${firstName} back to ${rankName}?`,
      message: 'This undoes your rank change. Every record stays as it is.',
      confirmLabel: 'Move back',
    });
    if (!isConfirmed) return;
    await save(undoRankChange(youthId, change.id), { message: 'Rank change undone' });
  }

  return { markDone, confirmUndoRankChange };
}
