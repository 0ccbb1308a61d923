import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, MINUTE_MS, toIsoDate } from '@/domain/dates';
import type { EpochMs } from '@/domain/documents';
import type { FieldsOf } from '@/domain/writes';

type SectionCollection = 'youth' | 'ranks' | 'requirements' | 'progressRecords' | 'rankChanges';
type RevisionFields = FieldsOf<'progressRecords'>;

/** Firestore document fields by path. */
export type SeedDocuments = Map<string, object>;

export interface SeededRank {
  id: string;
  requirementIds: string[];
}

/** Returns `items[index]`, wrapping around. `items` must not be empty. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`No item at index ${index} of ${items.length}.`);
  return item;
}

/** Adds the documents of one section to `documents`, in the stored format. */
export class SectionBuilder {
  constructor(
    readonly documents: SeedDocuments,
    private readonly now: EpochMs,
    readonly sectionId: string = randomUUID(),
  ) {}

  getPastTime(daysAgo: number, minutesAgo = 0): EpochMs {
    return this.now - daysAgo * DAY_MS - minutesAgo * MINUTE_MS;
  }

  getPastTimestamp(daysAgo: number): Timestamp {
    return Timestamp.fromMillis(this.getPastTime(daysAgo));
  }

  addDocument<Name extends SectionCollection>(
    collection: Name,
    fields: FieldsOf<Name> & { updatedAt: EpochMs },
  ): string {
    const id = randomUUID();
    this.documents.set(`sections/${this.sectionId}/${collection}/${id}`, {
      ...fields,
      syncedAt: Timestamp.fromMillis(fields.updatedAt),
    });
    return id;
  }

  /** Adds a revision that marks the record done, unless `fields` says otherwise. */
  addRevision(
    fields: Pick<RevisionFields, 'youthId' | 'requirementId' | 'authorId' | 'updatedAt'> &
      Partial<RevisionFields>,
  ): void {
    this.addDocument('progressRecords', {
      state: 'done',
      date: toIsoDate(fields.updatedAt),
      note: null,
      isCoordinatorOverride: false,
      recordGroupId: null,
      undoneId: null,
      ...fields,
    });
  }
}
