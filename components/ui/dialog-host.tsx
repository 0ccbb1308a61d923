import { useContext } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { DialogRequestContext } from '@/contexts/dialog-context';
import { TouchShield } from '@/contexts/touch-shield-context';

import { AppText } from './app-text';
import { Card } from './card';
import { Column } from './column';
import { Overlay } from './overlay';
import { PixelButton } from './pixel-button';
import { Scrim } from './scrim';
import { TextButton } from './text-button';

/** Renders the dialog that `useConfirm` requests. Mount it once, after the navigator. */
export function DialogHost() {
  const request = useContext(DialogRequestContext);
  const insets = useSafeAreaInsets();
  if (!request) return null;

  const confirm = () => request.settle(true);
  const cancel = () => request.settle(false);
  return (
    <Overlay onRequestClose={cancel}>
      <Scrim onPress={cancel} />
      <Column
        isFlexible
        style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}
      >
        <Card style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {request.title}
            </AppText>
            <AppText color="textMuted">{request.message}</AppText>
          </ScrollView>
          <PixelButton
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={confirm}
          />
          <TextButton label={request.cancelLabel ?? 'Cancel'} onPress={cancel} />
        </Card>
      </Column>
      <TouchShield key={request.title} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    gap: SPACING.xs,
    width: '100%',
    maxWidth: SIZE.maxDialogWidth,
    padding: SPACING.xl,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.xl,
  },
  content: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
