import { groupBy } from '@/domain/collections';
import type { EpochMs, Role } from '@/domain/documents';
import type { SectionView } from '@/domain/section-view';
import { getFullName } from '@/domain/text';
import {
  isHistoryWrite,
  type DocumentWrite,
  type HistoryWrite,
  type OutboxEntry,
} from '@/domain/writes';

import { getRankName, getRequirementTitle } from './feed-item';
import { formatSentence, getRankChangeVerb, getRevisionVerb } from './sentences';

/** The failed entries of one user action. They are retried or discarded together. */
export interface NotSentItem {
  key: string;
  sectionId: string;
  entries: readonly OutboxEntry[];
  /** The first of the entries' writes. */
  write: DocumentWrite;
  savedAt: EpochMs | null;
}

function listFailedEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  return entries.filter(({ state }) => state === 'failed');
}

function getUndoneId(write: DocumentWrite): string | null {
  return isHistoryWrite(write) ? write.fields.undoneId : null;
}

function getActionKey(write: DocumentWrite): string {
  const groupId = write.collection === 'progressRecords' ? write.fields.recordGroupId : null;
  return `${write.collection}/${groupId ?? write.id}`;
}

/**
 * Groups the failed entries by record group or document, newest first. An undo stays with the
 * entry that it undoes, so that a retry cannot send one without the other.
 */
export function listNotSentItems(outboxEntries: readonly OutboxEntry[]): NotSentItem[] {
  const failedEntries = listFailedEntries(outboxEntries);
  const writeById = new Map(failedEntries.map(({ write }) => [write.id, write]));
  const groups = groupBy(failedEntries, ({ write }) =>
    getActionKey(writeById.get(getUndoneId(write) ?? '') ?? write),
  );
  return [...groups].reverse().flatMap(([key, entries]) => {
    const write = entries[0]?.write;
    if (!write) return [];
    const fields = write.operation === 'delete' ? {} : write.fields;
    const savedAt = ('updatedAt' in fields ? fields.updatedAt : null) ?? null;
    return { key, sectionId: write.sectionId, entries, write, savedAt };
  });
}

/** Returns the failed entries that write or undo one of `documents`. */
export function findFailedEntries(
  outboxEntries: readonly OutboxEntry[],
  documents: readonly { id: string }[],
): OutboxEntry[] {
  const ids = new Set(documents.map(({ id }) => id));
  return listFailedEntries(outboxEntries).filter(({ write }) =>
    ids.has(getUndoneId(write) ?? write.id),
  );
}

function requiresCoordinator(write: DocumentWrite): boolean {
  switch (write.collection) {
    case 'progressRecords':
      return write.fields.isCoordinatorOverride;
    case 'rankChanges':
      return write.fields.changeType === 'correction';
    case 'favorites':
    case 'reminderSettings':
      return false;
    default:
      return true;
  }
}

/** Whether the rules can accept `entries` from `role`, which is undefined for a non-member. */
export function canRetryEntries(entries: readonly OutboxEntry[], role: Role | undefined): boolean {
  if (role === 'leader') return !entries.some(({ write }) => requiresCoordinator(write));
  return role === 'coordinator';
}

function getYouthName(view: SectionView | null, youthId: string): string | undefined {
  const youth = view?.youthById.get(youthId)?.youth;
  return youth && getFullName(youth);
}

function describeHistoryWrites(
  first: HistoryWrite,
  writes: readonly HistoryWrite[],
  view: SectionView | null,
): string {
  const savedWrites = writes.filter(({ fields }) => fields.undoneId === null);
  const youthName = getYouthName(view, first.fields.youthId);
  if (savedWrites.length === 0) return `An undo for ${youthName ?? 'a youth'}`;

  const youthCount = new Set(savedWrites.map(({ fields }) => fields.youthId)).size;
  const subject = youthCount > 1 ? `${youthCount} youth` : (youthName ?? 'A youth');
  const suffix = savedWrites.length < writes.length ? ' (undone)' : '';
  if (first.collection === 'rankChanges') {
    const object = getRankName(view?.catalog, first.fields.toRankId);
    return formatSentence({ subject, verb: getRankChangeVerb(first.fields), object }) + suffix;
  }
  const object =
    savedWrites.length > youthCount
      ? `${savedWrites.length} requirements`
      : getRequirementTitle(view?.catalog, first.fields.requirementId);
  return formatSentence({ subject, verb: getRevisionVerb([first.fields]), object }) + suffix;
}

function describeEdit(noun: string, write: DocumentWrite, name: string | undefined): string {
  const action = write.operation === 'set' ? `New ${noun}` : `Change to a ${noun}`;
  return name ? `${action}: ${name}` : action;
}

/** `view` is null for a section that the user has left, whose items then name no one. */
export function describeNotSentItem({ write, entries }: NotSentItem, view: SectionView | null) {
  switch (write.collection) {
    case 'progressRecords':
    case 'rankChanges': {
      const writes = entries.map((entry) => entry.write).filter(isHistoryWrite);
      return describeHistoryWrites(write, writes, view);
    }
    case 'youth': {
      const { firstName, lastName } = write.fields;
      const typedName = firstName && lastName ? getFullName({ firstName, lastName }) : undefined;
      const name = view ? (getYouthName(view, write.id) ?? typedName) : undefined;
      return describeEdit('youth', write, name);
    }
    case 'ranks': {
      const name = write.fields.name ?? view?.catalog.rankById.get(write.id)?.name;
      return describeEdit('rank', write, name);
    }
    case 'requirements': {
      const title = write.fields.title ?? view?.catalog.requirementById.get(write.id)?.title;
      return describeEdit('requirement', write, title);
    }
    case 'favorites':
      return describeEdit('favorite', write, getYouthName(view, write.id));
    case 'reminderSettings':
      return 'Change to your reminders';
  }
}
