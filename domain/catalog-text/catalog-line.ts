/** A non-empty line of a pasted catalog. */
export interface CatalogLine {
  lineNumber: number;
  indent: number;
  /** "plain", "heading" with its level, "bullet" with its symbol, or the form of a number. */
  style: string;
  /** Without its marker and emphasis. */
  text: string;
  followsBlankLine: boolean;
  endsWithColon: boolean;
}

/** The text after this prefix is read as it stands. */
export const LITERAL_PREFIX = '\\';

const TAB_WIDTH = 4;
const BOLD_HEADING_LEVEL = 7;
const RULE_PATTERN = /^[-=_*—–─\s]{3,}$/;
const HEADING_PATTERN = /^(#{1,6})\s+/;
const BOLD_PATTERN = /^(\*\*|__|\*)([^\s*].*?)\1(:?)$/;
const CHECKBOX_PATTERN = /^\[[ xX]?\]\s*/;
/** Includes Word's bullets, which paste as a lower-case "o" or a private-use character. */
const BULLET_PATTERN =
  /^([•◦‣⁃∙·●○■□▪▫◆◇►▶➢➤→☐☑☒✓✔✅\uf0a7\uf0b7\uf0d8\uf0fc]\ufe0f?\s*|[-–—*+>]\s+|[-–—*](?=\p{L})|o(\t|\s{2})\s*|\[[ xX]?\]\s*)/u;
const NUMBER_PATTERN =
  /^(\(?(\d{1,3}(\.\d{1,3})*[a-z]?|[a-zA-Z]|[ivx]{2,4}|[IVX]{2,4})[.):]\s+|\d{1,3}[.)](?=\p{L})|\d{1,3}(\.\d{1,3})+\s+|\d{1,3}(\t|\s[-–]\s)\s*)/u;

/** Returns the same style for "1." and "12.", and different ones for "1.", "1.1" and "a)". */
function getNumberStyle(marker: string): string {
  return marker
    .trim()
    .replace(/[a-z]+/g, 'a')
    .replace(/[A-Z]+/g, 'A')
    .replace(/\d+/g, '1');
}

function splitMarker(content: string): { style: string; rest: string } {
  const heading = HEADING_PATTERN.exec(content);
  if (heading) {
    return { style: `heading ${heading[1]?.length}`, rest: content.slice(heading[0].length) };
  }
  if (BOLD_PATTERN.test(content)) return { style: `heading ${BOLD_HEADING_LEVEL}`, rest: content };

  const bullet = BULLET_PATTERN.exec(content)?.[0];
  if (bullet) {
    const rest = content.slice(bullet.length).replace(CHECKBOX_PATTERN, '');
    return { style: `bullet ${bullet.charAt(0)}`, rest };
  }
  const number = NUMBER_PATTERN.exec(content)?.[0];
  if (number) return { style: getNumberStyle(number), rest: content.slice(number.length) };
  return { style: 'plain', rest: content };
}

function readText(rest: string): Pick<CatalogLine, 'text' | 'endsWithColon'> {
  if (rest.startsWith(LITERAL_PREFIX)) return { text: rest.slice(1), endsWithColon: false };
  const text = rest.replace(BOLD_PATTERN, '$2$3');
  return { text: text.replace(/:$/, '').trim(), endsWithColon: text.endsWith(':') };
}

/** Treats a rule such as "-----" and a marker with no text as a blank line. */
export function readCatalogLines(source: string): CatalogLine[] {
  const lines: CatalogLine[] = [];
  source.split(/\r\n|[\r\n\u2028\u2029]/).forEach((rawLine, index) => {
    const content = rawLine.trim();
    if (RULE_PATTERN.test(content) || /^[-–—*+]$/.test(content)) return;
    const { style, rest } = splitMarker(content);
    const { text, endsWithColon } = readText(rest);
    if (text === '') return;

    const indentText = rawLine.slice(0, rawLine.length - rawLine.trimStart().length);
    lines.push({
      lineNumber: index + 1,
      indent: indentText.replace(/\t/g, ' '.repeat(TAB_WIDTH)).length,
      style,
      text,
      endsWithColon,
      followsBlankLine: lines.at(-1)?.lineNumber !== index,
    });
  });
  return lines;
}
