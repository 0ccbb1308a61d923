import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getMembershipId } from '@/domain/documents';
import { AppError } from '@/domain/errors';

import type { UserContext } from './context';
import type { Database, StoredMembership, StoredUser } from './database';

const MAX_SECTIONS_PER_USER = 50;

export function getMembershipReference(database: Database, sectionId: string, userId: string) {
  return database.memberships.doc(getMembershipId(sectionId, userId));
}

export async function findActiveMembership(
  transaction: Transaction,
  database: Database,
  sectionId: string,
  userId: string,
): Promise<StoredMembership | null> {
  const snapshot = await transaction.get(getMembershipReference(database, sectionId, userId));
  const membership = snapshot.data();
  return membership?.status === 'active' ? membership : null;
}

export async function assertCoordinator(
  transaction: Transaction,
  { database, userId }: UserContext,
  sectionId: string,
): Promise<void> {
  const membership = await findActiveMembership(transaction, database, sectionId, userId);
  if (!membership) throw new AppError('not_member');
  if (membership.role !== 'coordinator') throw new AppError('not_coordinator');
}

/** Throws for a deleted account, whose ID token stays valid for up to an hour. */
export async function getCallerProfile(
  transaction: Transaction,
  { database, userId }: UserContext,
): Promise<StoredUser> {
  const user = (await transaction.get(database.users.doc(userId))).data();
  if (!user) throw new AppError('signed_out');
  return user;
}

/** Makes the caller an active member. Reads, then writes: call it after all other reads. */
export async function startMembership(
  transaction: Transaction,
  { database, userId, now }: UserContext,
  fields: Pick<StoredMembership, 'sectionId' | 'role' | 'youthId' | 'displayName'>,
): Promise<void> {
  const activeMemberships = await transaction.get(
    database.memberships.where('userId', '==', userId).where('status', '==', 'active'),
  );
  if (activeMemberships.size >= MAX_SECTIONS_PER_USER) throw new AppError('too_many_sections');

  transaction.set(getMembershipReference(database, fields.sectionId, userId), {
    ...fields,
    userId,
    status: 'active',
    joinedAt: Timestamp.fromMillis(now),
  });
}

/**
 * Marks `membership` as removed and deletes its user's own data for the section. The document stays,
 * so the history keeps its author's name. Reads, then writes: call it after all other reads.
 */
export async function endMembership(
  transaction: Transaction,
  database: Database,
  { sectionId, userId, role }: StoredMembership,
): Promise<void> {
  if (role === 'coordinator') throw new AppError('transfer_required');
  const favorites = await transaction.get(
    database.getFavorites(userId).where('sectionId', '==', sectionId),
  );
  const notifications = await transaction.get(
    database.getNotifications(userId).where('sectionId', '==', sectionId),
  );

  transaction.update(getMembershipReference(database, sectionId, userId), { status: 'removed' });
  transaction.delete(database.getReminderSettings(userId).doc(sectionId));
  transaction.delete(database.reminderSchedules.doc(getMembershipId(sectionId, userId)));
  [...favorites.docs, ...notifications.docs].forEach(({ ref }) => transaction.delete(ref));
}
