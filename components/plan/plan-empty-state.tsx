import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';
import type { Rank } from '@/domain/documents';
import { useSection } from '@/hooks/use-section';

interface PlanEmptyStateProps {
  /** The selected rank, which has no requirements. */
  rank: Rank | null;
  readyCount: number;
  onOpenCatalog: () => void;
  onAddYouth: () => void;
  onOpenReady: () => void;
}

/** Says why no requirement is listed, and offers the next step to those who can take it. */
export function PlanEmptyState({
  rank,
  readyCount,
  onOpenCatalog,
  onAddYouth,
  onOpenReady,
}: PlanEmptyStateProps) {
  const { catalog, activeYouth, membership } = useSection();
  const isCoordinator = membership.role === 'coordinator';
  const condition = isCoordinator ? 'Once you add' : 'Once your coordinator adds';
  const hasRequirements = catalog.activeRanks.some(({ id }) =>
    catalog.activeRequirementsByRankId.has(id),
  );

  if (catalog.activeRanks.length === 0) {
    return (
      <EmptyState
        illustration="signpost"
        title="No ranks yet"
        message={`${condition} ranks and requirements, Plan shows what most youth still need.`}
      >
        {isCoordinator && <PixelButton label="Set up ranks" onPress={onOpenCatalog} />}
      </EmptyState>
    );
  }
  if (activeYouth.length === 0) {
    return (
      <EmptyState
        illustration="camp"
        title="No youth to plan for yet"
        message={`${condition} youth, Plan shows what most of them still need.`}
      >
        {isCoordinator && <PixelButton label="Add youth" onPress={onAddYouth} />}
      </EmptyState>
    );
  }
  if (rank || !hasRequirements) {
    return (
      <EmptyState
        illustration="signpost"
        title={rank ? `${rank.name} has no requirements` : 'No requirements yet'}
        message={`${condition} some, they show here.`}
      >
        {isCoordinator && <PixelButton label="Edit ranks" onPress={onOpenCatalog} />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="summit"
      title="Everyone has finished their rank"
      message={
        readyCount > 0
          ? 'Promote them to see what comes next.'
          : 'There is nothing left to plan. Time for a campfire.'
      }
    >
      {readyCount > 0 && <PixelButton label="Promote" onPress={onOpenReady} />}
    </EmptyState>
  );
}
