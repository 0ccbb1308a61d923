import { toIsoDate } from '@/domain/dates';
import type { IsoDate, ProgressRevision } from '@/domain/documents';
import { getRecordedAt } from '@/domain/history';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';
import type { ProgressRecord } from '@/domain/progress-record';
import { getAuthorName, type SectionView } from '@/domain/section-view';

import { formatRelativeDate, formatShortDate } from './format-date';
import { joinDetails } from './format-name';

/** Returns "Done · Dec 14 · Sam", "In progress · Today" or "Not started". */
export function formatRecordStatus(
  view: SectionView,
  { state, date, completedByUserId }: ProgressRecord,
  today: IsoDate,
): string {
  return joinDetails([
    PROGRESS_STATE_LABELS[state],
    state !== 'not_started' && date && formatRelativeDate(date, today),
    completedByUserId && getAuthorName(view, completedByUserId),
  ]);
}

/** Returns the main change in `revision`. Its date is named if it was not the day of the save. */
export function describeRevision(revision: ProgressRevision, today: IsoDate): string {
  const { state, date, note } = revision;
  if (state) {
    const isBackdated = date !== null && date !== toIsoDate(getRecordedAt(revision));
    const action = `Marked ${PROGRESS_STATE_LABELS[state].toLowerCase()}`;
    return isBackdated ? `${action} for ${formatShortDate(date, today)}` : action;
  }
  if (date) return `Changed the date to ${formatShortDate(date, today)}`;
  return note ? 'Wrote a note' : 'Removed the note';
}
