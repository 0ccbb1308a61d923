import { createStackNavigator } from '@react-navigation/stack';

import { CatalogEditorScreen } from '@/app/screens/catalog/catalog-editor-screen';
import { PasteCatalogScreen } from '@/app/screens/catalog/paste-catalog-screen';
import { StarterCatalogScreen } from '@/app/screens/catalog/starter-catalog-screen';
import { RosterImportScreen } from '@/app/screens/import/roster-import-screen';
import { InviteCodeScreen } from '@/app/screens/members/invite-code-screen';
import { MembersScreen } from '@/app/screens/members/members-screen';
import { CatchUpScreen } from '@/app/screens/plan/catch-up-screen';
import { FollowUpScreen } from '@/app/screens/plan/follow-up-screen';
import { GridScreen } from '@/app/screens/plan/grid-screen';
import { GroupRecordScreen } from '@/app/screens/plan/group-record-screen';
import { ReadyToPromoteScreen } from '@/app/screens/plan/ready-to-promote-screen';
import { OwnMapScreen } from '@/app/screens/progress/own-map-screen';
import { ProgressMapScreen } from '@/app/screens/progress/progress-map-screen';
import { RecordSheetScreen } from '@/app/screens/progress/record-sheet-screen';
import { ReportsScreen } from '@/app/screens/reports/reports-screen';
import { ArchivedYouthScreen } from '@/app/screens/youth/archived-youth-screen';
import { YouthFormScreen } from '@/app/screens/youth/youth-form-screen';
import { useMembership } from '@/hooks/use-section';
import { useToastActionCleanup } from '@/hooks/use-toast';

import type { SectionParamList } from './routes';
import { renderInSectionGate } from './section-layout';
import { SectionTabs } from './section-tabs';
import { SHEET_OPTIONS, useStackOptions } from './stack-options';

const Stack = createStackNavigator<SectionParamList>();

/** Registers only the screens of the user's role, so a change of role closes the others. */
export function SectionStack() {
  const { role } = useMembership();
  useToastActionCleanup();

  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {role === 'youth' ? (
        <Stack.Screen name="OwnMap" component={OwnMapScreen} layout={renderInSectionGate} />
      ) : (
        <Stack.Screen name="Tabs" component={SectionTabs} />
      )}
      <Stack.Screen
        name="RecordSheet"
        component={RecordSheetScreen}
        layout={renderInSectionGate}
        options={SHEET_OPTIONS}
      />
      {role !== 'youth' && (
        <Stack.Group screenLayout={renderInSectionGate}>
          <Stack.Screen name="ProgressMap" component={ProgressMapScreen} />
          <Stack.Screen name="CatchUp" component={CatchUpScreen} />
          <Stack.Screen name="GroupRecord" component={GroupRecordScreen} />
          <Stack.Screen name="Grid" component={GridScreen} />
          <Stack.Screen name="ReadyToPromote" component={ReadyToPromoteScreen} />
          <Stack.Screen name="FollowUp" component={FollowUpScreen} />
          <Stack.Screen name="Reports" component={ReportsScreen} />
        </Stack.Group>
      )}
      {role === 'coordinator' && (
        <Stack.Group screenLayout={renderInSectionGate}>
          <Stack.Screen name="YouthForm" component={YouthFormScreen} />
          <Stack.Screen name="ArchivedYouth" component={ArchivedYouthScreen} />
          <Stack.Screen name="RosterImport" component={RosterImportScreen} />
          <Stack.Screen name="CatalogEditor" component={CatalogEditorScreen} />
          <Stack.Screen name="StarterCatalog" component={StarterCatalogScreen} />
          <Stack.Screen name="PasteCatalog" component={PasteCatalogScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
