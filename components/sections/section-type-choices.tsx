import { ChoiceCard } from '@/components/ui/choice-card';
import { Column } from '@/components/ui/column';
import { SECTION_TYPES, type SectionType } from '@/domain/documents';
import { SECTION_TYPE_LABELS } from '@/domain/labels';

import { SectionEmblem } from './section-emblem';

const DESCRIPTIONS: Record<SectionType, string> = {
  troop: 'Scouts and guides, in patrols',
  pack: 'Cubs, in sixes',
  crew: 'Rovers and senior scouts, in teams',
};

export function SectionTypeChoices({ onChoose }: { onChoose: (type: SectionType) => void }) {
  return (
    <Column gap="md">
      {SECTION_TYPES.map((type) => (
        <ChoiceCard
          key={type}
          title={SECTION_TYPE_LABELS[type]}
          description={DESCRIPTIONS[type]}
          leading={<SectionEmblem type={type} />}
          onPress={() => onChoose(type)}
        />
      ))}
    </Column>
  );
}
