import * as fc from 'fast-check';

import { TestSection, TODAY } from '@/__tests__/support/test-section';
import { setRankArchived } from '@/domain/commands/edit-catalog';
import { setYouthArchived } from '@/domain/commands/edit-roster';
import { createRosterCsv } from '@/domain/reports/roster-csv';
import { getImportStep } from '@/domain/roster-import/import-step';
import { importYouth, listImportCommands } from '@/domain/roster-import/import-youth';
import { readRosterText } from '@/domain/roster-import/read-roster';
import { listColumns } from '@/domain/roster-import/table';

const HEADER = 'First name,Last name,Birth date,Rank\n';
const UNKNOWN_RANK_TEXT = `${HEADER}Ivy,Park,2015-01-01,Eagle\nKai,Ito,2015-01-01,EAGLE`;

function getStep(section, text, answers = {}) {
  return getImportStep(readRosterText(text).tables[0], answers, section.getView(), TODAY);
}

describe('questions', () => {
  test('a section needs a rank first', () => {
    expect(getStep(new TestSection({}), UNKNOWN_RANK_TEXT).step).toBe('empty_catalog');
  });

  test('rows with no header need a column match', () => {
    expect(getStep(new TestSection(), 'Park\tIvy\t2015-01-01').step).toBe('columns');
  });

  test('columns with no header are listed with sample values', () => {
    const [column] = listColumns(readRosterText('Park\tIvy\nIto\tKai').tables[0]);
    expect(column).toEqual({ index: 0, heading: 'Column 1', sampleValues: ['Park', 'Ito'] });
  });

  test("the user's column match replaces the recognized one", () => {
    const columns = { firstName: 1, lastName: 0, birthDate: 2, rank: 3 };
    const { added } = getStep(new TestSection(), `${HEADER}Park,Ivy,2015-01-01,Voyager`, {
      columns,
    });
    expect(added).toMatchObject([{ firstName: 'Ivy', lastName: 'Park' }]);
  });

  test('an unknown rank is asked about once', () => {
    expect(getStep(new TestSection(), UNKNOWN_RANK_TEXT)).toMatchObject({
      step: 'rank',
      rankName: 'Eagle',
      youthCount: 2,
    });
  });

  test('the chosen rank applies to every row with that name', () => {
    const section = new TestSection();
    const rankId = section.getRankId('Pathfinder');
    const { added } = getStep(section, UNKNOWN_RANK_TEXT, {
      rankIdByName: new Map([['Eagle', rankId]]),
    });
    expect(added).toMatchObject([{ rankId }, { rankId }]);
  });

  test('the rows of an unknown rank can be left out', () => {
    const answers = { rankIdByName: new Map([['Eagle', null]]) };
    const { skipped } = getStep(new TestSection(), UNKNOWN_RANK_TEXT, answers);
    expect(skipped).toMatchObject([{ rowNumber: 2 }, { rowNumber: 3 }]);
  });

  test('a known rank needs no question, whatever its case', () => {
    const section = new TestSection();
    const { added } = getStep(section, `${HEADER}Ivy,Park,2015-01-01,voyager`);
    expect(added[0].rankId).toBe(section.getRankId('Voyager'));
  });

  test('the rank of youth without one is asked about', () => {
    const step = getStep(new TestSection(), `${HEADER}Ivy,Park,2015-01-01`);
    expect(step).toMatchObject({ step: 'rank', rankName: '' });
  });

  test('youth without a rank need no question when there is one rank', () => {
    const section = new TestSection({ Cub: [] });
    expect(getStep(section, `${HEADER}Ivy,Park,2015-01-01`).step).toBe('preview');
  });

  test('a rank is asked about again if the answered rank is archived', () => {
    const section = new TestSection();
    const rankId = section.getRankId('Pathfinder');
    section.save(setRankArchived(rankId, true));
    const answers = { rankIdByName: new Map([['Eagle', rankId]]) };
    expect(getStep(section, UNKNOWN_RANK_TEXT, answers).step).toBe('rank');
  });

  test.each([
    ['José García López', 'name_split'],
    ['Anna van der Berg', 'preview'],
    ['"García López, José"', 'preview'],
  ])('the full name %s leads to the step "%s"', (fullName, expectedStep) => {
    const text = `Name,DOB,Rank\n${fullName},2015-01-01,Voyager`;
    expect(getStep(new TestSection(), text).step).toBe(expectedStep);
  });
});

describe('duplicates', () => {
  const AMARA_ROW = 'AMARA,Dïallo,2014-06-04,Voyager\n';

  test('an active youth is already there, whatever the case and accents', () => {
    const section = new TestSection();
    section.addYouth();
    expect(getStep(section, HEADER + AMARA_ROW)).toMatchObject({
      added: [],
      duplicates: [{ duplicateOf: 'active_youth' }],
    });
  });

  test('an archived youth is already there', () => {
    const section = new TestSection();
    section.save(setYouthArchived(section.addYouth(), true));
    expect(getStep(section, HEADER + AMARA_ROW).duplicates[0].duplicateOf).toBe('archived_youth');
  });

  test('a row that repeats in the file is added once', () => {
    expect(getStep(new TestSection(), HEADER + AMARA_ROW + AMARA_ROW)).toMatchObject({
      added: [{ rowNumber: 2 }],
      duplicates: [{ rowNumber: 3, duplicateOf: 'earlier_row' }],
    });
  });

  test('a youth whose name was split differently is already there', () => {
    const section = new TestSection();
    section.addYouth({ firstName: 'José', lastName: 'García López' });
    const text = 'Apellidos y nombre,DOB\nGarcía López José,2014-06-04';
    expect(getStep(section, text).duplicates).toHaveLength(1);
  });

  test('confirming one preview twice adds no one the second time', () => {
    const section = new TestSection();
    const command = importYouth(getStep(section, HEADER + AMARA_ROW).added);
    expect([section.save(command).length, section.save(command).length]).toEqual([1, 0]);
  });
});

test('a large import creates the new rank and adds every youth to it', () => {
  const section = new TestSection({});
  const rows = Array.from({ length: 250 }, (_, index) => `Ivy,Park ${index},2015-01-01`);
  const answers = { newRanks: [{ name: 'Cub', requirementTitles: [] }] };
  const { added, newRanks } = getStep(section, HEADER + rows.join('\n'), answers);

  listImportCommands(added, newRanks).forEach((command) => section.save(command));

  const rankNames = section.getView().activeYouth.map(({ currentRank }) => currentRank.name);
  expect(rankNames).toEqual(Array(250).fill('Cub'));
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
      const source = new TestSection(undefined, { type });
      source.addYouth({ ...details, rankId: source.getRankId('Pathfinder') });
      const target = new TestSection(undefined, { type });
      const { text } = createRosterCsv(source.getView(), TODAY);
      target.save(importYouth(getStep(target, text).added));
      expect(listRoster(target)).toEqual(listRoster(source));
    }),
    { seed: 1, numRuns: 200 },
  );
});

describe('patrol spelling', () => {
  function listImportedPatrolNames(section, patrolNames) {
    const rows = patrolNames.map((name, index) => `Ivy,Park ${index},2015-01-01,Voyager,${name}`);
    const text = ['First name,Last name,Birth date,Rank,Patrol', ...rows].join('\n');
    return getStep(section, text).added.map(({ patrolName }) => patrolName);
  }

  test('follows the most common one in the list', () => {
    const patrolNames = listImportedPatrolNames(new TestSection(), ['red', 'Red', '', 'Red']);

    expect(patrolNames).toEqual(['Red', 'Red', '', 'Red']);
  });

  test("follows the section's existing patrol", () => {
    const section = new TestSection();
    const details = { firstName: 'Kai', lastName: 'Ito', birthDate: '2015-01-01' };
    section.save(
      importYouth([{ ...details, patrolName: 'Red', rankId: section.getRankId('Voyager') }]),
    );

    expect(listImportedPatrolNames(section, ['red', 'red'])).toEqual(['Red', 'Red']);
  });
});
