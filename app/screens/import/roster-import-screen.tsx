import { useState } from 'react';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { ChoiceStep } from '@/components/import/choice-step';
import { describeSheetQuestion } from '@/components/import/import-questions';
import { PasteRowsStep } from '@/components/import/paste-rows-step';
import { SavingStep } from '@/components/import/saving-step';
import { SourceStep } from '@/components/import/source-step';
import { TableSteps } from '@/components/import/table-steps';
import { StepTransition } from '@/components/setup/step-transition';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import { useRosterImport } from '@/hooks/use-roster-import';
import { useRosterSave } from '@/hooks/use-roster-save';
import { useStepBack } from '@/hooks/use-step-back';

export function RosterImportScreen({ navigation }: SectionScreenProps<'RosterImport'>) {
  const { state, stepIndex, filePick, ...flow } = useRosterImport();
  const [pastedText, setPastedText] = useState('');
  const showYouthList = () => navigation.popTo('Tabs', { screen: 'YouthList' });
  const { saveRoster, percent } = useRosterSave(showYouthList);
  const goBack = () => navigation.goBack();

  useStepBack(stepIndex > 0, () => {
    if (percent === null) flow.popState();
  });
  useDiscardPrompt(stepIndex === 0 && pastedText.trim() !== '');

  function renderStep() {
    switch (state.stage) {
      case 'source':
        return (
          <SourceStep
            isReading={filePick.isRunning}
            errorMessage={flow.refusalMessage ?? filePick.errorMessage}
            onPickFile={() => void filePick.run()}
            onPaste={() => flow.pushState({ stage: 'paste' })}
            onBack={goBack}
          />
        );
      case 'paste':
        return (
          <PasteRowsStep
            text={pastedText}
            errorMessage={flow.refusalMessage}
            onChangeText={setPastedText}
            onContinue={() => flow.readText(pastedText)}
            onBack={goBack}
          />
        );
      case 'sheet':
        return (
          <ChoiceStep {...describeSheetQuestion(state.tables, flow.selectTable)} onBack={goBack} />
        );
      case 'table':
        return (
          <TableSteps
            state={state}
            onPush={flow.pushState}
            onReplace={flow.replaceState}
            onConfirm={(rows, newRanks) => void saveRoster(rows, newRanks)}
            onClose={showYouthList}
            onBack={goBack}
          />
        );
    }
  }

  if (percent !== null) return <SavingStep percent={percent} />;
  return <StepTransition key={stepIndex}>{renderStep()}</StepTransition>;
}
