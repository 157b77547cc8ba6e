import { sum } from '@splitstep/shared/utils/money';

const MAX_PRINTED_PROBLEMS = 5;

class Counter extends Map<string, number> {
  increment(key: string): void {
    this.set(key, (this.get(key) ?? 0) + 1);
  }

  get total(): number {
    return sum([...this.values()]);
  }

  toString(): string {
    const entries = [...this].map(([key, count]) => `${key} ${count}`).sort();
    return `${this.total} (${entries.join(', ')})`;
  }
}

/** Collects a run's statistics and check results. */
export class Report {
  readonly operations = new Counter();
  readonly refusals = new Counter();
  /** Only faults that affected at least one process, connection or call. */
  readonly faults = new Counter();
  private readonly problemsByCheck = new Map<string, string[]>();

  /** A check may be recorded repeatedly, and passes only if `problems` is empty every time. */
  recordCheck(name: string, problems: string[]): void {
    this.problemsByCheck.set(name, [...(this.problemsByCheck.get(name) ?? []), ...problems]);
  }

  get failedCount(): number {
    return [...this.problemsByCheck.values()].filter((problems) => problems.length > 0).length;
  }

  print(): void {
    console.log(`Operations: ${this.operations}`);
    console.log(`Of those, refused: ${this.refusals}`);
    console.log(`Faults: ${this.faults}`);
    console.log(`Duration: ${Math.round(process.uptime())} s\n`);
    for (const [name, problems] of this.problemsByCheck) {
      console.log(problems.length === 0 ? `PASS ${name}` : `FAIL ${name} (${problems.length})`);
      for (const problem of problems.slice(0, MAX_PRINTED_PROBLEMS)) console.log(`     ${problem}`);
    }
    const passedCount = this.problemsByCheck.size - this.failedCount;
    console.log(`\n${passedCount} passed, ${this.failedCount} failed`);
  }
}
