import { Sprite } from '@/components/art/sprite';
import { ChoiceCard } from '@/components/ui/choice-card';
import { Column } from '@/components/ui/column';
import { ToneTile } from '@/components/ui/tone-tile';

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
        leading={
          <ToneTile tone="orange" size="lg">
            <Sprite name="campfire" scale={4} />
          </ToneTile>
        }
        onPress={onCreate}
      />
      <ChoiceCard
        title="Join with a code"
        description="You are a leader or a youth, with a code from your coordinator."
        leading={
          <ToneTile tone="blue" size="lg">
            <Sprite name="compass" scale={4} />
          </ToneTile>
        }
        onPress={onJoin}
      />
    </Column>
  );
}
