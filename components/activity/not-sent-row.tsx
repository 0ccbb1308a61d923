import { useQuery } from '@tanstack/react-query';

import { AppText } from '@/components/ui/app-text';
import { CardSegment, type SegmentPosition } from '@/components/ui/card-segment';
import { ListRow } from '@/components/ui/list-row';
import { SyncBadge } from '@/components/ui/sync-badge';
import type { IsoDate, Role } from '@/domain/documents';
import { canRetryEntries, describeNotSentItem, type NotSentItem } from '@/domain/feed/not-sent';
import { isHistoryWrite } from '@/domain/writes';
import { useSession } from '@/hooks/use-session';
import { formatDateAndTime } from '@/utils/format-date';

import { FailedActions } from './failed-actions';
import { FeedNote } from './feed-notes';

interface NotSentRowProps {
  item: NotSentItem;
  /** Undefined once the user has left the item's section. */
  role: Role | undefined;
  today: IsoDate;
  position: SegmentPosition;
}

export function NotSentRow({ item, role, today, position }: NotSentRowProps) {
  const { sectionId, write, entries, savedAt } = item;
  const isAdult = role !== undefined && role !== 'youth';
  const { data } = useQuery({ ...useSession().queries.getSection(sectionId), enabled: isAdult });
  const description = describeNotSentItem(item, (isAdult && data?.view) || null);
  // A note can name a youth, so it is hidden with the names.
  const note = isAdult && isHistoryWrite(write) && write.fields.note;

  return (
    <CardSegment position={position}>
      <ListRow
        title={description}
        subtitle={savedAt === null ? undefined : formatDateAndTime(savedAt, today)}
        trailing={<SyncBadge state="failed" />}
      >
        {!!note && <FeedNote text={note} />}
        {role && !canRetryEntries(entries, role) && (
          <AppText variant="caption" color="textMuted">
            Your role no longer allows this change.
          </AppText>
        )}
      </ListRow>
      <FailedActions entries={entries} role={role} description={description} />
    </CardSegment>
  );
}
