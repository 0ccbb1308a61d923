import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { MINUTE_MS } from '@/domain/dates';
import { PAGE_MARGIN_PT, type HtmlReport } from '@/domain/reports/report-file';

import type { FileGateway, PickResult } from './file-gateway';
import { getPaperSize } from './paper-size';

/** Subdirectories of the cache. expo-document-picker and expo-print name the first two. */
const DIRECTORY_NAMES = { picker: 'DocumentPicker', print: 'Print', share: 'Reports' };

/** On Android, `shareAsync` can resolve before the receiving app has read the file. */
const ANDROID_RETENTION_MS = 10 * MINUTE_MS;

const PDF_OPTIONS = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CSV_OPTIONS = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

function deleteIfExists(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // A file that remains must not fail a launch, an import or a share. The next launch deletes it.
  }
}

function deleteCacheDirectory(name: string): void {
  deleteIfExists(new Directory(Paths.cache, name));
}

async function pickDocument(maxByteCount: number): Promise<PickResult> {
  try {
    // No type filter: providers report CSV files under many MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return { status: 'canceled' };
    const file = new File(asset.uri);
    if (file.size > maxByteCount) return { status: 'too_large' };
    return { status: 'picked', fileName: asset.name, bytes: await file.bytes() };
  } finally {
    deleteCacheDirectory(DIRECTORY_NAMES.picker);
  }
}

async function writePdf({ html, orientation }: HtmlReport, destination: File): Promise<void> {
  const margin = PAGE_MARGIN_PT;
  try {
    const { uri } = await printToFileAsync({
      html,
      ...getPaperSize(getLocales()[0].regionCode, orientation),
      // iOS reads `margins`; Android reads the document's `@page` rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android otherwise applies the system font scale, which overflows fixed-height pages.
      textZoom: 100,
    });
    await new File(uri).move(destination);
  } finally {
    deleteCacheDirectory(DIRECTORY_NAMES.print);
  }
}

export function createExpoFileGateway(): FileGateway {
  let shareCount = 0;

  async function shareFile(
    fileName: string,
    options: SharingOptions,
    writeFile: (file: File) => void | Promise<void>,
  ): Promise<void> {
    // One directory per share, so that a retained file with the same name is not replaced.
    const directory = new Directory(
      Paths.cache,
      DIRECTORY_NAMES.share,
      `${Date.now()}-${shareCount++}`,
    );
    try {
      directory.create({ intermediates: true });
      const file = new File(directory, fileName);
      await writeFile(file);
      await shareAsync(file.uri, options);
    } catch (error) {
      deleteIfExists(directory);
      throw error;
    }
    if (Platform.OS === 'android') setTimeout(deleteIfExists, ANDROID_RETENTION_MS, directory);
    else deleteIfExists(directory);
  }

  return {
    pickDocument,
    sharePdf: (report) => shareFile(report.fileName, PDF_OPTIONS, (file) => writePdf(report, file)),
    shareCsv: (report) =>
      shareFile(report.fileName, CSV_OPTIONS, (file) => file.write(report.text)),
    shareText: async (message) => {
      await Share.share({ message });
    },
    deleteTemporaryFiles: () => Object.values(DIRECTORY_NAMES).forEach(deleteCacheDirectory),
  };
}
