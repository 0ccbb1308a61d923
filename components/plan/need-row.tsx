import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { CardSegment, type SegmentPosition } from '@/components/ui/card-segment';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/layout';
import { formatNeedCount, type RequirementNeed } from '@/domain/plan/requirement-needs';

interface NeedRowProps extends RequirementNeed {
  position: SegmentPosition;
  onOpen: (requirementId: string) => void;
}

export const NeedRow = memo(function NeedRow({ position, onOpen, ...need }: NeedRowProps) {
  const { requirement, rank, youthCount, doneCount, needCount } = need;
  const hasYouth = youthCount > 0;
  const doneText = `${doneCount} of ${youthCount} done`;
  const needText = formatNeedCount(need);

  return (
    <CardSegment position={position}>
      <ListRow
        title={requirement.title}
        subtitle={`${rank.name} · ${hasYouth ? doneText : needText}`}
        accessibilityLabel={`${requirement.title}, ${rank.name}, ${needText}`}
        trailing={hasYouth && <Badge label={needText} tone={needCount > 0 ? 'violet' : 'green'} />}
        onPress={() => onOpen(requirement.id)}
      >
        {hasYouth && (
          <View style={styles.bar}>
            <ProgressBar percent={(100 * doneCount) / youthCount} color="progressGreen" />
          </View>
        )}
      </ListRow>
    </CardSegment>
  );
});

const styles = StyleSheet.create({ bar: { paddingVertical: SPACING.xxs } });
