import { useCallback, useState } from 'react';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { MapMenu } from '@/components/progress/map-menu';
import { MilestoneCard } from '@/components/progress/milestone-card';
import { ProgressMap } from '@/components/progress/progress-map';
import { PromoteButton } from '@/components/progress/promote-button';
import { PromotionCelebration } from '@/components/progress/promotion-celebration';
import { UnavailableMap } from '@/components/progress/unavailable-map';
import { MessageScreen } from '@/components/shell/message-screen';
import { Footer } from '@/components/ui/footer';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { FavoriteButton } from '@/components/youth/favorite-button';
import type { Rank, Requirement } from '@/domain/documents';
import { getFullName } from '@/domain/text';
import type { YouthProgress } from '@/domain/youth-progress';
import { useMapActions } from '@/hooks/use-map-actions';
import { usePromotion } from '@/hooks/use-promotion';
import { useSection } from '@/hooks/use-section';
import { useSetFavorite } from '@/hooks/use-set-favorite';
import { useShareReport } from '@/hooks/use-share-report';
import { useStageSelection } from '@/hooks/use-stage-selection';

type ScreenProps = SectionScreenProps<'ProgressMap'>;

export function ProgressMapScreen({ navigation, route }: ScreenProps) {
  const progress = useSection().youthById.get(route.params.youthId);
  if (!progress?.currentRank || progress.youth.archived) {
    return (
      <MessageScreen onBack={() => navigation.goBack()}>
        <UnavailableMap youth={progress?.youth} />
      </MessageScreen>
    );
  }
  return (
    <EditableMap navigation={navigation} progress={progress} currentRank={progress.currentRank} />
  );
}

interface EditableMapProps extends Pick<ScreenProps, 'navigation'> {
  progress: YouthProgress;
  currentRank: Rank;
}

function EditableMap({ navigation, progress, currentRank }: EditableMapProps) {
  const youthId = progress.youth.id;
  const isFavorite = useSection().favoriteYouthIds.has(youthId);
  const selection = useStageSelection(currentRank);
  const setFavorite = useSetFavorite();
  const { markDone, confirmUndoRankChange } = useMapActions(progress.youth);
  const { promote, promotion } = usePromotion();
  const { shareYouthReport } = useShareReport();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openRequirement = useCallback(
    ({ id }: Requirement) => navigation.navigate('RecordSheet', { youthId, requirementId: id }),
    [navigation, youthId],
  );
  const promoteButton = <PromoteButton progress={progress} onPress={() => promote(progress)} />;

  return (
    <Screen isFullBleed>
      <ProgressMap
        progress={progress}
        selection={selection}
        actions={
          <>
            <FavoriteButton
              name={getFullName(progress.youth)}
              isFavorite={isFavorite}
              onPress={() => setFavorite(youthId, !isFavorite)}
            />
            <IconButton icon="more-vert" label="More" onPress={() => setIsMenuOpen(true)} />
          </>
        }
        notices={progress.isFinished && <MilestoneCard progress={progress} />}
        footer={!progress.canPromote && promoteButton}
        onBack={() => navigation.goBack()}
        onOpenRequirement={openRequirement}
        onMarkDone={markDone}
        onUndoRankChange={confirmUndoRankChange}
      />
      {/* Until it is enabled, the button follows the requirements and leaves them the screen. */}
      {progress.canPromote && <Footer>{promoteButton}</Footer>}
      {isMenuOpen && (
        <MapMenu
          youth={progress.youth}
          stageName={selection.selectedStage.name}
          onRecordSeveral={() =>
            navigation.navigate('CatchUp', { youthId, rankId: selection.selectedStage.id })
          }
          onShareReport={() => shareYouthReport(youthId)}
          onEdit={() => navigation.navigate('YouthForm', { youthId })}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <PromotionCelebration promotion={promotion} />
    </Screen>
  );
}
