/** A timeout that runs at most once at a time. */
export class Timer {
  private handle: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly onExpired: () => void) {}

  /** Has no effect if the timer is already running. */
  start(delayMs: number): void {
    this.handle ??= setTimeout(() => {
      this.handle = null;
      this.onExpired();
    }, delayMs);
  }

  cancel(): void {
    if (this.handle !== null) clearTimeout(this.handle);
    this.handle = null;
  }
}
