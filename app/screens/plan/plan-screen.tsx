import { useCallback, useState } from 'react';

import type { TabScreenProps } from '@/app/navigation/routes';
import { SegmentedList } from '@/components/lists/segmented-list';
import { NeedRow } from '@/components/plan/need-row';
import { PlanEmptyState } from '@/components/plan/plan-empty-state';
import { PlanSummary } from '@/components/plan/plan-summary';
import { RankChips } from '@/components/plan/rank-chips';
import { SyncBanner } from '@/components/sync/sync-banner';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Column } from '@/components/ui/column';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/tab-header';
import { listReadyYouth } from '@/domain/plan/follow-up';
import { listMostNeeded, listPlanRanks } from '@/domain/plan/requirement-needs';
import { useSection } from '@/hooks/use-section';

export function PlanScreen({ navigation }: TabScreenProps<'Plan'>) {
  const view = useSection();
  const [rankId, setRankId] = useState<string | null>(null);
  const ranks = listPlanRanks(view);
  const rank = ranks.find(({ id }) => id === rankId) ?? null;
  const hasYouth = view.activeYouth.length > 0;
  const readyCount = listReadyYouth(view).length;

  const openReady = () => navigation.navigate('ReadyToPromote');
  const openGroupRecord = useCallback(
    (requirementId: string) => navigation.navigate('GroupRecord', { requirementId }),
    [navigation],
  );

  return (
    <Screen>
      <TabHeader
        title="Plan"
        subtitle={`What the ${view.section.type} needs next`}
        actions={
          hasYouth && (
            <>
              <IconButton
                icon="grid-on"
                label="Grid"
                onPress={() => navigation.navigate('Grid', rank ? { rankId: rank.id } : undefined)}
              />
              <IconButton
                icon="ios-share"
                label="Reports"
                onPress={() => navigation.navigate('Reports')}
              />
            </>
          )
        }
      />
      <SegmentedList
        ListHeaderComponent={
          <Column>
            <SyncBanner onOpenNotSent={() => navigation.navigate('NotSent')} />
            {hasYouth && (
              <>
                <PlanSummary
                  readyCount={readyCount}
                  onOpenReady={openReady}
                  onOpenFollowUp={() => navigation.navigate('FollowUp')}
                />
                <ChipRow>
                  <Chip label="Most needed" isSelected={!rank} onPress={() => setRankId(null)} />
                  <RankChips ranks={ranks} selectedRankId={rank?.id} onSelect={setRankId} />
                </ChipRow>
              </>
            )}
          </Column>
        }
        ListEmptyComponent={
          <PlanEmptyState
            rank={rank}
            readyCount={readyCount}
            onOpenCatalog={() => navigation.navigate('CatalogEditor')}
            onAddYouth={() => navigation.navigate('YouthForm')}
            onOpenReady={openReady}
          />
        }
        sections={[{ key: 'needs', data: hasYouth ? listMostNeeded(view, rank) : [] }]}
        getKey={({ requirement }) => requirement.id}
        renderRow={(need, position) => (
          <NeedRow {...need} position={position} onOpen={openGroupRecord} />
        )}
      />
    </Screen>
  );
}
