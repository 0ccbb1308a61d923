import Constants from 'expo-constants';

import type { RootScreenProps } from '@/app/navigation/routes';
import { ReminderSettingsGroup } from '@/components/reminders/reminder-settings-group';
import { AccountGroup } from '@/components/settings/account-group';
import { ProfileCard } from '@/components/settings/profile-card';
import { SectionsGroup } from '@/components/settings/sections-group';
import { SyncGroup } from '@/components/settings/sync-group';
import { ThemeGroup } from '@/components/settings/theme-group';
import { AppText } from '@/components/ui/app-text';
import { FormScreen } from '@/components/ui/form-screen';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  return (
    <FormScreen title="Settings" onBack={() => navigation.goBack()}>
      <ProfileCard />
      <SyncGroup onOpenNotSent={() => navigation.navigate('NotSent')} />
      <ReminderSettingsGroup
        onOpenSection={(sectionId) => navigation.navigate('ReminderSettings', { sectionId })}
      />
      <ThemeGroup />
      <SectionsGroup onOpenPicker={() => navigation.popTo('Home')} />
      <AccountGroup onDeleteAccount={() => navigation.navigate('DeleteAccount')} />
      <AppText variant="caption" color="textMuted" isCentered>
        Trailmark {Constants.expoConfig?.version}
      </AppText>
    </FormScreen>
  );
}
