import type { RankDraft } from '@/domain/commands/edit-catalog';
import { MAX_LENGTH, rankNameSchema, requirementTitleSchema } from '@/domain/fields';

import { readCatalogLines, type CatalogLine } from './catalog-line';
import { classifyLines, type LineRole } from './classify-lines';

const MAX_CATALOG_TEXT_LENGTH = 130_000;
const MAX_CATALOG_LINE_COUNT = 1000;

const MESSAGES = {
  empty: 'Paste a rank on one line, with its requirements listed under it.',
  too_large: 'This is too much to add at once. Paste up to 1,000 lines at a time.',
  long_rank: `A rank name can have up to ${MAX_LENGTH.rankName} characters. Shorten it, or start the line with “-” if it is a requirement.`,
  long_requirement: `A requirement can have up to ${MAX_LENGTH.requirementTitle} characters. Shorten it or split it in two.`,
  no_rank: 'This has no rank. Put the rank’s name on a line above it.',
  ambiguous:
    'Is this a rank or a requirement? Put an empty line above a rank, or “-” before a requirement.',
};

export interface CatalogProblem {
  lineNumber: number;
  text: string;
  /** For the user. */
  message: string;
}

/** Text with any problem gives no ranks, so that no line is dropped or misplaced unnoticed. */
export type CatalogParseResult =
  | { status: 'parsed'; ranks: RankDraft[] }
  | { status: 'invalid'; problems: CatalogProblem[] }
  | { status: 'refused'; message: string };

interface CatalogItem extends Pick<CatalogLine, 'lineNumber' | 'text'> {
  role: LineRole | undefined;
}

/** Joins wrapped lines and drops the title. */
function listItems(lines: readonly CatalogLine[]): CatalogItem[] {
  const roles = classifyLines(lines);
  const items: CatalogItem[] = [];
  lines.forEach(({ lineNumber, text }, index) => {
    const role = roles[index];
    const previousItem = items.at(-1);
    if (role === 'continuation' && previousItem) previousItem.text += ` ${text}`;
    else if (role !== 'title') items.push({ lineNumber, text, role });
  });
  return items;
}

export function parseCatalogText(source: string): CatalogParseResult {
  const lines = source.length > MAX_CATALOG_TEXT_LENGTH ? null : readCatalogLines(source);
  if (!lines || lines.length > MAX_CATALOG_LINE_COUNT) {
    return { status: 'refused', message: MESSAGES.too_large };
  }
  if (lines.length === 0) return { status: 'refused', message: MESSAGES.empty };

  const ranks: { name: string; requirementTitles: string[] }[] = [];
  const problems: CatalogProblem[] = [];
  for (const { lineNumber, text, role } of listItems(lines)) {
    const reportProblem = (message: string) => problems.push({ lineNumber, text, message });
    const currentRank = ranks.at(-1);
    if (role === 'ambiguous') {
      reportProblem(MESSAGES.ambiguous);
    } else if (role === 'rank') {
      const name = rankNameSchema.safeParse(text).data;
      if (!name) reportProblem(MESSAGES.long_rank);
      ranks.push({ name: name ?? text, requirementTitles: [] });
    } else {
      const title = requirementTitleSchema.safeParse(text).data;
      if (!currentRank) reportProblem(MESSAGES.no_rank);
      else if (!title) reportProblem(MESSAGES.long_requirement);
      else currentRank.requirementTitles.push(title);
    }
  }
  return problems.length > 0 ? { status: 'invalid', problems } : { status: 'parsed', ranks };
}
