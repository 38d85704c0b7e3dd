import { SEATED } from '@sdt/core';
import { sql } from 'kysely';
import type { TableRow } from '../../db/schema/tables';
import { literals } from '../../db/sql';
import { blockBetween } from '../people/block-sql';

/** Member `m` could ask for a seat at this table, and has had nothing to do with it yet. */
export const mayBeToldOf = (table: Pick<TableRow, 'id' | 'womenOnly'>, now: Date) => sql<boolean>`(
  m.deleted_at is null and m.suspended_at is null
  and ${table.womenOnly ? sql`m.women_only_from <= ${now}` : sql`true`}
  and not exists (
    select from seats s
    where s.table_id = ${table.id}
      and (s.member_id = m.id
        or (s.status in ${literals(SEATED)} and ${blockBetween(sql.ref('m.id'), sql.ref('s.memberId'))}))))`;

/** However a member comes to hear of a new table, they hear of it once. */
export const oncePerTable = (tableId: string): string => `table:${tableId}`;
