import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { ICON_SIZE, SPACING } from '@/constants/layout';

export function RequirementText({ index, title }: { index: number; title: string }) {
  return (
    <Row align="baseline" style={styles.row}>
      <AppText variant="label" color="textMuted" isCentered style={styles.number}>
        {index + 1}
      </AppText>
      <AppText style={styles.title}>{title}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
  number: { minWidth: ICON_SIZE.md, flexShrink: 0 },
  title: { flex: 1 },
});
