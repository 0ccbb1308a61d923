import { PixelButton } from '@/components/ui/pixel-button';
import { StepScreen } from '@/components/ui/step-screen';
import { TextField } from '@/components/ui/text-field';
import { rankNameSchema } from '@/domain/fields';
import { useSingleFieldForm } from '@/hooks/use-single-field-form';

interface FirstRankStepProps {
  onAnswer: (rankName: string) => void;
  onBack: () => void;
}

export function FirstRankStep({ onAnswer, onBack }: FirstRankStepProps) {
  const form = useSingleFieldForm({
    schema: rankNameSchema,
    onSubmit: (rankName) => Promise.resolve(onAnswer(rankName)),
  });

  return (
    <StepScreen
      title="Name a rank"
      description="What do you call the rank that new youth work on?"
      onBack={onBack}
      footer={<PixelButton label="Continue" onPress={form.submit} />}
    >
      <TextField
        {...form.fieldProps}
        label="Rank name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="next"
      />
    </StepScreen>
  );
}
