import type { CsvReport, HtmlReport } from '@/domain/reports/report-file';

export type PickResult =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'too_large' }
  | { status: 'canceled' };

/** The system's document picker and share sheet. A share resolves when the sheet closes. */
export interface FileGateway {
  /** A file larger than `maxByteCount` is refused without being read. */
  pickDocument: (maxByteCount: number) => Promise<PickResult>;
  /** Prints `report` on the paper size of the device's region. */
  sharePdf: (report: HtmlReport) => Promise<void>;
  shareCsv: (report: CsvReport) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Deletes every file that the other methods created, including those of earlier runs. */
  deleteTemporaryFiles: () => void;
}
