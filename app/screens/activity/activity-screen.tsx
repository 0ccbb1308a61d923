import { useCallback, useMemo, useState } from 'react';

import type { TabScreenProps } from '@/app/navigation/routes';
import { ActiveFilters } from '@/components/activity/active-filters';
import { EmptyFeed } from '@/components/activity/empty-feed';
import { FeedList } from '@/components/activity/feed-list';
import { FeedStatus } from '@/components/activity/feed-status';
import { FilterSheet } from '@/components/activity/filter-sheet';
import { SyncBanner } from '@/components/sync/sync-banner';
import { Column } from '@/components/ui/column';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/tab-header';
import { buildFeed, FEED_PAGE_SIZE, type FeedFilter } from '@/domain/feed/feed';
import { useSection } from '@/hooks/use-section';

export function ActivityScreen({ navigation }: TabScreenProps<'Activity'>) {
  const view = useSection();
  const [filter, setFilter] = useState<FeedFilter>({});
  const [itemCount, setItemCount] = useState(FEED_PAGE_SIZE);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const feed = useMemo(() => buildFeed(view, filter, itemCount), [view, filter, itemCount]);
  const isFiltered = !!filter.youthId || !!filter.authorId;

  const openMap = useCallback(
    (youthId: string) => navigation.navigate('ProgressMap', { youthId }),
    [navigation],
  );

  function applyFilter(newFilter: FeedFilter) {
    setIsFilterOpen(false);
    if (newFilter === filter) return;
    setFilter(newFilter);
    setItemCount(FEED_PAGE_SIZE);
  }

  return (
    <Screen>
      <TabHeader
        title="Activity"
        subtitle={<FeedStatus />}
        actions={
          (isFiltered || feed.items.length > 0) && (
            <IconButton
              icon="filter-list"
              label="Filter"
              color={isFiltered ? 'primary' : undefined}
              onPress={() => setIsFilterOpen(true)}
            />
          )
        }
      />
      <FeedList
        // A new filter starts again at the top.
        key={`${filter.youthId}/${filter.authorId}`}
        items={feed.items}
        header={
          <Column>
            <SyncBanner onOpenNotSent={() => navigation.navigate('NotSent')} />
            {isFiltered && <ActiveFilters filter={filter} onChange={applyFilter} />}
          </Column>
        }
        emptyState={
          <EmptyFeed
            isFiltered={isFiltered}
            onClearFilter={() => applyFilter({})}
            onOpenYouthList={() => navigation.navigate('YouthList')}
          />
        }
        onEndReached={() => feed.hasMore && setItemCount(itemCount + FEED_PAGE_SIZE)}
        onOpenYouth={openMap}
      />
      {isFilterOpen && <FilterSheet filter={filter} onClose={applyFilter} />}
    </Screen>
  );
}
