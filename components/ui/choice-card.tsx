import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { ToneContext } from '@/contexts/theme-context';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Column } from './column';
import { Icon, type IconName } from './icon';
import { getSurfaceStyle } from './surface-style';
import { Touchable } from './touchable';

interface ChoiceCardProps {
  title: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Makes the card a radio button. Without it, the card is a button with a chevron. */
  isSelected?: boolean;
  /** The tone while selected. */
  tone?: Tone;
  /** Stacks the icon above the title, for cards that share a `Row`. */
  isCompact?: boolean;
  isDisabled?: boolean;
}

function getIndicatorIcon(isSelected: boolean | undefined): IconName {
  if (isSelected === undefined) return 'chevron-right';
  return isSelected ? 'check-circle' : 'radio-button-unchecked';
}

export function ChoiceCard({
  title,
  onPress,
  description,
  icon,
  leading,
  isSelected,
  tone = 'violet',
  isCompact,
  isDisabled,
}: ChoiceCardProps) {
  const activeTone = isSelected ? tone : undefined;
  const surfaceStyle = getSurfaceStyle(useTheme(), activeTone);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, surfaceStyle, isCompact ? styles.compactCard : styles.wideCard]}
    >
      <ToneContext value={activeTone}>
        {leading}
        {icon && <Icon name={icon} />}
        <Column gap="xxs" isFlexible={!isCompact}>
          <AppText
            variant={isCompact ? 'label' : 'name'}
            maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.compact : undefined}
            isCentered={isCompact}
          >
            {title}
          </AppText>
          {!!description && (
            <AppText variant="caption" color="textMuted" isCentered={isCompact}>
              {description}
            </AppText>
          )}
        </Column>
        {!isCompact && <Icon name={getIndicatorIcon(isSelected)} color="textMuted" />}
      </ToneContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderRadius: RADIUS.lg },
  wideCard: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  compactCard: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
  },
});
