import { StyleSheet } from 'react-native';

import { RankEmblem } from '@/components/art/rank-emblem';
import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/constants/layout';

interface RankHeadingProps {
  index: number;
  name: string;
  details: string;
  isCompact?: boolean;
}

export function RankHeading({ index, name, details, isCompact }: RankHeadingProps) {
  return (
    <Row gap="md" style={styles.heading}>
      <RankEmblem index={index} size={isCompact ? 'sm' : 'md'} />
      <Column gap="xxs" isFlexible>
        <AppText variant={isCompact ? 'name' : 'heading'}>{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
});
