import type { Membership } from '@/domain/documents';
import { AppError } from '@/domain/errors';
import { waitUntil } from '@/services/emitter';

import type { Session } from './session';

const TIMEOUT_MS = 30_000;

/** Resolves when a membership change that a callable has made reaches the local store. */
export async function waitForMembership(
  { store, sync }: Session,
  sectionId: string,
  expectedStatus: Membership['status'],
): Promise<void> {
  const hasExpectedStatus = () => {
    const isActive = store.getMemberships()?.some((member) => member.sectionId === sectionId);
    return expectedStatus === (isActive ? 'active' : 'removed');
  };
  // The callable's reply proves that there is a connection, so the listeners skip their back-off.
  if (sync.status.getState().connection !== 'online') sync.reconnect();
  if (!(await waitUntil(store.events, hasExpectedStatus, TIMEOUT_MS))) {
    throw new AppError('unreachable');
  }
}
