import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACING } from '@/constants/layout';

import { Caption } from './caption';
import { Column } from './column';
import { IconButton } from './icon-button';
import { PixelHeading } from './pixel-heading';
import { Row } from './row';

export interface ScreenHeaderProps {
  /** A fixed title, in the pixel font. Text that users typed belongs in `subtitle`. */
  title?: string;
  subtitle?: string;
  /** Omit it on a root screen. */
  onBack?: () => void;
  /** `IconButton`s or one `TextButton`. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps) {
  return (
    <Row gap="xs" style={[styles.header, !!subtitle && styles.headerWithSubtitle]}>
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <Column gap="xxs" isFlexible style={!onBack && styles.titlesWithoutBack}>
        {!!title && <PixelHeading size="small">{title}</PixelHeading>}
        <Caption text={subtitle} />
      </Column>
      <Row gap="xxs">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.row, padding: SPACING.xs },
  headerWithSubtitle: { paddingBottom: SPACING.md },
  titlesWithoutBack: { paddingLeft: SPACING.md },
});
