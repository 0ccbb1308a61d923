import { useQueries } from '@tanstack/react-query';

import type { SectionView } from '@/domain/section-view';

import { useMemberships, useSession } from './use-session';

/** Returns the sections that the user coordinates, or null until all of them are on the device. */
export function useCoordinatedSections(): SectionView[] | null {
  const { queries } = useSession();
  const memberships = useMemberships();
  const results = useQueries({
    queries: (memberships ?? [])
      .filter(({ role }) => role === 'coordinator')
      .map(({ sectionId }) => queries.getSection(sectionId)),
  });
  const views = results.flatMap(({ data }) => data?.view ?? []);
  return memberships && views.length === results.length ? views : null;
}
