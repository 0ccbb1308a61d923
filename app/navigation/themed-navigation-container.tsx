import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
} from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/hooks/use-theme';

const DOCUMENT_TITLE = { enabled: false };

export function ThemedNavigationContainer(props: NavigationContainerProps) {
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );
  return <NavigationContainer {...props} theme={theme} documentTitle={DOCUMENT_TITLE} />;
}
