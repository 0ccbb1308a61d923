import { isDeepStrictEqual } from 'node:util';

import { getMembershipId, type CollectionName } from '@/domain/documents';
import { isIncrementalCollection } from '@/domain/sync-collections';
import { isHistoryWrite, type DocumentWrite } from '@/domain/writes';
import type { CommitResult } from '@/services/backend';
import { Emitter } from '@/services/emitter';

export const SECTION_ID = 'troop';

function getPath(collection: CollectionName, userId: string): string {
  const isPerUser = collection === 'favorites' || collection === 'reminderSettings';
  return isPerUser ? `${userId}/${collection}` : collection;
}

/** Returns the document after `write`, as `commitBatch` in firestore-database.ts sends it. */
function applyWrite(storedDocument, write: DocumentWrite, syncedAt: number) {
  if (write.operation === 'delete') return undefined;
  const document = { id: write.id, ...write.fields };
  if (!isIncrementalCollection(write.collection)) return document;
  if (write.operation === 'set') return { ...document, syncedAt };
  const updatedAt = Math.max(storedDocument?.updatedAt ?? 0, write.fields.updatedAt);
  return { ...storedDocument, ...document, updatedAt, syncedAt };
}

/** The parts of firestore.rules that a correct client can run into. */
function isAllowed(membership, write: DocumentWrite, storedDocument, document): boolean {
  if (write.operation === 'delete') return true;
  if (membership?.status !== 'active') return false;
  if (!isIncrementalCollection(write.collection)) return true;

  const isCoordinator = membership.role === 'coordinator';
  if (!isHistoryWrite(write)) {
    if (!storedDocument) return isCoordinator && write.operation === 'set';
    return isCoordinator && document.updatedAt >= storedDocument.updatedAt;
  }
  const needsCoordinator = document.isCoordinatorOverride || document.changeType === 'correction';
  const isChanged =
    storedDocument &&
    !isDeepStrictEqual({ ...storedDocument, syncedAt: 0 }, { ...document, syncedAt: 0 });
  return (isCoordinator || !needsCoordinator) && !isChanged;
}

/** Firestore with one section. A document is replaced on each write, never mutated. */
export class SimulatedServer {
  readonly changes = new Emitter<void>();
  /** Every accepted write, including repetitions, in commit order. */
  readonly acceptedWrites: DocumentWrite[] = [];

  private readonly documentsByPath = new Map<string, Map<string, object>>();

  constructor() {
    const section = { id: SECTION_ID, name: 'Troop', type: 'troop', createdBy: '', createdAt: 0 };
    this.getCollection('sections').set(SECTION_ID, section);
  }

  listDocuments(collection: CollectionName, userId = '') {
    return [...this.getCollection(collection, userId).values()];
  }

  findDocument(collection: CollectionName, id: string) {
    return this.getCollection(collection).get(id);
  }

  findMembership(userId: string) {
    return this.findDocument('memberships', getMembershipId(SECTION_ID, userId));
  }

  /** Creates or changes a membership, as the callables do. */
  updateMembership(userId: string, fields: object): void {
    const id = getMembershipId(SECTION_ID, userId);
    const membership = { id, sectionId: SECTION_ID, userId, youthId: null, displayName: userId };
    const updatedMembership = { ...membership, ...this.findMembership(userId), ...fields };
    this.getCollection('memberships').set(id, updatedMembership);
    if (updatedMembership.status === 'removed') this.getCollection('favorites', userId).clear();
    this.changes.emit();
  }

  /** Applies all of `writes` or none. `requestTime` becomes their `syncedAt`. */
  commit(userId: string, writes: readonly DocumentWrite[], requestTime: number): CommitResult {
    const stagedDocuments = new Map<string, { write: DocumentWrite; document: object }>();
    const findStoredDocument = ({ collection, id }: DocumentWrite) =>
      this.getCollection(collection, userId).get(id);
    for (const write of writes) {
      const key = `${write.collection}/${write.id}`;
      const previous = stagedDocuments.get(key)?.document ?? findStoredDocument(write);
      stagedDocuments.set(key, { write, document: applyWrite(previous, write, requestTime) });
      const { document } = stagedDocuments.get(key);
      if (!isAllowed(this.findMembership(userId), write, previous, document)) return 'refused';
    }

    for (const { write, document } of stagedDocuments.values()) {
      const documents = this.getCollection(write.collection, userId);
      if (document) documents.set(write.id, document);
      else documents.delete(write.id);
    }
    this.acceptedWrites.push(...writes);
    this.changes.emit();
    return 'accepted';
  }

  private getCollection(collection: CollectionName, userId = '') {
    const path = getPath(collection, userId);
    if (!this.documentsByPath.has(path)) this.documentsByPath.set(path, new Map());
    return this.documentsByPath.get(path);
  }
}
