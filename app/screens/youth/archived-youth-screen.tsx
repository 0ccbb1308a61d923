import { FlatList, StyleSheet } from 'react-native';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { Avatar } from '@/components/ui/avatar';
import { CardSegment, getSegmentPosition } from '@/components/ui/card-segment';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/layout';
import { getFullName } from '@/domain/text';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useSection } from '@/hooks/use-section';
import { useToday } from '@/hooks/use-today';
import { useYouthArchive } from '@/hooks/use-youth-archive';
import { joinDetails } from '@/utils/format-name';
import { formatAge } from '@/utils/format-progress';

export function ArchivedYouthScreen({ navigation }: SectionScreenProps<'ArchivedYouth'>) {
  const archivedYouth = useSection().allYouth.filter(({ youth }) => youth.archived);
  const { restoreYouth } = useYouthArchive();
  const today = useToday();
  const paddingBottom = useBottomInset();

  return (
    <Screen>
      <ScreenHeader
        title="Archived youth"
        subtitle="Their records come back with them"
        onBack={() => navigation.goBack()}
      />
      <FlatList
        data={archivedYouth}
        keyExtractor={({ youth }) => youth.id}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        refreshControl={<SyncRefreshControl />}
        renderItem={({ item: { youth, currentRank }, index }) => (
          <CardSegment position={getSegmentPosition(index, archivedYouth.length)}>
            <ListRow
              title={getFullName(youth)}
              subtitle={joinDetails([
                formatAge(youth.birthDate, today),
                youth.patrolName,
                currentRank?.name,
              ])}
              leading={<Avatar id={youth.id} name={getFullName(youth)} />}
              trailingControl={
                <TextButton
                  label="Restore"
                  accessibilityLabel={`Restore ${getFullName(youth)}`}
                  onPress={() => restoreYouth(youth)}
                />
              }
            />
          </CardSegment>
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

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
