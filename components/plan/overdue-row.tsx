import { memo } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { CardSegment, type SegmentPosition } from '@/components/ui/card-segment';
import { ListRow } from '@/components/ui/list-row';
import { countDaysBetween, toIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/documents';
import { formatCount, getFullName } from '@/domain/text';
import type { YouthProgress } from '@/domain/youth-progress';
import { joinDetails } from '@/utils/format-name';

interface OverdueRowProps {
  progress: YouthProgress;
  today: IsoDate;
  position: SegmentPosition;
  onOpen: (youthId: string) => void;
}

export const OverdueRow = memo(function OverdueRow({
  progress: { youth, currentRank, lastRecordAt },
  today,
  position,
  onOpen,
}: OverdueRowProps) {
  const name = getFullName(youth);
  const details = joinDetails([youth.patrolName, currentRank?.name]);
  const elapsedText =
    lastRecordAt !== null && formatCount(countDaysBetween(toIsoDate(lastRecordAt), today), 'day');
  const status = elapsedText ? `last record ${elapsedText} ago` : 'no records yet';

  return (
    <CardSegment position={position}>
      <ListRow
        title={name}
        subtitle={details}
        accessibilityLabel={`${name}, ${details}, ${status}`}
        leading={<Avatar id={youth.id} name={name} />}
        trailing={
          elapsedText ? <Badge tone="red" label={elapsedText} /> : <Badge label="No records" />
        }
        hasChevron={false}
        onPress={() => onOpen(youth.id)}
      />
    </CardSegment>
  );
});
