import type { Handler } from '@/functions/src/callable';
import { assertCoordinator } from '@/functions/src/memberships';

export const handleRenameSection: Handler<'renameSection'> = ({ sectionId, name }, context) => {
  const { database } = context;
  return database.firestore.runTransaction(async (transaction) => {
    await assertCoordinator(transaction, context, sectionId);
    transaction.update(database.sections.doc(sectionId), { name });
    return null;
  });
};
