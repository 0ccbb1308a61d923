import { listActiveRequirements } from '@/domain/catalog';
import { getRequired } from '@/domain/collections';
import type { IsoDate, Requirement } from '@/domain/documents';
import { PATROL_LABELS, PROGRESS_STATE_LABELS } from '@/domain/labels';
import { listStages, type Stage } from '@/domain/rank-stages';
import type { SectionView } from '@/domain/section-view';
import { getFullName } from '@/domain/text';
import { getRankProgress, getRecord, type YouthProgress } from '@/domain/youth-progress';

import { formatReportDate, renderDocument, renderHeader } from './document';
import { html, type Markup } from './html';
import { renderStateIcon } from './pixel-art';
import { createFileName, type HtmlReport } from './report-file';

const STYLES = `
  .trail { display: flex; flex-wrap: wrap; gap: 8pt; margin-top: 14pt; }
  .stage { flex: 1 1 110pt; display: flex; flex-direction: column; padding: 7pt 9pt 9pt;
    border: 1.5pt solid var(--line); border-bottom-width: 4pt; border-radius: 9pt; break-inside: avoid; }
  .stage.current { border-color: var(--primary); background: var(--tint); }
  .stage p { margin: auto 0 5pt; font-size: 8.5pt; }
  .bar { height: 7pt; border: 1pt solid var(--primary); background: #fff; }
  .bar div { height: 100%; background: var(--primary); }
  table { width: 100%; margin-top: 16pt; border-collapse: collapse; }
  thead { break-after: avoid; }
  tr { break-inside: avoid; }
  th { padding-bottom: 4pt; border-bottom: 1.5pt solid var(--ink); font-size: 13pt; text-align: left; }
  td { padding: 4pt 0; border-bottom: 0.5pt solid var(--line); vertical-align: top; }
  .mark { width: 21pt; }
  .status { width: 125pt; padding-left: 10pt; font-size: 9pt; text-align: right; }
  .note { font-size: 9pt; }
  .note bdi { white-space: pre-wrap; }
`;

function describeStage(progress: YouthProgress, stage: Stage): string {
  if (stage.status === 'upcoming') return 'Still ahead';
  if (stage.status === 'current') {
    const { percent } = progress.currentRankProgress;
    if (progress.isFinished) return 'Finished';
    return percent === null ? 'Working on it' : `Working on it · ${percent}%`;
  }
  const promotion = progress.appliedRankChanges
    .filter(({ changeType, fromRankId }) => changeType === 'promotion' && fromRankId === stage.id)
    .at(-1);
  return promotion ? `Passed ${formatReportDate(promotion.date)}` : 'Passed';
}

function renderStage(view: SectionView, progress: YouthProgress, stage: Stage): Markup {
  const percent =
    stage.status === 'passed' ? 100 : getRankProgress(progress, view.catalog, stage.id).percent;
  return html`<div class="stage ${stage.status}">
    <b><bdi>${stage.name}</bdi></b>
    <p class="muted">${describeStage(progress, stage)}</p>
    <div class="bar"><div style="width: ${percent ?? 0}%"></div></div>
  </div>`;
}

function renderRequirement(progress: YouthProgress, { id, title }: Requirement): Markup {
  const { state, date, note } = getRecord(progress, id);
  const dateText = date !== null && state !== 'not_started' && ` · ${formatReportDate(date)}`;
  const noteMarkup = note !== '' && html`<div class="note muted"><bdi>${note}</bdi></div>`;
  return html`<tr>
    <td class="mark">${renderStateIcon(state)}</td>
    <td><bdi>${title}</bdi>${noteMarkup}</td>
    <td class="status muted">${PROGRESS_STATE_LABELS[state]}${dateText}</td>
  </tr>`;
}

function renderRankTable(view: SectionView, progress: YouthProgress, stage: Stage): Markup {
  const { doneCount, requirementCount } = getRankProgress(progress, view.catalog, stage.id);
  const requirements = listActiveRequirements(view.catalog, stage.id);
  const summary =
    requirementCount > 0 ? `${doneCount} of ${requirementCount} done` : 'No requirements';
  return html`<table>
    <thead>
      <tr>
        <th colspan="2"><bdi>${stage.name}</bdi></th>
        <th class="status">${summary}</th>
      </tr>
    </thead>
    <tbody>
      ${requirements.map((requirement) => renderRequirement(progress, requirement))}
    </tbody>
  </table>`;
}

/** Lists the current rank first, then each other rank in which the youth has a record. */
export function createYouthReport(view: SectionView, youthId: string, today: IsoDate): HtmlReport {
  const progress = getRequired(view.youthById, youthId);
  const { youth, currentRankId } = progress;
  const fullName = getFullName(youth);
  const patrol = youth.patrolName && ` · ${PATROL_LABELS[view.section.type]}: ${youth.patrolName}`;

  const stages = listStages(view.catalog, getRequired(view.catalog.rankById, currentRankId));
  const hasRecord = (stage: Stage) =>
    listActiveRequirements(view.catalog, stage.id).some(({ id }) => {
      const { state, note } = getRecord(progress, id);
      return state !== 'not_started' || note !== '';
    });
  const listedStages = [
    ...stages.filter(({ status }) => status === 'current'),
    ...stages.filter((stage) => stage.status !== 'current' && hasRecord(stage)),
  ];

  const body = html`${renderHeader(fullName, view.section.name + patrol, today)}
    <div class="trail">${stages.map((stage) => renderStage(view, progress, stage))}</div>
    ${listedStages.map((stage) => renderRankTable(view, progress, stage))}`;
  return {
    fileName: createFileName(fullName, `progress-${today}.pdf`),
    html: renderDocument(fullName, STYLES, body),
    orientation: 'portrait',
  };
}
