import { useMemo, type ReactNode } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useSlideIn } from '@/hooks/use-slide-in';
import { createThemedStyles } from '@/hooks/use-theme';
import { useToastClearance } from '@/hooks/use-toast-clearance';

import { AppText } from './app-text';
import { Caption } from './caption';
import { Column } from './column';
import { FormScrollView } from './form-scroll-view';
import { IconButton } from './icon-button';
import { KeyboardSafeView } from './keyboard-safe-view';
import { Row } from './row';
import { Scrim } from './scrim';

const ENTRANCE_DISTANCE = 120;
const DISMISS_DRAG_DISTANCE = 64;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called by the scrim, the close button and a downward drag of the handle. */
  onClose: () => void;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

function createDragResponder(offset: Animated.Value, onClose: () => void) {
  // The sheet always returns, because `onClose` may keep it open to protect unsaved input.
  const resetOffset = () => Animated.spring(offset, { toValue: 0, useNativeDriver: true }).start();
  return PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(0, dy)),
    onPanResponderTerminate: resetOffset,
    onPanResponderRelease: (_event, { dy }) => {
      resetOffset();
      if (dy > DISMISS_DRAG_DISTANCE) onClose();
    },
  });
}

/** Fills a `transparentModal` screen. `ModalSheet` shows the same layout from any component. */
export function Sheet({ title, subtitle, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSlideIn(ENTRANCE_DISTANCE);
  const reportFooterLayout = useToastClearance();
  const dragResponder = useMemo(() => createDragResponder(offset, onClose), [offset, onClose]);

  return (
    <KeyboardSafeView style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}>
      <Scrim onPress={onClose} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { transform: [{ translateY: offset }] }]}
      >
        <View {...dragResponder.panHandlers} style={styles.handleArea}>
          <View style={styles.handle} />
        </View>
        <FormScrollView contentContainerStyle={styles.content}>
          <Row align="flex-start" style={styles.header}>
            <Column gap="xxs" isFlexible style={styles.titles}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <Caption text={subtitle} />
            </Column>
            <IconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
          </Row>
          {children}
        </FormScrollView>
        <Column
          onLayout={reportFooterLayout}
          style={[!!footer && styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          {footer}
        </Column>
      </Animated.View>
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingVertical: SPACING.sm },
  handle: {
    width: SIZE.sheetHandle,
    height: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderEdge,
  },
  header: { marginRight: -SPACING.md },
  titles: { alignSelf: 'center' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
