import type { ProgressState } from '@/domain/documents';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';

import { html, type Markup } from './html';

const LOGO_ROWS = [
  '......###...................................................................',
  '......###...................................................................',
  '......#.....................................................................',
  '.....###........######.#####...####..####.##....##...##..####..#####..##..##',
  '....#.#.#.........##...##..##.##..##..##..##....###.###.##..##.##..##.##.##.',
  '...##.#.##........##...##..##.##..##..##..##....#######.##..##.##..##.####..',
  '..#########.......##...#####..######..##..##....##.#.##.######.#####..####..',
  '.###########......##...##.##..##..##..##..##....##...##.##..##.##.##..##.##.',
  '#############.....##...##..##.##..##.####.#####.##...##.##..##.##..##.##..##',
];

const ICON_SIZE = 11;
const ICON_ROWS: Record<ProgressState, readonly string[]> = {
  not_started: [],
  in_progress: ['', '', '', '', '', '..#..#..#..'],
  done: ['', '', '', '.......##..', '......###..', '..##.###...', '..#####....', '...###.....'],
};

/** Returns an SVG path with one rectangle for each run of "#" in `rows`. */
function createPixelPath(rows: readonly string[]): string {
  return rows
    .flatMap((row, y) =>
      [...row.matchAll(/#+/g)].map(
        ({ index, 0: run }) => `M${index} ${y}h${run.length}v1H${index}z`,
      ),
    )
    .join('');
}

export function renderLogo(): Markup {
  const viewBox = `0 0 ${LOGO_ROWS[0]?.length} ${LOGO_ROWS.length}`;
  return html`<svg class="logo" viewBox="${viewBox}" role="img" aria-label="Trailmark">
    <path d="${createPixelPath(LOGO_ROWS)}" />
  </svg>`;
}

/** The states differ in shape as well as color, for black-and-white printers. */
export function renderStateIcon(state: ProgressState): Markup {
  return html`<svg
    class="icon ${state}"
    viewBox="0 0 ${ICON_SIZE} ${ICON_SIZE}"
    role="img"
    aria-label="${PROGRESS_STATE_LABELS[state]}"
  >
    <rect x="0.5" y="0.5" width="10" height="10" rx="2" />
    <path d="${createPixelPath(ICON_ROWS[state])}" />
  </svg>`;
}
