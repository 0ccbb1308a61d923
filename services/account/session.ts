import { MINUTE_MS } from '@/domain/dates';
import type { EpochMs, UserProfile } from '@/domain/documents';
import type { RemoteDatabase } from '@/services/backend';
import type { Dependencies } from '@/services/dependencies';
import type { Unsubscribe } from '@/services/emitter';
import { DeliveryLog } from '@/services/notifications/delivery-log';
import { ReminderService } from '@/services/notifications/reminder-service';
import { QueryCache } from '@/services/queries/query-cache';
import { createStoreQueries } from '@/services/queries/store-queries';
import { LocalStore } from '@/services/storage/local-store';
import { SyncEngine } from '@/services/sync/sync-engine';

const LAST_SYNCED_AT_NAME = 'lastSyncedAt';

type Profile = Pick<UserProfile, 'displayName'>;

interface SessionOptions {
  dependencies: Dependencies;
  userId: string;
  storeProfile: (profile: Profile) => Promise<void>;
  /** Called when Firebase no longer has this user signed in. */
  onExpired: () => void;
  /** Called when the account has been deleted. Its ID token stays valid for up to an hour. */
  onDeleted: () => void;
}

/** The services that exist while one user is signed in. */
export class Session {
  readonly database: RemoteDatabase;
  readonly sync: SyncEngine;
  readonly reminders: ReminderService;
  readonly queries;

  private readonly subscriptions: Unsubscribe[];
  private isProfileMissing = false;

  private constructor(
    private readonly options: SessionOptions,
    readonly store: LocalStore,
    readonly queryCache: QueryCache,
    deliveryLog: DeliveryLog,
    private storedLastSyncedAt: EpochMs | null,
  ) {
    const { dependencies, userId, onExpired } = options;
    const { backend, files, getNow, onNetworkChange, onForeground } = dependencies;
    this.queries = createStoreQueries(store);
    this.database = backend.openDatabase(userId);
    this.sync = new SyncEngine({
      store,
      database: this.database,
      storeProfile: (profile) => this.handleProfile(profile),
      getNow,
      lastSyncedAt: storedLastSyncedAt,
    });
    this.reminders = new ReminderService({
      dependencies,
      userId,
      store,
      database: this.database,
      sync: this.sync,
      deliveryLog,
    });
    this.subscriptions = [
      backend.onUserChanged((authUserId) =>
        authUserId === userId ? this.sync.start() : onExpired(),
      ),
      onNetworkChange((isConnected) => this.sync.handleNetworkChange(isConnected)),
      onForeground(() => this.sync.reconnect()),
      store.events.subscribe(({ type }) => {
        // A report that was shared on Android is still in the cache.
        if (type === 'section_purged') files.deleteTemporaryFiles();
        if (type === 'memberships_changed') this.reportIfDeleted();
      }),
      this.sync.status.subscribe(({ lastSyncedAt }) => this.storeLastSyncedAt(lastSyncedAt)),
    ];
  }

  /** Opens from storage alone. Sync starts later, when Firebase Auth has the user. */
  static async open(options: SessionOptions): Promise<Session> {
    const store = await LocalStore.open({ ...options.dependencies, userId: options.userId });
    const queryCache = new QueryCache(store);
    const [lastSyncedAt, deliveryLog] = await Promise.all([
      store.readValue(LAST_SYNCED_AT_NAME),
      DeliveryLog.load(store),
      queryCache.open(),
    ]);
    return new Session(options, store, queryCache, deliveryLog, Number(lastSyncedAt) || null);
  }

  /** Counts pending, failed and unreadable entries: all that a sign-out would discard. */
  getUnsentCount(): number {
    return this.store.listOutboxEntries().length + this.store.getUnreadableSaveCount();
  }

  /** Once this resolves, the session writes nothing more to storage. */
  async close(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.sync.stop();
    this.queryCache.close();
    await this.reminders.close();
    // Not awaited: Firestore terminates only after Auth has started, which can wait for the network.
    this.database.close().catch(() => {});
    await this.store.close();
  }

  private async handleProfile(profile: Profile | undefined): Promise<void> {
    this.isProfileMissing = !profile;
    if (profile) await this.options.storeProfile(profile);
    else this.reportIfDeleted();
  }

  /** A deletion discards the outbox, so two listeners must agree on it. */
  private reportIfDeleted(): void {
    if (this.isProfileMissing && this.store.getMemberships()?.length === 0)
      this.options.onDeleted();
  }

  /** The value is only displayed, to the minute, so a skipped or failed write is harmless. */
  private storeLastSyncedAt(lastSyncedAt: EpochMs | null): void {
    if (lastSyncedAt === null) return;
    if (Math.abs(lastSyncedAt - (this.storedLastSyncedAt ?? 0)) < MINUTE_MS) return;
    this.storedLastSyncedAt = lastSyncedAt;
    this.store.writeValue(LAST_SYNCED_AT_NAME, String(lastSyncedAt)).catch(() => {});
  }
}
