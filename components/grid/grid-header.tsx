import { View, type Animated } from 'react-native';

import { CatalogRankEmblem } from '@/components/catalog/catalog-rank-emblem';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { formatNeedCount, type RequirementNeed } from '@/domain/plan/requirement-needs';
import { createThemedStyles } from '@/hooks/use-theme';

import { FixedCell } from './fixed-cell';
import type { GridLayout } from './grid-layout';

const MAX_TITLE_LINE_COUNT = 5;

interface GridHeaderProps {
  rankId: string;
  columns: readonly RequirementNeed[];
  rowCount: number;
  layout: GridLayout;
  scrollX: Animated.Value;
  onOpenRequirement: (requirementId: string) => void;
}

export function GridHeader({
  rankId,
  columns,
  rowCount,
  layout,
  scrollX,
  onOpenRequirement,
}: GridHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <FixedCell scrollX={scrollX} width={layout.nameWidth}>
        <View style={styles.corner}>
          <CatalogRankEmblem rankId={rankId} size="sm" />
          <AppText variant="badge" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {rowCount} youth
          </AppText>
        </View>
      </FixedCell>
      {columns.map((need) => (
        <Touchable
          key={need.requirement.id}
          aria-label={`${need.requirement.title}, ${formatNeedCount(need)}`}
          accessibilityHint="Records it for a group"
          onPress={() => onOpenRequirement(need.requirement.id)}
          style={[styles.column, { width: layout.columnWidth }]}
        >
          <AppText
            variant="badge"
            numberOfLines={MAX_TITLE_LINE_COUNT}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            isCentered
            style={styles.title}
          >
            {need.requirement.title}
          </AppText>
          {need.youthCount > 0 && (
            <AppText
              variant="badge"
              color={need.needCount > 0 ? 'primary' : 'success'}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
              isCentered
            >
              {formatNeedCount(need)}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    borderBottomWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
  },
  corner: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  column: {
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRightWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
  title: { fontWeight: '500' },
}));
