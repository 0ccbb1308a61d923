import { Avatar } from '@/components/ui/avatar';
import { CardSegment, type SegmentPosition } from '@/components/ui/card-segment';
import { ListRow } from '@/components/ui/list-row';
import { TextButton } from '@/components/ui/text-button';
import type { IsoDate } from '@/domain/documents';
import { getFullName } from '@/domain/text';
import type { YouthProgress } from '@/domain/youth-progress';
import { joinDetails } from '@/utils/format-name';
import { formatAge } from '@/utils/format-progress';

interface ArchivedYouthRowProps {
  progress: YouthProgress;
  today: IsoDate;
  position: SegmentPosition;
  onRestore: () => void;
}

export function ArchivedYouthRow({
  progress: { youth, currentRank },
  today,
  position,
  onRestore,
}: ArchivedYouthRowProps) {
  const name = getFullName(youth);
  return (
    <CardSegment position={position}>
      <ListRow
        title={name}
        subtitle={joinDetails([
          formatAge(youth.birthDate, today),
          youth.patrolName,
          currentRank?.name,
        ])}
        leading={<Avatar id={youth.id} name={name} />}
        trailingControl={
          <TextButton label="Restore" accessibilityLabel={`Restore ${name}`} onPress={onRestore} />
        }
      />
    </CardSegment>
  );
}
