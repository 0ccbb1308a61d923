import { useMemo, useState } from 'react';
import { Animated, FlatList, useWindowDimensions, View } from 'react-native';

import { BORDER_WIDTH } from '@/constants/layout';
import type { RecordTarget } from '@/domain/commands/record-progress';
import type { Requirement } from '@/domain/documents';
import type { Grid } from '@/domain/plan/grid';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createThemedStyles } from '@/hooks/use-theme';

import { GridHeader } from './grid-header';
import { getGridLayout } from './grid-layout';
import { GridRow } from './grid-row';

/** A row can hold 40 cells, so the list keeps one screen of rows on each side and adds few at once. */
const VIRTUALIZATION_PROPS = { windowSize: 3, initialNumToRender: 10, maxToRenderPerBatch: 3 };

interface ProgressGridProps {
  grid: Grid;
  rankId: string;
  /** The requirements of `grid.columns`, in a list that keeps its identity across saves. */
  requirements: readonly Requirement[];
  onOpenYouth: (youthId: string) => void;
  onOpenRequirement: (requirementId: string) => void;
  onOpenRecord: (target: RecordTarget) => void;
}

/** The header and a vertical list scroll sideways together; each row keeps its name in view. */
export function ProgressGrid({ grid, onOpenRequirement, ...rowProps }: ProgressGridProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const { width, fontScale } = useWindowDimensions();
  const layout = useMemo(() => getGridLayout(width, fontScale), [width, fontScale]);
  const [scrollX] = useState(() => new Animated.Value(0));
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    [scrollX],
  );

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollEventThrottle={1}
      onScroll={handleScroll}
      style={styles.scroller}
    >
      <View style={{ width: layout.nameWidth + grid.columns.length * layout.columnWidth }}>
        <GridHeader
          rankId={rowProps.rankId}
          columns={grid.columns}
          rowCount={grid.rows.length}
          layout={layout}
          scrollX={scrollX}
          onOpenRequirement={onOpenRequirement}
        />
        <FlatList
          {...VIRTUALIZATION_PROPS}
          data={grid.rows}
          keyExtractor={({ youth }) => youth.id}
          getItemLayout={(_rows, index) => ({
            index,
            length: layout.rowHeight,
            offset: index * layout.rowHeight,
          })}
          // Android would clip a fixed cell by its position before the transform.
          removeClippedSubviews={false}
          style={styles.list}
          contentContainerStyle={{ paddingBottom }}
          renderItem={({ item }) => (
            <GridRow {...rowProps} progress={item} layout={layout} scrollX={scrollX} />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: {
    flex: 1,
    borderTopWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  list: { flex: 1 },
}));
