/** A pseudo-random sequence that depends only on its seed (SplitMix32). */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number from 0, inclusive, to 1, exclusive. */
  getFraction(): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  /** Returns an integer from 0 to `limit - 1`. */
  getInteger(limit: number): number {
    return Math.floor(this.getFraction() * limit);
  }

  getBoolean(probability = 0.5): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(items.length)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  /** Returns an id in the format of a uuid. */
  createId = (): string =>
    [8, 4, 4, 4, 12]
      .map((length) => Array.from({ length }, () => this.getInteger(16).toString(16)).join(''))
      .join('-');
}
