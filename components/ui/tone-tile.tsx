import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_SIZE, BORDER_WIDTH } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { ToneContext } from '@/contexts/theme-context';
import { useTheme } from '@/hooks/use-theme';

import { getSurfaceStyle } from './surface-style';

const RADIUS_RATIO = 0.28;

interface ToneTileProps {
  tone: Tone;
  size?: keyof typeof AVATAR_SIZE;
  children: ReactNode;
}

/** A decorative pastel square around an icon, a count or initials. */
export function ToneTile({ tone, size = 'md', children }: ToneTileProps) {
  const length = AVATAR_SIZE[size];
  const shape = { width: length, height: length, borderRadius: length * RADIUS_RATIO };
  return (
    <View aria-hidden style={[getSurfaceStyle(useTheme(), tone), styles.tile, shape]}>
      <ToneContext value={tone}>{children}</ToneContext>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderBottomWidth: BORDER_WIDTH.thick },
});
