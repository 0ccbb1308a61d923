import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import {
  MAX_FONT_SCALE,
  PIXEL_FONT_FAMILY,
  PIXEL_TEXT_STYLES,
  type PixelTextSize,
} from '@/constants/typography';
import { useForegroundColor } from '@/hooks/use-theme';

export interface PixelTextProps extends TextProps {
  size?: PixelTextSize;
  color?: ColorName;
  isCentered?: boolean;
}

/**
 * Fixed labels and numbers only: the pixel font lacks most scripts that users may type. Avoid "fi"
 * and "fl", whose ligatures fill one cell and cannot be switched off in React Native.
 */
export function PixelText({ size = 'title', color, isCentered, style, ...props }: PixelTextProps) {
  const textColor = useForegroundColor(color);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE.pixel}
      {...props}
      style={[
        styles.text,
        PIXEL_TEXT_STYLES[size],
        { color: textColor },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: PIXEL_FONT_FAMILY, flexShrink: 1 },
  centered: { textAlign: 'center' },
});
