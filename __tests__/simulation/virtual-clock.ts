import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { DAY_MS } from '@/domain/dates';

const START_TIME = Date.UTC(2027, 6, 1, 12);
const MAX_DURATION_MS = 7 * DAY_MS;

interface VirtualTimer {
  dueAt: number;
  callback: () => void;
}

export function sleep(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Runs timers one at a time in order of due time, without waiting for real time to pass. */
export class VirtualClock {
  now = START_TIME;

  private readonly timers = new Set<VirtualTimer>();

  /** Replaces the global `setTimeout` and `clearTimeout` until `main` has settled. */
  async run<Result>(main: () => Promise<Result>): Promise<Result> {
    const realTimers = { setTimeout, clearTimeout };
    Object.assign(globalThis, {
      setTimeout: (callback: () => void, delayMs = 0) => {
        const timer = { dueAt: this.now + delayMs, callback };
        this.timers.add(timer);
        return timer;
      },
      clearTimeout: (timer: VirtualTimer) => this.timers.delete(timer),
    });
    try {
      let isSettled = false;
      const result = main();
      const markSettled = () => (isSettled = true);
      result.then(markSettled, markSettled);
      await flushMicrotasks();
      while (!isSettled) {
        this.runNextTimer();
        await flushMicrotasks();
      }
      return await result;
    } finally {
      Object.assign(globalThis, realTimers);
    }
  }

  private runNextTimer(): void {
    let nextTimer: VirtualTimer | undefined;
    for (const timer of this.timers) {
      if (!nextTimer || timer.dueAt < nextTimer.dueAt) nextTimer = timer;
    }
    if (!nextTimer || nextTimer.dueAt > START_TIME + MAX_DURATION_MS) {
      throw new Error(`main has not settled within ${MAX_DURATION_MS} ms of virtual time`);
    }
    this.timers.delete(nextTimer);
    this.now = nextTimer.dueAt;
    nextTimer.callback();
  }
}
