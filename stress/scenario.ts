export interface Run {
  seed: number;
  /** Picks the size for this run. */
  size(sizes: { quick: number; long: number }): number;
  /** False once `--minutes` are up. A long run then ends early, and says how far it came. */
  hasTime(doneSoFar: number): boolean;
  /** Undone, last first, when the scenario ends in any way. */
  defer(undo: () => unknown): void;
}

/** Throws if a promise is broken, and otherwise says what it saw. */
export type Scenario = (run: Run) => Promise<string>;

export const figure = (count: number): string => Math.round(count).toLocaleString('en');

/** Counts by name. */
export class Tally extends Map<string, number> {
  add(name: string): void {
    this.set(name, (this.get(name) ?? 0) + 1);
  }

  get total(): number {
    return [...this.values()].reduce((sum, count) => sum + count, 0);
  }

  override toString(): string {
    const largestFirst = [...this].sort(([, a], [, b]) => b - a);
    return largestFirst.map(([name, count]) => `${name} ${figure(count)}`).join(', ');
  }
}
