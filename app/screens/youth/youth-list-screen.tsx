import { useCallback } from 'react';

import type { TabScreenProps } from '@/app/navigation/routes';
import { ReminderPrompt } from '@/components/reminders/reminder-prompt';
import { SetupChecklist } from '@/components/setup/setup-checklist';
import { SectionPlaceholder } from '@/components/shell/section-placeholder';
import { SyncBanner } from '@/components/sync/sync-banner';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { ArchivedYouthLink } from '@/components/youth/archived-youth-link';
import { EmptyRoster } from '@/components/youth/empty-roster';
import { YouthList } from '@/components/youth/youth-list';
import { YouthListHeader } from '@/components/youth/youth-list-header';
import { useYouthRowsQuery } from '@/hooks/use-section';

export function YouthListScreen({ navigation }: TabScreenProps<'YouthList'>) {
  const rows = useYouthRowsQuery().data;
  const openYouth = useCallback(
    (youthId: string) => navigation.navigate('ProgressMap', { youthId }),
    [navigation],
  );
  const openYouthForm = () => navigation.navigate('YouthForm');
  const banner = <SyncBanner onOpenNotSent={() => navigation.navigate('NotSent')} />;
  const checklist = (
    <SetupChecklist
      onOpenRanks={() => navigation.navigate('CatalogEditor')}
      onOpenYouth={() => navigation.navigate('RosterImport')}
      onOpenLeaders={() => navigation.navigate('Members')}
    />
  );
  const archiveLink = <ArchivedYouthLink onPress={() => navigation.navigate('ArchivedYouth')} />;

  return (
    <Screen>
      <YouthListHeader
        youthCount={rows?.length ?? 0}
        onOpenPicker={() => navigation.popTo('Home')}
        onAddYouth={openYouthForm}
        onOpenSettings={() => navigation.navigate('Settings')}
      />
      {!rows && <SectionPlaceholder />}
      {rows?.length === 0 && (
        <ScrollContent refreshControl={<SyncRefreshControl />}>
          {banner}
          {checklist}
          <EmptyRoster
            onAddYouth={openYouthForm}
            onImportRoster={() => navigation.navigate('RosterImport')}
          />
          {archiveLink}
        </ScrollContent>
      )}
      {!!rows?.length && (
        <YouthList
          rows={rows}
          notices={
            <>
              {banner}
              {checklist}
              <ReminderPrompt />
            </>
          }
          footer={archiveLink}
          onOpenYouth={openYouth}
        />
      )}
    </Screen>
  );
}
