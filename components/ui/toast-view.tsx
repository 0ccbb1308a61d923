import { Animated } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import type { Toast } from '@/contexts/toast-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSlideIn } from '@/hooks/use-slide-in';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { TextButton } from './text-button';

interface ToastViewProps {
  toast: Toast;
  onDismiss: (toastId: number) => void;
}

export function ToastView({ toast, onDismiss }: ToastViewProps) {
  const { id, message, action } = toast;
  const styles = useStyles();
  const offset = useSlideIn(SPACING.lg);
  const isError = toast.tone === 'error';
  const color = isError ? 'onDanger' : 'onInverse';

  useAnnouncement(message);

  return (
    <Animated.View
      style={[styles.toast, isError && styles.errorToast, { transform: [{ translateY: offset }] }]}
    >
      <Icon name={isError ? 'error' : 'check-circle'} color={color} />
      <AppText role="alert" variant="bodyStrong" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color={isError ? color : 'inverseAccent'}
          onPress={() => {
            onDismiss(id);
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.button,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px ${colors.softShadow}`,
  },
  errorToast: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: SPACING.sm },
}));
