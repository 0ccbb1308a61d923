import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { ChoiceCard } from '@/components/ui/choice-card';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { StepScreen } from '@/components/ui/step-screen';
import { ToneTile } from '@/components/ui/tone-tile';
import { TONES } from '@/constants/theme';

interface SourceStepProps {
  isReading: boolean;
  errorMessage: string | null;
  onPickFile: () => void;
  onPaste: () => void;
  onBack: () => void;
}

export function SourceStep({
  isReading,
  errorMessage,
  onPickFile,
  onPaste,
  onBack,
}: SourceStepProps) {
  return (
    <StepScreen
      title="Where is your list?"
      description="It needs names and birth dates. Ranks and patrols come along if it has them."
      onBack={onBack}
    >
      {!!errorMessage && <Banner tone="error" message={errorMessage} />}
      <Column gap="md">
        <ChoiceCard
          title="Choose a file"
          description={isReading ? 'Reading…' : 'Excel (XLSX), CSV or TSV'}
          leading={
            <ToneTile tone="green">
              {isReading ? (
                <ActivityIndicator color={TONES.green.text} />
              ) : (
                <Icon name="upload-file" />
              )}
            </ToneTile>
          }
          onPress={onPickFile}
        />
        <ChoiceCard
          title="Paste rows"
          description="Copied from a spreadsheet"
          leading={<IconTile icon="content-paste" tone="blue" />}
          isDisabled={isReading}
          onPress={onPaste}
        />
      </Column>
      <Row align="flex-start">
        <Icon name="lock-outline" size="sm" color="textMuted" />
        <AppText variant="caption" color="textMuted">
          The list is read on this phone. You check everyone before they are added.
        </AppText>
      </Row>
    </StepScreen>
  );
}
