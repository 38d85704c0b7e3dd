import { PARTICIPATING, PENDING } from '@sdt/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../../db/schema';
import { anyOf, literals } from '../../db/sql';
import { Refusal } from '../../refusal';
import type { Work } from '../../work';
import { lockedMemberColumns, LockedTable, type LockedMember } from './locked-table';

/*
 * Every change takes its locks in one order, so none can deadlock: tables by id, then members by
 * id. A seat is written only under its member's lock. Whatever a decision rests on is read after
 * the locks, in a statement of its own: one that waited for a lock still sees the time before.
 */

export const INVOLVED = [...PARTICIPATING, ...PENDING];

/** Locks these members and everyone involved in these tables, whose locks must already be held. */
export async function lockMembers(
  db: Db,
  memberIds: string[],
  tableIds: string[] = [],
): Promise<Map<string, LockedMember>> {
  const involved = sql<string[]>`array(
    select member_id from seats where table_id = ${anyOf(tableIds)} and status in ${literals(INVOLVED)})`;
  const members = await db
    .selectFrom('members')
    .select(lockedMemberColumns)
    .where('id', '=', sql<string>`any(${memberIds}::text[] || ${involved})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(members.map((member) => [member.id, member]));
}

/** A member who was let in a moment ago may have been suspended or deleted since. */
export function assertActive(member: LockedMember | undefined): asserts member is LockedMember {
  if (!member || member.deletedAt) throw new Refusal('unauthenticated');
  if (member.suspendedAt) throw new Refusal('suspended');
}

/** For a change that is about one member and no table. */
export async function lockActiveMember(db: Db, memberId: string): Promise<LockedMember> {
  const member = (await lockMembers(db, [memberId])).get(memberId);
  assertActive(member);
  return member;
}

/** Tables that do not exist or fail `only` (about alias `t`) are left out. */
export async function lockTables(
  work: Work,
  tableIds: string[],
  memberIds: string[],
  only: Expression<SqlBool> = sql`true`,
): Promise<LockedTable[]> {
  const { db } = work;
  const tables = await db
    .selectFrom('tables as t')
    .selectAll()
    .where('id', '=', anyOf(tableIds))
    .where(only)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const members = await lockMembers(
    db,
    memberIds,
    tables.map((table) => table.id),
  );
  if (tables.length === 0) return [];

  const ids = [...members.keys()];
  // As a second index condition, the list would be probed once for every pair.
  const isLocked = (column: string) =>
    sql<boolean>`array_position(${ids}::text[], ${sql.ref(column)}) > 0`;
  const seats = await db
    .selectFrom('seats')
    .selectAll()
    .where('tableId', '=', anyOf(tableIds))
    .where(isLocked('memberId'))
    .execute();
  const blocks = await db
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where('blockerId', '=', anyOf(ids))
    .where(isLocked('blockedId'))
    .execute();

  return tables.map((table) => {
    const own = seats.filter((seat) => seat.tableId === table.id);
    return new LockedTable(
      work,
      table,
      new Map(own.map((seat) => [seat.memberId, seat])),
      members,
      [...blocks],
    );
  });
}
