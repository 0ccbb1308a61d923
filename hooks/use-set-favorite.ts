import { useCallback } from 'react';

import { setFavorite } from '@/domain/commands/set-favorite';

import { useHaptics } from './use-haptics';
import { useSave } from './use-save';

/** Returns a stable function that stars or unstars a youth. */
export function useSetFavorite() {
  const save = useSave();
  const haptics = useHaptics();
  return useCallback(
    (youthId: string, isFavorite: boolean) => {
      haptics.playSelection();
      void save(setFavorite(youthId, isFavorite));
    },
    [save, haptics],
  );
}
