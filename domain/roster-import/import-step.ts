import { groupBy } from '@/domain/collections';
import type { YouthDraft } from '@/domain/commands/edit-roster';
import type { IsoDate, Rank } from '@/domain/documents';
import type { SectionView } from '@/domain/section-view';
import { foldText, getFullName } from '@/domain/text';

import { getIdentityKey } from './identity';
import {
  parseRosterRows,
  type ParseAnswers,
  type ParseQuestion,
  type RosterRow,
  type SkippedRow,
} from './parse-rows';
import type { RosterTable } from './table';

export interface ImportAnswers extends ParseAnswers {
  /** Keyed by the `rankName` of each rank question. A null rank id leaves those rows out. */
  rankIdByName?: ReadonlyMap<string, string | null>;
}

export interface DuplicateRow extends RosterRow {
  duplicateOf: 'active_youth' | 'archived_youth' | 'earlier_row';
}

export interface ImportPreview {
  step: 'preview';
  added: (RosterRow & YouthDraft)[];
  duplicates: DuplicateRow[];
  /** In row order. */
  skipped: SkippedRow[];
}

export type ImportStep =
  | { step: 'empty_catalog' }
  | ParseQuestion
  | { step: 'rank'; rankName: string; youthCount: number }
  | ImportPreview;

function separateDuplicates(rows: readonly RosterRow[], view: SectionView) {
  const sourceByKey = new Map<string, DuplicateRow['duplicateOf']>();
  for (const youth of view.youth) {
    const key = getIdentityKey(youth);
    if (!youth.archived) sourceByKey.set(key, 'active_youth');
    else if (!sourceByKey.has(key)) sourceByKey.set(key, 'archived_youth');
  }

  const newRows: RosterRow[] = [];
  const duplicates: DuplicateRow[] = [];
  for (const row of rows) {
    const key = getIdentityKey(row);
    const duplicateOf = sourceByKey.get(key);
    if (duplicateOf) {
      duplicates.push({ ...row, duplicateOf });
    } else {
      newRows.push(row);
      sourceByKey.set(key, 'earlier_row');
    }
  }
  return { newRows, duplicates };
}

/** An empty `rankName` gives the first rank. A name that several ranks share gives none. */
function findRankId(ranks: readonly Rank[], rankName: string): string | undefined {
  if (rankName === '') return ranks[0]?.id;
  const matches = ranks.filter(({ name }) => foldText(name) === foldText(rankName));
  return matches.length === 1 ? matches[0]?.id : undefined;
}

function createRankSkip(row: RosterRow): SkippedRow {
  const reason = `You left out the rank “${row.rankName}”`;
  return { rowNumber: row.rowNumber, label: getFullName(row), reason };
}

function compareRowNumbers(left: { rowNumber: number }, right: { rowNumber: number }): number {
  return left.rowNumber - right.rowNumber;
}

/** Returns the next question to ask, or the preview once `answers` settles them all. */
export function getImportStep(
  table: RosterTable,
  answers: ImportAnswers,
  view: SectionView,
  today: IsoDate,
): ImportStep {
  const { activeRanks } = view.catalog;
  if (activeRanks.length === 0) return { step: 'empty_catalog' };
  const roster = parseRosterRows(table, answers, today);
  if (roster.step !== 'parsed') return roster;

  const { newRows, duplicates } = separateDuplicates(roster.youth, view);
  const { skipped } = roster;
  const added: ImportPreview['added'] = [];
  for (const rows of groupBy(newRows, (row) => foldText(row.rankName)).values()) {
    const rankName = rows[0]?.rankName ?? '';
    const rankId = findRankId(activeRanks, rankName) ?? answers.rankIdByName?.get(rankName);
    if (rankId === undefined) return { step: 'rank', rankName, youthCount: rows.length };
    for (const row of rows) {
      if (rankId !== null) added.push({ ...row, rankId });
      else skipped.push(createRankSkip(row));
    }
  }
  return {
    step: 'preview',
    added: added.sort(compareRowNumbers),
    duplicates,
    skipped: skipped.sort(compareRowNumbers),
  };
}
