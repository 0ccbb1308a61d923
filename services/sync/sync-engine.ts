import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '@/domain/dates';
import type { EpochMs } from '@/domain/documents';
import type { RemoteDatabase } from '@/services/backend';
import { Emitter, waitUntil, type Unsubscribe } from '@/services/emitter';
import type { LocalStore } from '@/services/storage/local-store';
import { Timer } from '@/services/timer';

import { Puller, type PullerOptions } from './puller';
import { Pusher } from './pusher';

const MIN_RETRY_DELAY_MS = 10_000;
/** A retry restarts a silent connection, so this is the longest that one page or batch may take. */
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
/** How long the server may be silent before the app reports that it is offline. */
const CONNECT_TIMEOUT_MS = 4_000;
const SYNC_TIMEOUT_MS = 20_000;

export interface SyncStatus {
  connection: 'connecting' | 'online' | 'offline';
  /** When this device last had every server change and no pending entry. */
  lastSyncedAt: EpochMs | null;
}

type SyncResult = 'synced' | 'offline' | 'unfinished';

interface SyncEngineOptions extends Pick<PullerOptions, 'storeProfile'> {
  store: LocalStore;
  database: RemoteDatabase;
  getNow: () => EpochMs;
  lastSyncedAt: EpochMs | null;
}

/** Decides when to push, pull and reconnect, and reports the connection state. */
export class SyncEngine {
  readonly status;

  private readonly pusher: Pusher;
  private readonly puller: Puller;
  private readonly activity = new Emitter<void>();
  private readonly retryTimer = new Timer(() => this.retry());
  private readonly offlineTimer = new Timer(() => this.reportOffline());
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private storeSubscriptions: Unsubscribe[] = [];

  constructor(private readonly options: SyncEngineOptions) {
    const { store, database, storeProfile, lastSyncedAt } = options;
    this.status = createStore<SyncStatus>(() => ({ connection: 'connecting', lastSyncedAt }));
    // Snapshots and commit results are stored in their order of arrival. Otherwise a snapshot from
    // before an edit could replace the confirmed copy of that edit.
    const serverEventQueue = new Mutex();
    const onProgress = () => this.handleProgress();
    this.pusher = new Pusher({
      store,
      database,
      serverEventQueue,
      onProgress,
      onBacklogChanged: () => this.updateListeners(),
    });
    this.puller = new Puller({
      store,
      database,
      storeProfile,
      serverEventQueue,
      onStatusChanged: () => this.updateStatus(),
      onPageStored: onProgress,
      hasWritesInFlight: (sectionId, collection) =>
        this.pusher.hasWritesInFlight(sectionId, collection),
      // The SDK scans a listener's whole result for each write that it receives back, which makes
      // a large push quadratic. Afterwards, the listener receives them all in one snapshot.
      isPaused: (sectionId, collection) => this.pusher.hasBacklog(sectionId, collection),
    });
    this.offlineTimer.start(CONNECT_TIMEOUT_MS);
  }

  /** Call once Firebase Auth has the store's user. */
  start(): void {
    if (this.isRunning()) return;
    const { store } = this.options;
    this.storeSubscriptions = [
      store.events.subscribe(({ type }) => {
        if (type === 'memberships_changed') this.updateListeners();
      }),
      store.entriesQueued.subscribe(() => {
        this.pusher.start();
        this.retryTimer.start(this.retryDelayMs);
      }),
    ];
    this.resume();
  }

  stop(): void {
    for (const unsubscribe of this.storeSubscriptions.splice(0)) unsubscribe();
    this.puller.stop();
    this.retryTimer.cancel();
    this.offlineTimer.cancel();
  }

  /** Replaces the connection at once. Without this, Firestore waits up to 60 s between attempts. */
  reconnect(): void {
    this.resetBackoff();
    this.restartConnection();
  }

  /** The device's report shows the banner early. It never stops an attempt to sync. */
  handleNetworkChange(isConnected: boolean): void {
    this.reconnect();
    if (!isConnected) this.reportOffline();
  }

  /** Reconnects and waits for the result. Sync continues after "offline" and "unfinished". */
  async syncNow(connectTimeoutMs = CONNECT_TIMEOUT_MS): Promise<SyncResult> {
    this.reconnect();
    if (!(await waitUntil(this.activity, () => this.puller.isConnected(), connectTimeoutMs))) {
      return 'offline';
    }
    const isSynced = await waitUntil(this.activity, () => this.isSynced(), SYNC_TIMEOUT_MS);
    return isSynced ? 'synced' : 'unfinished';
  }

  private isRunning(): boolean {
    return this.storeSubscriptions.length > 0;
  }

  private isSynced(): boolean {
    return this.puller.isCurrent() && !this.pusher.hasPendingEntries();
  }

  private updateListeners(): void {
    if (this.isRunning()) this.puller.start();
  }

  private resume(): void {
    this.pusher.start();
    this.puller.start();
    this.updateStatus();
  }

  private restartConnection(): void {
    if (!this.isRunning()) return;
    this.puller.markWaiting();
    // A failed restart leaves the listeners waiting, so the retry timer repeats it.
    this.options.database.restartConnection().catch(() => {});
    this.resume();
  }

  private retry(): void {
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    const isStalled = !this.puller.isConnected() || this.pusher.hasPendingEntries();
    if (isStalled) this.restartConnection();
    else this.resume();
  }

  private resetBackoff(): void {
    this.retryTimer.cancel();
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
  }

  /** Keeps the delay, which has grown to fit a slow link, until everything is synced. */
  private handleProgress(): void {
    this.retryTimer.cancel();
    this.updateStatus();
  }

  private reportOffline(): void {
    this.status.setState({ connection: 'offline' });
  }

  private updateStatus(): void {
    if (!this.isRunning()) return;
    if (this.puller.isConnected()) {
      this.offlineTimer.cancel();
      this.status.setState({ connection: 'online' });
    } else {
      this.offlineTimer.start(CONNECT_TIMEOUT_MS);
    }

    if (this.isSynced()) {
      this.resetBackoff();
      this.status.setState({ lastSyncedAt: this.options.getNow() });
    } else {
      this.retryTimer.start(this.retryDelayMs);
    }
    this.activity.emit();
  }
}
