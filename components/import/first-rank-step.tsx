import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/form-text-field';
import { PixelButton } from '@/components/ui/pixel-button';
import { StepScreen } from '@/components/ui/step-screen';
import { rankNameSchema } from '@/domain/fields';

const formSchema = z.object({ name: rankNameSchema });

interface FirstRankStepProps {
  onAnswer: (rankName: string) => void;
  onBack: () => void;
}

export function FirstRankStep({ onAnswer, onBack }: FirstRankStepProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const submit = () => void handleSubmit(({ name }) => onAnswer(name))();

  return (
    <StepScreen
      title="Your first rank"
      description="What do you call the rank that new youth work on?"
      onBack={onBack}
      footer={<PixelButton label="Continue" onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Rank name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={submit}
      />
    </StepScreen>
  );
}
