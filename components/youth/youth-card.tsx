import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import { toIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/documents';
import { getFullName } from '@/domain/text';
import type { YouthRow } from '@/domain/youth-rows';
import { formatRelativeDate } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-name';
import { formatAge, formatPercent } from '@/utils/format-progress';

import { FavoriteButton } from './favorite-button';

interface YouthCardProps {
  row: YouthRow;
  today: IsoDate;
  isPatrolShown: boolean;
  onOpen: (youthId: string) => void;
  onSetFavorite: (youthId: string, isFavorite: boolean) => void;
}

function getMilestone({ canPromote, isFinished }: YouthRow) {
  if (isFinished) return { label: 'Finished', tone: 'green', barColor: 'progressGreen' } as const;
  if (canPromote) return { label: 'Ready', tone: 'yellow', barColor: 'progressGold' } as const;
  return null;
}

export const YouthCard = memo(function YouthCard({
  row,
  today,
  isPatrolShown,
  onOpen,
  onSetFavorite,
}: YouthCardProps) {
  const name = getFullName(row);
  const milestone = getMilestone(row);
  const percentText = formatPercent(row.percent);
  const details = joinDetails([
    formatAge(row.birthDate, today),
    isPatrolShown && row.patrolName,
    row.rankName,
    row.lastRecordAt === null
      ? 'No records'
      : formatRelativeDate(toIsoDate(row.lastRecordAt), today),
  ]);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[name, details, percentText, milestone?.label].filter(Boolean).join(', ')}
        onPress={() => onOpen(row.id)}
        style={styles.target}
      >
        <Avatar id={row.id} name={name} />
        <Column gap="xxs" isFlexible>
          <Row align="flex-start">
            <Row gap="xs" justify="space-between" isWrapping style={styles.title}>
              <AppText variant="name" style={styles.name}>
                {name}
              </AppText>
              {milestone && <Badge label={milestone.label} tone={milestone.tone} />}
            </Row>
            <AppText variant="bodyStrong">{percentText}</AppText>
          </Row>
          <AppText variant="caption" color="textMuted" style={styles.details}>
            {details}
          </AppText>
          <ProgressBar percent={row.percent} color={milestone?.barColor} />
        </Column>
      </Touchable>
      <FavoriteButton
        name={name}
        isFavorite={row.isFavorite}
        onPress={() => onSetFavorite(row.id, !row.isFavorite)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs, padding: 0 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  title: { flex: 1 },
  name: { maxWidth: '100%' },
  details: { marginBottom: SPACING.xxs },
});
