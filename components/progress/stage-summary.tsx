import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { CardSegment } from '@/components/ui/card-segment';
import { Column } from '@/components/ui/column';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/constants/layout';
import type { Stage } from '@/domain/rank-stages';
import type { RankProgress } from '@/domain/youth-progress';
import { joinDetails } from '@/utils/format-name';
import { formatPercent } from '@/utils/format-progress';

interface StageSummaryProps {
  stage: Stage;
  rankProgress: RankProgress;
}

/** The top of the card that lists a stage's requirements. */
export function StageSummary({ stage, rankProgress }: StageSummaryProps) {
  const { doneCount, requirementCount, percent } = rankProgress;
  const hasRequirements = requirementCount > 0;

  return (
    <CardSegment position={hasRequirements ? 'first' : 'only'}>
      <Column style={styles.summary}>
        <Row justify="space-between" isWrapping>
          <Row style={styles.title}>
            <AppText role="heading" variant="heading">
              {stage.name}
            </AppText>
            {stage.status === 'passed' && <Badge label="Passed" tone="green" />}
            {stage.status === 'upcoming' && <Badge label="Upcoming" />}
          </Row>
          <AppText variant="name">
            {joinDetails([
              hasRequirements && `${doneCount} of ${requirementCount}`,
              formatPercent(percent),
            ])}
          </AppText>
        </Row>
        {hasRequirements ? (
          <ProgressBar percent={percent} color={percent === 100 ? 'progressGreen' : 'primary'} />
        ) : (
          <AppText color="textMuted">This rank has no requirements yet.</AppText>
        )}
      </Column>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACING.md },
  title: { flexShrink: 1 },
});
