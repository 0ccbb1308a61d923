import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from './use-confirm';

/** Returns a function that resolves true if the user agrees to lose what they entered. */
function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }),
    [confirm],
  );
}

/**
 * Asks before a screen with unsaved input closes, by any button or gesture. Returns
 * `allowLeaving`, which the screen calls after a successful save and before it navigates.
 */
export function useDiscardPrompt(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}

/** The same question for a sheet: returns a function that calls `onClose` unless the user declines. */
export function useGuardedClose(hasUnsavedInput: boolean, onClose: () => void): () => void {
  const confirmDiscard = useConfirmDiscard();
  return () => {
    if (!hasUnsavedInput) onClose();
    else void confirmDiscard().then((isConfirmed) => isConfirmed && onClose());
  };
}
