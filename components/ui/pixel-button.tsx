import { ActivityIndicator, Pressable, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { PixelText } from './pixel-text';

const APPEARANCES = {
  primary: { fill: 'primary', border: 'primaryBorder', label: 'onPrimary' },
  secondary: { fill: 'primarySoft', border: 'primaryBorder', label: 'onPrimarySoft' },
  danger: { fill: 'danger', border: 'dangerBorder', label: 'onDanger' },
  disabled: { fill: 'disabled', border: 'borderEdge', label: 'onDisabled' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface PixelButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where the visible word needs context. */
  accessibilityLabel?: string;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function PixelButton({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: PixelButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = APPEARANCES[isDisabled ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
    >
      {({ pressed }) => (
        <>
          {!isDisabled && <View style={styles.shadow} />}
          <View
            style={[
              styles.face,
              { backgroundColor: colors[appearance.fill], borderColor: colors[appearance.border] },
              isDisabled && styles.flatFace,
              (pressed || isBusy) && styles.pressedFace,
            ]}
          >
            {isBusy && <ActivityIndicator color={colors[appearance.label]} />}
            {icon && !isBusy && <Icon name={icon} size="sm" color={appearance.label} />}
            <PixelText size="small" color={appearance.label} isCentered>
              {label}
            </PixelText>
          </View>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shadow: {
    position: 'absolute',
    top: SIZE.buttonShadow,
    left: SIZE.buttonShadow,
    right: 0,
    bottom: 0,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.hardShadow,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.button,
    marginRight: SIZE.buttonShadow,
    marginBottom: SIZE.buttonShadow,
    padding: SPACING.sm,
    borderWidth: BORDER_WIDTH.thick,
    borderRadius: RADIUS.sm,
  },
  flatFace: { marginRight: 0 },
  pressedFace: {
    transform: [{ translateX: SIZE.buttonShadow }, { translateY: SIZE.buttonShadow }],
  },
}));
