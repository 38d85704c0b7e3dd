import { sql, type CompiledQuery, type Expression } from 'kysely';
import type { Db } from './schema';

/** For SQL that serves both a `statement` and a query that is built on the spot. */
export type Value<T> = T | Expression<T>;
export type Slots<Values> = { [Name in keyof Values]-?: Expression<NonNullable<Values[Name]>> };

type Write<Values, Row> = (slots: Slots<Values>, db: Db) => { compile(db: Db): CompiledQuery<Row> };

class Slot {
  constructor(readonly name: string) {}
}

/**
 * A query that is built once and then only given values. On a busy route, building the SQL anew
 * costs more than running it. A value that is left out is null.
 */
export function statement<Values extends object, Row>(write: Write<Values, Row>) {
  let query: CompiledQuery<Row> | undefined;
  return async (db: Db, values: Values): Promise<Row[]> => {
    query ??= compile(write, db);
    const parameters = query.parameters.map((given) =>
      given instanceof Slot ? (values[given.name as keyof Values] ?? null) : given,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** A slot is sent once, however often the SQL uses it. */
function compile<Values, Row>(write: Write<Values, Row>, db: Db): CompiledQuery<Row> {
  const made: Record<string, Slot> = {};
  const slots = new Proxy(
    {},
    { get: (_, name: string) => sql.val((made[name] ??= new Slot(name))) },
  );
  const query = write(slots as Slots<Values>, db).compile(db);
  const parameters = [...new Set(query.parameters)];
  const renumber = (_: string, place: string) =>
    `$${parameters.indexOf(query.parameters[Number(place) - 1]) + 1}`;
  return { ...query, sql: query.sql.replace(/\$(\d+)/g, renumber), parameters };
}
