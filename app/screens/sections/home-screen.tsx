import type { RootScreenProps } from '@/app/navigation/routes';
import { MembershipsPlaceholder } from '@/components/sections/memberships-placeholder';
import { NotSentBanner } from '@/components/sections/not-sent-banner';
import { OnboardingFacts } from '@/components/sections/onboarding-facts';
import { SectionChoices } from '@/components/sections/section-choices';
import { SectionPicker } from '@/components/sections/section-picker';
import { IconButton } from '@/components/ui/icon-button';
import { StepScreen } from '@/components/ui/step-screen';
import { useMemberships } from '@/hooks/use-session';

export function HomeScreen({ navigation }: RootScreenProps<'Home'>) {
  const memberships = useMemberships();
  const openNotSent = () => navigation.navigate('NotSent');
  const settingsButton = (
    <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
  );

  if (!memberships) {
    return <MembershipsPlaceholder actions={settingsButton} onOpenNotSent={openNotSent} />;
  }
  if (memberships.length === 0) {
    return (
      <StepScreen
        title="Start your trail"
        description="A section is one troop, pack or crew, with its leaders and youth."
        actions={settingsButton}
      >
        <NotSentBanner onOpenNotSent={openNotSent} />
        <SectionChoices
          onCreate={() => navigation.navigate('CreateSection')}
          onJoin={() => navigation.navigate('JoinSection')}
        />
        <OnboardingFacts />
      </StepScreen>
    );
  }
  return (
    <SectionPicker
      actions={settingsButton}
      onOpenSection={(sectionId) => navigation.navigate('Section', { sectionId })}
      onAddSection={() => navigation.navigate('AddSection')}
      onOpenNotSent={openNotSent}
    />
  );
}
