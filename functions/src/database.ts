import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';

import type {
  EpochMs,
  Favorite,
  HistoryEntry,
  InviteCode,
  IsoDate,
  LocalDocument,
  Membership,
  Section,
  Youth,
} from '@/domain/documents';

/** The stored form of `Document`: the id is in the path, and `TimeField` values are Timestamps. */
type Stored<Document, TimeField extends keyof Document = never> = Omit<
  Document,
  keyof LocalDocument | TimeField
> &
  Record<TimeField, Timestamp>;

export type StoredMembership = Stored<Membership, 'joinedAt'>;
export type StoredInviteCode = Stored<InviteCode, 'createdAt' | 'expiresAt'>;
export type StoredHistoryEntry = Stored<HistoryEntry, 'syncedAt'>;

export interface StoredUser {
  authSubject: string;
  displayName: string;
  createdAt: Timestamp;
}

interface StoredSignInCode {
  salt: string;
  codeHash: string;
  expiresAt: Timestamp;
}

interface StoredRateLimit {
  attemptTimes: EpochMs[];
  expiresAt: Timestamp;
}

export interface StoredReminderSchedule {
  sectionId: string;
  userId: string;
  /** When the reminder job next reads this schedule. Null while no reminder can become due. */
  nextReminderAt: Timestamp | null;
  lastNotifiedDate?: IsoDate;
  /** Until this time, one run of the job has the exclusive right to send the due reminder. */
  leaseExpiresAt?: Timestamp;
}

interface StoredAccountDeletion {
  sectionIds: string[];
}

export type Database = ReturnType<typeof createDatabase>;

/** Returns typed references to every collection that the server reads or writes. */
export function createDatabase(firestore: Firestore) {
  const getCollection = <Fields>(path: string) =>
    firestore.collection(path) as CollectionReference<Fields>;

  return {
    firestore,
    users: getCollection<StoredUser>('users'),
    sections: getCollection<Stored<Section, 'createdAt'>>('sections'),
    memberships: getCollection<StoredMembership>('memberships'),
    inviteCodes: getCollection<StoredInviteCode>('inviteCodes'),
    signInCodes: getCollection<StoredSignInCode>('signInCodes'),
    rateLimits: getCollection<StoredRateLimit>('rateLimits'),
    reminderSchedules: getCollection<StoredReminderSchedule>('reminderSchedules'),
    accountDeletions: getCollection<StoredAccountDeletion>('accountDeletions'),
    getFavorites: (userId: string) => getCollection<Stored<Favorite>>(`users/${userId}/favorites`),
    getReminderSettings: (userId: string) =>
      firestore.collection(`users/${userId}/reminderSettings`),
    getNotifications: (userId: string) => firestore.collection(`users/${userId}/notifications`),
    getYouth: (sectionId: string) =>
      getCollection<Stored<Youth, 'syncedAt'>>(`sections/${sectionId}/youth`),
    getHistory: (sectionId: string, name: 'progressRecords' | 'rankChanges') =>
      getCollection<StoredHistoryEntry>(`sections/${sectionId}/${name}`),
  };
}
