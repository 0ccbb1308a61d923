import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { createRefusal, type Refusal } from './refusal';
import { createRow, type Sheet } from './sheet';

const MAX_INFLATED_BYTE_COUNT = 16 * 1024 * 1024;

export function isZipArchive(bytes: Uint8Array): boolean {
  return [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);
}

/**
 * Returns the workbook's XML in an uncompressed archive, or null past `MAX_INFLATED_BYTE_COUNT`.
 * read-excel-file inflates an entry of 512 KB or more in a `Worker`, which Hermes lacks.
 */
function inflateWorkbook(bytes: Uint8Array): Uint8Array<ArrayBuffer> | null {
  let inflatedByteCount = 0;
  const entries = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      inflatedByteCount += originalSize;
      return inflatedByteCount <= MAX_INFLATED_BYTE_COUNT;
    },
  });
  return inflatedByteCount > MAX_INFLATED_BYTE_COUNT ? null : zipSync(entries, { level: 0 });
}

function formatCell(value: unknown): string {
  // read-excel-file returns dates in UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[] | Refusal> {
  const archive = inflateWorkbook(bytes);
  if (!archive) return createRefusal('workbook_too_large');
  return (await readXlsxFile(archive.buffer)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => createRow(index + 1, values.map(formatCell)) ?? []),
  }));
}
