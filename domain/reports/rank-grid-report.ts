import { listActiveRequirements } from '@/domain/catalog';
import { getRequired } from '@/domain/collections';
import { assertAdult } from '@/domain/commands/command';
import type { IsoDate, Requirement } from '@/domain/documents';
import { listYouthInRank } from '@/domain/plan/requirement-needs';
import type { SectionView } from '@/domain/section-view';
import { formatCount, getFullName } from '@/domain/text';
import { getRecord, type YouthProgress } from '@/domain/youth-progress';

import { renderDocument, renderHeader, renderLegend } from './document';
import {
  LINE_HEIGHT,
  MIN_ROW_HEIGHT,
  NAME_COLUMN_WIDTH,
  paginateGrid,
  type GridPage,
} from './grid-pagination';
import { html, type Markup } from './html';
import { renderStateIcon } from './pixel-art';
import { createFileName, type HtmlReport } from './report-file';

const STYLES = `
  section + section { break-before: page; }
  h1 { font-size: 15pt; }
  table { width: 100%; margin: 7pt 0; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 2pt; border: 0.5pt solid var(--line); line-height: ${LINE_HEIGHT}pt; }
  thead th { border-bottom: 1.5pt solid var(--ink); font-size: 8pt; font-weight: 400; vertical-align: top; }
  thead bdi { -webkit-hyphens: auto; hyphens: auto; }
  thead b { display: block; color: var(--primary); }
  th:first-child { width: ${NAME_COLUMN_WIDTH}pt; padding-left: 4pt; font-size: 9pt; font-weight: 600; text-align: left; vertical-align: middle; }
  td { height: ${MIN_ROW_HEIGHT}pt; text-align: center; }
  tbody tr:nth-child(even) { background: var(--tint); }
  footer { display: flex; justify-content: space-between; font-size: 8.5pt; }
`;

interface GridRow {
  name: string;
  progress: YouthProgress;
}

function renderRow({ name, progress }: GridRow, requirements: readonly Requirement[]): Markup {
  const cells = requirements.map(
    ({ id }) => html`<td>${renderStateIcon(getRecord(progress, id).state)}</td>`,
  );
  return html`<tr>
    <th><bdi>${name}</bdi></th>
    ${cells}
  </tr>`;
}

function renderTable({ columns, firstColumnIndex, rows }: GridPage<Requirement, GridRow>): Markup {
  const headings = columns.map(
    ({ title }, index) => html`<th><b>${firstColumnIndex + index + 1}</b><bdi>${title}</bdi></th>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>Youth</th>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => renderRow(row, columns))}
    </tbody>
  </table>`;
}

/** One row for each active youth who is working on the rank. Holds no birth dates or notes. */
export function createRankGridReport(
  view: SectionView,
  rankId: string,
  today: IsoDate,
): HtmlReport {
  assertAdult(view);
  const rank = getRequired(view.catalog.rankById, rankId);
  const requirements = listActiveRequirements(view.catalog, rankId);
  const rows = listYouthInRank(view, rankId).map((progress) => ({
    name: getFullName(progress.youth),
    progress,
  }));
  const subtitle = `${view.section.name} · ${rows.length} youth · ${formatCount(requirements.length, 'requirement')}`;

  const pages = paginateGrid(requirements, rows);
  const sections = pages.map(
    (page, index) =>
      html`<section>
        ${renderHeader(rank.name, subtitle, today)} ${renderTable(page)}
        <footer class="muted">${renderLegend()}Page ${index + 1} of ${pages.length}</footer>
      </section>`,
  );
  return {
    fileName: createFileName(rank.name, `grid-${today}.pdf`),
    html: renderDocument(rank.name, STYLES, sections),
    orientation: 'landscape',
  };
}
