import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createExpoFileGateway } from '@/services/files/expo-file-gateway';

/** File contents by URI. */
const mockFiles = new Map();
const mockReadBytes = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  class Directory extends Entry {
    exists = true;
    create() {}
    delete() {
      for (const uri of mockFiles.keys()) if (uri.startsWith(`${this.uri}/`)) mockFiles.delete(uri);
    }
  }
  class File extends Entry {
    get size() {
      return mockFiles.get(this.uri).length;
    }
    bytes() {
      return mockReadBytes(this.uri);
    }
    write(content) {
      mockFiles.set(this.uri, content);
    }
    async move(destination) {
      destination.write(mockFiles.get(this.uri));
      mockFiles.delete(this.uri);
    }
  }
  return { Directory, File, Paths: { cache: 'cache' } };
});

const CSV_REPORT = { fileName: 'roster.csv', text: 'a,b' };
const HTML_REPORT = { fileName: 'grid.pdf', html: '<p>Grid</p>', orientation: 'landscape' };
const PICKED_BYTES = Uint8Array.of(1, 2, 3);

function createCachedFile(path, content) {
  mockFiles.set(`cache/${path}`, content);
  return `cache/${path}`;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockFiles.clear();
  mockReadBytes.mockImplementation(async (uri) => mockFiles.get(uri));
  getLocales.mockReturnValue([{ regionCode: 'FR' }]);
  getDocumentAsync.mockImplementation(async () => ({
    assets: [{ name: 'troop.csv', uri: createCachedFile('DocumentPicker/1.csv', PICKED_BYTES) }],
  }));
  printToFileAsync.mockImplementation(async () => ({
    uri: createCachedFile('Print/1.pdf', 'PDF'),
  }));
});

afterEach(() => jest.useRealTimers());

test('a picked file is returned as bytes', async () => {
  expect(await createExpoFileGateway().pickDocument(3)).toEqual({
    status: 'picked',
    fileName: 'troop.csv',
    bytes: PICKED_BYTES,
  });
});

test('a file over the limit is refused without being read', async () => {
  expect(await createExpoFileGateway().pickDocument(2)).toEqual({ status: 'too_large' });
  expect(mockReadBytes).not.toHaveBeenCalled();
});

test('closing the picker is not an error', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await createExpoFileGateway().pickDocument(3)).toEqual({ status: 'canceled' });
});

test.each([2, 3])("the picker's copy is deleted with a limit of %i bytes", async (maxByteCount) => {
  await createExpoFileGateway().pickDocument(maxByteCount);
  expect(mockFiles.size).toBe(0);
});

test("the picker's copy is deleted after a read error", async () => {
  mockReadBytes.mockRejectedValueOnce(new Error('Read failed'));
  await expect(createExpoFileGateway().pickDocument(3)).rejects.toThrow('Read failed');
  expect(mockFiles.size).toBe(0);
});

test.each([
  ['FR', { width: 842, height: 595 }],
  ['CA', { width: 792, height: 612 }],
])('the paper size follows region %s', async (regionCode, expectedSize) => {
  getLocales.mockReturnValue([{ regionCode }]);
  await createExpoFileGateway().sharePdf(HTML_REPORT);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(expectedSize));
});

test("the share sheet receives the PDF under the report's name", async () => {
  let sharedFiles;
  shareAsync.mockImplementationOnce(async (uri) => (sharedFiles = [uri, mockFiles.get(uri)]));
  await createExpoFileGateway().sharePdf(HTML_REPORT);
  expect(sharedFiles).toEqual([expect.stringMatching(/\/grid\.pdf$/), 'PDF']);
});

test('a shared file outlasts the share sheet on Android only', async () => {
  await createExpoFileGateway().shareCsv(CSV_REPORT);
  expect([...mockFiles.values()]).toEqual(Platform.OS === 'android' ? ['a,b'] : []);
});

test('a shared file is gone after 10 minutes', async () => {
  await createExpoFileGateway().shareCsv(CSV_REPORT);
  jest.advanceTimersByTime(10 * 60_000);
  expect(mockFiles.size).toBe(0);
});

test('a failed share leaves no file', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Share failed'));
  await expect(createExpoFileGateway().sharePdf(HTML_REPORT)).rejects.toThrow('Share failed');
  expect(mockFiles.size).toBe(0);
});

test('a directory that cannot be deleted does not stop the deletion of the others', () => {
  createCachedFile('Reports/1/a.csv', 'content');
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Deletion failed');
  });
  createExpoFileGateway().deleteTemporaryFiles();
  expect(mockFiles.size).toBe(0);
});

test('deleteTemporaryFiles deletes what an earlier run left, and nothing else', () => {
  for (const path of ['DocumentPicker/1.csv', 'Print/1.pdf', 'Reports/1/a.csv', 'Fonts/a.ttf']) {
    createCachedFile(path, 'content');
  }
  createExpoFileGateway().deleteTemporaryFiles();
  expect([...mockFiles.keys()]).toEqual(['cache/Fonts/a.ttf']);
});
