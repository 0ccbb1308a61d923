import * as fc from 'fast-check';

import { PROGRESS_STATES } from '@/domain/documents';
import { resolveProgressRecord } from '@/domain/progress-record';
import { resolveCurrentRankId } from '@/domain/rank-history';

const PARAMETERS = { seed: 20270111, numRuns: 500 };
const MAX_ENTRY_COUNT = 12;

const rankId = fc.constantFrom('rank-1', 'rank-2', 'rank-3');

/** Few distinct times and authors, so that ties and undos are common. */
const historyFields = {
  authorId: fc.constantFrom('A', 'B', 'C'),
  updatedAt: fc.nat(5),
  undoneId: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.nat(MAX_ENTRY_COUNT).map(String) },
  ),
};

/** Generates a list of entries and the same entries in another order. */
function generateTwoOrders(fields) {
  return fc
    .array(fc.record({ ...historyFields, ...fields }), { maxLength: MAX_ENTRY_COUNT })
    .map((entries) => entries.map((entry, index) => ({ ...entry, id: String(index) })))
    .chain((entries) =>
      fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
    );
}

test('any arrival order of revisions gives the same record', () => {
  const revisionOrders = generateTwoOrders({
    state: fc.constantFrom(null, ...PROGRESS_STATES),
    date: fc.constantFrom(null, '2027-01-04', '2027-01-11'),
    note: fc.constantFrom(null, '', 'First note', 'Second note'),
    isCoordinatorOverride: fc.boolean(),
  });

  fc.assert(
    fc.property(revisionOrders, ([revisions, shuffledRevisions]) => {
      expect(resolveProgressRecord(shuffledRevisions)).toEqual(resolveProgressRecord(revisions));
    }),
    PARAMETERS,
  );
});

test('any arrival order of rank changes gives the same rank', () => {
  const changeOrders = generateTwoOrders({
    changeType: fc.constantFrom('promotion', 'correction'),
    fromRankId: rankId,
    toRankId: rankId,
  });

  fc.assert(
    fc.property(changeOrders, ([changes, shuffledChanges]) => {
      expect(resolveCurrentRankId('rank-1', shuffledChanges)).toBe(
        resolveCurrentRankId('rank-1', changes),
      );
    }),
    PARAMETERS,
  );
});
