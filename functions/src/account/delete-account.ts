import { AppError } from '@/domain/errors';
import type { Handler } from '@/functions/src/callable';
import type { UserContext } from '@/functions/src/context';
import type { StoredMembership } from '@/functions/src/database';

import { finishAccountDeletion } from './finish-account-deletion';

function isActiveLeader({ role, status }: StoredMembership): boolean {
  return role === 'leader' && status === 'active';
}

/**
 * Ends all access in one transaction: deletes the profile, the memberships and the documents of the
 * sections that the user coordinates, and records the remaining work in `accountDeletions`.
 */
export function startAccountDeletion(
  confirmedSectionIds: readonly string[],
  { database, userId }: UserContext,
): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    const userReference = database.users.doc(userId);
    // Every call that adds a membership reads this document, so none can commit in between.
    await transaction.get(userReference);
    const ownMemberships = await transaction.get(
      database.memberships.where('userId', '==', userId),
    );
    const sectionIds = ownMemberships.docs
      .map((snapshot) => snapshot.data())
      .filter(({ role }) => role === 'coordinator')
      .map(({ sectionId }) => sectionId);
    const membershipsBySection = await Promise.all(
      sectionIds.map((id) => transaction.get(database.memberships.where('sectionId', '==', id))),
    );
    const sectionMemberships = membershipsBySection.flatMap(({ docs }) => docs);

    if (sectionMemberships.some((snapshot) => isActiveLeader(snapshot.data()))) {
      throw new AppError('transfer_required');
    }
    if (sectionIds.some((sectionId) => !confirmedSectionIds.includes(sectionId))) {
      throw new AppError('section_deletion_unconfirmed');
    }

    const deletionReference = database.accountDeletions.doc(userId);
    if ((await transaction.get(deletionReference)).exists) return;
    transaction.create(deletionReference, { sectionIds });
    sectionIds.forEach((sectionId) => transaction.delete(database.sections.doc(sectionId)));
    [...sectionMemberships, ...ownMemberships.docs].forEach(({ ref }) => transaction.delete(ref));
    transaction.delete(userReference);
  });
}

export const handleDeleteAccount: Handler<'deleteAccount'> = async (
  { deletedSectionIds },
  context,
) => {
  await startAccountDeletion(deletedSectionIds, context);
  await finishAccountDeletion(context.userId, context);
  return null;
};
