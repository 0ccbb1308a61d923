import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useToastHost } from '@/hooks/use-toast';

import { KeyboardSafeView } from './keyboard-safe-view';
import { ToastView } from './toast-view';

/** Renders the toast above the tab bar, footer and keyboard. Mount it after the navigator. */
export function ToastHost() {
  const { toast, bottomBarHeight, dismissToast } = useToastHost();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardSafeView style={[StyleSheet.absoluteFill, styles.container]}>
      {toast && (
        <View
          testID="toast"
          style={{
            marginBottom: Math.max(bottomBarHeight, insets.bottom) + SPACING.sm,
            pointerEvents: toast.action ? 'auto' : 'none',
          }}
        >
          <ToastView key={toast.id} toast={toast} onDismiss={dismissToast} />
        </View>
      )}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
