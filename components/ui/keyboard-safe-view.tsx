import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the window and shrinks above the keyboard. Android needs the padding too, because an
 * edge-to-edge window is not resized. The offset lets the keyboard cover the bottom safe area.
 */
export function KeyboardSafeView({ style, ...props }: ViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
