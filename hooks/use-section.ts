import { useQuery } from '@tanstack/react-query';

import { MembershipContext, SectionViewContext } from '@/contexts/section-context';
import type { Membership } from '@/domain/documents';
import type { SectionView } from '@/domain/section-view';
import type { SectionSummary } from '@/services/queries/store-queries';

import { useRequiredContext } from './use-required-context';
import { useSectionSummariesQuery, useSession } from './use-session';

/** Returns the user's membership of the open section. */
export function useMembership(): Membership {
  return useRequiredContext(MembershipContext, 'MembershipContext');
}

/** Returns the open section. Requires a `SectionGate` ancestor. */
export function useSection(): SectionView {
  return useRequiredContext(SectionViewContext, 'SectionViewContext');
}

/** For components that render before the section has been read, or outside its navigator. */
export function useSectionQuery(sectionId: string) {
  return useQuery(useSession().queries.getSection(sectionId));
}

/** Returns the open section's name and type from the persisted cache. */
export function useSectionSummary(): SectionSummary | undefined {
  const { sectionId } = useMembership();
  return useSectionSummariesQuery().data?.find((summary) => summary.sectionId === sectionId);
}

/** `data` comes from the persisted cache at first, and is null during the first download. */
export function useYouthRowsQuery() {
  return useQuery(useSession().queries.getYouthRows(useMembership().sectionId));
}
