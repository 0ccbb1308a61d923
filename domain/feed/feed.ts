import { groupBy } from '@/domain/collections';
import { toIsoDate } from '@/domain/dates';
import type { HistoryEntry, IsoDate } from '@/domain/documents';
import { getRecordedAt } from '@/domain/history';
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
import {
  getHistorySummary,
  getRevisionKey,
  listFeedRankChanges,
  type HistorySummary,
} from './youth-entries';

export const FEED_PAGE_SIZE = 30;

export interface FeedFilter {
  youthId?: string;
  authorId?: string;
}

interface Feed {
  /** Newest first. */
  items: FeedItem[];
  hasMore: boolean;
}

interface FeedDay {
  date: IsoDate;
  items: FeedItem[];
}

function selectNewestEntries(
  summaries: readonly HistorySummary[],
  filter: FeedFilter,
  limit: number,
) {
  const newestKeys = new NewestKeys(limit);
  const addEntry = (key: string, entry: HistoryEntry) => {
    if (filter.authorId === undefined || entry.authorId === filter.authorId) {
      newestKeys.add(key, getRecordedAt(entry));
    }
  };
  const latestFirst = [...summaries].sort((left, right) => right.latestTime - left.latestTime);
  for (const { progress, latestTime } of latestFirst) {
    if (latestTime < newestKeys.minTime) break;
    progress.recordByRequirementId.forEach(({ history }) => {
      // The last revision has the latest `updatedAt`, which no `getRecordedAt` exceeds.
      if ((history.at(-1)?.revision.updatedAt ?? 0) < newestKeys.minTime) return;
      for (const { revision } of history) addEntry(getRevisionKey(revision), revision);
    });
    for (const change of listFeedRankChanges(progress)) addEntry(change.id, change);
  }
  return newestKeys.listEntries();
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
 * Returns the `itemCount` newest items. One scan selects their keys and a second collects their
 * entries, so only the page is sorted and a record group is always whole. Both scans skip the
 * youth who have nothing on the page.
 */
export function buildFeed(
  view: SectionView,
  filter: FeedFilter = {},
  itemCount = FEED_PAGE_SIZE,
): Feed {
  const summaries = view.allYouth
    .filter(({ youth }) => filter.youthId === undefined || youth.id === filter.youthId)
    .map(getHistorySummary);
  const entries = selectNewestEntries(summaries, filter, itemCount + 1);
  const keys = entries.slice(0, itemCount).map(([key]) => key);
  const [, oldestTime = Infinity] = entries.at(-1) ?? [];

  const youth = summaries
    .filter(
      ({ latestTime, recordGroupIds }) =>
        latestTime >= oldestTime ||
        (recordGroupIds.size > 0 && keys.some((key) => recordGroupIds.has(key))),
    )
    .map(({ progress }) => progress);
  return { items: buildItems(view, youth, keys), hasMore: entries.length > itemCount };
}

export function groupFeedByDay(items: readonly FeedItem[]): FeedDay[] {
  const itemsByDate = groupBy(items, ({ recordedAt }) => toIsoDate(recordedAt));
  return Array.from(itemsByDate, ([date, dayItems]) => ({ date, items: dayItems }));
}
