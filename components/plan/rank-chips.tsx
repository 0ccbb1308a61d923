import { Chip } from '@/components/ui/chip';
import type { Rank } from '@/domain/documents';

interface RankChipsProps {
  ranks: readonly Rank[];
  selectedRankId: string | undefined;
  onSelect: (rankId: string) => void;
}

/** Children of a `ChipRow`. */
export function RankChips({ ranks, selectedRankId, onSelect }: RankChipsProps) {
  return ranks.map(({ id, name }) => (
    <Chip key={id} label={name} isSelected={id === selectedRankId} onPress={() => onSelect(id)} />
  ));
}
