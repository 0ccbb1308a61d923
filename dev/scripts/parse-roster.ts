import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { toIsoDate } from '@/domain/dates';
import { DATE_ORDERS } from '@/domain/roster-import/parse-date';
import { parseRosterRows, type ParseQuestion } from '@/domain/roster-import/parse-rows';
import { readRosterFile } from '@/domain/roster-import/read-roster';
import { MAX_ROSTER_BYTE_COUNT, REFUSAL_MESSAGES } from '@/domain/roster-import/refusal';
import type { RosterTable } from '@/domain/roster-import/table';

const USAGE = `Usage: npm run --silent roster:parse -- FILE [--today YYYY-MM-DD] [--sheet NAME] [--last-names 1|2] [--date-order ${DATE_ORDERS.join('|')}]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    today: z.iso.date().default(toIsoDate(Date.now())),
    sheet: z.string().optional(),
    'last-names': z.coerce
      .number()
      .pipe(z.literal([1, 2]))
      .optional(),
    'date-order': z.enum(DATE_ORDERS).optional(),
  }),
});

function readArguments() {
  const stringOption = { type: 'string' } as const;
  const options = {
    today: stringOption,
    sheet: stringOption,
    'last-names': stringOption,
    'date-order': stringOption,
  };
  const result = argumentsSchema.safeParse(parseArgs({ options, allowPositionals: true }));
  if (!result.success) throw new Error(USAGE);
  return { path: result.data.positionals[0], ...result.data.values };
}

function selectTable(tables: readonly RosterTable[], sheetName: string | undefined): RosterTable {
  const [table, ...otherTables] = tables.filter(
    (candidate) => sheetName === undefined || candidate.sheetName === sheetName,
  );
  if (table && otherTables.length === 0) return table;
  const sheetNames = tables.map((candidate) => `"${candidate.sheetName}"`);
  throw new Error(`Pass --sheet with one of the roster sheets: ${sheetNames.join(', ')}.`);
}

function describeQuestion(question: ParseQuestion): string {
  if (question.step === 'columns') {
    const fields = Object.keys(question.columns).join(', ') || 'none';
    return `No header row has both name and birth date columns (recognized: ${fields}).`;
  }
  const readings = question.options.map(({ order, date }) => `${date ?? 'invalid'} (${order})`);
  return `Ambiguous dates: "${question.text}" in row ${question.rowNumber} is ${readings.join(' or ')}. Pass --date-order.`;
}

async function printRoster(): Promise<void> {
  const {
    path,
    today,
    sheet,
    'date-order': dateOrder,
    'last-names': lastNameCount,
  } = readArguments();
  // npm runs scripts in the package root; INIT_CWD is the caller's directory.
  const absolutePath = resolve(String(process.env.INIT_CWD ?? ''), path);
  const { size } = await stat(absolutePath);
  if (size > MAX_ROSTER_BYTE_COUNT) throw new Error(REFUSAL_MESSAGES.too_large);

  const result = await readRosterFile(await readFile(absolutePath));
  if (result.status === 'refused') throw new Error(result.message);
  const roster = parseRosterRows(
    selectTable(result.tables, sheet),
    { dateOrder, lastNameCount },
    today,
  );
  if (roster.step !== 'parsed') throw new Error(describeQuestion(roster));

  const youth = roster.youth.map(({ firstName, lastName, birthDate, rankName, patrolName }) => ({
    firstName,
    lastName,
    birthDate,
    rankName,
    patrolName,
  }));
  const skipped = roster.skipped.map(({ rowNumber, reason }) => ({ rowNumber, reason }));
  console.log(JSON.stringify({ youth, skipped }, null, 2));
}

printRoster().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
