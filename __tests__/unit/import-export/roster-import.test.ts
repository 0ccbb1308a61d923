import * as fc from 'fast-check';

import { setYouthArchived } from '@/domain/commands/edit-roster';
import { createRosterCsv } from '@/domain/reports/roster-csv';
import { getImportStep } from '@/domain/roster-import/import-step';
import { importYouth } from '@/domain/roster-import/import-youth';
import { readRosterText } from '@/domain/roster-import/read-roster';
import { listColumns } from '@/domain/roster-import/table';

import { createSectionFixture, TODAY } from './section-fixture';

const HEADER = 'First name,Last name,Birth date,Rank\n';
const UNKNOWN_RANK_TEXT = `${HEADER}Ivy,Park,2015-01-01,Eagle\nKai,Ito,2015-01-01,EAGLE`;

function getStep(section, text, answers = {}) {
  return getImportStep(readRosterText(text).tables[0], answers, section.getView(), TODAY);
}

const getRankId = (section, index) => section.getView().catalog.activeRanks[index].id;

describe('questions', () => {
  test('a section needs a rank first', () => {
    expect(getStep(createSectionFixture({ ranks: [] }), UNKNOWN_RANK_TEXT).step).toBe(
      'empty_catalog',
    );
  });

  test('rows with no header need a column match', () => {
    expect(getStep(createSectionFixture(), 'Park\tIvy\t2015-01-01').step).toBe('columns');
  });

  test('columns with no header are listed with sample values', () => {
    const [column] = listColumns(readRosterText('Park\tIvy\nIto\tKai').tables[0]);
    expect(column).toEqual({ index: 0, heading: 'Column 1', sampleValues: ['Park', 'Ito'] });
  });

  test("the user's column match replaces the recognized one", () => {
    const columns = { firstName: 1, lastName: 0, birthDate: 2 };
    const { added } = getStep(createSectionFixture(), `${HEADER}Park,Ivy,2015-01-01`, { columns });
    expect(added).toMatchObject([{ firstName: 'Ivy', lastName: 'Park' }]);
  });

  test('an unknown rank is asked about once', () => {
    expect(getStep(createSectionFixture(), UNKNOWN_RANK_TEXT)).toEqual({
      step: 'rank',
      rankName: 'Eagle',
      youthCount: 2,
    });
  });

  test('the chosen rank applies to every row with that name', () => {
    const section = createSectionFixture();
    const rankId = getRankId(section, 3);
    const { added } = getStep(section, UNKNOWN_RANK_TEXT, {
      rankIdByName: new Map([['Eagle', rankId]]),
    });
    expect(added).toMatchObject([{ rankId }, { rankId }]);
  });

  test('the rows of an unknown rank can be left out', () => {
    const answers = { rankIdByName: new Map([['Eagle', null]]) };
    const { skipped } = getStep(createSectionFixture(), UNKNOWN_RANK_TEXT, answers);
    expect(skipped).toMatchObject([{ rowNumber: 2 }, { rowNumber: 3 }]);
  });

  test.each([
    ['voyager', 2],
    ['', 0],
  ])('the rank "%s" needs no question', (rankName, rankIndex) => {
    const section = createSectionFixture();
    const { added } = getStep(section, `${HEADER}Ivy,Park,2015-01-01,${rankName}`);
    expect(added[0].rankId).toBe(getRankId(section, rankIndex));
  });
});

describe('duplicates', () => {
  const AMARA_ROW = 'AMARA,Dïallo,2014-06-04\n';

  test('an active youth is already there, whatever the case and accents', () => {
    const section = createSectionFixture();
    section.addYouthToRank([{}]);
    expect(getStep(section, HEADER + AMARA_ROW)).toMatchObject({
      added: [],
      duplicates: [{ duplicateOf: 'active_youth' }],
    });
  });

  test('an archived youth is already there', () => {
    const section = createSectionFixture();
    section.runCommand(setYouthArchived(section.addYouthToRank([{}])[0], true));
    expect(getStep(section, HEADER + AMARA_ROW).duplicates[0].duplicateOf).toBe('archived_youth');
  });

  test('a row that repeats in the file is added once', () => {
    expect(getStep(createSectionFixture(), HEADER + AMARA_ROW + AMARA_ROW)).toMatchObject({
      added: [{ rowNumber: 2 }],
      duplicates: [{ rowNumber: 3, duplicateOf: 'earlier_row' }],
    });
  });

  test('confirming one preview twice adds no one the second time', () => {
    const section = createSectionFixture();
    const command = importYouth(getStep(section, HEADER + AMARA_ROW).added);
    expect([section.runCommand(command).length, section.runCommand(command).length]).toEqual([
      1, 0,
    ]);
  });
});

test('an exported roster imports again unchanged', () => {
  const listRoster = (section) =>
    section
      .getView()
      .activeYouth.map(({ youth, currentRank }) => [
        youth.firstName,
        youth.lastName,
        youth.birthDate,
        youth.patrolName,
        currentRank.name,
      ]);
  const name = fc
    .string({ unit: fc.constantFrom(...`=+-@'",;| aÉ李ر`), minLength: 1, maxLength: 8 })
    .filter((text) => text.trim() !== '');
  const youth = fc.record({ firstName: name, lastName: name, patrolName: name });

  fc.assert(
    fc.property(youth, fc.constantFrom('troop', 'pack', 'crew'), (details, type) => {
      const source = createSectionFixture({ type });
      source.addYouthToRank([details], 1);
      const target = createSectionFixture({ type });
      const { text } = createRosterCsv(source.getView(), TODAY);
      target.runCommand(importYouth(getStep(target, text).added));
      expect(listRoster(target)).toEqual(listRoster(source));
    }),
    { seed: 1, numRuns: 200 },
  );
});
