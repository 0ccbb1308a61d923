import { memo } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { CardSegment, type SegmentPosition } from '@/components/ui/card-segment';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { getFullName } from '@/domain/text';
import type { YouthProgress } from '@/domain/youth-progress';
import { joinDetails } from '@/utils/format-name';

interface ReadyRowProps {
  progress: YouthProgress;
  position: SegmentPosition;
  onOpen: (youthId: string) => void;
  onPromote: (progress: YouthProgress) => void;
}

export const ReadyRow = memo(function ReadyRow({
  progress,
  position,
  onOpen,
  onPromote,
}: ReadyRowProps) {
  const { youth, currentRank } = progress;
  const name = getFullName(youth);
  return (
    <CardSegment position={position}>
      <ListRow
        title={name}
        subtitle={joinDetails([youth.patrolName, currentRank?.name])}
        leading={<Avatar id={youth.id} name={name} />}
        onPress={() => onOpen(youth.id)}
        trailingControl={
          <Chip
            label="Promote"
            accessibilityLabel={`Promote ${name}`}
            onPress={() => onPromote(progress)}
          />
        }
      />
    </CardSegment>
  );
});
