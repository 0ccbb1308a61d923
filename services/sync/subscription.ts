import type { SnapshotObserver } from '@/services/backend';
import type { Unsubscribe } from '@/services/emitter';

export type SubscriptionStatus = 'stopped' | 'waiting' | 'current' | 'failed';

interface SubscriptionOptions<Document> {
  listen: (observer: SnapshotObserver<Document>) => Unsubscribe | Promise<Unsubscribe>;
  storeSnapshot: (documents: Document[]) => Promise<void>;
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

  constructor(private readonly options: SubscriptionOptions<Document>) {}

  /** Starts the listener if it is stopped or has failed. */
  start(): void {
    if (this.status === 'waiting' || this.status === 'current') return;
    this.status = 'waiting';
    this.abortController = new AbortController();
    const { signal } = this.abortController;

    let queue = Promise.resolve();
    const enqueue = (task: () => void | Promise<void>) => {
      queue = queue
        .then(() => (signal.aborted ? undefined : task()))
        .catch(() => this.setStatus('failed', signal));
    };

    enqueue(async () => {
      const unsubscribe = await this.options.listen({
        onSnapshot: (documents) =>
          enqueue(async () => {
            await this.options.storeSnapshot(documents);
            this.setStatus('current', signal);
          }),
        onDisconnect: () => enqueue(() => this.setStatus('waiting', signal)),
        onError: () => enqueue(() => this.setStatus('failed', signal)),
      });
      if (signal.aborted) unsubscribe();
      else signal.addEventListener('abort', unsubscribe);
    });
  }

  stop(): void {
    this.abortController.abort();
    this.status = 'stopped';
  }

  /** Requires a new server snapshot before the subscription counts as current again. */
  markWaiting(): void {
    if (this.status === 'current') this.status = 'waiting';
  }

  private setStatus(status: SubscriptionStatus, signal: AbortSignal): void {
    if (signal.aborted) return;
    if (status === 'failed') this.abortController.abort();
    this.status = status;
    this.options.onStatusChanged(status);
  }
}
