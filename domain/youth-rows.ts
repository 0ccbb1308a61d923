import { groupBy } from './collections';
import type { EpochMs, IsoDate } from './documents';
import type { SectionView } from './section-view';
import { foldText, getFullName } from './text';
import type { YouthProgress } from './youth-progress';

export const YOUTH_SORTS = ['name', 'age', 'rank'] as const;
export type YouthSort = (typeof YOUTH_SORTS)[number];

/** One row of the youth list. Plain JSON, because rows are persisted for an instant first screen. */
export interface YouthRow {
  id: string;
  firstName: string;
  lastName: string;
  birthDate: IsoDate;
  patrolName: string;
  rankName: string;
  rankOrder: number;
  percent: number | null;
  canPromote: boolean;
  isFinished: boolean;
  lastRecordAt: EpochMs | null;
  isFavorite: boolean;
  /** The folded name and patrol. */
  searchText: string;
}

const rowByProgress = new WeakMap<YouthProgress, YouthRow>();

function buildYouthRow(progress: YouthProgress, isFavorite: boolean): YouthRow {
  const { id, firstName, lastName, birthDate, patrolName } = progress.youth;
  return {
    id,
    firstName,
    lastName,
    birthDate,
    patrolName,
    rankName: progress.currentRank?.name ?? '',
    rankOrder: progress.currentRank?.order ?? 0,
    percent: progress.currentRankProgress.percent,
    canPromote: progress.canPromote,
    isFinished: progress.isFinished,
    lastRecordAt: progress.lastRecordAt,
    isFavorite,
    searchText: foldText(`${getFullName(progress.youth)} ${patrolName}`),
  };
}

/** Returns the rows of the active youth, sorted by name. An unchanged row keeps its identity. */
export function listYouthRows(view: SectionView): YouthRow[] {
  return view.activeYouth.map((progress) => {
    const isFavorite = view.favoriteYouthIds.has(progress.youth.id);
    const cachedRow = rowByProgress.get(progress);
    if (cachedRow?.isFavorite === isFavorite) return cachedRow;
    const row = buildYouthRow(progress, isFavorite);
    rowByProgress.set(progress, row);
    return row;
  });
}

/** Sorts only the distinct keys, so rows with the same key stay in their order. */
function sortByKey<Key>(
  rows: readonly YouthRow[],
  getKey: (row: YouthRow) => Key,
  sortKeys: (keys: Key[]) => Key[],
): YouthRow[] {
  const rowsByKey = groupBy(rows, getKey);
  return sortKeys([...rowsByKey.keys()]).flatMap((key) => rowsByKey.get(key) ?? []);
}

/** `rows` must be sorted by name: ties stay in that order. */
export function sortYouthRows(rows: readonly YouthRow[], sort: YouthSort): readonly YouthRow[] {
  switch (sort) {
    case 'name':
      return rows;
    case 'age':
      return sortByKey(
        rows,
        (row) => row.birthDate,
        (dates) => dates.sort().reverse(),
      );
    case 'rank':
      return sortByKey(
        rows,
        (row) => row.rankOrder,
        (orders) => orders.sort((left, right) => left - right),
      );
  }
}

/** Keeps the rows whose name or patrol contains every word of `query`, ignoring case and accents. */
export function searchYouthRows(rows: readonly YouthRow[], query: string): readonly YouthRow[] {
  const words = foldText(query).split(/[\s,]+/);
  return rows.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

/** Returns the ids of the rows that share their name with another row. */
export function findNamesakeIds(rows: readonly YouthRow[]): Set<string> {
  const groups = [...groupBy(rows, (row) => foldText(getFullName(row))).values()];
  return new Set(groups.flatMap((group) => (group.length > 1 ? group.map(({ id }) => id) : [])));
}
