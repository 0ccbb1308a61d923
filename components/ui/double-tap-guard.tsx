import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DURATION_MS } from '@/constants/layout';

/** Ignores touches just after it mounts, so that the second tap of a double tap cannot reach it. */
export function DoubleTapGuard({ style, ...props }: ViewProps) {
  const [isBlocked, setIsBlocked] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocked(false), DURATION_MS.doubleTap);
    return () => clearTimeout(timeout);
  }, []);

  return <View {...props} aria-hidden={isBlocked} style={[style, isBlocked && styles.blocked]} />;
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'none' } });
