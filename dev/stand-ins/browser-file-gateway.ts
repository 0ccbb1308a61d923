import { getDocumentAsync } from 'expo-document-picker';

import type { FileGateway, PickResult } from '@/services/files/file-gateway';

async function pickDocument(maxByteCount: number): Promise<PickResult> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return { status: 'canceled' };
  if (file.size > maxByteCount) return { status: 'too_large' };
  return { status: 'picked', fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

function downloadText(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Replaces the share sheet with downloads. A PDF report downloads as the HTML that it prints. */
export const browserFileGateway: FileGateway = {
  pickDocument,
  sharePdf: ({ fileName, html }) => downloadText(`${fileName}.html`, html),
  shareCsv: ({ fileName, text }) => downloadText(fileName, text),
  shareText(text) {
    window.prompt('A phone would open its share sheet with this text:', text);
    return Promise.resolve();
  },
  deleteTemporaryFiles: () => {},
};
