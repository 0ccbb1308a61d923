/** The margin on each side of a printed page, in points. */
export const PAGE_MARGIN_PT = 36;

const MAX_FILE_STEM_LENGTH = 60;

/** A report to print as a PDF. */
export interface HtmlReport {
  /** Ends in `.pdf`. */
  fileName: string;
  html: string;
  orientation: 'portrait' | 'landscape';
}

export interface CsvReport {
  /** Ends in `.csv`. */
  fileName: string;
  text: string;
}

/** Returns a name that is safe in a path and a URI, and within 255 bytes of UTF-8. */
export function createFileName(subject: string, suffix: string): string {
  const words = subject.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const stem = [...words.join('-')].slice(0, MAX_FILE_STEM_LENGTH - suffix.length).join('');
  return `${stem || 'Trailmark'}-${suffix}`;
}
