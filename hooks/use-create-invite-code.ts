import { useCallback } from 'react';

import { encodeInviteCode, INVITE_CODE_LENGTH } from '@/domain/invite-code';

import { useFlushOutbox } from './use-flush-outbox';
import { useMembership } from './use-section';
import { useServices } from './use-services';

/**
 * Returns a function that creates a code for the open section. A null `youthId` invites a leader.
 * It flushes the outbox first, because the server refuses a code for a youth that it does not have.
 */
export function useCreateInviteCode() {
  const { backend, getRandomBytes } = useServices();
  const { sectionId } = useMembership();
  const flushOutbox = useFlushOutbox(sectionId);

  return useCallback(
    async (youthId: string | null) => {
      await flushOutbox();
      const code = encodeInviteCode(getRandomBytes(INVITE_CODE_LENGTH));
      return backend.call('createInviteCode', { sectionId, code, youthId });
    },
    [backend, getRandomBytes, sectionId, flushOutbox],
  );
}
