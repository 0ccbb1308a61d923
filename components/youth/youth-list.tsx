import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { groupByFavorite } from '@/components/lists/favorite-sections';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { Column } from '@/components/ui/column';
import { EmptyState } from '@/components/ui/empty-state';
import { SwipeList } from '@/components/ui/swipe-list';
import { TextButton } from '@/components/ui/text-button';
import {
  findNamesakeIds,
  searchYouthRows,
  sortYouthRows,
  type YouthRow,
} from '@/domain/youth-rows';
import { usePreference } from '@/hooks/use-services';
import { useSetFavorite } from '@/hooks/use-set-favorite';
import { useToday } from '@/hooks/use-today';

import { YouthCard } from './youth-card';
import { YouthListControls } from './youth-list-controls';

interface YouthListProps {
  rows: readonly YouthRow[];
  /** Shown above the search field. A search hides them, so that results clear the keyboard. */
  notices: ReactNode;
  footer: ReactElement;
  /** Must be stable, so that unchanged rows skip rendering. */
  onOpenYouth: (youthId: string) => void;
}

export function YouthList({ rows, notices, footer, onOpenYouth }: YouthListProps) {
  const today = useToday();
  const setFavorite = useSetFavorite();
  const [sort, setSort] = usePreference('youthSort');
  const [query, setQuery] = useState('');
  const namesakeIds = useMemo(() => findNamesakeIds(rows), [rows]);
  const sections = groupByFavorite(
    sortYouthRows(searchYouthRows(rows, query), sort),
    ({ isFavorite }) => isFavorite,
  );
  const isSearching = query.trim() !== '';

  return (
    <SwipeList
      hasRowGap
      sections={sections}
      getKey={(row) => row.id}
      renderRow={(row) => (
        <YouthCard
          row={row}
          today={today}
          isPatrolShown={isSearching || namesakeIds.has(row.id)}
          onOpen={onOpenYouth}
          onSetFavorite={setFavorite}
        />
      )}
      getAction={({ id, isFavorite }) => ({
        label: isFavorite ? 'Unstar' : 'Star',
        icon: isFavorite ? 'star-border' : 'star',
        tone: 'yellow',
        onPress: () => setFavorite(id, !isFavorite),
      })}
      refreshControl={<SyncRefreshControl />}
      ListHeaderComponent={
        <Column>
          {!isSearching && notices}
          <YouthListControls
            query={query}
            onChangeQuery={setQuery}
            sort={sort}
            onChangeSort={setSort}
          />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          title={`No one matches “${query.trim()}”`}
          message="Check the spelling, or try part of a name."
        >
          <TextButton label="Show everyone" onPress={() => setQuery('')} />
        </EmptyState>
      }
      ListFooterComponent={footer}
    />
  );
}
