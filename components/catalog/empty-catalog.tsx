import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextButton } from '@/components/ui/text-button';

interface EmptyCatalogProps {
  onAddRank: () => void;
  onOpenStarter: () => void;
  onOpenPaste: () => void;
}

export function EmptyCatalog({ onAddRank, onOpenStarter, onOpenPaste }: EmptyCatalogProps) {
  return (
    <ScrollContent>
      <EmptyState
        illustration="signpost"
        title="Create your first rank"
        message="Ranks are the stages of the trail. Write your own, or start from a ready-made set."
      >
        <PixelButton label="Add a rank" onPress={onAddRank} />
        <PixelButton label="Starter catalog" variant="secondary" onPress={onOpenStarter} />
        <TextButton icon="content-paste" label="Paste a catalog" onPress={onOpenPaste} />
      </EmptyState>
    </ScrollContent>
  );
}
