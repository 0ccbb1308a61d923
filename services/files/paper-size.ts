import type { HtmlReport } from '@/domain/reports/report-file';

/** In points. */
interface PaperSize {
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595, height: 842 };
const LETTER: PaperSize = { width: 612, height: 792 };

const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getPaperSize(
  regionCode: string | null,
  orientation: HtmlReport['orientation'],
): PaperSize {
  const { width, height } = LETTER_REGION_CODES.has(regionCode ?? '') ? LETTER : A4;
  return orientation === 'portrait' ? { width, height } : { width: height, height: width };
}
