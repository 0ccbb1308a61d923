import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Caption } from '@/components/ui/caption';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';

interface SectionSwitcherProps {
  sectionName: string;
  /** Muted text after the name, such as "24 youth". */
  detail?: string;
  onPress: () => void;
}

/** The section's name in a header. It opens the section picker. */
export function SectionSwitcher({ sectionName, detail, onPress }: SectionSwitcherProps) {
  return (
    <Touchable
      aria-label={`${sectionName}, switch section`}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xxs" isWrapping>
        <Row gap="xxs" style={styles.name}>
          <AppText variant="label" color="primary">
            {sectionName}
          </AppText>
          <Icon name="expand-more" size="sm" color="primary" />
        </Row>
        <Caption text={detail} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the title and the header's padding without adding height.
  target: {
    marginTop: -SPACING.xl,
    paddingTop: SPACING.xl,
    marginBottom: -SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
