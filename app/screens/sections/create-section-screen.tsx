import { useState } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { useOpenJoinedSection } from '@/app/navigation/use-open-joined-section';
import { SectionTypeChoices } from '@/components/sections/section-type-choices';
import { ConnectionNotice } from '@/components/sync/connection-notice';
import { PixelButton } from '@/components/ui/pixel-button';
import { StepScreen } from '@/components/ui/step-screen';
import { TextField } from '@/components/ui/text-field';
import type { SectionType } from '@/domain/documents';
import { sectionNameSchema, sectionTypeSchema } from '@/domain/fields';
import { SECTION_TYPE_LABELS } from '@/domain/labels';
import { useServices } from '@/hooks/use-services';
import { useSingleFieldForm } from '@/hooks/use-single-field-form';
import { useStepBack } from '@/hooks/use-step-back';
import { useWaitUntilJoined } from '@/hooks/use-wait-until-joined';

const STEP_COUNT = 2;

export function CreateSectionScreen({ navigation }: RootScreenProps<'CreateSection'>) {
  const { backend, createId } = useServices();
  const waitUntilJoined = useWaitUntilJoined();
  // Every attempt sends the same id, so a retry after a lost reply creates no second section.
  const [sectionId] = useState(() => createId());
  const [type, setType] = useState<SectionType | null>(null);
  const form = useSingleFieldForm({
    schema: sectionNameSchema,
    onSubmit: async (name) => {
      await backend.call('createSection', { sectionId, name, type: sectionTypeSchema.parse(type) });
      await waitUntilJoined(sectionId);
    },
  });
  useStepBack(type !== null, () => setType(null));
  useOpenJoinedSection(sectionId, type === null && form.isDirty);
  const goBack = () => navigation.goBack();

  const connectionNotice = <ConnectionNotice message="Creating a section needs a connection." />;
  if (!type) {
    return (
      <StepScreen step={{ number: 1, count: STEP_COUNT }} title="What do you run?" onBack={goBack}>
        {connectionNotice}
        <SectionTypeChoices onChoose={setType} />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      step={{ number: 2, count: STEP_COUNT }}
      title={`Name your ${type}`}
      description="Leaders and youth see this name. You can change it later."
      onBack={goBack}
      footer={
        <PixelButton label="Create section" isBusy={form.isSubmitting} onPress={form.submit} />
      }
    >
      {connectionNotice}
      <TextField
        {...form.fieldProps}
        label="Section name"
        placeholder={`1st Hillcrest ${SECTION_TYPE_LABELS[type]}`}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
      />
    </StepScreen>
  );
}
