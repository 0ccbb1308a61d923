import type { Catalog } from '@/domain/catalog';
import type { ProgressRevision, ProgressState, RankChange } from '@/domain/documents';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';
import { getAuthorName, type SectionView } from '@/domain/section-view';
import { getFullName } from '@/domain/text';

import { getRankName, type FeedItem, type GroupItem, type RecordItem } from './feed-item';

/** "Amara Diallo", "finished", "Tie a bowline". The subject and object are shown in bold. */
interface Sentence {
  subject: string;
  verb: string;
  object: string;
}

export type Authors = Pick<SectionView, 'members' | 'membership'>;

const STATE_VERBS: Record<ProgressState, string> = {
  not_started: 'went back to not started on',
  in_progress: 'started',
  done: 'finished',
};

export function formatSentence({ subject, verb, object }: Sentence): string {
  return `${subject} ${verb} ${object}`;
}

/** Describes one save. A new state outranks a note, and a note outranks a date. */
export function getRevisionVerb(
  revisions: readonly Pick<ProgressRevision, 'state' | 'note'>[],
): string {
  const state = revisions.find((revision) => revision.state !== null)?.state;
  if (state) return STATE_VERBS[state];
  if (revisions.some(({ note }) => note)) return '– note added to';
  return revisions.some(({ note }) => note === '') ? '– note removed from' : '– date changed for';
}

export function getRankChangeVerb({ changeType }: Pick<RankChange, 'changeType'>): string {
  return changeType === 'promotion' ? 'moved up to' : 'was moved to';
}

export function describeRecord(item: RecordItem): Sentence {
  return {
    subject: getFullName(item.youth),
    verb: item.blockedByUserId ? 'had already finished' : getRevisionVerb([item.revision]),
    object: item.requirementTitle,
  };
}

function describeGroup({ records, isSingleYouth }: GroupItem): Sentence {
  const { subject, object } = describeRecord(records[0]);
  const verb = getRevisionVerb(records.map(({ revision }) => revision));
  return isSingleYouth
    ? { subject, verb, object: `${records.length} requirements` }
    : { subject: `${records.length} youth`, verb, object };
}

export function describeFeedItem(item: FeedItem, catalog: Catalog): Sentence {
  switch (item.type) {
    case 'record':
      return describeRecord(item);
    case 'group':
      return describeGroup(item);
    case 'rank_change':
      return {
        subject: getFullName(item.youth),
        verb: getRankChangeVerb(item.change),
        object: getRankName(catalog, item.change.toRankId),
      };
  }
}

/** Says who can revert a record that `completedByUserId` marked done. */
export function describeRevertPermission(
  { members, membership }: Authors,
  completedByUserId: string | null,
): string {
  if (membership.role === 'coordinator' || membership.userId === completedByUserId) {
    return 'You can change it back.';
  }
  const completer = members.find(({ userId }) => userId === completedByUserId);
  return completer?.role === 'leader' && completer.status === 'active'
    ? 'Only they or the coordinator can change it back.'
    : 'Only the coordinator can change it back.';
}

/** Returns why the item's state did not apply, or null if it did. */
export function explainBlockedRevert(item: RecordItem, authors: Authors): string | null {
  const { blockedByUserId, revision } = item;
  if (!blockedByUserId || !revision.state) return null;
  const state = PROGRESS_STATE_LABELS[revision.state].toLowerCase();
  const completerName = getAuthorName(authors, blockedByUserId);
  return `Not changed to ${state}. ${completerName} had already marked it done. ${describeRevertPermission(authors, blockedByUserId)}`;
}
