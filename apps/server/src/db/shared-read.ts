import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import { oncePer } from '../once-per';
import type { Db } from './schema';
import { statement, type Slots } from './statement';

/** Larger batches save little more, and would keep the pool's other connections idle. */
const MAX_BATCH = 16;

/** PostgreSQL's class of errors that a value causes: an overflow, a bad date, a NUL. */
const isDataException = (error: unknown) => (error as { code?: string }).code?.startsWith('22');

/** The SQL type of each value. */
export type SqlTypes<Values> = Record<keyof Values & string, string>;

/**
 * A read of one row, for the busiest routes. Requests that arrive together share one statement,
 * which starts after they all came and so is never stale. With no row, every column is null.
 */
export function sharedRead<Values, Row>(
  types: SqlTypes<Values>,
  write: (slots: Slots<Values>) => RawBuilder<unknown>,
) {
  const names = Object.keys(types) as (keyof Values & string)[];
  const columns = sql.raw(names.map((name) => `"${name}" ${types[name]}`).join());
  const slots = Object.fromEntries(names.map((name) => [name, sql.raw(`asked."${name}"`)]));
  // The limit also keeps the planner from turning the lookups into a scan.
  const readAll = statement<{ batch: string }, Row>(
    ({ batch }) => sql`
      select answer.*
      from rows from (json_to_recordset(${batch}::text::json) as (${columns})) with ordinality asked
      left join lateral (${write(slots as unknown as Slots<Values>)} limit 1) answer on true
      order by asked.ordinality`,
  );

  /** One request's bad value must not fail the others, so a batch with one is taken apart. */
  async function readBatch(db: Db, batch: readonly Values[]): Promise<(Row | Error)[]> {
    try {
      return await readAll(db, { batch: JSON.stringify(batch, names) });
    } catch (error) {
      if (!isDataException(error)) throw error;
      if (batch.length === 1) return [error as Error];
      return (await Promise.all(batch.map((values) => readBatch(db, [values])))).flat();
    }
  }

  const loaderOf = oncePer(
    (db: Db) =>
      new DataLoader<Values, Row>((batch) => readBatch(db, batch), {
        cache: false,
        maxBatchSize: MAX_BATCH,
        batchScheduleFn: setImmediate,
      }),
  );
  return (db: Db, values: Values): Promise<Row> => loaderOf(db).load(values);
}
