import type { ComponentProps } from 'react';

import { RankEmblem } from '@/components/art/rank-emblem';
import { useSection } from '@/hooks/use-section';

type CatalogRankEmblemProps = Omit<ComponentProps<typeof RankEmblem>, 'index'> & { rankId: string };

/** The emblem of a rank of the open section. An archived rank has the first emblem. */
export function CatalogRankEmblem({ rankId, ...props }: CatalogRankEmblemProps) {
  const index = useSection().catalog.activeRanks.findIndex(({ id }) => id === rankId);
  return <RankEmblem {...props} index={Math.max(0, index)} />;
}
