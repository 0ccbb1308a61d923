import { groupBy } from '@/domain/collections';
import type { RankDraft } from '@/domain/commands/edit-catalog';
import type { YouthDraft } from '@/domain/commands/edit-roster';
import type { IsoDate, Rank } from '@/domain/documents';
import { listPatrols, unifyPatrolNames } from '@/domain/patrols';
import type { SectionView } from '@/domain/section-view';
import { foldText, getFullName } from '@/domain/text';

import { separateDuplicates, type DuplicateRow } from './duplicates';
import {
  parseRosterRows,
  type ParseAnswers,
  type ParseQuestion,
  type RosterRow,
  type SkippedRow,
} from './parse-rows';
import { splitFullName, type LastNameCount, type PersonName } from './split-name';
import type { RosterTable } from './table';

export interface ImportAnswers extends ParseAnswers {
  /** The ranks to create if the catalog is still empty. */
  newRanks?: readonly RankDraft[];
  /** Keyed by the `rankName` of each rank question. A null rank id leaves those rows out. */
  rankIdByName?: ReadonlyMap<string, string | null>;
}

/** A rank of `newRanks` is not stored yet, and uses its name as its id. */
type RankOption = Pick<Rank, 'id' | 'name'>;

export interface NameSplitQuestion {
  step: 'name_split';
  /** A full name whose split depends on the answer. */
  text: string;
  options: (PersonName & { lastNameCount: LastNameCount })[];
}

export interface RankQuestion {
  step: 'rank';
  /** Empty for the youth who have no rank in the list. */
  rankName: string;
  youthCount: number;
  ranks: readonly RankOption[];
}

export type AddedRow = RosterRow & YouthDraft;

export interface ImportPreview {
  step: 'preview';
  ranks: readonly RankOption[];
  newRanks: readonly RankDraft[];
  added: AddedRow[];
  duplicates: DuplicateRow[];
  /** In row order. */
  skipped: SkippedRow[];
}

type ImportStep =
  ParseQuestion | NameSplitQuestion | { step: 'empty_catalog' } | RankQuestion | ImportPreview;

function findNameSplitQuestion(rows: readonly RosterRow[]): NameSplitQuestion | null {
  for (const { fullName } of rows) {
    if (!fullName) continue;
    const oneLastName = { ...splitFullName(fullName, 1), lastNameCount: 1 } as const;
    const twoLastNames = { ...splitFullName(fullName, 2), lastNameCount: 2 } as const;
    if (oneLastName.lastName !== twoLastNames.lastName) {
      return { step: 'name_split', text: fullName.text, options: [oneLastName, twoLastNames] };
    }
  }
  return null;
}

/** Returns undefined if the user must be asked, and null if they left the rows out. */
function findRankId(ranks: readonly RankOption[], rankName: string, answers: ImportAnswers) {
  const matches =
    rankName === '' ? ranks : ranks.filter(({ name }) => foldText(name) === foldText(rankName));
  if (matches.length === 1) return matches[0]?.id;
  const answeredId = answers.rankIdByName?.get(rankName);
  // Another device may have archived the answered rank since.
  return answeredId === null ? null : ranks.find(({ id }) => id === answeredId)?.id;
}

function createRankSkip(row: RosterRow): SkippedRow {
  const reason = row.rankName ? `You left out the rank “${row.rankName}”` : 'No rank';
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
  const roster = parseRosterRows(table, answers, today);
  if (roster.step !== 'parsed') return roster;

  const { newRows, duplicates } = separateDuplicates(roster.youth, view.youth);
  const nameSplitQuestion = answers.lastNameCount ? null : findNameSplitQuestion(newRows);
  if (nameSplitQuestion) return nameSplitQuestion;

  const { activeRanks } = view.catalog;
  const newRanks = activeRanks.length === 0 ? (answers.newRanks ?? []) : [];
  const ranks = [...activeRanks, ...newRanks.map(({ name }) => ({ id: name, name }))];
  if (ranks.length === 0 && newRows.length > 0) return { step: 'empty_catalog' };

  const { skipped } = roster;
  const added: AddedRow[] = [];
  for (const rows of groupBy(newRows, (row) => foldText(row.rankName)).values()) {
    const rankName = rows[0]?.rankName ?? '';
    const rankId = findRankId(ranks, rankName, answers);
    if (rankId === undefined) return { step: 'rank', rankName, youthCount: rows.length, ranks };
    for (const row of rows) {
      if (rankId !== null) added.push({ ...row, rankId });
      else skipped.push(createRankSkip(row));
    }
  }
  return {
    step: 'preview',
    ranks,
    newRanks,
    added: unifyPatrolNames(added.sort(compareRowNumbers), listPatrols(view.activeYouth)),
    duplicates,
    skipped: skipped.sort(compareRowNumbers),
  };
}
