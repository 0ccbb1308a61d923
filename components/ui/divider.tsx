import { View } from 'react-native';

import { BORDER_WIDTH } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: BORDER_WIDTH.thin, backgroundColor: colors.divider }} />;
}
