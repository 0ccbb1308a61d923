import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useForegroundColor } from '@/hooks/use-theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color, isCentered, style, ...props }: AppTextProps) {
  const textColor = useForegroundColor(color);
  return (
    <Text
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: textColor, flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
