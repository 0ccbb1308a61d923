import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { ToneContext } from '@/contexts/theme-context';
import { useTheme } from '@/hooks/use-theme';

import { getSurfaceStyle } from './surface-style';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the card pastel. Text and icons inside take the tone's color. */
  tone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone, onPress, accessibilityLabel, style }: CardProps) {
  const cardStyle = [styles.card, getSurfaceStyle(useTheme(), tone), style];
  return (
    <ToneContext value={tone}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
          {children}
        </Touchable>
      ) : (
        <View accessible={!!accessibilityLabel} aria-label={accessibilityLabel} style={cardStyle}>
          {children}
        </View>
      )}
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.lg },
});
