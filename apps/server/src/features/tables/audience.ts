import { SEATED } from '@sdt/core';
import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/schema';
import { literals } from '../../db/sql';
import { blockBetween } from '../people/block-sql';

interface TableOrColumns {
  id: string | Expression<string>;
  womenOnly: boolean | Expression<boolean>;
}

/** Member `m` could ask for a seat at this table, and has had nothing to do with it yet. */
export const mayBeToldOf = (table: TableOrColumns, now: Date) => sql<boolean>`(
  m.deleted_at is null and m.suspended_at is null
  and (not ${table.womenOnly} or m.women_only_from <= ${now})
  and not exists (
    select from seats s
    where s.table_id = ${table.id}
      and (s.member_id = m.id
        or (s.status in ${literals(SEATED)} and ${blockBetween(sql.ref('m.id'), sql.ref('s.memberId'))}))
    offset 0))`;

/** However a member comes to hear of a new table, they hear of it once. */
export const oncePerTable = (tableId: string): string => `table:${tableId}`;

/** Batches of alerts take turns on all replicas, so that daily caps hold. Joins never wait for it. */
export async function takeTurnToTell(db: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('alerts'))`.execute(db);
}
