import type { CatalogLine } from './catalog-line';

export type LineRole = 'rank' | 'requirement' | 'continuation' | 'title' | 'ambiguous';

function isHeading({ style }: CatalogLine): boolean {
  return style.startsWith('heading');
}

function startsInLowerCase({ text }: CatalogLine): boolean {
  return /^\p{Ll}/u.test(text);
}

/** A wrapped list item continues on an indented line that has no marker. */
function classifyListLine(line: CatalogLine, previousLine: CatalogLine | undefined): LineRole {
  const isContinuation =
    previousLine !== undefined &&
    previousLine.style !== 'plain' &&
    !isHeading(previousLine) &&
    line.style === 'plain' &&
    line.indent > previousLine.indent &&
    !line.followsBlankLine &&
    startsInLowerCase(line);
  return isContinuation ? 'continuation' : 'requirement';
}

/** Headings are ranks, except for a first heading that is directly above a deeper one. */
function classifyByHeadings(lines: readonly CatalogLine[]): LineRole[] {
  return lines.map((line, index) => {
    if (!isHeading(line)) return classifyListLine(line, lines[index - 1]);
    const nextLine = lines[index + 1];
    const isTitle = index === 0 && nextLine && isHeading(nextLine) && nextLine.style > line.style;
    return isTitle ? 'title' : 'rank';
  });
}

/** For lines that all look alike: a colon marks a rank or, with no colons, a blank line does. */
function classifyBySeparators(lines: readonly CatalogLine[]): LineRole[] {
  const hasColons = lines.some((line) => line.endsWithColon);
  const isPlain = lines[0]?.style === 'plain';
  return lines.map((line, index) => {
    const isRank = hasColons
      ? line.endsWithColon
      : isPlain && (index === 0 || line.followsBlankLine);
    return isRank ? 'rank' : 'requirement';
  });
}

/** The least indented lines are ranks: those with no marker, or else those like the first. */
function classifyByStyle(lines: readonly CatalogLine[]): LineRole[] {
  const minIndent = Math.min(...lines.map(({ indent }) => indent));
  const outerStyles = lines.filter(({ indent }) => indent === minIndent).map(({ style }) => style);
  const rankStyle = outerStyles.includes('plain') ? 'plain' : outerStyles[0];
  const hasRankStyle = (line: CatalogLine) => line.indent === minIndent && line.style === rankStyle;
  if (lines.every(hasRankStyle)) return classifyBySeparators(lines);

  return lines.map((line, index) => {
    const previousLine = lines[index - 1];
    if (!hasRankStyle(line)) return classifyListLine(line, previousLine);
    if (!previousLine || line.followsBlankLine || line.endsWithColon || rankStyle !== 'plain') {
      return 'rank';
    }
    const nextLine = lines[index + 1];
    const hasRequirements = nextLine !== undefined && !hasRankStyle(nextLine);
    return hasRequirements && !startsInLowerCase(line) ? 'rank' : 'ambiguous';
  });
}

/** Returns the role of each of `lines`, by index. */
export function classifyLines(lines: readonly CatalogLine[]): LineRole[] {
  return lines.some(isHeading) ? classifyByHeadings(lines) : classifyByStyle(lines);
}
