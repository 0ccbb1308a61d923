import { useCallback, type ReactNode } from 'react';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { MilestoneCard } from '@/components/progress/milestone-card';
import { ProgressMap } from '@/components/progress/progress-map';
import { UnavailableMap } from '@/components/progress/unavailable-map';
import { SyncBanner } from '@/components/sync/sync-banner';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import type { Rank, Requirement } from '@/domain/documents';
import type { YouthProgress } from '@/domain/youth-progress';
import { useSection } from '@/hooks/use-section';
import { useStageSelection } from '@/hooks/use-stage-selection';

type ScreenProps = SectionScreenProps<'OwnMap'>;

/** The home of a youth member. */
export function OwnMapScreen({ navigation }: ScreenProps) {
  const { section, membership, youthById } = useSection();
  const progress = membership.youthId ? youthById.get(membership.youthId) : undefined;
  const actions = (
    <>
      <IconButton icon="swap-horiz" label="My sections" onPress={() => navigation.popTo('Home')} />
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  if (!progress?.currentRank || progress.youth.archived) {
    return (
      <Screen>
        <ScreenHeader title="My map" subtitle={section.name} actions={actions} />
        <ScrollContent refreshControl={<SyncRefreshControl />}>
          <UnavailableMap youth={progress?.youth} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <ReadOnlyMap
      navigation={navigation}
      progress={progress}
      currentRank={progress.currentRank}
      actions={actions}
    />
  );
}

interface ReadOnlyMapProps extends Pick<ScreenProps, 'navigation'> {
  progress: YouthProgress;
  currentRank: Rank;
  actions: ReactNode;
}

function ReadOnlyMap({ navigation, progress, currentRank, actions }: ReadOnlyMapProps) {
  const youthId = progress.youth.id;
  const selection = useStageSelection(currentRank);
  const openRequirement = useCallback(
    ({ id }: Requirement) => navigation.navigate('RecordSheet', { youthId, requirementId: id }),
    [navigation, youthId],
  );

  return (
    <Screen isFullBleed>
      <ProgressMap
        progress={progress}
        selection={selection}
        actions={actions}
        notices={
          <>
            <SyncBanner onOpenNotSent={() => navigation.navigate('NotSent')} />
            <MilestoneCard progress={progress} />
          </>
        }
        onOpenRequirement={openRequirement}
      />
    </Screen>
  );
}
