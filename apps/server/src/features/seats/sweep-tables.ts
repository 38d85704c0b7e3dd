import type { Sweep } from '../../background/sweep';
import type { Db } from '../../db/schema';
import { transact } from '../../work';
import { changeTable } from './change';
import type { LockedTable } from './locked-table';

const BATCH = 50;

type DueTables = (
  db: Db,
  now: Date,
) => { limit(count: number): { execute(): Promise<{ id: string }[]> } };

/** Changes each due table in a transaction of its own, so that one that fails holds up no other. */
export const sweepTables = (
  name: string,
  findDue: DueTables,
  change: (locked: LockedTable) => void | Promise<void>,
): Sweep => ({
  name,
  async run(ctx) {
    let progressed = false;
    for (const { id } of await findDue(ctx.db, ctx.clock.now()).limit(BATCH).execute()) {
      try {
        await transact(ctx, (work) => changeTable(work, id, change));
        progressed = true;
      } catch (err) {
        ctx.log.error({ err, sweep: name, tableId: id }, 'timed work on a table failed');
      }
    }
    return progressed;
  },
});
