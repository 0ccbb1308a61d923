import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { TODAY } from '@/__tests__/support/test-section';
import { parseRosterRows } from '@/domain/roster-import/parse-rows';
import { readRosterFile, readRosterText } from '@/domain/roster-import/read-roster';

// The build that phones load. Its asynchronous functions need `Worker`, which Node also lacks.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const readFixture = (name) => readFileSync(join(__dirname, '../../fixtures/rosters', name));
const EXPECTED = JSON.parse(readFixture('expected.json').toString());
const PLAIN_TEXT = readFixture('plain.csv').toString();
const HEADER = 'First name,Last name,Birth date\n';

async function parseFile(bytes) {
  const { tables } = await readRosterFile(bytes);
  return parseRosterRows(tables[0], {}, TODAY);
}

async function listYouth(bytes) {
  const roster = await parseFile(bytes);
  if (roster.step === 'date_order') return 'ambiguous';
  return roster.youth.map(({ firstName, lastName, birthDate }) => [firstName, lastName, birthDate]);
}

function createWorkbook(rows) {
  const formatCell = (text, index, rowNumber) =>
    `<c r="${String.fromCharCode(65 + index)}${rowNumber}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const rowsXml = rows.map(
    (cells, rowIndex) =>
      `<row r="${rowIndex + 1}">${cells.map((text, index) => formatCell(text, index, rowIndex + 1)).join('')}</row>`,
  );
  return zipSync({
    ...unzipSync(readFixture('workbook.xlsx')),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`,
    ),
  });
}

describe('sample files', () => {
  test.each(Object.keys(EXPECTED))('%s gives its expected result', async (name) => {
    expect(await listYouth(readFixture(name))).toEqual(EXPECTED[name]);
  });

  test('rows that are left out have a row number and a reason', async () => {
    expect((await parseFile(readFixture('quebec-windows-1252.csv'))).skipped).toEqual([
      { rowNumber: 4, label: 'Noël Lefèvre', reason: 'No birth date' },
      { rowNumber: 5, label: 'Hélène Gagné', reason: 'Not between 5 and 30 years old' },
    ]);
  });

  test('rows of an adult block are reported, and block titles are not', async () => {
    const { skipped } = await parseFile(readFixture('us-roster-blocks.csv'));
    expect(skipped.map(({ label }) => label)).toEqual(['Dana Whitlock', 'Kim Brandt']);
  });
});

describe.each([
  ['plain.csv', 'utf-8', ','],
  ['swiss-semicolon-bom.csv', 'utf-8', ';'],
  ['title-rows-utf16.txt', 'utf-16le', '\t'],
  ['ambiguous-dates.csv', 'utf-8', ','],
])('%s saved again', (name, encoding, delimiter) => {
  const text = new TextDecoder(encoding).decode(readFixture(name)).replaceAll('\r', '');
  const lines = text.trimEnd().split('\n');
  const quoteLine = (line) => `"${line.replaceAll(delimiter, `"${delimiter}"`)}"`;

  test.each([
    ['with commas', text.replaceAll(delimiter, ',')],
    ['with semicolons', text.replaceAll(delimiter, ';')],
    ['with tabs', text.replaceAll(delimiter, '\t')],
    ['with pipes', text.replaceAll(delimiter, '|')],
    ['with padded cells', text.replaceAll(delimiter, ` ${delimiter} `)],
    ['with quoted cells', lines.map(quoteLine).join('\n')],
    ['with CRLF', lines.join('\r\n')],
    ['with CR', lines.join('\r')],
    ['with empty rows', lines.join(`\n\n${delimiter}${delimiter}\n`)],
    ['under a title', `Roster, autumn; 2026\n\n${text}`],
    ['with a separator line', `sep=${delimiter}\n${text}`],
    ['with an upper-case first line', [lines[0].toUpperCase(), ...lines.slice(1)].join('\n')],
    ['in NFD', text.normalize('NFD')],
    ['in Windows-1252', Buffer.from(text, 'latin1')],
    ['in UTF-16LE', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['in UTF-16BE', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  ])('%s gives the same result', async (_, content) => {
    expect(await listYouth(Buffer.from(content))).toEqual(EXPECTED[name]);
  });
});

describe('limits and unreadable files', () => {
  const createRows = (rowCount) => HEADER + 'Ivy,Park,2015-01-01\n'.repeat(rowCount);

  test('2,000 rows are read', () => {
    expect(readRosterText(createRows(2000)).tables[0].mainBlock.rows).toHaveLength(2000);
  });

  test.each([2001, 50_000])('%i rows are refused', (rowCount) => {
    expect(readRosterText(createRows(rowCount)).reason).toBe('too_many_rows');
  });

  test('a workbook of 2,000 wide rows is read without a Worker', async () => {
    const row = ['Ivy', 'Park', '2015-01-01', ...Array(7).fill('other')];
    const workbook = createWorkbook([['Forename', 'Surname', 'DOB'], ...Array(2000).fill(row)]);
    expect(await listYouth(workbook)).toHaveLength(2000);
  });

  test.each([
    ['a file over 2 MB', () => Buffer.alloc(2 * 1024 * 1024 + 1, 'a'), 'too_large'],
    ['an empty file', () => Buffer.alloc(0), 'empty'],
    ['a header alone', () => Buffer.from(HEADER), 'empty'],
    ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'unreadable'],
    ['a truncated workbook', () => readFixture('workbook.xlsx').subarray(0, 900), 'unreadable'],
    ['an archive of other files', () => zipSync({ 'a.xml': strToU8('<a/>') }), 'unreadable'],
    [
      'a workbook that inflates past 16 MB',
      () => zipSync({ 'a.xml': new Uint8Array(17e6) }),
      'workbook_too_large',
    ],
  ])('%s is refused', async (_, createBytes, expectedReason) => {
    expect((await readRosterFile(createBytes())).reason).toBe(expectedReason);
  });

  test('an unclosed quote is refused with its row number', () => {
    expect(readRosterText(PLAIN_TEXT.replace('Roy', '"Roy')).message).toMatch(/^Row 3: /);
  });
});
