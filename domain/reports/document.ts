import { format } from 'date-fns/format';

import { parseIsoDate } from '@/domain/dates';
import { PROGRESS_STATES, type IsoDate } from '@/domain/documents';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';

import { html, Markup } from './html';
import { renderLogo, renderStateIcon } from './pixel-art';
import { PAGE_MARGIN_PT } from './report-file';

const BASE_STYLES = `
  @page { margin: ${PAGE_MARGIN_PT}pt; }
  :root { --ink: #1b1235; --muted: #554e70; --primary: #5b21b6; --line: #b9b0dc; --tint: #f4f1ff; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 10pt/1.3 -apple-system, Roboto, Inter, sans-serif; color: var(--ink); overflow-wrap: anywhere; }
  header { display: flex; gap: 18pt; justify-content: space-between; align-items: flex-end;
    padding-bottom: 6pt; border-bottom: 3pt solid var(--primary); }
  h1 { font-size: 20pt; line-height: 1.15; }
  .muted { color: var(--muted); }
  .brand { flex: none; text-align: right; font-size: 9pt; }
  .logo { display: block; width: 114pt; height: 13.5pt; margin-bottom: 4pt; fill: var(--primary); }
  .icon { flex: none; width: 13pt; height: 13pt; vertical-align: middle; }
  .icon rect { fill: #fff; stroke: var(--muted); stroke-width: 0.7; }
  .done rect { fill: #14663a; stroke: #14663a; }
  .done path { fill: #fff; }
  .in_progress rect { fill: #fef08a; }
  .in_progress path { fill: var(--ink); stroke: var(--ink); stroke-width: 0.6; }
  .legend { display: flex; gap: 12pt; font-size: 8.5pt; white-space: nowrap; }
  .legend .icon { width: 10pt; height: 10pt; }
`;

export function formatReportDate(date: IsoDate): string {
  return format(parseIsoDate(date), 'MMM d, yyyy');
}

export function renderHeader(title: string, subtitle: string, today: IsoDate): Markup {
  return html`<header>
    <div>
      <h1><bdi>${title}</bdi></h1>
      <p class="muted">${subtitle}</p>
    </div>
    <div class="brand muted">${renderLogo()}${formatReportDate(today)}</div>
  </header>`;
}

export function renderLegend(): Markup {
  const items = PROGRESS_STATES.map(
    (state) => html`<span>${renderStateIcon(state)} ${PROGRESS_STATE_LABELS[state]}</span>`,
  );
  return html`<p class="legend muted">${items}</p>`;
}

/** `styles` is trusted CSS, never user text. */
export function renderDocument(title: string, styles: string, body: Markup | Markup[]): string {
  const styleElement = new Markup(`<style>${BASE_STYLES}${styles}</style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
