import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View, type SectionListProps } from 'react-native';

import { CardSegment, getSegmentPosition } from '@/components/ui/card-segment';
import { GroupLabel } from '@/components/ui/group-label';
import { SPACING } from '@/constants/layout';

export interface CardListRow {
  key: string;
  /** Called only while the row is in the rendered window. */
  render: () => ReactElement;
}

export interface CardListSection {
  key: string;
  title?: string;
  data: readonly CardListRow[];
}

interface CardListProps extends Pick<
  SectionListProps<CardListRow>,
  'ListHeaderComponent' | 'refreshControl'
> {
  sections: readonly CardListSection[];
}

const INITIAL_ROW_COUNT = 40;
const RENDERED_SCREEN_COUNT = 7;

/** A virtualized list that draws each non-empty section as one card. */
export function CardList({ sections, ...listProps }: CardListProps) {
  return (
    <SectionList<CardListRow, CardListSection>
      {...listProps}
      sections={sections.filter(({ data }) => data.length > 0)}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) =>
        section.title ? (
          <GroupLabel isListHeader>{section.title}</GroupLabel>
        ) : (
          <View style={styles.gap} />
        )
      }
      renderItem={({ item, index, section }) => (
        <CardSegment position={getSegmentPosition(index, section.data.length)}>
          {item.render()}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
  gap: { height: SPACING.md },
});
