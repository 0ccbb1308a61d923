import { useState } from 'react';

import type { Rank } from '@/domain/documents';
import { listStages, type Stage } from '@/domain/rank-stages';

import { useSection } from './use-section';

export interface StageSelection {
  stages: readonly Stage[];
  selectedStage: Stage;
  selectStage: (stageId: string) => void;
}

/** The selection starts on `currentRank` and returns to it whenever the youth changes rank. */
export function useStageSelection(currentRank: Rank): StageSelection {
  const stages = listStages(useSection().catalog, currentRank);
  const [selection, setSelection] = useState({ stageId: currentRank.id, rankId: currentRank.id });
  if (selection.rankId !== currentRank.id) {
    setSelection({ stageId: currentRank.id, rankId: currentRank.id });
  }
  const currentStage: Stage = { id: currentRank.id, name: currentRank.name, status: 'current' };

  return {
    stages,
    selectedStage: stages.find(({ id }) => id === selection.stageId) ?? currentStage,
    selectStage: (stageId) => setSelection({ stageId, rankId: currentRank.id }),
  };
}
