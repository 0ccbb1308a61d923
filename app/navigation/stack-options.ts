import type { StackNavigationOptions } from '@react-navigation/stack';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

export const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  // `Sheet` has its own entrance and drag gesture.
  animation: 'none',
  gestureEnabled: false,
};

export function useStackOptions(): StackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : 'default',
    // The fade preset would replace the swipe back with a downward drag, which fights scrolling.
    gestureDirection: 'horizontal',
    cardStyle: { flex: 1 },
  };
}
