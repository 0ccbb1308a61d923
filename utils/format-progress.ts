import { getAge } from '@/domain/dates';
import type { IsoDate } from '@/domain/documents';
import { formatCount } from '@/domain/text';
import type { YouthProgress } from '@/domain/youth-progress';

/** Returns "60%", or "—" for a rank with no requirements. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}

/** Returns "12 yrs". */
export function formatAge(birthDate: IsoDate, today: IsoDate): string {
  return `${getAge(birthDate, today)} yrs`;
}

/** Returns what remains before the next rank, such as "2 requirements to go before Voyager". */
export function formatRemainingWork(progress: YouthProgress): string {
  const { currentRankProgress, nextRank } = progress;
  const remainingCount = currentRankProgress.requirementCount - currentRankProgress.doneCount;
  if (remainingCount === 0)
    return nextRank ? `Ready for ${nextRank.name}` : 'This is the last rank';
  const remainingText = `${formatCount(remainingCount, 'requirement')} to go`;
  return nextRank
    ? `${remainingText} before ${nextRank.name}`
    : `${remainingText} in the last rank`;
}
