import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Caption } from './caption';
import { Column } from './column';
import { PixelHeading } from './pixel-heading';
import { Row } from './row';

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** `IconButton`s. */
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  return (
    <Row gap="xs" style={styles.header}>
      <Column gap="xxs" isFlexible>
        <PixelHeading>{title}</PixelHeading>
        {typeof subtitle === 'string' ? <Caption text={subtitle} /> : subtitle}
      </Column>
      <Row gap="xxs">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
});
