import { useCallback } from 'react';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { groupByFavorite } from '@/components/lists/favorite-sections';
import { SegmentedList } from '@/components/lists/segmented-list';
import { OverdueRow } from '@/components/plan/overdue-row';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { PixelButton } from '@/components/ui/pixel-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { getIntervalDays, hasAnyRecord, listOverdueYouth } from '@/domain/plan/follow-up';
import { formatCount } from '@/domain/text';
import { useSection } from '@/hooks/use-section';
import { useToday } from '@/hooks/use-today';

export function FollowUpScreen({ navigation }: SectionScreenProps<'FollowUp'>) {
  const view = useSection();
  const today = useToday();
  const intervalText = formatCount(getIntervalDays(view), 'day');
  const sections = groupByFavorite(listOverdueYouth(view, today), ({ youth }) =>
    view.favoriteYouthIds.has(youth.id),
  );
  const openMap = useCallback(
    (youthId: string) => navigation.navigate('ProgressMap', { youthId }),
    [navigation],
  );

  return (
    <Screen>
      <ScreenHeader
        title="Follow up"
        subtitle={
          hasAnyRecord(view) ? `No record in ${intervalText}, longest first` : 'No record yet'
        }
        onBack={() => navigation.goBack()}
        actions={
          <IconButton
            icon="tune"
            label="Change the number of days"
            onPress={() => navigation.navigate('ReminderSettings', { sectionId: view.section.id })}
          />
        }
      />
      <SegmentedList
        sections={sections}
        getKey={({ youth }) => youth.id}
        renderRow={(progress, position) => (
          <OverdueRow progress={progress} today={today} position={position} onOpen={openMap} />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="camp"
            title="No one is left behind"
            message={`Youth show here after ${intervalText} without a record.`}
          >
            <PixelButton label="Back to Plan" onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
