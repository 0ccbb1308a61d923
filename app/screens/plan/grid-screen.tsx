import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { EmptyGrid } from '@/components/grid/empty-grid';
import { ProgressGrid } from '@/components/grid/progress-grid';
import { RankChips } from '@/components/plan/rank-chips';
import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { ChipRow } from '@/components/ui/chip-row';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/layout';
import { listActiveRequirements } from '@/domain/catalog';
import type { RecordTarget } from '@/domain/commands/record-progress';
import { buildGrid, findLargestRank } from '@/domain/plan/grid';
import { listPlanRanks } from '@/domain/plan/requirement-needs';
import { useSection } from '@/hooks/use-section';
import { useShareReport } from '@/hooks/use-share-report';

export function GridScreen({ navigation, route }: SectionScreenProps<'Grid'>) {
  const view = useSection();
  const { shareRankGrid, isSharing } = useShareReport();
  const [rankId, setRankId] = useState(() => route.params?.rankId ?? findLargestRank(view)?.id);
  const [includesOtherRanks, setIncludesOtherRanks] = useState(false);
  const ranks = listPlanRanks(view);
  const rank = ranks.find(({ id }) => id === rankId) ?? ranks[0];

  const openMap = useCallback(
    (youthId: string) => navigation.navigate('ProgressMap', { youthId }),
    [navigation],
  );
  const openRecord = useCallback(
    (target: RecordTarget) => navigation.navigate('RecordSheet', target),
    [navigation],
  );

  if (!rank) {
    return (
      <UnavailableScreen
        title="No ranks yet"
        message="The grid shows youth against the requirements of one rank."
        onBack={() => navigation.goBack()}
      />
    );
  }
  const grid = buildGrid(view, rank, includesOtherRanks);
  const hasCells = grid.rows.length > 0 && grid.columns.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title="Grid"
        subtitle={includesOtherRanks ? `${rank.name}, all youth` : rank.name}
        onBack={() => navigation.goBack()}
        actions={
          <>
            <IconButton
              icon="groups"
              label="Include youth of other ranks"
              color={includesOtherRanks ? 'primary' : undefined}
              isSelected={includesOtherRanks}
              onPress={() => setIncludesOtherRanks(!includesOtherRanks)}
            />
            <IconButton
              icon="ios-share"
              label="Share this grid"
              isDisabled={isSharing || !hasCells}
              onPress={() => shareRankGrid(rank.id)}
            />
          </>
        }
      />
      <View style={styles.ranks}>
        <ChipRow>
          <RankChips ranks={ranks} selectedRankId={rank.id} onSelect={setRankId} />
        </ChipRow>
      </View>
      {hasCells ? (
        <ProgressGrid
          key={rank.id}
          grid={grid}
          rankId={rank.id}
          requirements={listActiveRequirements(view.catalog, rank.id)}
          onOpenYouth={openMap}
          onOpenRecord={openRecord}
          onOpenRequirement={(requirementId) =>
            navigation.navigate('GroupRecord', { requirementId })
          }
        />
      ) : (
        <EmptyGrid
          rankName={rank.name}
          hasRequirements={grid.columns.length > 0}
          onShowAllYouth={() => setIncludesOtherRanks(true)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ranks: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
