import * as fc from 'fast-check';

import { TestSection } from '@/__tests__/support/test-section';
import { formatCatalogText, listRankDrafts } from '@/domain/catalog-text/format-catalog';
import { importCatalog } from '@/domain/catalog-text/import-catalog';
import { parseCatalogText } from '@/domain/catalog-text/parse-catalog';
import { STARTER_CATALOGS } from '@/domain/starter-catalogs';

const RANKS = [
  { name: 'Bronze', requirementTitles: ['Tie a knot', 'Swim'] },
  { name: 'Silver', requirementTitles: ['Cook'] },
];

describe('parsing', () => {
  test.each([
    ['dashes', 'Bronze\n- Tie a knot\n-Swim\nSilver\n- Cook'],
    ['mixed bullets', 'Bronze\r\n•Tie a knot\r\n* Swim\r\n\r\nSilver\r\n\uf0b7\tCook'],
    ['check boxes', 'Bronze\n- [ ] Tie a knot\n[x] Swim\nSilver\n☐ Cook'],
    ['numbers', 'Bronze:\n1. Tie a knot\n2) Swim\nSilver:\n(a) Cook'],
    ['indentation', 'Bronze\n\tTie a knot\n\tSwim\nSilver\n  Cook'],
    ['blank lines', '\nBronze\nTie a knot\nSwim\n\n\nSilver\nCook\n'],
    ['double spacing', 'Bronze\n\n- Tie a knot\n\n- Swim\n\nSilver\n\n- Cook'],
    ['colons', 'Bronze:\nTie a knot\nSwim\nSilver:\nCook'],
    ['headings under a title', '# Our awards\n## Bronze\nTie a knot\nSwim\n## Silver\nCook'],
    ['bold headings', '**Bronze**\n* Tie a knot\n* Swim\n*Silver*\n* Cook'],
    ['underlined headings', 'Bronze\n======\n- Tie a knot\n- Swim\nSilver\n------\n- Cook'],
    ['an outline', '1. Bronze\n1.1 Tie a knot\n1.2 Swim\n2. Silver\n2.1 Cook'],
    ['nested bullets', '- Bronze\n  - Tie a knot\n  - Swim\n- Silver\n  - Cook'],
    ['a wrapped line', 'Bronze\n- Tie\n  a knot\n- Swim\nSilver\n- Cook'],
  ])('reads %s', (_, text) => {
    expect(parseCatalogText(text)).toEqual({ status: 'parsed', ranks: RANKS });
  });

  test('keeps a number that is part of a title', () => {
    const { ranks } = parseCatalogText('1st Class\n- 2.5 km hike\n  10 knots');
    expect(ranks).toEqual([{ name: '1st Class', requirementTitles: ['2.5 km hike', '10 knots'] }]);
  });

  test.each([
    ['a long requirement', `Bronze\n\n- ${'a'.repeat(121)}`, 3],
    ['a long rank name', `${'A'.repeat(61)}\n- Swim`, 1],
    ['a requirement with no rank', '- Swim\nBronze\n- Cook', 1],
    ['a line that may continue the one above', 'Bronze\n- Tie\na knot\n- Swim', 3],
    ['a line that may be an empty rank', 'Bronze\n- Swim\nCook', 3],
  ])('reports %s with its line number', (_, text, lineNumber) => {
    expect(parseCatalogText(text)).toMatchObject({ status: 'invalid', problems: [{ lineNumber }] });
  });

  test.each([
    ['blank text', ' \n'],
    ['1,001 lines', `Bronze${'\n- Swim'.repeat(1000)}`],
  ])('refuses %s', (_, text) => {
    expect(parseCatalogText(text).status).toBe('refused');
  });
});

describe('formatting', () => {
  test('lists requirements under each rank', () => {
    expect(formatCatalogText(RANKS)).toBe('Bronze\n- Tie a knot\n- Swim\n\nSilver\n- Cook');
  });

  test('any catalog parses back unchanged', () => {
    const text = fc
      .string({ unit: fc.constantFrom(...'-*#•1.a):[]x_=\\É李o', ' ', '. ', '**'), maxLength: 7 })
      .map((value) => value.replace(/\s+/g, ' ').trim())
      .filter(Boolean);
    const rank = fc.record({ name: text, requirementTitles: fc.array(text, { maxLength: 3 }) });
    fc.assert(
      fc.property(fc.array(rank, { minLength: 1, maxLength: 4 }), (ranks) => {
        expect(parseCatalogText(formatCatalogText(ranks))).toEqual({ status: 'parsed', ranks });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('importing', () => {
  test.each(Object.entries(STARTER_CATALOGS))('the %s starter is stored whole', (_, ranks) => {
    const section = new TestSection({});
    section.save(importCatalog(ranks));
    expect(listRankDrafts(section.getView().catalog)).toEqual(ranks);
  });

  test('adds only what the catalog lacks', () => {
    const section = new TestSection({ BRONZE: ['swim'] });
    section.save(importCatalog([...RANKS, ...RANKS]));
    expect(listRankDrafts(section.getView().catalog)).toEqual([
      { name: 'BRONZE', requirementTitles: ['swim', 'Tie a knot'] },
      RANKS[1],
    ]);
  });

  test('is for the coordinator only', () => {
    const view = new TestSection().getView('A');
    expect(() => importCatalog(RANKS)({ view })).toThrow('not_coordinator');
  });
});
