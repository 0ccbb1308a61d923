import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { matchesPreset, type SelectionPreset } from '@/domain/plan/group-selection';

interface PresetChipsProps {
  presets: readonly SelectionPreset[];
  selectedIds: ReadonlySet<string>;
  onSelect: (ids: readonly string[]) => void;
}

/** A chip replaces the selection, and is highlighted while the selection equals its preset. */
export function PresetChips({ presets, selectedIds, onSelect }: PresetChipsProps) {
  return (
    <ChipRow>
      {presets.map((preset) => (
        <Chip
          key={preset.key}
          label={preset.label}
          isSelected={matchesPreset(selectedIds, preset)}
          onPress={() => onSelect(preset.ids)}
        />
      ))}
    </ChipRow>
  );
}
