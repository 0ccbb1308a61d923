import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping,
  style,
  ...props
}: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    gap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, style]} />;
}
