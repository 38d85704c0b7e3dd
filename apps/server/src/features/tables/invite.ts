import { SEATED } from '@sdt/core';
import type { TableRow } from '../../db/schema/tables';
import { literals } from '../../db/sql';
import type { Work } from '../../work';
import { notify } from '../notifications/notify';
import { mayBeToldOf, oncePerTable } from './audience';

/** Invites the guests of an earlier table by the same host. Each still asks for their own seat. */
export async function inviteGuestsOf(
  work: Work,
  earlierTableId: string,
  table: TableRow,
): Promise<void> {
  const guests = await work.db
    .selectFrom('tables as earlier')
    .innerJoin('seats', 'seats.tableId', 'earlier.id')
    .innerJoin('members as m', 'm.id', 'seats.memberId')
    .select('m.id')
    .where('earlier.id', '=', earlierTableId)
    .where('earlier.hostId', '=', table.hostId)
    .where('seats.status', 'in', literals(SEATED))
    .where(mayBeToldOf(table, work.now))
    .execute();
  await notify(work, 'invited', {
    to: guests.map((guest) => guest.id),
    table,
    actorId: table.hostId,
    onceKey: oncePerTable(table.id),
  });
}
