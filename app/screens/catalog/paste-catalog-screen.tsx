import { useState } from 'react';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { CatalogPreview } from '@/components/catalog/catalog-preview';
import { CatalogProblems } from '@/components/catalog/catalog-problems';
import { PasteField } from '@/components/setup/paste-field';
import { StepTransition } from '@/components/setup/step-transition';
import { PixelButton } from '@/components/ui/pixel-button';
import { StepScreen } from '@/components/ui/step-screen';
import { parseCatalogText, type CatalogParseResult } from '@/domain/catalog-text/parse-catalog';
import { useCatalogImport } from '@/hooks/use-catalog-import';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import { useStepBack } from '@/hooks/use-step-back';

const EXAMPLE_TEXT = `Newcomer
- Meet your patrol
- Pack for a day hike

Pathfinder
- Pitch a patrol tent`;

export function PasteCatalogScreen({ navigation }: SectionScreenProps<'PasteCatalog'>) {
  const [text, setText] = useState('');
  const [result, setResult] = useState<CatalogParseResult | null>(null);
  const { importDrafts, isImporting } = useCatalogImport(() => navigation.popTo('CatalogEditor'));
  const isPreviewing = result?.status === 'parsed';
  useStepBack(isPreviewing, () => setResult(null));
  useDiscardPrompt(!isPreviewing && text.trim() !== '');

  if (isPreviewing) {
    return (
      <StepTransition>
        <CatalogPreview
          title="Preview"
          drafts={result.ranks}
          isBusy={isImporting}
          onConfirm={() => void importDrafts(result.ranks)}
          onBack={() => navigation.goBack()}
        />
      </StepTransition>
    );
  }

  return (
    <StepScreen
      title="Paste a catalog"
      description="Put each rank on its own line, with its requirements listed under it."
      onBack={() => navigation.goBack()}
      footer={<PixelButton label="Preview" onPress={() => setResult(parseCatalogText(text))} />}
    >
      {result?.status === 'invalid' && <CatalogProblems problems={result.problems} />}
      <PasteField
        label="Ranks and requirements"
        placeholder={EXAMPLE_TEXT}
        value={text}
        onChangeText={setText}
        error={result?.status === 'refused' ? result.message : undefined}
      />
    </StepScreen>
  );
}
