import { memo } from 'react';
import { Pressable, View, type Animated } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { StateCheckBox } from '@/components/ui/state-check-box';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { RecordTarget } from '@/domain/commands/record-progress';
import type { ProgressState, Requirement } from '@/domain/documents';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';
import { getFullName } from '@/domain/text';
import { getRecord, type YouthProgress } from '@/domain/youth-progress';
import { createThemedStyles } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/format-name';
import { formatPercent } from '@/utils/format-progress';

import { FixedCell } from './fixed-cell';
import type { GridLayout } from './grid-layout';

interface GridRowProps {
  progress: YouthProgress;
  rankId: string;
  requirements: readonly Requirement[];
  layout: GridLayout;
  scrollX: Animated.Value;
  onOpenYouth: (youthId: string) => void;
  onOpenRecord: (target: RecordTarget) => void;
}

export const GridRow = memo(function GridRow({
  progress,
  rankId,
  requirements,
  layout,
  scrollX,
  onOpenYouth,
  onOpenRecord,
}: GridRowProps) {
  const styles = useStyles();
  const { youth, currentRank, currentRankId, currentRankProgress } = progress;
  const name = getFullName(youth);
  const status =
    currentRankId === rankId ? formatPercent(currentRankProgress.percent) : currentRank?.name;
  const details = joinDetails([status, youth.patrolName]);

  return (
    <View style={[styles.row, { height: layout.rowHeight }]}>
      <FixedCell scrollX={scrollX} width={layout.nameWidth}>
        <Touchable
          aria-label={`${name}, ${details}`}
          onPress={() => onOpenYouth(youth.id)}
          style={styles.name}
        >
          <AppText variant="label" numberOfLines={2} {...TEXT_PROPS}>
            {name}
          </AppText>
          <AppText
            variant="badge"
            color="textMuted"
            numberOfLines={1}
            style={styles.details}
            {...TEXT_PROPS}
          >
            {details}
          </AppText>
        </Touchable>
      </FixedCell>
      {requirements.map(({ id, title }) => (
        <GridCell
          key={id}
          youthId={youth.id}
          requirementId={id}
          label={`${name}, ${title}`}
          state={getRecord(progress, id).state}
          width={layout.columnWidth}
          onOpen={onOpenRecord}
        />
      ))}
    </View>
  );
});

const TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALE.compact };

interface GridCellProps extends RecordTarget {
  label: string;
  state: ProgressState;
  width: number;
  onOpen: (target: RecordTarget) => void;
}

const GridCell = memo(function GridCell({ label, state, width, onOpen, ...target }: GridCellProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${PROGRESS_STATE_LABELS[state]}`}
      onPress={() => onOpen(target)}
      style={({ pressed }) => [styles.cell, { width }, pressed && styles.pressedCell]}
    >
      <StateCheckBox state={state} />
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderBottomWidth: BORDER_WIDTH.thin, borderColor: colors.divider },
  name: { flex: 1, justifyContent: 'center' },
  details: { fontWeight: '400' },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
  pressedCell: { backgroundColor: colors.primarySoft },
}));
