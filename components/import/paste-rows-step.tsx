import { PasteField } from '@/components/setup/paste-field';
import { PixelButton } from '@/components/ui/pixel-button';
import { StepScreen } from '@/components/ui/step-screen';

const EXAMPLE_TEXT = `First name, Last name, Birth date
Ivy, Park, 2015-01-24
Theo, Brandt, 2014-06-04`;

interface PasteRowsStepProps {
  text: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onContinue: () => void;
  onBack: () => void;
}

export function PasteRowsStep({
  text,
  errorMessage,
  onChangeText,
  onContinue,
  onBack,
}: PasteRowsStepProps) {
  return (
    <StepScreen
      title="Paste your rows"
      description="One youth on each line. Include the headings if there are any."
      onBack={onBack}
      footer={<PixelButton label="Continue" onPress={onContinue} />}
    >
      <PasteField
        label="Rows"
        placeholder={EXAMPLE_TEXT}
        value={text}
        onChangeText={onChangeText}
        error={errorMessage}
      />
    </StepScreen>
  );
}
