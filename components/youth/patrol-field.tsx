import { useController } from 'react-hook-form';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Column } from '@/components/ui/column';
import { TextField } from '@/components/ui/text-field';
import { PATROL_LABELS } from '@/domain/labels';
import { findPatrol, listPatrols, suggestPatrols } from '@/domain/patrols';
import { useSection } from '@/hooks/use-section';
import type { YouthForm } from '@/hooks/use-youth-form';

export function PatrolField({ control }: Pick<YouthForm, 'control'>) {
  const { section, activeYouth } = useSection();
  const { field, fieldState } = useController({ control, name: 'patrolName' });
  const patrols = listPatrols(activeYouth);
  const selectedPatrol = findPatrol(patrols, field.value);
  const suggestions = suggestPatrols(patrols, field.value);

  return (
    <Column gap="xs">
      <TextField
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        label={PATROL_LABELS[section.type]}
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((patrol) => (
            <Chip
              key={patrol.name}
              label={patrol.name}
              isSelected={patrol === selectedPatrol}
              onPress={() => field.onChange(patrol === selectedPatrol ? '' : patrol.name)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
