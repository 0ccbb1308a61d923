import { addDaysToDate, parseIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/documents';
import { getReminderOptions } from '@/domain/reminders/reminder-setting';
import type { SectionView } from '@/domain/section-view';
import type { YouthProgress } from '@/domain/youth-progress';

export function listReadyYouth(view: SectionView): YouthProgress[] {
  return view.activeYouth.filter(({ canPromote }) => canPromote);
}

export function hasAnyRecord(view: SectionView): boolean {
  return view.allYouth.some(({ lastRecordAt }) => lastRecordAt !== null);
}

/** Returns the signed-in user's reminder interval for the section. */
export function getIntervalDays(view: SectionView): number {
  return getReminderOptions(view).intervalDays;
}

/**
 * Returns the youth whose last record is at least the interval's number of calendar days old:
 * favorites first, then the longest without a record. A finished youth has nothing left to record.
 */
export function listOverdueYouth(view: SectionView, today: IsoDate): YouthProgress[] {
  const intervalStart = parseIsoDate(addDaysToDate(today, 1 - getIntervalDays(view))).getTime();
  const getLastRecordAt = (progress: YouthProgress) => progress.lastRecordAt ?? 0;
  const isFavorite = ({ youth }: YouthProgress) => view.favoriteYouthIds.has(youth.id);

  return view.activeYouth
    .filter((progress) => !progress.isFinished && getLastRecordAt(progress) < intervalStart)
    .sort(
      (left, right) =>
        Number(isFavorite(right)) - Number(isFavorite(left)) ||
        getLastRecordAt(left) - getLastRecordAt(right),
    );
}
