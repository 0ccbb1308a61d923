import type { ComponentProps } from 'react';

import { ChoiceCard } from '@/components/ui/choice-card';
import { Column } from '@/components/ui/column';
import { StepScreen } from '@/components/ui/step-screen';

export type Choice = ComponentProps<typeof ChoiceCard> & { key: string };

export interface ChoiceQuestion {
  title: string;
  description: string;
  choices: readonly Choice[];
}

/** A question that one press answers. */
export function ChoiceStep({ choices, ...stepProps }: ChoiceQuestion & { onBack: () => void }) {
  return (
    <StepScreen {...stepProps}>
      <Column gap="md">
        {choices.map(({ key, ...cardProps }) => (
          <ChoiceCard key={key} {...cardProps} />
        ))}
      </Column>
    </StepScreen>
  );
}
