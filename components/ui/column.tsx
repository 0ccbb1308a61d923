import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'sm', align, isFlexible, style, ...props }: ColumnProps) {
  const layout: ViewStyle = { gap: SPACING[gap], alignItems: align };
  return <View {...props} style={[layout, isFlexible && { flex: 1 }, style]} />;
}
