import { useState } from 'react';
import { useController } from 'react-hook-form';

import { ActionMenu } from '@/components/ui/action-menu';
import { PickerField } from '@/components/ui/picker-field';
import { useSection } from '@/hooks/use-section';
import type { YouthForm } from '@/hooks/use-youth-form';

interface RankFieldProps extends Pick<YouthForm, 'control'> {
  label: string;
}

export function RankField({ control, label }: RankFieldProps) {
  const { catalog } = useSection();
  const { field, fieldState } = useController({ control, name: 'rankId' });
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        hint="The rank they are working on now."
        error={fieldState.error?.message}
        valueText={catalog.rankById.get(field.value)?.name ?? ''}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionMenu
          title={label}
          actions={catalog.activeRanks.map(({ id, name }) => ({
            key: id,
            label: name,
            isSelected: id === field.value,
            onPress: () => field.onChange(id),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
