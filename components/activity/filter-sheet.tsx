import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Caption } from '@/components/ui/caption';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { GroupLabel } from '@/components/ui/group-label';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SearchField } from '@/components/ui/search-field';
import type { FeedFilter } from '@/domain/feed/feed';
import { listYouthChoices } from '@/domain/feed/youth-choices';
import { getAuthorName } from '@/domain/section-view';
import { compareText, getFullName } from '@/domain/text';
import { useSection } from '@/hooks/use-section';
import { joinDetails } from '@/utils/format-name';

interface FilterSheetProps {
  filter: FeedFilter;
  /** Called with the new filter after one choice, or with `filter` when the sheet is dismissed. */
  onClose: (filter: FeedFilter) => void;
}

export function FilterSheet({ filter, onClose }: FilterSheetProps) {
  const view = useSection();
  const [query, setQuery] = useState('');
  const { choices, omittedCount } = listYouthChoices(view.allYouth, query);
  const authors = view.members
    .filter(({ role }) => role !== 'youth')
    .sort((left, right) => compareText(left.displayName, right.displayName));
  const toggleFilter = (name: keyof FeedFilter, id: string) =>
    onClose({ ...filter, [name]: filter[name] === id ? undefined : id });

  return (
    <ModalSheet title="Filter activity" onClose={() => onClose(filter)}>
      <View>
        <GroupLabel>Recorded by</GroupLabel>
        <ChipRow>
          {authors.map(({ userId }) => (
            <Chip
              key={userId}
              label={getAuthorName(view, userId)}
              isSelected={userId === filter.authorId}
              onPress={() => toggleFilter('authorId', userId)}
            />
          ))}
        </ChipRow>
      </View>
      <View>
        <GroupLabel>Youth</GroupLabel>
        <SearchField label="Search youth to filter by" value={query} onChangeText={setQuery} />
      </View>
      <View>
        {choices.map(({ youth, currentRank }) => (
          <ListRow
            key={youth.id}
            title={getFullName(youth)}
            subtitle={joinDetails([
              youth.patrolName,
              youth.archived ? 'Archived' : currentRank?.name,
            ])}
            leading={<Avatar id={youth.id} name={getFullName(youth)} size="sm" />}
            trailing={youth.id === filter.youthId && <Icon name="check" color="primary" />}
            isSelected={youth.id === filter.youthId}
            hasChevron={false}
            onPress={() => toggleFilter('youthId', youth.id)}
          />
        ))}
        {choices.length === 0 && <ListRow icon="search-off" title="No youth match" />}
        {omittedCount > 0 && <Caption text={`Search to find the other ${omittedCount}.`} />}
      </View>
    </ModalSheet>
  );
}
