import type { Clock } from '@sdt/server';

/** Runs at the speed of real time, from wherever a test last put it. */
export class TestClock implements Clock {
  private offset = 0;
  private frozenAt: number | null = null;

  now(): Date {
    return new Date(this.frozenAt ?? Date.now() + this.offset);
  }

  set(instant: Date | string | number): void {
    this.frozenAt = null;
    this.offset = new Date(instant).getTime() - Date.now();
  }

  /** Stops at an instant, for tests of exact limits. */
  freeze(instant: Date | string | number): void {
    this.frozenAt = new Date(instant).getTime();
  }
}
