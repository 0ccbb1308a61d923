import type { Youth } from '@/domain/documents';

import { getIdentityKey } from './identity';
import type { RosterRow } from './parse-rows';
import { listNameSplits } from './split-name';

export interface DuplicateRow extends RosterRow {
  duplicateOf: 'active_youth' | 'archived_youth' | 'earlier_row';
}

/** An earlier import may have split the full name of `row` at any word. */
function listIdentityKeys(row: RosterRow): string[] {
  const names = row.fullName ? [row, ...listNameSplits(row.fullName)] : [row];
  return names.map((name) => getIdentityKey({ ...name, birthDate: row.birthDate }));
}

export function separateDuplicates(rows: readonly RosterRow[], storedYouth: readonly Youth[]) {
  const sourceByKey = new Map<string, DuplicateRow['duplicateOf']>();
  for (const youth of storedYouth) {
    const key = getIdentityKey(youth);
    if (!youth.archived) sourceByKey.set(key, 'active_youth');
    else if (!sourceByKey.has(key)) sourceByKey.set(key, 'archived_youth');
  }

  const newRows: RosterRow[] = [];
  const duplicates: DuplicateRow[] = [];
  for (const row of rows) {
    const [duplicateOf] = listIdentityKeys(row).flatMap((key) => sourceByKey.get(key) ?? []);
    if (duplicateOf) {
      duplicates.push({ ...row, duplicateOf });
    } else {
      newRows.push(row);
      sourceByKey.set(getIdentityKey(row), 'earlier_row');
    }
  }
  return { newRows, duplicates };
}
