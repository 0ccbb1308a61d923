/** Calendar date as `YYYY-MM-DD`. */
export type IsoDate = string;
/** Local time of day as `HH:mm`. */
export type TimeOfDay = string;
/** Milliseconds since the Unix epoch. */
export type EpochMs = number;

export const SECTION_TYPES = ['troop', 'pack', 'crew'] as const;
export type SectionType = (typeof SECTION_TYPES)[number];

export const PROGRESS_STATES = ['not_started', 'in_progress', 'done'] as const;
export type ProgressState = (typeof PROGRESS_STATES)[number];

export type Role = 'coordinator' | 'leader' | 'youth';
export type SyncState = 'pending' | 'synced' | 'failed';

export interface LocalDocument {
  id: string;
  /** Set while the outbox holds a write to this document. Never stored in the document. */
  outboxState?: Exclude<SyncState, 'synced'>;
}

export interface UserProfile {
  id: string;
  email: string;
  /** Empty until a new user has entered it. */
  displayName: string;
}

export interface Section extends LocalDocument {
  name: string;
  type: SectionType;
  createdBy: string;
  createdAt: EpochMs;
}

export interface Membership extends LocalDocument {
  sectionId: string;
  userId: string;
  role: Role;
  youthId: string | null;
  status: 'active' | 'removed';
  displayName: string;
  joinedAt: EpochMs;
}

export interface InviteCode {
  /** The 8-character code. */
  id: string;
  sectionId: string;
  role: Exclude<Role, 'coordinator'>;
  youthId: string | null;
  createdAt: EpochMs;
  expiresAt: EpochMs;
  revoked: boolean;
  redeemedByUserId: string | null;
}

export interface Favorite extends LocalDocument {
  sectionId: string;
  youthId: string;
}

export interface ReminderSetting extends LocalDocument {
  intervalDays: number;
  quietStart: TimeOfDay;
  quietEnd: TimeOfDay;
  enabled: boolean;
  /** IANA time zone name. */
  timeZone: string;
}

/** A document under `sections/{sectionId}/`. */
export interface SectionDocument extends LocalDocument {
  /** Device time of the last write. */
  updatedAt: EpochMs;
  /** Server time of the last write; absent until this device has pulled the document. */
  syncedAt?: EpochMs;
}

export interface Youth extends SectionDocument {
  firstName: string;
  lastName: string;
  birthDate: IsoDate;
  startingRankId: string;
  patrolName: string;
  archived: boolean;
}

export interface Rank extends SectionDocument {
  name: string;
  order: number;
  archived: boolean;
}

export interface Requirement extends SectionDocument {
  rankId: string;
  title: string;
  order: number;
  archived: boolean;
}

/** An immutable document that only its author writes. */
export interface HistoryEntry extends SectionDocument {
  youthId: string;
  authorId: string;
  /** The id of the same author's entry that this entry undoes. */
  undoneId: string | null;
}

/** One save of a progress record. `state`, `date` and `note` are null when unchanged. */
export interface ProgressRevision extends HistoryEntry {
  requirementId: string;
  state: ProgressState | null;
  date: IsoDate | null;
  note: string | null;
  isCoordinatorOverride: boolean;
  recordGroupId: string | null;
}

export interface RankChange extends HistoryEntry {
  fromRankId: string;
  toRankId: string;
  changeType: 'promotion' | 'undo' | 'correction';
  date: IsoDate;
  note: string;
}

/** The document type of each collection that a device stores for a section. */
export interface DocumentByCollection {
  sections: Section;
  memberships: Membership;
  favorites: Favorite;
  reminderSettings: ReminderSetting;
  youth: Youth;
  ranks: Rank;
  requirements: Requirement;
  progressRecords: ProgressRevision;
  rankChanges: RankChange;
}
export type CollectionName = keyof DocumentByCollection;

export function getSyncState(document: LocalDocument): SyncState {
  return document.outboxState ?? 'synced';
}

export function getMembershipId(sectionId: string, userId: string): string {
  return `${sectionId}_${userId}`;
}
