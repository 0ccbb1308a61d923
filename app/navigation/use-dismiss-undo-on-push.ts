import type { NavigationState, PartialState } from '@react-navigation/native';
import { useRef } from 'react';

import { useToastActions } from '@/hooks/use-toast';

type State = NavigationState | PartialState<NavigationState> | undefined;

/** Counts the screens under the focused one, across nested stacks. */
function getStackDepth(state: State): number {
  if (!state || state.type === 'tab') return 0;
  return state.routes.length - 1 + getStackDepth(state.routes.at(-1)?.state);
}

/**
 * Returns a container's `onStateChange`. A push dismisses a toast that offers Undo. A pop keeps it,
 * because a save usually closes its own screen.
 */
export function useDismissUndoOnPush(initialState: State) {
  const { dismissActionToast } = useToastActions();
  const previousDepth = useRef(getStackDepth(initialState));

  return (state: State) => {
    const depth = getStackDepth(state);
    if (depth > previousDepth.current) dismissActionToast();
    previousDepth.current = depth;
  };
}
