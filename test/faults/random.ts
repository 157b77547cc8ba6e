import { hash } from 'node:crypto';

/** A deterministic random sequence: equal seeds give equal values. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** An integer from 0 to `limit`, exclusive. */
  nextInteger(limit: number): number {
    this.drawCount += 1;
    return hash('sha256', `${this.seed}:${this.drawCount}`, 'buffer').readUInt32BE() % limit;
  }

  nextBoolean(percentTrue: number): boolean {
    return this.nextInteger(100) < percentTrue;
  }

  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(items.length)]!;
  }
}
