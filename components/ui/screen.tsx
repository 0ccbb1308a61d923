import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/use-theme';

import { KeyboardSafeView } from './keyboard-safe-view';

interface ScreenProps {
  children: ReactNode;
  /** Lets a scene extend under the status bar. The scene then applies the top inset itself. */
  isFullBleed?: boolean;
}

/** The root of a screen. `Footer`, `ScrollContent` and `useBottomInset` apply the bottom inset. */
export function Screen({ children, isFullBleed }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardSafeView
      style={{
        paddingTop: isFullBleed ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.background,
      }}
    >
      {children}
    </KeyboardSafeView>
  );
}
