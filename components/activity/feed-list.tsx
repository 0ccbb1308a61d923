import { useMemo, type ReactElement } from 'react';

import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { SwipeList } from '@/components/ui/swipe-list';
import type { IsoDate } from '@/domain/documents';
import { groupFeedByDay } from '@/domain/feed/feed';
import { listItemEntries, type FeedItem } from '@/domain/feed/feed-item';
import { findFailedEntries } from '@/domain/feed/not-sent';
import { useFailedEntryActions } from '@/hooks/use-failed-entry-actions';
import { useSection } from '@/hooks/use-section';
import { useSession } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import { formatDayHeading } from '@/utils/format-date';

import { createDiscardAction } from './failed-actions';
import { FeedRow } from './feed-row';
import { hasPromotionCard } from './promotion-card';

/** Splits a day into cards: one for each promotion, and one for each run of other items. */
function splitIntoCards(items: readonly FeedItem[]): FeedItem[][] {
  const cards: FeedItem[][] = [];
  for (const item of items) {
    const lastCard = cards.at(-1);
    if (lastCard && !hasPromotionCard(item) && !lastCard.some(hasPromotionCard))
      lastCard.push(item);
    else cards.push([item]);
  }
  return cards;
}

function buildSections(items: readonly FeedItem[], today: IsoDate) {
  return groupFeedByDay(items).flatMap((day) =>
    splitIntoCards(day.items).map((data, index) => ({
      key: `${day.date}/${index}`,
      title: index === 0 ? formatDayHeading(day.date, today) : undefined,
      data,
    })),
  );
}

interface FeedListProps {
  items: readonly FeedItem[];
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached: () => void;
  onOpenYouth: (youthId: string) => void;
}

export function FeedList({ items, header, emptyState, onEndReached, onOpenYouth }: FeedListProps) {
  const { catalog, members, membership } = useSection();
  const today = useToday();
  const { store } = useSession();
  const { discard } = useFailedEntryActions();
  const context = useMemo(
    () => ({ catalog, members, membership, today }),
    [catalog, members, membership, today],
  );

  return (
    <SwipeList
      sections={buildSections(items, today)}
      getKey={({ key }) => key}
      renderRow={(item, position) => (
        <FeedRow item={item} context={context} position={position} onOpenYouth={onOpenYouth} />
      )}
      getAction={(item) =>
        item.syncState === 'failed'
          ? createDiscardAction(
              () =>
                void discard(findFailedEntries(store.listOutboxEntries(), listItemEntries(item))),
            )
          : undefined
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={<SyncRefreshControl />}
      onEndReached={onEndReached}
    />
  );
}
