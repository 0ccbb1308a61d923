import { useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { SignedInContext } from '@/contexts/session-context';
import type { Membership, UserProfile } from '@/domain/documents';
import type { Session } from '@/services/account/session';

import { useRequiredContext } from './use-required-context';

export function useSession(): Session {
  return useRequiredContext(SignedInContext, 'SignedInContext').session;
}

export function useUser(): UserProfile {
  return useRequiredContext(SignedInContext, 'SignedInContext').user;
}

/** Returns the user's active memberships, or null until they have been pulled once. */
export function useMemberships(): readonly Membership[] | null {
  const { store } = useSession();
  const subscribe = useCallback((notify: () => void) => store.events.subscribe(notify), [store]);
  return useSyncExternalStore(subscribe, () => store.getMemberships());
}

/** Returns the name, type and role of each of the user's sections, sorted by name. */
export function useSectionSummariesQuery() {
  return useQuery(useSession().queries.sectionSummaries);
}
