import { useCallback, useState } from 'react';

import type { TabScreenProps } from '@/app/navigation/routes';
import { NeedRow } from '@/components/plan/need-row';
import { PlanEmptyState } from '@/components/plan/plan-empty-state';
import { RankChips } from '@/components/plan/rank-chips';
import { SegmentedList } from '@/components/plan/segmented-list';
import { SummaryCard } from '@/components/plan/summary-card';
import { SyncBanner } from '@/components/sync/sync-banner';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Column } from '@/components/ui/column';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/tab-header';
import { getIntervalDays, listOverdueYouth, listReadyYouth } from '@/domain/plan/follow-up';
import { listMostNeeded, listPlanRanks } from '@/domain/plan/requirement-needs';
import { formatCount } from '@/domain/text';
import { useSection } from '@/hooks/use-section';
import { useToday } from '@/hooks/use-today';

export function PlanScreen({ navigation }: TabScreenProps<'Plan'>) {
  const view = useSection();
  const today = useToday();
  const [rankId, setRankId] = useState<string | null>(null);
  const ranks = listPlanRanks(view);
  const rank = ranks.find(({ id }) => id === rankId) ?? null;
  const hasYouth = view.activeYouth.length > 0;
  const readyCount = listReadyYouth(view).length;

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
                <Row align="stretch">
                  <SummaryCard
                    count={readyCount}
                    label="Ready to promote"
                    icon="military-tech"
                    tone="yellow"
                    onPress={() => navigation.navigate('ReadyToPromote')}
                  />
                  <SummaryCard
                    count={listOverdueYouth(view, today).length}
                    label={`No record in ${formatCount(getIntervalDays(view), 'day')}`}
                    icon="hourglass-bottom"
                    tone="red"
                    onPress={() => navigation.navigate('FollowUp')}
                  />
                </Row>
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
            onOpenReady={() => navigation.navigate('ReadyToPromote')}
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
