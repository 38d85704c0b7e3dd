import { performance } from 'node:perf_hooks';
import type { Clock } from '@sdt/server';

/** Not `Date.now`, which the app's tests replace with a test clock. */
const realNow = () => Math.floor(performance.timeOrigin + performance.now());

/** Every test process starts on this Tuesday morning, so that none depends on when it is run. */
const DEFAULT_OFFSET = Date.parse('2026-06-02T10:00:00Z') - realNow();

/** Runs at the speed of real time, from wherever a test last put it. */
export class TestClock implements Clock {
  private frozenAt: number | null = null;

  /** Clocks with one `offset` from real time agree, in any process. */
  constructor(public offset = DEFAULT_OFFSET) {}

  now(): Date {
    return new Date(this.frozenAt ?? realNow() + this.offset);
  }

  set(instant: Date | string | number): void {
    this.frozenAt = null;
    this.offset = new Date(instant).getTime() - realNow();
  }

  /** Stops at an instant, for tests of exact limits. */
  freeze(instant: Date | string | number): void {
    this.frozenAt = new Date(instant).getTime();
  }
}

/** The time on a test server whose clock nobody has moved. */
export const testNow = (): number => realNow() + DEFAULT_OFFSET;
