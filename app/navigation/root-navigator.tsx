import { createStackNavigator } from '@react-navigation/stack';

import { NotSentScreen } from '@/app/screens/activity/not-sent-screen';
import { ReminderSettingsScreen } from '@/app/screens/reminders/reminder-settings-screen';
import { AddSectionScreen } from '@/app/screens/sections/add-section-screen';
import { CreateSectionScreen } from '@/app/screens/sections/create-section-screen';
import { HomeScreen } from '@/app/screens/sections/home-screen';
import { JoinSectionScreen } from '@/app/screens/sections/join-section-screen';
import { DeleteAccountScreen } from '@/app/screens/settings/delete-account-screen';
import { SettingsScreen } from '@/app/screens/settings/settings-screen';
import { usePreference } from '@/hooks/use-services';
import { useMemberships } from '@/hooks/use-session';

import { InviteLinkRedirect } from './invite-link-redirect';
import { ReminderRedirect } from './reminder-redirect';
import type { RootParamList } from './routes';
import { SectionNavigator } from './section-navigator';
import { createSectionState } from './section-state';
import { useStackOptions } from './stack-options';
import { ThemedNavigationContainer } from './themed-navigation-container';

const Stack = createStackNavigator<RootParamList>();

/** The screens of a signed-in user. It opens on the section that they used last. */
export function RootNavigator() {
  const [lastSectionId] = usePreference('lastSectionId');
  const lastMembership = useMemberships()?.find(({ sectionId }) => sectionId === lastSectionId);

  return (
    <ThemedNavigationContainer
      initialState={lastMembership && createSectionState(lastMembership.sectionId)}
    >
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="AddSection" component={AddSectionScreen} />
        <Stack.Screen name="CreateSection" component={CreateSectionScreen} />
        <Stack.Screen name="JoinSection" component={JoinSectionScreen} />
        <Stack.Screen name="Section" component={SectionNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
        <Stack.Screen name="NotSent" component={NotSentScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
      <InviteLinkRedirect />
      <ReminderRedirect />
    </ThemedNavigationContainer>
  );
}
