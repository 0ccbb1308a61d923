import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useToastHost } from '@/hooks/use-toast';

import { KeyboardSafeView } from './keyboard-safe-view';
import { ToastView } from './toast-view';

/** Renders the toast above the tab bar, footer and keyboard. Mount it after the navigator. */
export function ToastHost() {
  const { toast, dismissToast } = useToastHost();
  const insets = useSafeAreaInsets();
  const footerScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE.pixel);

  return (
    <KeyboardSafeView style={[StyleSheet.absoluteFill, styles.container]}>
      {toast && (
        <View
          style={{
            marginBottom: insets.bottom + SIZE.toastClearance * footerScale,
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
