import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';

interface EditableRowProps {
  name: string;
  onEdit: () => void;
  children: ReactNode;
}

export function EditableRow({ name, onEdit, children }: EditableRowProps) {
  return (
    <Touchable aria-label={`Edit ${name}`} onPress={() => onEdit()} style={styles.row}>
      {children}
      <Icon name="edit" size="sm" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: SPACING.xs },
});
