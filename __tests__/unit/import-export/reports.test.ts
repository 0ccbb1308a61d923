import Papa from 'papaparse';

import { correctRank, promoteYouth } from '@/domain/commands/change-rank';
import { setYouthArchived } from '@/domain/commands/edit-roster';
import { paginateGrid } from '@/domain/reports/grid-pagination';
import { createHistoryCsv } from '@/domain/reports/history-csv';
import { createRankGridReport } from '@/domain/reports/rank-grid-report';
import { createFileName } from '@/domain/reports/report-file';
import { createRosterCsv } from '@/domain/reports/roster-csv';
import { createYouthReport } from '@/domain/reports/youth-report';

import { createSectionFixture, TODAY } from './section-fixture';

function createRecordedSection(revisionFields = {}, options = {}) {
  const section = createSectionFixture(options);
  const [youthId] = section.addYouthToRank([{}]);
  const { id: requirementId, rankId } = section.getView().requirements[0];
  section.addRevision(youthId, requirementId, revisionFields);
  return { ...section, youthId, rankId, requirementId };
}

const getYouthHtml = ({ getView, youthId }) => createYouthReport(getView(), youthId, TODAY).html;
const getGridHtml = ({ getView, rankId }) => createRankGridReport(getView(), rankId, TODAY).html;

async function readHistory(section, reportProgress = async () => {}) {
  const { text } = await createHistoryCsv(section.getView(), TODAY, reportProgress);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

describe('printed reports', () => {
  test('the youth report shows progress with its dates', () => {
    expect(getYouthHtml(createRecordedSection())).toMatch(/1 of 8 done.*Done · Jan 4, 2027/s);
  });

  test('the youth report gives the date of a promotion', () => {
    const ranks = [
      { name: 'Bronze', requirementTitles: ['Swim'] },
      { name: 'Silver', requirementTitles: [] },
    ];
    const section = createRecordedSection({}, { ranks });
    section.runCommand(promoteYouth(section.youthId, section.rankId));
    expect(getYouthHtml(section)).toContain('Passed Jan 11, 2027');
  });

  test('markup in a note stays text', () => {
    expect(getYouthHtml(createRecordedSection({ note: '<b>bold' }))).toContain('&#60;b&#62;bold');
  });

  test.each([
    ['youth report', getYouthHtml],
    ['grid', getGridHtml],
  ])('markup in names stays text in the %s', (_, getHtml) => {
    const options = { name: '<img>', ranks: [{ name: '<img>', requirementTitles: ['<img>'] }] };
    expect(getHtml(createRecordedSection({}, options))).not.toContain('<img');
  });

  test('the grid holds no birth date or note', () => {
    expect(getGridHtml(createRecordedSection({ note: 'Private' }))).not.toMatch(/Private|2014/);
  });

  test('the grid lists only youth who are working on the rank', () => {
    const section = createRecordedSection();
    section.addYouthToRank([{ firstName: 'Mei' }], 1);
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
    section.runCommand(
      correctRank(section.youthId, section.getView().catalog.activeRanks[2].id, ''),
    );
    expect(await readHistory(section)).toMatchObject([
      { Rank: 'Newcomer', Change: 'Done', Date: '2027-01-04', 'Recorded by': 'Sam' },
      { Rank: 'Voyager', Change: 'Moved from Newcomer', Date: TODAY },
    ]);
  });

  test('the history includes archived youth', async () => {
    const section = createRecordedSection();
    section.runCommand(setYouthArchived(section.youthId, true));
    expect(await readHistory(section)).toMatchObject([{ 'First name': 'Amara', Archived: 'Yes' }]);
  });

  test('the history omits a refused record', async () => {
    expect(await readHistory(createRecordedSection({ outboxState: 'failed' }))).toEqual([]);
  });

  test('a long history reports progress after each chunk', async () => {
    const section = createSectionFixture();
    const requirementId = section.getView().requirements[0].id;
    for (const youthId of section.addYouthToRank([{}, {}, {}, {}])) {
      for (let index = 0; index < 250; index++) section.addRevision(youthId, requirementId);
    }
    const reportProgress = jest.fn();
    expect(await readHistory(section, reportProgress)).toHaveLength(1000);
    expect(reportProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('a leader cannot export the roster', () => {
    const view = createSectionFixture({ role: 'leader' }).getView();
    expect(() => createRosterCsv(view, TODAY)).toThrow('not_coordinator');
  });

  test('a leader cannot export the history', async () => {
    await expect(readHistory(createSectionFixture({ role: 'leader' }))).rejects.toThrow(
      'not_coordinator',
    );
  });
});
