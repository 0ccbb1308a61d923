import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { Mutex } from 'async-mutex';

import type { Unsubscribe } from '@/services/emitter';
import { FORMAT_VERSION } from '@/services/storage/format-version';
import type { LocalStore } from '@/services/storage/local-store';
import type { StoreEvent } from '@/services/storage/user-data';
import { Timer } from '@/services/timer';

import { ACCOUNT_QUERY_KEY, getSectionQueryKey } from './store-queries';

const CACHE_NAME = 'queryCache';
const PERSIST_DELAY_MS = 1_000;

function isPersisted(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** Writes through `store`, so that nothing is persisted after it has closed for a sign-out. */
function createPersister(store: LocalStore): Persister {
  return createAsyncStoragePersister({
    key: CACHE_NAME,
    throttleTime: 0,
    storage: {
      getItem: (name) => store.readValue(name),
      setItem: (name, value) => store.writeValue(name, value),
      removeItem: (name) => store.removeValue(name),
    },
  });
}

/** A React Query client whose results follow the store. */
export class QueryCache {
  readonly client = new QueryClient({
    defaultOptions: {
      // The store keeps unchanged objects identical, so results need no structural sharing.
      queries: { networkMode: 'always', gcTime: Infinity, retry: false, structuralSharing: false },
    },
  });

  private readonly persistOptions;
  private readonly persistMutex = new Mutex();
  private readonly persistTimer = new Timer(() => this.persist());
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly store: LocalStore) {
    this.persistOptions = {
      queryClient: this.client,
      persister: createPersister(store),
      buster: String(FORMAT_VERSION),
    };
  }

  async open(): Promise<void> {
    // The cache is disposable: if it is unreadable, the first screen waits for the store instead.
    await persistQueryClientRestore({ ...this.persistOptions, maxAge: Infinity }).catch(() => {});
    this.removeEndedSections();
    this.subscriptions = [
      this.store.events.subscribe((event) => this.handleStoreEvent(event)),
      this.client.getQueryCache().subscribe((event) => {
        const hasNewData = event.type === 'updated' && event.action.type === 'success';
        if (hasNewData && isPersisted(event.query as Query))
          this.persistTimer.start(PERSIST_DELAY_MS);
      }),
    ];
  }

  close(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.persistTimer.cancel();
    this.client.clear();
  }

  /** One at a time, because the persister polls without a delay while an earlier call is running. */
  private persist(): void {
    const dehydrateOptions = { shouldDehydrateQuery: isPersisted };
    void this.persistMutex.runExclusive(() =>
      persistQueryClientSave({ ...this.persistOptions, dehydrateOptions }),
    );
  }

  /** Removes the stored cache first, because on a full disk it could not be overwritten. */
  private removeQueries(filters: QueryFilters): void {
    this.client.removeQueries(filters);
    this.store.removeValue(CACHE_NAME).catch(() => {});
    this.persist();
  }

  /** Completes a purge that was interrupted before it reached the persisted cache. */
  private removeEndedSections(): void {
    const sectionIds = new Set(this.store.getMemberships()?.map(({ sectionId }) => sectionId));
    const isEnded = ({ queryKey: [scope, sectionId] }: Query) =>
      scope === 'section' && !sectionIds.has(String(sectionId));
    if (this.client.getQueryCache().getAll().some(isEnded))
      this.removeQueries({ predicate: isEnded });
  }

  private handleStoreEvent(event: StoreEvent): void {
    if (event.type === 'section_purged') {
      this.removeQueries({ queryKey: getSectionQueryKey(event.sectionId) });
    } else if (event.type === 'section_changed') {
      void this.refresh(getSectionQueryKey(event.sectionId));
    } else {
      for (const { sectionId } of this.store.getMemberships() ?? []) {
        void this.refresh(getSectionQueryKey(sectionId));
      }
    }
    void this.refresh(ACCOUNT_QUERY_KEY);
  }

  /** Invalidation alone would reuse a first fetch that started before the change. */
  private async refresh(queryKey: QueryKey): Promise<void> {
    await this.client.cancelQueries({ queryKey });
    await this.client.invalidateQueries({ queryKey });
  }
}
