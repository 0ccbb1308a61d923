import { groupBy } from '@/domain/collections';
import { toIsoDate } from '@/domain/dates';
import type { HistoryEntry, IsoDate, ProgressRevision, RankChange } from '@/domain/documents';
import { getRecordedAt, isFailed, listVisibleEntries } from '@/domain/history';
import type { SectionView } from '@/domain/section-view';
import type { YouthProgress } from '@/domain/youth-progress';

import {
  createGroupItem,
  createRankChangeItem,
  getRecordItem,
  type FeedItem,
  type RecordItem,
} from './feed-item';
import { NewestKeys } from './newest-keys';

export const FEED_PAGE_SIZE = 30;

export interface FeedFilter {
  youthId?: string;
  authorId?: string;
}

export interface Feed {
  /** Newest first. */
  items: FeedItem[];
  hasMore: boolean;
}

export interface FeedDay {
  date: IsoDate;
  items: FeedItem[];
}

function getRevisionKey(revision: ProgressRevision): string {
  return revision.recordGroupId ?? revision.id;
}

/** Returns the changes that moved the youth and those that failed. Duplicates are omitted. */
function listFeedRankChanges({ appliedRankChanges, history }: YouthProgress): RankChange[] {
  return [...appliedRankChanges, ...listVisibleEntries(history.rankChanges).filter(isFailed)];
}

function selectNewestKeys(youth: readonly YouthProgress[], filter: FeedFilter, limit: number) {
  const newestKeys = new NewestKeys(limit);
  const addEntry = (key: string, entry: HistoryEntry) => {
    if (filter.authorId === undefined || entry.authorId === filter.authorId) {
      newestKeys.add(key, getRecordedAt(entry));
    }
  };
  for (const progress of youth) {
    progress.recordByRequirementId.forEach(({ history }) => {
      for (const { revision } of history) addEntry(getRevisionKey(revision), revision);
    });
    for (const change of listFeedRankChanges(progress)) addEntry(change.id, change);
  }
  return newestKeys.listKeys();
}

function buildItems(view: SectionView, youth: readonly YouthProgress[], keys: readonly string[]) {
  const keySet = new Set(keys);
  const itemByKey = new Map<string, FeedItem>();
  const records: RecordItem[] = [];

  for (const progress of youth) {
    progress.recordByRequirementId.forEach(({ history }) => {
      for (const outcome of history) {
        if (!keySet.has(getRevisionKey(outcome.revision))) continue;
        records.push(getRecordItem(outcome, progress.youth, view.catalog));
      }
    });
    for (const change of listFeedRankChanges(progress)) {
      if (!keySet.has(change.id)) continue;
      itemByKey.set(change.id, createRankChangeItem(change, progress.youth));
    }
  }

  groupBy(records, ({ revision }) => getRevisionKey(revision)).forEach(([first, ...rest], key) => {
    if (first) itemByKey.set(key, rest.length > 0 ? createGroupItem(key, [first, ...rest]) : first);
  });
  return keys.flatMap((key) => itemByKey.get(key) ?? []);
}

/**
 * Returns the `itemCount` newest items. One scan of the history selects their keys and a second
 * collects their entries, so only the page is sorted and a record group is always whole.
 */
export function buildFeed(
  view: SectionView,
  filter: FeedFilter = {},
  itemCount = FEED_PAGE_SIZE,
): Feed {
  const youth = view.allYouth.filter(
    (progress) => filter.youthId === undefined || progress.youth.id === filter.youthId,
  );
  const keys = selectNewestKeys(youth, filter, itemCount + 1);
  return {
    items: buildItems(view, youth, keys.slice(0, itemCount)),
    hasMore: keys.length > itemCount,
  };
}

export function groupFeedByDay(items: readonly FeedItem[]): FeedDay[] {
  const itemsByDate = groupBy(items, ({ recordedAt }) => toIsoDate(recordedAt));
  return Array.from(itemsByDate, ([date, dayItems]) => ({ date, items: dayItems }));
}
