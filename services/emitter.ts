export type Unsubscribe = () => void;

export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}

/** Checks `isMet` now and after each event. Resolves false if it is not met within `timeoutMs`. */
export function waitUntil<Event>(
  emitter: Emitter<Event>,
  isMet: () => boolean,
  timeoutMs: number,
): Promise<boolean> {
  if (isMet()) return Promise.resolve(true);
  return new Promise((resolve) => {
    const finish = (result: boolean) => {
      clearTimeout(timeout);
      unsubscribe();
      resolve(result);
    };
    const timeout = setTimeout(() => finish(false), timeoutMs);
    const unsubscribe = emitter.subscribe(() => {
      if (isMet()) finish(true);
    });
  });
}
