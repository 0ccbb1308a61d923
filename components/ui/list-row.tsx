import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { Caption } from './caption';
import { Column } from './column';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { Touchable } from './touchable';

/** Trailing content wraps under the text rather than narrowing it below this width. */
const MIN_TEXT_WIDTH = 128;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Non-interactive content before and after the text. It is part of the row's touch target. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls before and after the row, which screen readers reach separately. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Content under the subtitle, such as a progress bar. */
  children?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  children,
  onPress,
  accessibilityLabel,
  isSelected,
  isDestructive,
  isDisabled,
  hasChevron = !!onPress && !isDestructive && !trailingControl,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      {leading}
      <Row gap="xs" isWrapping style={styles.body}>
        <Column gap="xxs" style={styles.text}>
          <AppText variant="bodyStrong" color={isDestructive ? 'danger' : undefined}>
            {title}
          </AppText>
          <Caption text={subtitle} />
          {children}
        </Column>
        {!!trailing && <Row style={styles.trailing}>{trailing}</Row>}
      </Row>
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  return (
    <Row gap="xxs" style={!!leadingControl && styles.rowWithLeadingControl}>
      {leadingControl}
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          aria-selected={isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={styles.content}>
          {content}
        </View>
      )}
      {trailingControl}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.row,
    paddingVertical: SPACING.sm,
  },
  // Aligns the visible part of the control, not its touch target, with the card's padding.
  rowWithLeadingControl: { marginLeft: -SPACING.sm },
  body: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  trailing: { maxWidth: '100%' },
});
