import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ToneContext } from '@/contexts/theme-context';

interface OverlayProps {
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Draws short-lived content above everything, including an open `Modal`. iOS refuses to present a
 * `Modal` while another is open beside it or closing, so there it uses a window-level view instead.
 */
export function Overlay({ onRequestClose, children }: OverlayProps) {
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View aria-modal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
      <ToneContext value={undefined}>{children}</ToneContext>
    </View>
  );

  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
