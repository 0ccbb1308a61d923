import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { TONES, type Tone } from '@/constants/theme';
import { ToneContext } from '@/contexts/theme-context';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './row';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'violet', icon }: BadgeProps) {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: TONES[tone].fill }]}>
      <ToneContext value={tone}>
        {icon && <Icon name={icon} size="xs" />}
        <AppText variant="badge">{label}</AppText>
      </ToneContext>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.md,
  },
});
