import type { ReactElement } from 'react';
import { SectionList, StyleSheet, type SectionListProps } from 'react-native';

import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { getSegmentPosition, type SegmentPosition } from '@/components/ui/card-segment';
import { ListSectionHeader, type ListSection } from '@/components/ui/list-section';
import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';

interface SegmentedListProps<Item> extends Pick<
  SectionListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'initialNumToRender' | 'windowSize'
> {
  /** Empty sections are omitted. */
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, position: SegmentPosition) => ReactElement;
}

/** A virtualized list of `CardSegment` rows, one card per section, with pull to sync. */
export function SegmentedList<Item>({
  sections,
  getKey,
  renderRow,
  ...listProps
}: SegmentedListProps<Item>) {
  const paddingBottom = useBottomInset();
  return (
    <SectionList<Item, ListSection<Item>>
      {...listProps}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={getKey}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      renderSectionHeader={({ section }) => <ListSectionHeader title={section.title} />}
      renderItem={({ item, index, section }) =>
        renderRow(item, getSegmentPosition(index, section.data.length))
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
