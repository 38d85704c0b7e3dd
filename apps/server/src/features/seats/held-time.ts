import { sql } from 'kysely';
import { job } from '../../background/jobs';
import type { Db } from '../../db/schema';
import type { TableRow } from '../../db/schema/tables';
import { anyOf, literals } from '../../db/sql';
import type { Work } from '../../work';
import { nudge } from '../notifications/notify';

type Slot = Pick<TableRow, 'id' | 'startAt' | 'endAt'>;

/** Half-open, so that a table may start at the minute that another ends. */
export const heldRange = ({ startAt, endAt }: Slot): string =>
  `[${startAt.toISOString()},${endAt.toISOString()})`;

/** Those of these members who hold a seat elsewhere at this table's time. */
export async function busyMembers(db: Db, memberIds: string[], table: Slot): Promise<Set<string>> {
  const seats = await db
    .selectFrom('seats')
    .select('memberId')
    .where('memberId', '=', anyOf(memberIds))
    .where(sql<boolean>`held && ${heldRange(table)}::tstzrange`)
    .where('tableId', '<>', table.id)
    .execute();
  return new Set(seats.map((seat) => seat.memberId));
}

/** Looks at a table's waitlist again, for a change that could not take that table's lock. */
export const reopenWaitlist = job<{ tableId: string }>('reopen-waitlist');

/** A member who was passed over for an overlap may be next in line once that time is free. */
export async function reopenWaitlistsOf(work: Work, memberId: string): Promise<void> {
  const waits = await work.db
    .selectFrom('seats')
    .select('tableId')
    .where('memberId', '=', memberId)
    .where('status', '=', sql.lit('waiting'))
    .execute();
  for (const wait of waits) await reopenWaitlist.enqueue(work, wait);
}

/** Withdraws these members' requests and offers at other tables at this table's time. */
export async function withdrawClashes(work: Work, memberIds: string[], table: Slot): Promise<void> {
  const withdrawn = await work.db
    .updateTable('seats')
    .from('tables')
    .set({ status: 'left', offerExpiresAt: null, approved: false, promotionUnseen: false })
    .whereRef('tables.id', '=', 'seats.tableId')
    .where('memberId', '=', anyOf(memberIds))
    .where('status', 'in', literals(['requested', 'offered'] as const))
    .where('tableId', '<>', table.id)
    .where('startAt', '<', table.endAt)
    .where('endAt', '>', table.startAt)
    .returning(['tableId', 'memberId', 'hostId', 'fromWaitlist'])
    .execute();
  for (const { tableId, memberId, hostId, fromWaitlist } of withdrawn) {
    nudge(work, [memberId, hostId], tableId);
    if (fromWaitlist) await reopenWaitlist.enqueue(work, { tableId });
  }
}
