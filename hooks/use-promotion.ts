import { useCallback, useEffect, useState } from 'react';

import { DURATION_MS } from '@/constants/layout';
import { promoteYouth } from '@/domain/commands/change-rank';
import type { Rank, Youth } from '@/domain/documents';
import { getFullName } from '@/domain/text';
import type { YouthProgress } from '@/domain/youth-progress';

import { useConfirm } from './use-confirm';
import { useSave } from './use-save';
import { useSection } from './use-section';

export interface Promotion {
  youth: Youth;
  rank: Rank;
}

/**
 * Returns `promote`, which confirms, saves and offers Undo, and the `promotion` to pass to
 * `PromotionCelebration`, which is set for a moment after the save.
 */
export function usePromotion() {
  const { youthById } = useSection();
  const confirm = useConfirm();
  const save = useSave();
  const [promotion, setPromotion] = useState<Promotion | null>(null);

  useEffect(() => {
    if (!promotion) return;
    const timeout = setTimeout(() => setPromotion(null), DURATION_MS.confetti);
    return () => clearTimeout(timeout);
  }, [promotion]);

  const promote = useCallback(
    async ({ youth, currentRankId, nextRank }: YouthProgress) => {
      if (!nextRank) return;
      const isConfirmed = await confirm({
        title: `Promote ${youth.firstName} to ${nextRank.name}?`,
        message: `${getFullName(youth)} moves up today and starts on the ${nextRank.name} requirements.`,
        confirmLabel: 'Promote',
        cancelLabel: 'Not yet',
      });
      if (!isConfirmed) return;
      const writes = await save(promoteYouth(youth.id, currentRankId), {
        message: `${youth.firstName} moved up to ${nextRank.name}`,
        undo: true,
      });
      if (writes?.length) setPromotion({ youth, rank: nextRank });
    },
    [confirm, save],
  );

  const isInEffect =
    promotion !== null && youthById.get(promotion.youth.id)?.currentRankId === promotion.rank.id;
  return { promote, promotion: isInEffect ? promotion : null };
}
