import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CatalogRankEmblem } from '@/components/catalog/catalog-rank-emblem';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Caption } from '@/components/ui/caption';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { PixelButton } from '@/components/ui/pixel-button';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import { getFullName } from '@/domain/text';
import type { YouthProgress } from '@/domain/youth-progress';
import { joinDetails } from '@/utils/format-name';

interface ReadyRowProps {
  progress: YouthProgress;
  onOpen: (youthId: string) => void;
  onPromote: (progress: YouthProgress) => void;
}

export const ReadyRow = memo(function ReadyRow({ progress, onOpen, onPromote }: ReadyRowProps) {
  const { youth, currentRank, nextRank } = progress;
  const name = getFullName(youth);
  return (
    <Card tone="yellow" style={styles.card}>
      <Touchable onPress={() => onOpen(youth.id)}>
        <Row>
          <Avatar id={youth.id} name={name} />
          <Column gap="xxs" isFlexible>
            <AppText variant="name">{name}</AppText>
            <Caption
              text={joinDetails([youth.patrolName, currentRank && `${currentRank.name} complete`])}
            />
          </Column>
          <Icon name="arrow-forward" size="sm" />
          {nextRank && <CatalogRankEmblem rankId={nextRank.id} status="upcoming" />}
        </Row>
      </Touchable>
      <PixelButton
        label="Promote"
        accessibilityLabel={`Promote ${name}`}
        icon="military-tech"
        onPress={() => onPromote(progress)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACING.md, marginBottom: SPACING.sm } });
