import { toIsoDate } from '@/domain/dates';

import type { SampleYouth } from './sample-sections';
import { getCyclicItem, type SectionBuilder, type SeededRank } from './section-builder';

const DAYS_BETWEEN_RECORDS = 11;
const DONE_NOTES = [
  'Did it without any help.',
  null,
  null,
  'Signed off at the weekend camp.',
  null,
  'Showed the rest of the group how.',
  null,
];
const IN_PROGRESS_NOTES = ['Needs one more try', null, 'Halfway there. Finish next meeting.'];

interface HistoryOptions {
  youthId: string;
  youthIndex: number;
  ranks: SeededRank[];
  /** Returns the users who were recording `daysAgo` days ago. */
  listAuthorIds: (daysAgo: number) => string[];
}

/** A youth past the first rank starts one rank lower, so that the history holds a promotion. */
export function getStartingRankIndex(rankIndex: number): number {
  return Math.max(0, rankIndex - 1);
}

/** Adds the records and the promotion that lead to the progress of `youth`, newest first. */
export function addYouthHistory(
  builder: SectionBuilder,
  [, , , , rankIndex, doneCount, daysSinceLastRecord]: SampleYouth,
  { youthId, youthIndex, ranks, listAuthorIds }: HistoryOptions,
): void {
  if (daysSinceLastRecord === null) return;
  const currentRank = getCyclicItem(ranks, rankIndex);
  const startingRank = getCyclicItem(ranks, getStartingRankIndex(rankIndex));

  let entryIndex = 0;
  const createEarlierEntry = () => {
    const daysAgo = daysSinceLastRecord + entryIndex * DAYS_BETWEEN_RECORDS;
    entryIndex += 1;
    return {
      youthId,
      authorId: getCyclicItem(listAuthorIds(daysAgo), youthIndex + entryIndex),
      updatedAt: builder.getPastTime(daysAgo, 5 + youthIndex * 3),
    };
  };
  const addDoneRecords = (requirementIds: string[]) => {
    for (const requirementId of [...requirementIds].reverse()) {
      const note = getCyclicItem(DONE_NOTES, youthIndex + entryIndex);
      builder.addRevision({ ...createEarlierEntry(), requirementId, note });
    }
  };

  const nextRequirementId = currentRank.requirementIds[doneCount];
  if (nextRequirementId && youthIndex % 2 === 0) {
    builder.addRevision({
      ...createEarlierEntry(),
      requirementId: nextRequirementId,
      state: 'in_progress',
      note: getCyclicItem(IN_PROGRESS_NOTES, youthIndex),
    });
  }
  addDoneRecords(currentRank.requirementIds.slice(0, doneCount));
  if (startingRank === currentRank) return;

  const promotion = createEarlierEntry();
  builder.addDocument('rankChanges', {
    ...promotion,
    fromRankId: startingRank.id,
    toRankId: currentRank.id,
    changeType: 'promotion',
    date: toIsoDate(promotion.updatedAt),
    note: '',
    undoneId: null,
  });
  addDoneRecords(startingRank.requirementIds);
}
