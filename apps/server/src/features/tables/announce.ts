import { before, DAY, isUpcoming } from '@sdt/core';
import { sql } from 'kysely';
import { job, worker } from '../../background/jobs';
import { anyOf } from '../../db/sql';
import { transact } from '../../work';
import { notify } from '../notifications/notify';
import { mayBeToldOf, oncePerTable } from './audience';

const ALERTS_A_DAY = 3;
const BATCH = 250;

export const announceTable = job<{ tableId: string; afterMemberId: string }>('announce-table');

/** Tells the members in a new table's city, a batch at a time. */
export const announceTables = worker(announceTable, (ctx, { tableId, afterMemberId }) =>
  transact(ctx, async (work) => {
    const { db, now } = work;
    const table = await db
      .selectFrom('tables')
      .selectAll()
      .where('id', '=', tableId)
      .executeTakeFirst();
    if (!table?.cityId || !isUpcoming(table, now)) return undefined;

    // Announcements take turns, so that the daily cap holds. Members' rows stay free for joins.
    await sql`select pg_advisory_xact_lock(hashtext('announce-table'))`.execute(db);
    const batch = await db
      .selectFrom('members')
      .select('id')
      .where('currentCityId', '=', table.cityId)
      .where(sql<boolean>`notify_new_in_city`)
      .where('id', '>', afterMemberId)
      .orderBy('id')
      .limit(BATCH)
      .execute();
    const audience = await db
      .selectFrom('members as m')
      .select('id')
      .where('id', '=', anyOf(batch.map((member) => member.id)))
      .where(mayBeToldOf(table, now))
      .where(
        sql<number>`(select count(*) from notifications
                     where member_id = m.id and type = 'newInCity' and created_at > ${before(now, DAY)})`,
        '<',
        ALERTS_A_DAY,
      )
      .execute();
    await notify(work, 'newInCity', {
      to: audience.map((member) => member.id),
      table,
      actorId: table.hostId,
      onceKey: oncePerTable(tableId),
      expiresAt: table.startAt,
    });

    const last = batch[BATCH - 1];
    return last && { tableId, afterMemberId: last.id };
  }),
);
