import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RankTrail } from '@/components/art/rank-trail';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { Column } from '@/components/ui/column';
import { SPACING } from '@/constants/layout';
import { listActiveRequirements } from '@/domain/catalog';
import type { RankChange, Requirement } from '@/domain/documents';
import { formatRecordNote } from '@/domain/record-note';
import { getFullName } from '@/domain/text';
import { getRankProgress, getRecord, type YouthProgress } from '@/domain/youth-progress';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useSection } from '@/hooks/use-section';
import type { StageSelection } from '@/hooks/use-stage-selection';
import { useToday } from '@/hooks/use-today';
import { formatRecordStatus } from '@/utils/format-record';

import { MapTopBar } from './map-top-bar';
import { RankHistory } from './rank-history';
import { RequirementRow } from './requirement-row';
import { StageSummary } from './stage-summary';
import { YouthHeading } from './youth-heading';

interface ProgressMapProps {
  progress: YouthProgress;
  selection: StageSelection;
  /** The `IconButton`s of the top bar. */
  actions: ReactNode;
  /** Shown between the trail and the requirements. */
  notices: ReactNode;
  /** Shown under the last requirement. */
  footer?: ReactNode;
  onBack?: () => void;
  onOpenRequirement: (requirement: Requirement) => void;
  /** Without these two, the map has no edit controls. */
  onMarkDone?: (requirement: Requirement) => void;
  onUndoRankChange?: (change: RankChange) => void;
}

/** One youth's trail, the selected stage's requirements and the rank history, for a full-bleed `Screen`. */
export function ProgressMap({
  progress,
  selection: { stages, selectedStage, selectStage },
  actions,
  notices,
  footer,
  onBack,
  onOpenRequirement,
  onMarkDone,
  onUndoRankChange,
}: ProgressMapProps) {
  const view = useSection();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const [scrollY] = useState(() => new Animated.Value(0));
  const requirements = listActiveRequirements(view.catalog, selectedStage.id);

  function renderRequirement({ item, index }: { item: Requirement; index: number }) {
    const record = getRecord(progress, item.id);
    return (
      <View style={styles.gutter}>
        <RequirementRow
          requirement={item}
          state={record.state}
          syncState={record.syncState}
          status={formatRecordStatus(view, record, today)}
          note={formatRecordNote(view, record)}
          isLast={index === requirements.length - 1}
          onOpen={onOpenRequirement}
          onMarkDone={onMarkDone}
        />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <MapTopBar
        title={getFullName(progress.youth)}
        scrollY={scrollY}
        onBack={onBack}
        actions={actions}
      />
      <Animated.FlatList<Requirement>
        data={[...requirements]}
        keyExtractor={({ id }) => id}
        renderItem={renderRequirement}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
          useNativeDriver: true,
        })}
        refreshControl={<SyncRefreshControl progressViewOffset={insets.top} />}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <>
            <RankTrail
              stages={stages}
              selectedStageId={selectedStage.id}
              onSelectStage={selectStage}
            >
              <YouthHeading youth={progress.youth} today={today} />
            </RankTrail>
            <Column gap="md" style={[styles.gutter, styles.summary]}>
              {notices}
              <StageSummary
                stage={selectedStage}
                rankProgress={getRankProgress(progress, view.catalog, selectedStage.id)}
              />
            </Column>
          </>
        }
        ListFooterComponent={
          <Column gap="lg" style={[styles.gutter, styles.footer]}>
            {footer}
            <RankHistory
              progress={progress}
              stages={stages}
              today={today}
              onUndo={onUndoRankChange}
            />
          </Column>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  gutter: { paddingHorizontal: SPACING.lg },
  summary: { paddingTop: SPACING.md },
  footer: { paddingTop: SPACING.lg },
});
