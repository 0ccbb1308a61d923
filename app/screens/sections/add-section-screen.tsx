import type { RootScreenProps } from '@/app/navigation/routes';
import { SectionChoices } from '@/components/sections/section-choices';
import { StepScreen } from '@/components/ui/step-screen';

export function AddSectionScreen({ navigation }: RootScreenProps<'AddSection'>) {
  return (
    <StepScreen
      title="Add a section"
      description="You can have a different role in each one."
      onBack={() => navigation.goBack()}
    >
      <SectionChoices
        onCreate={() => navigation.navigate('CreateSection')}
        onJoin={() => navigation.navigate('JoinSection')}
      />
    </StepScreen>
  );
}
