import type { ReactElement } from 'react';

import { CardSegment } from '@/components/ui/card-segment';
import type { ListSection } from '@/components/ui/list-section';

import { SegmentedList } from './segmented-list';

export interface CardListRow {
  key: string;
  /** Called only while the row is in the rendered window. */
  render: () => ReactElement;
}

export type CardListSection = ListSection<CardListRow>;

interface CardListProps {
  sections: readonly CardListSection[];
  ListHeaderComponent?: ReactElement;
}

const INITIAL_ROW_COUNT = 40;
const RENDERED_SCREEN_COUNT = 7;

/** A `SegmentedList` of rows that render themselves, for a list that mixes kinds of row. */
export function CardList(props: CardListProps) {
  return (
    <SegmentedList
      {...props}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      getKey={({ key }) => key}
      renderRow={(row, position) => <CardSegment position={position}>{row.render()}</CardSegment>}
    />
  );
}
