import { PARTICIPATING, PENDING } from '@sdt/core';
import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/schema';
import type { SeatRow } from '../../db/schema/tables';
import { anyOf, literals } from '../../db/sql';
import { statement, type Slots } from '../../db/statement';
import { Refusal } from '../../refusal';
import type { Work } from '../../work';
import { visibleTo, type Onlooker } from '../tables/visibility';
import { lockedMemberColumns, LockedTable, type Block, type LockedMember } from './locked-table';

/*
 * Every change takes its locks in one order, so none can deadlock: tables by id, then members by
 * id. A seat is written only under its member's lock. Whatever a decision rests on is read after
 * the locks, in a statement of its own: one that waited for a lock still sees the time before.
 */

export const INVOLVED = [...PARTICIPATING, ...PENDING];

const takeTables = statement((given: Slots<{ tableIds: string[] } & Partial<Onlooker>>, db) =>
  db
    .selectFrom('tables as t')
    .selectAll()
    .where('id', '=', anyOf(given.tableIds))
    .where(sql<boolean>`(${visibleTo(given)} or ${given.viewerId} is null)`)
    .orderBy('id')
    .forNoKeyUpdate(),
);

type Ids = Slots<{ memberIds: string[]; tableIds: string[] }>;

const takeMembers = statement(({ memberIds, tableIds }: Ids, db) => {
  const involved = sql<string[]>`array(
    select member_id from seats where table_id = ${anyOf(tableIds)} and status in ${literals(INVOLVED)})`;
  return db
    .selectFrom('members')
    .select(lockedMemberColumns)
    .where('id', '=', sql<string>`any(${memberIds}::text[] || ${involved})`)
    .orderBy('id')
    .forNoKeyUpdate();
});

/** As a second index condition, the list would be probed once for every pair. */
const isAmong = (column: string, memberIds: Expression<string[]>) =>
  sql<boolean>`array_position(${memberIds}::text[], ${sql.ref(column)}) > 0`;

type SeatOrBlock = (SeatRow & Record<keyof Block, null>) | Block;

/**
 * One statement for both, since every round trip is spent holding locks. Joining on `false` pairs
 * nothing: each row is a seat or a block.
 */
const readSeatsAndBlocks = statement<{ memberIds: string[]; tableIds: string[] }, SeatOrBlock>(
  ({ memberIds, tableIds }) => sql`
    select * from (
      select * from seats where table_id = ${anyOf(tableIds)} and ${isAmong('memberId', memberIds)}) seat
    full join (
      select blocker_id, blocked_id from blocks
      where blocker_id = ${anyOf(memberIds)} and ${isAmong('blockedId', memberIds)}) block on false`,
);

/** Locks these members and everyone involved in these tables, whose locks must already be held. */
export async function lockMembers(
  db: Db,
  memberIds: string[],
  tableIds: string[] = [],
): Promise<Map<string, LockedMember>> {
  const members = await takeMembers(db, { memberIds, tableIds });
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

/** Tables that do not exist or are hidden from `seenBy` are left out. */
export async function lockTables(
  work: Work,
  tableIds: string[],
  memberIds: string[],
  seenBy?: Onlooker,
): Promise<LockedTable[]> {
  const { db } = work;
  const tables = await takeTables(db, { tableIds, ...seenBy });
  const members = await lockMembers(
    db,
    memberIds,
    tables.map((table) => table.id),
  );
  if (tables.length === 0) return [];

  const rows = await readSeatsAndBlocks(db, { tableIds, memberIds: [...members.keys()] });
  const seats = rows.filter((row) => row.blockerId === null);
  const blocks = rows.filter((row) => row.blockerId !== null);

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
