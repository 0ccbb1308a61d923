import { queryOptions } from '@tanstack/react-query';

import type { Role, SectionType } from '@/domain/documents';
import { compareText } from '@/domain/text';
import type { OutboxEntry } from '@/domain/writes';
import { listYouthRows, type YouthRow } from '@/domain/youth-rows';
import type { LocalStore } from '@/services/storage/local-store';

export interface SectionSummary {
  sectionId: string;
  role: Role;
  /** Null, as is `type`, until the section's document has been pulled. */
  name: string | null;
  type: SectionType | null;
}

export interface OutboxState {
  entries: readonly OutboxEntry[];
  unreadableSaveCount: number;
}

/** Marks a small, disposable result that is persisted for an instant first screen. */
const PERSISTED = { isPersisted: true };

export const ACCOUNT_QUERY_KEY = ['account'];

export function getSectionQueryKey(sectionId: string) {
  return ['section', sectionId];
}

async function readSectionSummaries(store: LocalStore): Promise<SectionSummary[]> {
  const summaries = await Promise.all(
    (store.getMemberships() ?? []).map(async ({ sectionId, role }) => {
      const section = await store.readSectionDocument(sectionId);
      return { sectionId, role, name: section?.name ?? null, type: section?.type ?? null };
    }),
  );
  return summaries.sort((left, right) => compareText(left.name ?? '', right.name ?? ''));
}

/** The React Query definitions of everything that screens read from `store`. */
export function createStoreQueries(store: LocalStore) {
  return {
    sectionSummaries: queryOptions({
      queryKey: [...ACCOUNT_QUERY_KEY, 'sectionSummaries'],
      queryFn: () => readSectionSummaries(store),
      structuralSharing: true,
      meta: PERSISTED,
    }),
    outbox: queryOptions({
      queryKey: [...ACCOUNT_QUERY_KEY, 'outbox'],
      queryFn: (): OutboxState => ({
        entries: store.listOutboxEntries(),
        unreadableSaveCount: store.getUnreadableSaveCount(),
      }),
    }),
    getSection: (sectionId: string) =>
      queryOptions({
        queryKey: [...getSectionQueryKey(sectionId), 'state'],
        queryFn: () => store.readSection(sectionId),
      }),
    getYouthRows: (sectionId: string) =>
      queryOptions({
        queryKey: [...getSectionQueryKey(sectionId), 'youthRows'],
        queryFn: async (): Promise<YouthRow[] | null> => {
          const { view } = await store.readSection(sectionId);
          return view && listYouthRows(view);
        },
        meta: PERSISTED,
      }),
  };
}
