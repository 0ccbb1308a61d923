import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Shared between components, so that only the first one waits for the asynchronous query.
let isMotionReduced = false;

function subscribeToSetting(notify: () => void): () => void {
  const storeSetting = (isEnabled: boolean) => {
    isMotionReduced = isEnabled;
    notify();
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(storeSetting);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', storeSetting);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}
