import { setImmediate as yieldToRequests, setTimeout as rest } from 'node:timers/promises';
import { SECOND } from '@sdt/core';
import type { Context } from '../context';
import type { Feature } from '../feature';
import type { Sweep } from './sweep';

/** A paced sweep rests twice as long as it worked, up to this: a longer batch was waiting for a provider. */
const LONGEST_REST_MS = 20;

/** Runs each sweep on its own timer, so that a slow provider holds up nothing else. */
export function startBackground(ctx: Context, features: Feature[]) {
  let stopped = false;
  let batches = 0;

  async function exhaust(sweep: Sweep): Promise<void> {
    try {
      while (!stopped) {
        const startedAt = performance.now();
        if (!(await sweep.run(ctx))) return;
        batches += 1;
        const tookMs = performance.now() - startedAt;
        await (sweep.paced ? rest(Math.min(2 * tookMs, LONGEST_REST_MS)) : yieldToRequests());
      }
    } catch (err) {
      ctx.log.error({ err, sweep: sweep.name }, 'background work failed');
    }
  }

  const loops = features
    .flatMap((feature) => feature.sweeps ?? [])
    .map((sweep) => {
      let running: Promise<void> | undefined;
      const run = () => (running ??= exhaust(sweep).finally(() => (running = undefined)));
      const timer = setInterval(() => void run(), sweep.everyMs ?? SECOND);
      return { run, timer, idle: () => running };
    });

  return {
    async drain(): Promise<void> {
      for (let seen = -1; seen !== batches;) {
        seen = batches;
        for (const loop of loops) {
          // A pass that is under way may have looked before the caller's change.
          await loop.idle();
          await loop.run();
        }
      }
    },
    async stop(): Promise<void> {
      stopped = true;
      for (const loop of loops) clearInterval(loop.timer);
      for (const loop of loops) await loop.idle();
    },
  };
}
