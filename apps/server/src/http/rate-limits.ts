import { after, MINUTE } from '@sdt/core';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Feature } from '../feature';
import type { Foundation } from '../foundation';
import { Refusal } from '../refusal';

export interface Allowance {
  name: string;
  max: number;
  perMs: number;
}

export const READS: Allowance = { name: 'reads', max: 1200, perMs: MINUTE };
export const WRITES: Allowance = { name: 'writes', max: 300, perMs: MINUTE };

interface Window {
  hits: number;
  resetsAt: Date;
}

function refuseIfSpent({ hits, resetsAt }: Window, allowance: Allowance, now: Date): void {
  if (hits <= allowance.max) return;
  throw new Refusal('rate_limited', { retryAfterMs: resetsAt.getTime() - now.getTime() });
}

/** Counts one use in the database, so that the limit holds across replicas. */
export async function spend(
  { db, clock, settings }: Pick<Foundation, 'db' | 'clock' | 'settings'>,
  allowance: Allowance,
  who: string,
): Promise<void> {
  if (!settings.rateLimits) return;
  const now = clock.now();
  const lapsed = sql`rate_limits.resets_at <= ${now}`;
  const window = await db
    .insertInto('rateLimits')
    .values({ key: `${allowance.name}:${who}`, hits: 1, resetsAt: after(now, allowance.perMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        hits: sql`case when ${lapsed} then 1 else rate_limits.hits + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['hits', 'resetsAt'])
    .executeTakeFirstOrThrow();
  refuseIfSpent(window, allowance, now);
}

/** Counts uses in this process alone, which costs a read nothing. */
export function localLimiter({ clock, settings }: Foundation, allowance: Allowance) {
  const windows = new LRUCache<string, Window>({ max: 50_000 });
  return (who: string): void => {
    if (!settings.rateLimits) return;
    const now = clock.now();
    let window = windows.get(who);
    if (!window || window.resetsAt <= now) {
      window = { hits: 0, resetsAt: after(now, allowance.perMs) };
      windows.set(who, window);
    }
    window.hits += 1;
    refuseIfSpent(window, allowance, now);
  };
}

export const rateLimiting: Feature = {
  sweeps: [
    {
      name: 'forget-rate-limits',
      everyMs: MINUTE,
      async run({ db, clock }) {
        await db.deleteFrom('rateLimits').where('resetsAt', '<=', clock.now()).execute();
        return false;
      },
    },
  ],
};
