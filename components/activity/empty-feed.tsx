import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';

interface EmptyFeedProps {
  isFiltered: boolean;
  onClearFilter: () => void;
  onOpenYouthList: () => void;
}

export function EmptyFeed({ isFiltered, onClearFilter, onOpenYouthList }: EmptyFeedProps) {
  return isFiltered ? (
    <EmptyState illustration="search" title="No records match this filter">
      <PixelButton label="Show all" onPress={onClearFilter} />
    </EmptyState>
  ) : (
    <EmptyState
      illustration="logbook"
      title="Nothing recorded yet"
      message="What you and the other leaders record shows here as it happens."
    >
      <PixelButton label="Go to youth" onPress={onOpenYouthList} />
    </EmptyState>
  );
}
