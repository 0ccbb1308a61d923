import Papa from 'papaparse';

import { TestSection, TODAY } from '@/__tests__/support/test-section';
import { correctRank, promoteYouth } from '@/domain/commands/change-rank';
import { setYouthArchived } from '@/domain/commands/edit-roster';
import { recordProgress } from '@/domain/commands/record-progress';
import { paginateGrid } from '@/domain/reports/grid-pagination';
import { createHistoryCsv } from '@/domain/reports/history-csv';
import { createRankGridReport } from '@/domain/reports/rank-grid-report';
import { createFileName } from '@/domain/reports/report-file';
import { createRosterCsv } from '@/domain/reports/roster-csv';
import { createYouthReport } from '@/domain/reports/youth-report';

/** Adds a youth to `section`, with the first requirement done and `revisionFields` applied. */
function addDoneRecord(section, revisionFields = {}) {
  const target = {
    youthId: section.addYouth(),
    requirementId: section.getView().requirements[0].id,
  };
  const [write] = section.prepare(recordProgress(target, { state: 'done', date: '2027-01-04' }));
  const revisionWrite = { ...write, fields: { ...write.fields, ...revisionFields } };
  section.receive(revisionWrite);
  return revisionWrite;
}

function createRecordedSection(revisionFields = {}, section = new TestSection()) {
  addDoneRecord(section, revisionFields);
  return section;
}

const getYouthId = (section) => section.getView().youth[0].id;
const getYouthHtml = (section) =>
  createYouthReport(section.getView(), getYouthId(section), TODAY).html;
const getGridHtml = (section) =>
  createRankGridReport(section.getView(), section.getView().ranks[0].id, TODAY).html;

async function readHistory(section, reportProgress = async () => {}) {
  const { text } = await createHistoryCsv(section.getView(), TODAY, reportProgress);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

describe('printed reports', () => {
  test('the youth report shows progress with its dates', () => {
    expect(getYouthHtml(createRecordedSection())).toMatch(/1 of 3 done.*Done · Jan 4, 2027/s);
  });

  test('the youth report gives the date of a promotion', () => {
    const section = createRecordedSection({}, new TestSection({ Bronze: ['Swim'], Silver: [] }));
    section.save(promoteYouth(getYouthId(section), section.getRankId('Bronze')));
    expect(getYouthHtml(section)).toContain('Passed Jan 11, 2027');
  });

  test('markup in a note stays text', () => {
    expect(getYouthHtml(createRecordedSection({ note: '<b>bold' }))).toContain('&#60;b&#62;bold');
  });

  test.each([
    ['youth report', getYouthHtml],
    ['grid', getGridHtml],
  ])('markup in names stays text in the %s', (_, getHtml) => {
    const section = new TestSection({ '<img>': ['<img>'] }, { name: '<img>' });
    expect(getHtml(createRecordedSection({}, section))).not.toContain('<img');
  });

  test('the grid holds no birth date or note', () => {
    expect(getGridHtml(createRecordedSection({ note: 'Private' }))).not.toMatch(/Private|2014/);
  });

  test('the grid lists only youth who are working on the rank', () => {
    const section = createRecordedSection();
    section.addYouth({ firstName: 'Mei', rankId: section.getRankId('Pathfinder') });
    expect(getGridHtml(section).match(/\w+ Diallo/g)).toEqual(['Amara Diallo']);
  });

  test.each([1, 10, 11, 31, 40])(
    'each cell of a grid with %i columns is on one page',
    (columnCount) => {
      const columns = Array.from({ length: columnCount }, (_, index) => ({ title: `T${index}` }));
      const rows = Array.from({ length: 45 }, (_, index) => ({ name: `N${index}` }));
      const listCells = (page) =>
        page.rows.flatMap(({ name }) => page.columns.map(({ title }) => name + title));
      expect(paginateGrid(columns, rows).flatMap(listCells).sort()).toEqual(
        listCells({ columns, rows }).sort(),
      );
    },
  );

  test('a file name holds no path characters', () => {
    expect(createFileName('../Zoé #1/李', 'grid.pdf')).toBe('Zoé-1-李-grid.pdf');
  });
});

describe('CSV exports', () => {
  test.each(['=1+1', '+1', '-1', '@A1', '=1\n+1'])('the note %j stays text', async (note) => {
    expect((await readHistory(createRecordedSection({ note })))[0].Note).toBe(`'${note}`);
  });

  test('the history holds records and rank changes in order', async () => {
    const section = createRecordedSection();
    section.save(correctRank(getYouthId(section), section.getRankId('Voyager')));
    expect(await readHistory(section)).toMatchObject([
      { Rank: 'Newcomer', Change: 'Done', Date: '2027-01-04', 'Recorded by': 'Member C' },
      { Rank: 'Voyager', Change: 'Moved from Newcomer', Date: TODAY },
    ]);
  });

  test('the history includes archived youth', async () => {
    const section = createRecordedSection();
    section.save(setYouthArchived(getYouthId(section), true));
    expect(await readHistory(section)).toMatchObject([{ 'First name': 'Amara', Archived: 'Yes' }]);
  });

  test('the history omits a refused record', async () => {
    expect(await readHistory(createRecordedSection({ outboxState: 'failed' }))).toEqual([]);
  });

  test('a long history reports progress after each chunk', async () => {
    const section = new TestSection();
    for (let youthIndex = 0; youthIndex < 4; youthIndex++) {
      const write = addDoneRecord(section);
      section.receive(
        Array.from({ length: 249 }, (_, index) => ({ ...write, id: `${write.id}-${index}` })),
      );
    }
    const reportProgress = jest.fn();
    expect(await readHistory(section, reportProgress)).toHaveLength(1000);
    expect(reportProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('a leader cannot export the roster', () => {
    const view = new TestSection().getView('A');
    expect(() => createRosterCsv(view, TODAY)).toThrow('not_coordinator');
  });

  test('a leader cannot export the history', async () => {
    const view = new TestSection().getView('A');
    await expect(createHistoryCsv(view, TODAY, jest.fn())).rejects.toThrow('not_coordinator');
  });
});
