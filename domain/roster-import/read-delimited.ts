import Papa from 'papaparse';

import { matchColumns } from './columns';
import { createRefusal, MAX_ROSTER_ROW_COUNT, type Refusal } from './refusal';
import { createRow, type Sheet } from './sheet';
import { countFilledCells, scoreHeader, type TableRow } from './table';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 8000;
/** Parsing stops here. The margin leaves room for titles and headers. */
const MAX_PARSED_ROW_COUNT = MAX_ROSTER_ROW_COUNT + 200;

/** Prefers the delimiter that reveals a header: title rows mislead Papa Parse's own detection. */
function chooseDelimiter(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data;
    return {
      delimiter,
      headerScore: Math.max(0, ...rows.map((cells) => scoreHeader(matchColumns(cells)))),
      splitRowCount: rows.filter((cells) => countFilledCells(cells) > 1).length,
    };
  });
  return candidates.sort(
    (left, right) =>
      right.headerScore - left.headerScore || right.splitRowCount - left.splitRowCount,
  )[0]?.delimiter;
}

export function readDelimitedText(rawText: string): Sheet[] | Refusal {
  if (rawText.includes('\0')) return createRefusal('unreadable');
  const text = rawText.replace(/\r\n?/g, '\n');
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let refusal: Refusal | undefined;

  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    newline: '\n',
    step: ({ data, errors }, parser) => {
      const row = createRow(++rowNumber, data);
      if (row) rows.push(row);
      // After a quote error, the following rows would be read as part of one cell.
      if (errors.length > 0) refusal = createRefusal('unclosed_quote', rowNumber);
      else if (rows.length > MAX_PARSED_ROW_COUNT) refusal = createRefusal('too_many_rows');
      if (refusal) parser.abort();
    },
  });
  return refusal ?? [{ name: '', rows }];
}
