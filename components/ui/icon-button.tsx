import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. With `hasDot`, it should also say what needs attention. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  hasDot?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  hasDot,
  isSelected,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: SIZE.dot,
    height: SIZE.dot,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.background,
    backgroundColor: colors.danger,
  },
}));
