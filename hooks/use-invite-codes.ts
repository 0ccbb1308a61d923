import { useEffect, useState } from 'react';

import type { InviteCode } from '@/domain/documents';

import { useMembership } from './use-section';
import { useSession } from './use-session';

/**
 * Listens to every code of the open section. Codes grant access, so they are never stored on the
 * device: `inviteCodes` is null until the first server snapshot.
 */
export function useInviteCodes() {
  const { database } = useSession();
  const { sectionId } = useMembership();
  const [inviteCodes, setInviteCodes] = useState<readonly InviteCode[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    return database.listenToInviteCodes(sectionId, {
      onSnapshot: setInviteCodes,
      onDisconnect: () => {},
      onError: () => setHasFailed(true),
    });
  }, [database, sectionId, hasFailed]);

  return { inviteCodes, hasFailed, retry: () => setHasFailed(false) };
}
