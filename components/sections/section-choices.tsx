import { SpriteTile } from '@/components/art/sprite-tile';
import { ChoiceCard } from '@/components/ui/choice-card';
import { Column } from '@/components/ui/column';

interface SectionChoicesProps {
  onCreate: () => void;
  onJoin: () => void;
}

/** The two ways to get a section. */
export function SectionChoices({ onCreate, onJoin }: SectionChoicesProps) {
  return (
    <Column gap="md">
      <ChoiceCard
        title="Create a section"
        description="You run a troop, pack or crew, and will be its coordinator."
        leading={<SpriteTile sprite="campfire" tone="orange" />}
        onPress={onCreate}
      />
      <ChoiceCard
        title="Join with a code"
        description="You are a leader or a youth, with a code from your coordinator."
        leading={<SpriteTile sprite="compass" tone="blue" />}
        onPress={onJoin}
      />
    </Column>
  );
}
