import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useToastActions } from './use-toast';

/** Unlike `useIsFocused`, it also works outside a navigator, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', notify);
      const removeBlurListener = navigation?.addListener('blur', notify);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Returns the `onLayout` of a bottom bar. Toasts stay above it while its screen is focused. */
export function useToastClearance() {
  const { registerBottomBar } = useToastActions();
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused && height > 0) return registerBottomBar({ height });
  }, [registerBottomBar, isFocused, height]);

  return (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
}
