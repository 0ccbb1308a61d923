import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View, type SectionListProps } from 'react-native';

import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { getSegmentPosition, type SegmentPosition } from '@/components/ui/card-segment';
import { GroupLabel } from '@/components/ui/group-label';
import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';

interface ListSection<Item> {
  key: string;
  title?: string;
  data: readonly Item[];
}

interface SegmentedListProps<Item> extends Pick<
  SectionListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent'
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
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      renderSectionHeader={({ section: { title } }) =>
        title ? <GroupLabel isListHeader>{title}</GroupLabel> : <View style={styles.spacer} />
      }
      renderItem={({ item, index, section }) =>
        renderRow(item, getSegmentPosition(index, section.data.length))
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  spacer: { height: SPACING.sm },
});
