import type { TabScreenProps } from '@/app/navigation/routes';
import { CatalogOverview } from '@/components/members/catalog-overview';
import { CoordinatorTools } from '@/components/members/coordinator-tools';
import { LeadersOverview } from '@/components/members/leaders-overview';
import { LeaveSectionRow } from '@/components/members/leave-section-row';
import { SectionSummaryCard } from '@/components/members/section-summary-card';
import { ToolRow } from '@/components/members/tool-row';
import { SyncBanner } from '@/components/sync/sync-banner';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { IconButton } from '@/components/ui/icon-button';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TabHeader } from '@/components/ui/tab-header';
import { useMembership, useSection } from '@/hooks/use-section';

export function SectionHomeScreen({ navigation }: TabScreenProps<'SectionHome'>) {
  const { section } = useSection();
  const isCoordinator = useMembership().role === 'coordinator';
  const openPicker = () => navigation.popTo('Home');
  const openMembers = () => navigation.navigate('Members');

  return (
    <Screen>
      <TabHeader
        title="Section"
        actions={
          <>
            <IconButton icon="swap-horiz" label="Switch section" onPress={openPicker} />
            <IconButton
              icon="settings"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <ScrollContent refreshControl={<SyncRefreshControl />}>
        <SyncBanner onOpenNotSent={() => navigation.navigate('NotSent')} />
        <SectionSummaryCard />
        {isCoordinator && (
          <CoordinatorTools
            onOpenCatalog={() => navigation.navigate('CatalogEditor')}
            onOpenMembers={openMembers}
            onOpenRosterImport={() => navigation.navigate('RosterImport')}
            onOpenArchivedYouth={() => navigation.navigate('ArchivedYouth')}
          />
        )}
        <ListCard>
          <ToolRow
            icon="print"
            tone="blue"
            title="Reports"
            subtitle="Print or export progress"
            onPress={() => navigation.navigate('Reports')}
          />
        </ListCard>
        {!isCoordinator && <CatalogOverview />}
        {!isCoordinator && <LeadersOverview />}
        <ListCard>
          {isCoordinator ? (
            <ListRow
              icon="exit-to-app"
              title="Stepping down?"
              subtitle="Hand the section to a leader, then you can leave."
              onPress={openMembers}
            />
          ) : (
            <LeaveSectionRow
              sectionId={section.id}
              sectionName={section.name}
              onLeft={openPicker}
            />
          )}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
