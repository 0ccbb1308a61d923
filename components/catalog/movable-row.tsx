import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/constants/layout';
import type { MoveDirection } from '@/domain/commands/edit-catalog';

interface MovableRowProps {
  name: string;
  index: number;
  siblingCount: number;
  onMove: (direction: MoveDirection) => void;
  children: ReactNode;
}

export function MovableRow({ name, index, siblingCount, onMove, children }: MovableRowProps) {
  function moveRow(direction: MoveDirection) {
    const newIndex = direction === 'up' ? index - 1 : index + 1;
    onMove(direction);
    AccessibilityInfo.announceForAccessibility(`Position ${newIndex + 1} of ${siblingCount}`);
  }

  return (
    <Row gap="xxs" style={styles.row}>
      {children}
      <IconButton
        icon="arrow-upward"
        color="primary"
        label={`Move ${name} up`}
        isDisabled={index === 0}
        onPress={() => moveRow('up')}
      />
      <IconButton
        icon="arrow-downward"
        color="primary"
        label={`Move ${name} down`}
        isDisabled={index === siblingCount - 1}
        onPress={() => moveRow('down')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -SPACING.sm } });
