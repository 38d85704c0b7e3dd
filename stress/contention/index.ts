import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE } from '@sdt/core';
import type pg from 'pg';
import { figure, Tally, type Run, type Scenario } from '../scenario';
import { dice } from '../support/dice';
import { connectTo, ownPostgres, ownServer, ownStorage } from '../support/rig';
import { gatherCrowd } from './crowd';
import { findBreaches, findLeftovers } from './invariants';
import { operations, type Turn } from './operations';
import { readScene } from './scene';

const CALLERS = 18;
const LOOK_EVERY_MS = 100;
const NO_TABLE = { id: '00000000-0000-4000-8000-000000000000', hostId: '', guests: [] };

const deck = Object.entries(operations).flatMap(([name, [weight, perform]]) =>
  Array.from({ length: weight }, () => ({ name, perform })),
);

/** Three servers on one PostgreSQL, and a crowd that acts on all three at once. */
async function stage(run: Run, env?: Record<string, string>) {
  const settings = { synchronous_commit: 'off', deadlock_timeout: '200ms', jit: 'off' };
  const storage = await ownStorage(run, (await ownPostgres(run, { settings })).url);
  const start = () => ownServer(run, storage, { env });
  const servers = await Promise.all([start(), start(), start()]);
  const crowd = await gatherCrowd(servers);
  const db = await connectTo(storage);

  const { pick, below } = dice(run.seed);
  const tally = { sent: 0, snapshots: 0, done: new Tally(), failed: new Tally() };
  let scene = await readScene(db);

  function nextTurn(): Turn {
    const server = below(servers.length);
    const as = (id = '') => crowd.clients.get(id)?.[server];
    const ids = [...crowd.clients.keys()];
    const [someone = ''] = ids.splice(below(ids.length), 1);
    return {
      ...{ pick, below, scene, as, someone, venues: crowd.venues },
      other: pick(ids) ?? '',
      table: pick(scene.tables) ?? NO_TABLE,
      staff: crowd.staff[server] as Turn['staff'],
      deleteAndReplace: (id) => crowd.deleteAndReplace(id, as(id) ?? assert.fail()),
    };
  }

  /** Stops after `total` operations, or at the first breach that `matters`, which it returns. */
  async function contend(total: number, matters: (name: string) => boolean) {
    let stopped = false;
    run.defer(() => (stopped = true));
    async function call(): Promise<void> {
      while (!stopped && tally.sent < total && run.hasTime(tally.sent)) {
        const { name, perform } = pick(deck) ?? assert.fail();
        const sending = perform(nextTurn());
        if (!sending) continue;
        tally.sent += 1;
        const result = await sending;
        if (result.isOk()) tally.done.add(name);
        else if ((result.error.status ?? 500) >= 500)
          tally.failed.add(`${name}: ${result.error.code}`);
      }
    }
    const calls = Promise.all(Array.from({ length: CALLERS }, call)).finally(
      () => (stopped = true),
    );
    calls.catch(() => undefined);

    for (let last = false; !last; await pause(LOOK_EVERY_MS)) {
      last = stopped;
      tally.snapshots += 1;
      const breach = (await findBreaches(db)).find(({ name }) => matters(name));
      if (breach) return ((stopped = true), breach);
      scene = await readScene(db);
    }
    await calls;
    return undefined;
  }

  return { servers, db, tally, contend };
}

/** A connection reports its statistics as it closes, so this waits for the last to go. */
async function countDeadlocks(db: pg.Client): Promise<number> {
  const others = `select from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;
  while ((await db.query(others)).rowCount) await pause(LOOK_EVERY_MS);
  const { rows } = await db.query<{ total: number }>(
    'select sum(deadlocks)::int as total from pg_stat_database',
  );
  return rows[0]?.total ?? Number.NaN;
}

export const contention: Scenario = async (run) => {
  const { servers, db, tally, contend } = await stage(run);
  const breach = await contend(run.size({ quick: 1000, long: 250_000 }), () => true);
  assert.equal(breach, undefined, `After ${tally.sent} operations: ${JSON.stringify(breach)}`);
  // Long enough for deletions to be finished, and too short for any table to start.
  await servers[0].travelTo(servers[0].now().getTime() + 15 * MINUTE);
  for (const server of servers) await server.close();

  assert.deepEqual(
    {
      breaches: await findBreaches(db),
      leftovers: await findLeftovers(db),
      deadlocks: await countDeadlocks(db),
      serverErrors: String(tally.failed),
    },
    { breaches: [], leftovers: [], deadlocks: 0, serverErrors: '' },
  );
  return `${figure(tally.sent)} operations, ${figure(tally.snapshots)} snapshots checked, no breach, deadlock or 5xx; ${figure(tally.done.total)} were not refused: ${tally.done}`;
};

/** The same crowd, without row locks or constraints. If this holds too, the test proves nothing. */
export const control: Scenario = async (run) => {
  const { db, tally, contend } = await stage(run, {
    NODE_OPTIONS: `--import tsx --import ${new URL('without-locks.ts', import.meta.url).href}`,
    LOG_LEVEL: 'silent',
  });
  await db.query('alter table tables drop constraint never_oversold');
  await db.query('alter table seats drop constraint never_overlapping');
  const breach = await contend(20_000, (name) => name === 'oversold');
  assert.ok(breach, 'No table was oversold, so these operations do not contend enough.');
  return `without locks and constraints, a table was oversold within ${figure(tally.sent)} operations`;
};
