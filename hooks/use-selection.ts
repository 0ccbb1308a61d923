import { useCallback, useState } from 'react';

import { useHaptics } from './use-haptics';

/** `selectedIds` is always a subset of `selectableIds`, which a sync can change at any time. */
export function useSelection(selectableIds: readonly string[], initialIds: readonly string[] = []) {
  const haptics = useHaptics();
  const [chosenIds, setChosenIds] = useState(initialIds);

  const toggleId = useCallback(
    (id: string) => {
      haptics.playSelection();
      setChosenIds((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      );
    },
    [haptics],
  );

  const selectedIds: ReadonlySet<string> = new Set(
    selectableIds.filter((id) => chosenIds.includes(id)),
  );
  return { selectedIds, toggleId, selectIds: setChosenIds };
}
