import { assertCoordinator } from '@/domain/commands/command';
import { BYTE_ORDER_MARK, formatCsvRows } from '@/domain/csv';
import type { IsoDate } from '@/domain/documents';
import { PATROL_LABELS } from '@/domain/labels';
import type { SectionView } from '@/domain/section-view';

import { createFileName, type CsvReport } from './report-file';

/** Lists the active youth, in a form that the roster import reads unchanged. */
export function createRosterCsv(view: SectionView, today: IsoDate): CsvReport {
  assertCoordinator(view);
  const headings = [
    'First name',
    'Last name',
    'Birth date',
    'Rank',
    PATROL_LABELS[view.section.type],
  ];
  const rows = view.activeYouth.map(({ youth, currentRank }) => [
    youth.firstName,
    youth.lastName,
    youth.birthDate,
    currentRank?.name ?? '',
    youth.patrolName,
  ]);
  return {
    fileName: createFileName(view.section.name, `roster-${today}.csv`),
    text: BYTE_ORDER_MARK + formatCsvRows([headings, ...rows]),
  };
}
