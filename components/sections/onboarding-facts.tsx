import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/constants/layout';

const FACTS = [
  { icon: 'touch-app', text: 'Tick off a requirement in one tap.' },
  { icon: 'cloud-off', text: 'Record at camp, even with no signal.' },
  { icon: 'lock-outline', text: 'Only invited people can see a section.' },
] as const;

export function OnboardingFacts() {
  return (
    <Column gap="lg" style={styles.facts}>
      {FACTS.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <Icon name={icon} color="primary" />
          <AppText color="textMuted">{text}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ facts: { padding: SPACING.sm } });
