import type { CollectionName } from '@/domain/documents';
import { isIncrementalCollection } from '@/domain/sync-collections';
import { compareCodeUnits } from '@/domain/text';
import type { DocumentWrite } from '@/domain/writes';
import type { CommitResult, RemoteDatabase, SnapshotObserver } from '@/services/backend';

import type { SimulatedServer } from './simulated-server';

/** The network of one device. */
export class Link {
  /** On a "dead" link nothing arrives, and the client is not told. */
  state: 'up' | 'down' | 'dead' = 'up';
  /** The link goes down after the next commit is applied and before it is acknowledged. */
  losesNextAcknowledgement = false;
  /** Snapshots arrive, and commits do not. */
  isUploadBlocked = false;
  msPerDocument = 0;
  getLatencyMs = () => 10;
  /** Returns the `syncedAt` of a commit, which can be minutes before the commit itself. */
  getRequestTime: () => number;
}

interface Listener {
  collection: CollectionName;
  observer: SnapshotObserver<object>;
  readDocuments: () => object[];
  deliversChangesOnly?: boolean;
  needsMembership?: boolean;
  deliveredDocuments?: Set<object>;
  needsSnapshot?: boolean;
}

function compareRevisionKeys(left, right): number {
  return compareCodeUnits(left.youthId, right.youthId) || compareCodeUnits(left.id, right.id);
}

/**
 * The Firestore SDK as the app sees it. It sends an unacknowledged commit again after each
 * reconnection, hides documents with pending writes, and answers all listeners at once.
 */
export class SimulatedConnection implements RemoteDatabase {
  /** Both are small, so that a short schedule fills them. */
  readonly revisionPageSize = 4;
  readonly maxBatchSize = 4;

  private readonly listeners = new Set<Listener>();
  private readonly commits: { writes: DocumentWrite[]; resolve: (result: CommitResult) => void }[] =
    [];
  private readonly transfers = new Map<'commit' | 'snapshot', ReturnType<typeof setTimeout>>();
  private readonly unsubscribeFromServer;
  private isClosed = false;

  constructor(
    private readonly server: SimulatedServer,
    private readonly link: Link,
    private readonly userId: string,
  ) {
    this.unsubscribeFromServer = server.changes.subscribe(() => this.startTransfers());
  }

  commit = (writes) =>
    new Promise<CommitResult>((resolve) => {
      this.commits.push({ writes, resolve });
      this.startTransfers();
    });

  listenToCollection = ({ collection, syncedAfter }, observer) =>
    this.addListener({
      collection,
      observer,
      readDocuments: () =>
        this.server
          .listDocuments(collection, this.userId)
          .filter(({ syncedAt }) => syncedAfter === null || syncedAt > syncedAfter),
      deliversChangesOnly: isIncrementalCollection(collection),
    });

  listenToLatestRevision = (_sectionId, observer) =>
    this.listenToRevisions(observer, (revisions) =>
      revisions.sort((left, right) => right.syncedAt - left.syncedAt).slice(0, 1),
    );

  listenToRevisionPage = ({ afterKey }, observer) =>
    this.listenToRevisions(observer, (revisions) =>
      revisions
        .filter((revision) => !afterKey || compareRevisionKeys(revision, afterKey) > 0)
        .sort(compareRevisionKeys)
        .slice(0, this.revisionPageSize),
    );

  listenToOwnMemberships = (observer) =>
    this.addListener({
      collection: 'memberships',
      observer,
      readDocuments: () => [this.server.findMembership(this.userId)],
      needsMembership: false,
    });

  listenToProfile = (observer) =>
    this.addListener({
      collection: 'memberships',
      observer,
      readDocuments: () => [{ id: this.userId, displayName: this.userId }],
      needsMembership: false,
    });

  setReminderTimeZone = async () => {};

  /** Loses the messages in transit. Also call it after a change of `link.state`. */
  restartConnection = async () => {
    this.cancelTransfers();
    for (const listener of this.listeners) {
      listener.needsSnapshot = true;
      if (this.link.state !== 'dead') listener.observer.onDisconnect();
    }
    this.startTransfers();
  };

  close = async () => {
    this.isClosed = true;
    this.unsubscribeFromServer();
    this.cancelTransfers();
  };

  private listenToRevisions(observer, selectRevisions) {
    const readDocuments = () => selectRevisions(this.server.listDocuments('progressRecords'));
    return this.addListener({ collection: 'progressRecords', observer, readDocuments });
  }

  private addListener(fields: Listener) {
    const defaults = { needsMembership: true, needsSnapshot: true, deliveredDocuments: new Set() };
    const listener = { ...defaults, ...fields };
    this.listeners.add(listener);
    this.startTransfers();
    return () => void this.listeners.delete(listener);
  }

  private cancelTransfers(): void {
    for (const timer of this.transfers.values()) clearTimeout(timer);
    this.transfers.clear();
  }

  private startTransfer(name: 'commit' | 'snapshot', documentCount: number, onArrival): void {
    const finishTransfer = () => {
      this.transfers.delete(name);
      onArrival();
    };
    const delayMs = this.link.getLatencyMs() + documentCount * this.link.msPerDocument;
    this.transfers.set(name, setTimeout(finishTransfer, delayMs));
  }

  private startTransfers(): void {
    if (this.isClosed || this.link.state !== 'up') return;
    if (this.commits.length > 0 && !this.link.isUploadBlocked && !this.transfers.has('commit')) {
      this.startTransfer('commit', this.commits[0].writes.length, () => this.applyCommit());
    }
    if (!this.transfers.has('snapshot')) {
      this.startTransfer('snapshot', 0, () => this.transferSnapshots());
    }
  }

  private applyCommit(): void {
    const [{ writes, resolve }] = this.commits;
    this.startTransfer('commit', 0, () => {
      this.commits.shift();
      for (const listener of this.listeners) {
        listener.needsSnapshot ||= writes.some((write) => write.collection === listener.collection);
      }
      resolve(result);
      this.startTransfers();
    });
    const result = this.server.commit(this.userId, writes, this.link.getRequestTime());
    if (this.link.losesNextAcknowledgement) {
      Object.assign(this.link, { losesNextAcknowledgement: false, state: 'down' });
      void this.restartConnection();
    }
  }

  private transferSnapshots(): void {
    const deliverSnapshots = () => [...this.listeners].forEach((item) => this.deliver(item));
    if (this.link.msPerDocument === 0) return deliverSnapshots();
    const documentCount = [...this.listeners].flatMap(({ readDocuments, deliveredDocuments }) =>
      readDocuments().filter((document) => !deliveredDocuments.has(document)),
    ).length;
    this.startTransfer('snapshot', documentCount, deliverSnapshots);
  }

  private deliver(listener: Listener): void {
    const { collection, observer, deliveredDocuments, deliversChangesOnly } = listener;
    if (listener.needsMembership && this.server.findMembership(this.userId).status !== 'active') {
      this.listeners.delete(listener);
      return observer.onError(new Error('permission-denied'));
    }
    const pendingIds = this.commits
      .flatMap(({ writes }) => writes.filter((write) => write.collection === collection))
      .map(({ id }) => id);
    if (pendingIds.length > 0 && !deliversChangesOnly) return;

    const documents = listener.readDocuments().filter(({ id }) => !pendingIds.includes(id));
    const changedDocuments = documents.filter((document) => !deliveredDocuments.has(document));
    const isChanged = changedDocuments.length > 0 || documents.length !== deliveredDocuments.size;
    if (!isChanged && !listener.needsSnapshot) return;
    Object.assign(listener, { deliveredDocuments: new Set(documents), needsSnapshot: false });
    observer.onSnapshot(deliversChangesOnly ? changedDocuments : documents);
  }
}
