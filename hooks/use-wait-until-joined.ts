import { waitForMembership } from '@/services/account/wait-for-membership';

import { useSession } from './use-session';

/** Returns a function that resolves when a section that was just created or joined is in the store. */
export function useWaitUntilJoined(): (sectionId: string) => Promise<void> {
  const session = useSession();
  return (sectionId) => waitForMembership(session, sectionId, 'active');
}
