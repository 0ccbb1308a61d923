import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { PixelText } from '@/components/ui/pixel-text';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/constants/layout';

interface ImportSummaryProps {
  addedCount: number;
  duplicateCount: number;
  leftOutCount: number;
}

export function ImportSummary({ addedCount, duplicateCount, leftOutCount }: ImportSummaryProps) {
  const totals = [
    { label: 'to add', count: addedCount, tone: 'green' },
    { label: 'already there', count: duplicateCount, tone: 'blue' },
    { label: 'left out', count: leftOutCount, tone: 'orange' },
  ] as const;

  return (
    <Row align="stretch">
      {totals.map(({ label, count, tone }) => (
        <Card
          key={label}
          tone={count > 0 ? tone : undefined}
          accessibilityLabel={`${count} ${label}`}
          style={styles.total}
        >
          <PixelText size="title">{String(count)}</PixelText>
          <AppText variant="badge" isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingHorizontal: SPACING.xxs },
});
