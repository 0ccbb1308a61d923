import type { CsvReport, HtmlReport } from '@/domain/reports/report-file';
import type { FileGateway, PickResult } from '@/services/files/file-gateway';

/** Records what the app shares, and answers the document picker with `nextPick`. */
export class FakeFileGateway implements FileGateway {
  nextPick: PickResult = { status: 'canceled' };
  readonly sharedPdfs: HtmlReport[] = [];
  readonly sharedCsvs: CsvReport[] = [];
  readonly sharedTexts: string[] = [];

  pickDocument = async () => this.nextPick;
  sharePdf = async (report: HtmlReport) => void this.sharedPdfs.push(report);
  shareCsv = async (report: CsvReport) => void this.sharedCsvs.push(report);
  shareText = async (text: string) => void this.sharedTexts.push(text);
  deleteTemporaryFiles = () => {
    this.sharedPdfs.length = 0;
    this.sharedCsvs.length = 0;
  };
}
