import type { Transaction } from 'firebase-admin/firestore';

import type { EpochMs } from '@/domain/documents';
import { isInviteCodeOpen } from '@/domain/invite-code';
import type { Database, StoredInviteCode } from '@/functions/src/database';

export function isStoredCodeOpen(inviteCode: StoredInviteCode, now: EpochMs): boolean {
  return isInviteCodeOpen({ ...inviteCode, expiresAt: inviteCode.expiresAt.toMillis() }, now);
}

/** Returns true if a code names a youth who is archived or does not exist. */
export async function isYouthUnavailable(
  transaction: Transaction,
  database: Database,
  { sectionId, youthId }: Pick<StoredInviteCode, 'sectionId' | 'youthId'>,
): Promise<boolean> {
  if (youthId === null) return false;
  const youth = (await transaction.get(database.getYouth(sectionId).doc(youthId))).data();
  return !youth || youth.archived;
}
