import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where the visible word needs context. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'primary',
  isDisabled,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon name={icon} size="sm" color={color} />}
      <AppText variant="bodyStrong" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
