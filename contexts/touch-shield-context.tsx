import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DURATION_MS } from '@/constants/layout';

/** Holds `blockTouches`. Call it when a press replaces the content under the user's finger. */
export const BlockTouchesContext = createContext(() => {});

/**
 * Covers `children` for `DURATION_MS.doubleTap` after each `blockTouches` call, so that the second
 * tap of a double tap cannot act on what the first one revealed.
 */
export function TouchShieldProvider({ children }: { children: ReactNode }) {
  const [requestCount, setRequestCount] = useState(0);
  const blockTouches = useCallback(() => setRequestCount((count) => count + 1), []);

  useEffect(() => {
    if (requestCount === 0) return;
    const timeout = setTimeout(() => setRequestCount(0), DURATION_MS.doubleTap);
    return () => clearTimeout(timeout);
  }, [requestCount]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {requestCount > 0 && (
        <View testID="touch-shield" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </BlockTouchesContext>
  );
}
