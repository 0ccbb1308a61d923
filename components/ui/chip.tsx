import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected,
  isDisabled,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.xl,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
