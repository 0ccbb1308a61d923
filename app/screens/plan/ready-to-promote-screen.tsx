import { useCallback } from 'react';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { SegmentedList } from '@/components/lists/segmented-list';
import { ReadyRow } from '@/components/plan/ready-row';
import { PromotionCelebration } from '@/components/progress/promotion-celebration';
import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { listReadyYouth } from '@/domain/plan/follow-up';
import { usePromotion } from '@/hooks/use-promotion';
import { useSection } from '@/hooks/use-section';

export function ReadyToPromoteScreen({ navigation }: SectionScreenProps<'ReadyToPromote'>) {
  const view = useSection();
  const { promote, promotion } = usePromotion();
  const readyYouth = listReadyYouth(view);
  const openMap = useCallback(
    (youthId: string) => navigation.navigate('ProgressMap', { youthId }),
    [navigation],
  );

  return (
    <Screen>
      <ScreenHeader title="Ready to promote" onBack={() => navigation.goBack()} />
      <SegmentedList
        sections={view.catalog.activeRanks.map((rank) => ({
          key: rank.id,
          title: `Ready for ${rank.name}`,
          data: readyYouth.filter(({ nextRank }) => nextRank?.id === rank.id),
        }))}
        getKey={({ youth }) => youth.id}
        renderRow={(progress) => (
          <ReadyRow progress={progress} onOpen={openMap} onPromote={promote} />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="signpost"
            title="No one is waiting for a promotion"
            message="Youth show here when every requirement of their rank is done."
          >
            <PixelButton label="Back to Plan" onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
      <PromotionCelebration promotion={promotion} />
    </Screen>
  );
}
