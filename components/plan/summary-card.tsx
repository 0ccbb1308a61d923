import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { PixelText } from '@/components/ui/pixel-text';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';

interface SummaryCardProps {
  count: number;
  label: string;
  icon: IconName;
  /** Applies only while `count` is above zero, so that a color always asks for attention. */
  tone: Tone;
  onPress: () => void;
}

export function SummaryCard({ count, label, icon, tone, onPress }: SummaryCardProps) {
  const color = count > 0 ? undefined : 'textMuted';
  return (
    <Card
      tone={count > 0 ? tone : undefined}
      accessibilityLabel={`${label}: ${count} youth`}
      onPress={onPress}
      style={styles.card}
    >
      <Row justify="space-between">
        {/* The pixel font's slashed zero is hard to read on its own. */}
        {count > 0 ? (
          <PixelText size="number">{count}</PixelText>
        ) : (
          <AppText variant="title" color={color}>
            0
          </AppText>
        )}
        <Icon name={icon} size="lg" color={color} />
      </Row>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: SPACING.xs } });
