import { sql } from 'kysely';
import type { Db } from '../db/schema';

export interface StoredTable {
  name: string;
  /** False for counters that a crash would lose too. */
  logged: boolean;
  /** Each column's type, by name. */
  columns: Record<string, string>;
}

/** Every table of the schema, so that a new one is backed up without anyone listing it. */
export async function listTables(db: Db): Promise<StoredTable[]> {
  const { rows } = await sql<StoredTable>`
    select relname as name, relpersistence = 'p' as logged,
      json_object_agg(attname, format_type(atttypid, atttypmod) order by attname) as columns
    from pg_class c join pg_attribute on attrelid = c.oid
    where relnamespace = to_regnamespace(quote_ident(current_schema())) and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by 1, 2 order by 1`.execute(db);
  return rows;
}

export async function listForeignKeys(db: Db) {
  const { rows } = await sql<{ table: string; name: string; definition: string }>`
    select relname as "table", conname as name, pg_get_constraintdef(k.oid) as definition
    from pg_constraint k join pg_class c on c.oid = conrelid
    where contype = 'f' and connamespace = to_regnamespace(quote_ident(current_schema()))
  `.execute(db);
  return rows;
}

export async function listSequences(db: Db) {
  const { rows } = await sql<{ sequence: string; value: string }>`
    select sequencename as sequence, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null order by 1`.execute(db);
  return rows;
}

/** A quoted name, as it is: Kysely's own would pass through the camel-case plugin. */
export const quoted = (name: string) => sql.raw(`"${name.replaceAll('"', '""')}"`);
