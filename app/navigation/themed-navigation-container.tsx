import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';

import { BlockTouchesContext } from '@/contexts/touch-shield-context';
import { useTheme } from '@/hooks/use-theme';

import { useDismissUndoOnPush } from './use-dismiss-undo-on-push';

const DOCUMENT_TITLE = { enabled: false };

export function ThemedNavigationContainer(props: Omit<NavigationContainerProps, 'onStateChange'>) {
  const { scheme, colors } = useTheme();
  const blockTouches = useContext(BlockTouchesContext);
  const dismissUndoOnPush = useDismissUndoOnPush(props.initialState);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer
      {...props}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={(state) => {
        blockTouches();
        dismissUndoOnPush(state);
      }}
    />
  );
}
