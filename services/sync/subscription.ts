import { Mutex } from 'async-mutex';

import type { SnapshotObserver } from '@/services/backend';
import type { Unsubscribe } from '@/services/emitter';

type SubscriptionStatus = 'stopped' | 'waiting' | 'current' | 'failed';

export interface Listener<Document> {
  /** `signal` is aborted when the subscription stops or fails. */
  listen: (
    observer: SnapshotObserver<Document>,
    signal: AbortSignal,
  ) => Unsubscribe | Promise<Unsubscribe>;
  storeSnapshot: (documents: Document[]) => Promise<void>;
}

interface SubscriptionOptions<Document> extends Listener<Document> {
  onStatusChanged: (status: SubscriptionStatus) => void;
}

export interface SubscriptionHandle {
  readonly status: SubscriptionStatus;
  start: () => void;
  stop: () => void;
  markWaiting: () => void;
}

/**
 * One listener whose snapshots are stored in order. If one cannot be stored the listener ends,
 * because storing a later snapshot would move the cursor past the missing documents.
 */
export class Subscription<Document> implements SubscriptionHandle {
  status: SubscriptionStatus = 'stopped';

  private abortController = new AbortController();
  /** Tells a snapshot that arrived before `markWaiting` from one that arrived after it. */
  private connectionCount = 0;

  /** Subscriptions that share a `queue` store their snapshots in their order of arrival. */
  constructor(
    private readonly options: SubscriptionOptions<Document>,
    private readonly queue = new Mutex(),
  ) {}

  /** Starts the listener if it is stopped or has failed. */
  start(): void {
    if (this.status === 'waiting' || this.status === 'current') return;
    this.status = 'waiting';
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.listen(signal).catch(() => this.setStatus('failed', signal));
  }

  stop(): void {
    this.abortController.abort();
    this.status = 'stopped';
  }

  /** Requires a new server snapshot before the subscription counts as current again. */
  markWaiting(): void {
    this.connectionCount += 1;
    if (this.status === 'current') this.status = 'waiting';
  }

  private async listen(signal: AbortSignal): Promise<void> {
    const enqueue = (task: () => void | Promise<void>) =>
      void this.queue.runExclusive(async () => {
        try {
          if (!signal.aborted) await task();
        } catch {
          this.setStatus('failed', signal);
        }
      });
    const observer: SnapshotObserver<Document> = {
      onSnapshot: (documents) => {
        const { connectionCount } = this;
        enqueue(async () => {
          await this.options.storeSnapshot(documents);
          if (connectionCount === this.connectionCount) this.setStatus('current', signal);
        });
      },
      onDisconnect: () => enqueue(() => this.setStatus('waiting', signal)),
      onError: () => enqueue(() => this.setStatus('failed', signal)),
    };
    const unsubscribe = await this.options.listen(observer, signal);
    if (signal.aborted) unsubscribe();
    else signal.addEventListener('abort', unsubscribe);
  }

  private setStatus(status: SubscriptionStatus, signal: AbortSignal): void {
    if (signal.aborted) return;
    if (status === 'failed') this.abortController.abort();
    this.status = status;
    this.options.onStatusChanged(status);
  }
}
