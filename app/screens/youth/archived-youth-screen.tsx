import type { SectionScreenProps } from '@/app/navigation/routes';
import { SegmentedList } from '@/components/lists/segmented-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ArchivedYouthRow } from '@/components/youth/archived-youth-row';
import { useSection } from '@/hooks/use-section';
import { useToday } from '@/hooks/use-today';
import { useYouthArchive } from '@/hooks/use-youth-archive';

export function ArchivedYouthScreen({ navigation }: SectionScreenProps<'ArchivedYouth'>) {
  const archivedYouth = useSection().allYouth.filter(({ youth }) => youth.archived);
  const { restoreYouth } = useYouthArchive();
  const today = useToday();

  return (
    <Screen>
      <ScreenHeader
        title="Archived youth"
        subtitle="Their records come back with them"
        onBack={() => navigation.goBack()}
      />
      <SegmentedList
        sections={[{ key: 'archived', data: archivedYouth }]}
        getKey={({ youth }) => youth.id}
        renderRow={(progress, position) => (
          <ArchivedYouthRow
            progress={progress}
            today={today}
            position={position}
            onRestore={() => restoreYouth(progress.youth)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="logbook"
            title="No archived youth"
            message="A youth that you delete is kept here, with all their records."
          />
        }
      />
    </Screen>
  );
}
