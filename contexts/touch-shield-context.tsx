import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DURATION_MS } from '@/constants/layout';

/** Holds `blockTouches`. Call it when a press replaces the content under the user's finger. */
export const BlockTouchesContext = createContext(() => {});

/**
 * Covers its earlier siblings for `DURATION_MS.doubleTap` after it mounts, so that the second tap
 * of a double tap cannot act on what the first one revealed.
 */
export function TouchShield() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DURATION_MS.doubleTap);
    return () => clearTimeout(timeout);
  }, []);

  if (!isActive) return null;
  return <View testID="touch-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Mounts a new `TouchShield` above `children` on each `blockTouches` call. */
export function TouchShieldProvider({ children }: { children: ReactNode }) {
  const [callCount, setCallCount] = useState(0);
  const blockTouches = useCallback(() => setCallCount((count) => count + 1), []);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {callCount > 0 && <TouchShield key={callCount} />}
    </BlockTouchesContext>
  );
}
