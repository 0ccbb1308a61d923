import { assertCoordinator } from '@/domain/commands/command';
import { BYTE_ORDER_MARK, formatCsvRows } from '@/domain/csv';
import type { HistoryEntry, IsoDate, RankChange } from '@/domain/documents';
import { getRecordedAt, isFailed } from '@/domain/history';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';
import type { RevisionOutcome } from '@/domain/progress-record';
import { getMemberName, type SectionView } from '@/domain/section-view';
import type { YouthProgress } from '@/domain/youth-progress';

import { createFileName, type CsvReport } from './report-file';

const CHUNK_ROW_COUNT = 500;

const HEADINGS = [
  'First name',
  'Last name',
  'Archived',
  'Rank',
  'Requirement',
  'Change',
  'Date',
  'Note',
  'Recorded by',
  'Recorded at (UTC)',
];

interface HistoryRow {
  entry: HistoryEntry;
  /** The cells from "Rank" to "Note". */
  cells: string[];
}

function getRankName(view: SectionView, rankId = ''): string {
  return view.catalog.rankById.get(rankId)?.name ?? '';
}

function describeRevision({ revision, blockedByUserId }: RevisionOutcome): string {
  if (revision.state === null) return revision.date === null ? 'Note changed' : 'Date changed';
  const label = PROGRESS_STATE_LABELS[revision.state];
  return blockedByUserId === null ? label : `${label} (not applied: already done)`;
}

function createRevisionRow(view: SectionView, outcome: RevisionOutcome): HistoryRow {
  const { requirementId, date, note } = outcome.revision;
  const requirement = view.catalog.requirementById.get(requirementId);
  const rankName = getRankName(view, requirement?.rankId);
  return {
    entry: outcome.revision,
    cells: [rankName, requirement?.title ?? '', describeRevision(outcome), date ?? '', note ?? ''],
  };
}

function createRankChangeRow(view: SectionView, change: RankChange): HistoryRow {
  const action = change.changeType === 'promotion' ? 'Promoted' : 'Moved';
  const description = `${action} from ${getRankName(view, change.fromRankId)}`;
  return {
    entry: change,
    cells: [getRankName(view, change.toRankId), '', description, change.date, change.note],
  };
}

/** Oldest first. Omits undone entries and those that the server refused. */
function listYouthRows(view: SectionView, progress: YouthProgress): string[][] {
  const { firstName, lastName, archived } = progress.youth;
  const outcomes = [...progress.recordByRequirementId.values()].flatMap(({ history }) => history);
  return [
    ...outcomes.map((outcome) => createRevisionRow(view, outcome)),
    ...progress.appliedRankChanges.map((change) => createRankChangeRow(view, change)),
  ]
    .filter(({ entry }) => !isFailed(entry))
    .sort((left, right) => left.entry.updatedAt - right.entry.updatedAt)
    .map(({ entry, cells }) => [
      firstName,
      lastName,
      archived ? 'Yes' : 'No',
      ...cells,
      getMemberName(view, entry.authorId),
      new Date(getRecordedAt(entry)).toISOString().slice(0, 19).replace('T', ' '),
    ]);
}

/**
 * Exports the history of every youth, including archived ones. After each chunk it awaits
 * `reportProgress` with a fraction from 0 to 1; the caller yields to the event loop there, and
 * cancels the export by rejecting.
 */
export async function createHistoryCsv(
  view: SectionView,
  today: IsoDate,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<CsvReport> {
  assertCoordinator(view);
  const chunks = [BYTE_ORDER_MARK, formatCsvRows([HEADINGS])];
  let pendingRows: string[][] = [];
  for (const [index, progress] of view.allYouth.entries()) {
    pendingRows = pendingRows.concat(listYouthRows(view, progress));
    const youthCount = index + 1;
    if (pendingRows.length < CHUNK_ROW_COUNT && youthCount < view.allYouth.length) continue;
    chunks.push(formatCsvRows(pendingRows));
    pendingRows = [];
    await reportProgress(youthCount / view.allYouth.length);
  }
  return {
    fileName: createFileName(view.section.name, `history-${today}.csv`),
    text: chunks.join(''),
  };
}
