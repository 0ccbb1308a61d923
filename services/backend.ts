import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';
import type {
  CollectionName,
  EpochMs,
  InviteCode,
  LocalDocument,
  Membership,
  ProgressRevision,
  UserProfile,
} from '@/domain/documents';
import type { PushMessage } from '@/domain/reminders/push-gateway';
import type { DocumentWrite } from '@/domain/writes';

import type { Unsubscribe } from './emitter';
import type { RevisionKey } from './storage/pull-state';

export interface SnapshotObserver<Document> {
  /** Receives only documents that the server has confirmed. */
  onSnapshot: (documents: Document[]) => void;
  /** The listener is not connected. It reconnects by itself. */
  onDisconnect: () => void;
  /** The listener has ended. */
  onError: (error: unknown) => void;
}

export interface CollectionRequest {
  membership: Membership;
  collection: CollectionName;
  /** For an incremental collection: requests only documents with a later `syncedAt`. */
  syncedAfter: EpochMs | null;
}

export interface RevisionPageRequest {
  sectionId: string;
  /** Null requests the first page. */
  afterKey: RevisionKey | null;
}

export type CommitResult = 'accepted' | 'refused';

/** Firestore, as one signed-in user. */
export interface RemoteDatabase {
  /**
   * Stays unsettled while the server is unreachable, and may reach the server more than once. Settles
   * before any listener delivers a document of `writes`. Rejects on an error that a retry may fix.
   */
  commit: (writes: readonly DocumentWrite[]) => Promise<CommitResult>;
  /** The most writes to pass to one `commit`. */
  maxBatchSize: number;
  /** Delivers the changed documents of an incremental collection, and all documents of any other. */
  listenToCollection: (
    request: CollectionRequest,
    observer: SnapshotObserver<LocalDocument>,
  ) => Unsubscribe;
  /** Delivers the revision with the latest `syncedAt`, if the section has one. */
  listenToLatestRevision: (
    sectionId: string,
    observer: SnapshotObserver<ProgressRevision>,
  ) => Unsubscribe;
  /** Delivers up to `revisionPageSize` revisions, by youth id and then id. It does not follow changes. */
  listenToRevisionPage: (
    request: RevisionPageRequest,
    observer: SnapshotObserver<ProgressRevision>,
  ) => Unsubscribe;
  revisionPageSize: number;
  listenToOwnMemberships: (observer: SnapshotObserver<Membership>) => Unsubscribe;
  listenToProfile: (observer: SnapshotObserver<Pick<UserProfile, 'displayName'>>) => Unsubscribe;
  listenToInviteCodes: (sectionId: string, observer: SnapshotObserver<InviteCode>) => Unsubscribe;
  /** Delivers the existing messages, and then each new one. */
  listenToNotifications: (userId: string, observer: SnapshotObserver<PushMessage>) => Unsubscribe;
  /**
   * Changes only the time zone of the user's reminder setting, or creates the default setting if the
   * server has none. Rejects while the server is unreachable.
   */
  setReminderTimeZone: (sectionId: string, timeZone: string) => Promise<void>;
  /** Reconnects at once, which resets the SDK's back-off and replaces a dead connection. */
  restartConnection: () => Promise<void>;
  /** Also drops the commits in flight. */
  close: () => Promise<void>;
}

/** Everything that the app needs from Firebase. */
export interface Backend {
  /** Rejects with an `AppError`; its reason is "unreachable" when no reply arrives. */
  call: <Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ) => Promise<CallableOutput<Name>>;
  signIn: (customToken: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** The first call can wait for the network. */
  onUserChanged: (listener: (userId: string | null) => void) => Unsubscribe;
  openDatabase: (userId: string) => RemoteDatabase;
}
