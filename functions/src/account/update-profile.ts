import type { Handler } from '@/functions/src/callable';
import { getCallerProfile } from '@/functions/src/memberships';

export const handleUpdateProfile: Handler<'updateProfile'> = ({ displayName }, context) => {
  const { database, userId } = context;
  return database.firestore.runTransaction(async (transaction) => {
    await getCallerProfile(transaction, context);
    const memberships = await transaction.get(database.memberships.where('userId', '==', userId));

    transaction.update(database.users.doc(userId), { displayName });
    memberships.forEach(({ ref }) => transaction.update(ref, { displayName }));
    return null;
  });
};
