import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';
import { ScrollContent } from '@/components/ui/scroll-content';

interface EmptyGridProps {
  rankName: string;
  hasRequirements: boolean;
  onShowAllYouth: () => void;
}

export function EmptyGrid({ rankName, hasRequirements, onShowAllYouth }: EmptyGridProps) {
  return (
    <ScrollContent>
      {!hasRequirements ? (
        <EmptyState
          illustration="signpost"
          title={`${rankName} has no requirements`}
          message="The coordinator can add them in the Section tab."
        />
      ) : (
        <EmptyState
          illustration="camp"
          title={`No one is working on ${rankName}`}
          message="Youth of other ranks can work ahead, and it counts when they move up."
        >
          <PixelButton label="Show all youth" onPress={onShowAllYouth} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
