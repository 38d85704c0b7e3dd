import { sql } from 'kysely';
import type { Context } from '../context';
import { appliedMigrations } from '../db/migrate';
import type { Db } from '../db/schema';
import { listSequences, listTables, quoted, type StoredTable } from './catalogue';
import { encode, type Entry, type Header } from './format';

async function* rowsOf(trx: Db, { name, columns: types }: StoredTable): AsyncGenerator<Entry> {
  const columns = Object.keys(types);
  const values = sql.join(columns.map((column) => sql`${quoted(column)}::text`));
  const batch = sql.lit(Object.values(types).includes('bytea') ? 10 : 1000);
  await sql`declare dump no scroll cursor for
    select to_json(array[${values}]) as fields from ${quoted(name)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<{ fields: (string | null)[] }>`fetch ${batch} from dump`.execute(
      trx,
    );
    if (rows.length === 0) break;
    yield { table: name, columns, rows: rows.map(({ fields }) => fields) };
  }
  await sql`close dump`.execute(trx);
}

async function* snapshot({ db, clock }: Context): AsyncGenerator<Header | Entry> {
  const trx = await db
    .startTransaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute();
  try {
    await sql`select set_config('datestyle', 'iso', true), set_config('timezone', 'utc', true),
      set_config('extra_float_digits', '3', true)`.execute(trx);
    yield { createdAt: clock.now().toISOString(), migrations: await appliedMigrations(trx) };
    for (const table of await listTables(trx)) {
      if (table.logged && table.name !== 'migrations') yield* rowsOf(trx, table);
    }
    yield* await listSequences(trx);
  } finally {
    await trx.rollback().execute();
  }
}

/** The lines of a backup, all from one moment. */
export const dump = (ctx: Context): AsyncGenerator<string> => encode(snapshot(ctx));
