import type { RootScreenProps } from '@/app/navigation/routes';
import { EmptyNotSent } from '@/components/activity/empty-not-sent';
import { createDiscardAction } from '@/components/activity/failed-actions';
import { NotSentNotices } from '@/components/activity/not-sent-notices';
import { NotSentRow } from '@/components/activity/not-sent-row';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { Footer } from '@/components/ui/footer';
import { PixelButton } from '@/components/ui/pixel-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SwipeList } from '@/components/ui/swipe-list';
import { TextButton } from '@/components/ui/text-button';
import { groupBy } from '@/domain/collections';
import { canRetryEntries, listNotSentItems } from '@/domain/feed/not-sent';
import { useFailedEntryActions } from '@/hooks/use-failed-entry-actions';
import { useMemberships, useSectionSummariesQuery } from '@/hooks/use-session';
import { useOutbox } from '@/hooks/use-sync';
import { useToday } from '@/hooks/use-today';

export function NotSentScreen({ navigation }: RootScreenProps<'NotSent'>) {
  const { entries, unreadableSaveCount } = useOutbox();
  const memberships = useMemberships();
  const summaries = useSectionSummariesQuery().data;
  const today = useToday();
  const { retry, discard } = useFailedEntryActions();

  const findRole = (id: string) => memberships?.find(({ sectionId }) => sectionId === id)?.role;
  const getSectionTitle = (id: string) =>
    findRole(id)
      ? (summaries?.find(({ sectionId }) => sectionId === id)?.name ?? 'Your section')
      : 'A section you are no longer in';

  const items = listNotSentItems(entries);
  const retryItems = items.filter((item) =>
    canRetryEntries(item.entries, findRole(item.sectionId)),
  );
  const sections = Array.from(
    groupBy(items, ({ sectionId }) => sectionId),
    ([sectionId, data]) => ({ key: sectionId, title: getSectionTitle(sectionId), data }),
  );

  return (
    <Screen>
      <ScreenHeader
        title="Not sent"
        onBack={() => navigation.goBack()}
        actions={
          items.length > 1 && (
            <TextButton
              label="Discard all"
              color="danger"
              onPress={() => discard(items.flatMap((item) => item.entries))}
            />
          )
        }
      />
      <SwipeList
        sections={sections}
        getKey={({ key }) => key}
        renderRow={(item, position) => (
          <NotSentRow
            item={item}
            role={findRole(item.sectionId)}
            today={today}
            position={position}
          />
        )}
        getAction={(item) => createDiscardAction(() => void discard(item.entries))}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          <NotSentNotices
            hasFailedItems={items.length > 0}
            canRejoin={items.some(({ sectionId }) => !findRole(sectionId))}
            unreadableSaveCount={unreadableSaveCount}
            onRejoin={() => navigation.navigate('JoinSection')}
          />
        }
        ListEmptyComponent={
          unreadableSaveCount > 0 ? null : <EmptyNotSent onBack={() => navigation.goBack()} />
        }
      />
      {retryItems.length > 1 && (
        <Footer>
          <PixelButton
            label={`Retry ${retryItems.length}`}
            onPress={() => retry(retryItems.flatMap((item) => item.entries))}
          />
        </Footer>
      )}
    </Screen>
  );
}
