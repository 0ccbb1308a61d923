import type { ReactElement } from 'react';
import { View, type SectionListProps } from 'react-native';
import { SwipeListView, SwipeRow } from 'react-native-swipe-list-view';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { TONES, type Tone } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { ToneContext } from '@/contexts/theme-context';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { getSegmentPosition, type SegmentPosition } from './card-segment';
import { Icon, type IconName } from './icon';
import { ListSectionHeader, type ListSection } from './list-section';
import { Touchable } from './touchable';

declare module 'react-native-swipe-list-view' {
  // The library's types predate React 18, which made `children` an explicit prop.
  interface IPropsSwipeRow<T> {
    children: [hiddenRow: ReactElement, visibleRow: ReactElement];
    item: T;
  }
}

/** The library's default of 2 points turns a tap with a slightly moving thumb into a swipe. */
const SWIPE_START_DISTANCE = 12;

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

type ForwardedProps<Item> = Pick<
  SectionListProps<Item>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'refreshControl'
  | 'onEndReached'
>;

interface SwipeListProps<Item> extends ForwardedProps<Item> {
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, position: SegmentPosition) => ReactElement;
  /** The action behind a row. The row must also offer it through a visible control. */
  getAction: (item: Item) => SwipeAction | undefined;
  /** Separates the rows, where each is a `Card` rather than a `CardSegment`. */
  hasRowGap?: boolean;
}

/** A virtualized section list with the screen's gutter, bottom inset and one action per row. */
export function SwipeList<Item>({
  sections,
  getKey,
  renderRow,
  getAction,
  hasRowGap,
  ...listProps
}: SwipeListProps<Item>) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();

  return (
    <SwipeListView<Item>
      {...listProps}
      useSectionList
      sections={sections}
      keyExtractor={getKey}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      renderSectionHeader={({ section }) => (
        <ListSectionHeader title={(section as ListSection<Item>).title} />
      )}
      renderItem={(rowInfo, rowsByKey) => {
        const { item, index, section } = rowInfo as typeof rowInfo & {
          section: ListSection<Item>;
        };
        const action = getAction(item);
        return (
          <SwipeRow
            item={item}
            disableRightSwipe
            disableLeftSwipe={!action}
            disableHiddenLayoutCalculation
            directionalDistanceChangeThreshold={action ? SWIPE_START_DISTANCE : Infinity}
            rightOpenValue={-SIZE.swipeAction}
            stopRightSwipe={-SIZE.swipeAction - SPACING.xl}
            style={hasRowGap && index > 0 ? styles.rowGap : undefined}
          >
            <View aria-hidden style={styles.hiddenRow}>
              {action && (
                <ActionButton {...action} onClose={() => rowsByKey[getKey(item)]?.closeRow()} />
              )}
            </View>
            <View style={styles.visibleRow}>
              {renderRow(item, getSegmentPosition(index, section.data.length))}
            </View>
          </SwipeRow>
        );
      }}
    />
  );
}

function ActionButton({
  label,
  icon,
  tone,
  onPress,
  onClose,
}: SwipeAction & { onClose: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      tabIndex={-1}
      onPress={() => {
        onClose();
        onPress();
      }}
      style={[styles.action, { backgroundColor: TONES[tone].fill }]}
    >
      <ToneContext value={tone}>
        <Icon name={icon} />
        <AppText variant="badge" maxFontSizeMultiplier={MAX_FONT_SCALE.compact} isCentered>
          {label}
        </AppText>
      </ToneContext>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  rowGap: { marginTop: SPACING.sm },
  hiddenRow: { flex: 1, alignItems: 'flex-end', padding: SPACING.xxs },
  visibleRow: { backgroundColor: colors.background },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.swipeAction - SPACING.sm,
    borderRadius: RADIUS.lg,
  },
}));
