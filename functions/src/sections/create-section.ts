import { Timestamp } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import type { Handler } from '@/functions/src/callable';
import { getCallerProfile, startMembership } from '@/functions/src/memberships';

export const handleCreateSection: Handler<'createSection'> = (
  { sectionId, name, type },
  context,
) => {
  const { database, userId, now } = context;
  const sectionReference = database.sections.doc(sectionId);

  return database.firestore.runTransaction(async (transaction) => {
    const { displayName } = await getCallerProfile(transaction, context);
    const existingSection = (await transaction.get(sectionReference)).data();
    const isRetry = existingSection?.createdBy === userId;
    if (isRetry) return null;

    // A section that is being deleted has no document, but its subcollections may still hold data.
    const pendingDeletions = await transaction.get(
      database.accountDeletions.where('sectionIds', 'array-contains', sectionId),
    );
    if (existingSection || !pendingDeletions.empty) throw new AppError('invalid_input');

    await startMembership(transaction, context, {
      sectionId,
      role: 'coordinator',
      youthId: null,
      displayName,
    });
    const createdAt = Timestamp.fromMillis(now);
    transaction.create(sectionReference, { name, type, createdBy: userId, createdAt });
    return null;
  });
};
