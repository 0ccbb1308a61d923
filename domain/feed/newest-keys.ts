import type { EpochMs } from '@/domain/documents';
import { compareCodeUnits } from '@/domain/text';

/** Selects the `limit` newest of any number of keys, and holds at most twice that many. */
export class NewestKeys {
  /** No key older than this can be among the newest. */
  minTime = -Infinity;
  private timeByKey = new Map<string, EpochMs>();

  constructor(private readonly limit: number) {}

  /** A key that is added several times has the latest of its times. */
  add(key: string, time: EpochMs): void {
    if (time < this.minTime) return;
    this.timeByKey.set(key, Math.max(time, this.timeByKey.get(key) ?? time));
    if (this.timeByKey.size < 2 * this.limit) return;

    const newestEntries = this.listEntries();
    this.timeByKey = new Map(newestEntries);
    this.minTime = newestEntries.at(-1)?.[1] ?? this.minTime;
  }

  /** Returns the keys and their times, newest first. Equal times are ordered by key. */
  listEntries(): [key: string, time: EpochMs][] {
    return [...this.timeByKey]
      .sort((left, right) => right[1] - left[1] || compareCodeUnits(left[0], right[0]))
      .slice(0, this.limit);
  }
}
