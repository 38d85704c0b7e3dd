import { api, PARTICIPATING, PENDING, type MyTableList } from '@sdt/core';
import { sql } from 'kysely';
import { literals } from '../../db/sql';
import { toPage } from '../../http/paging';
import { route } from '../../http/route';
import { keyOfTable, readTableCursor } from './cursor';
import { queryDetails } from './detail-query';
import { presentTable } from './present';

const conditionOf = (list: MyTableList, now: Date) =>
  ({
    upcoming: sql`seat.status in ${literals(PARTICIPATING)} and t.cancelled_at is null and t.end_at > ${now}`,
    pending: sql`seat.status in ${literals(PENDING)} and t.cancelled_at is null and t.start_at > ${now}`,
    past: sql`seat.status in ${literals(PARTICIPATING)} and (t.cancelled_at is not null or t.end_at <= ${now})`,
  })[list];

export const listMyTables = route(api.listMyTables, async (ctx, { viewer, query }) => {
  const now = ctx.clock.now();
  const cursor = readTableCursor(query.cursor);
  const [beyond, direction] = query.list === 'past' ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const rows = await queryDetails(
    ctx.db,
    viewer,
    now,
    sql`${conditionOf(query.list, now)}
      and ${cursor ? sql`(t.start_at, t.id) ${beyond} (${cursor.startAt}, ${cursor.id})` : sql`true`}
      order by t.start_at ${direction}, t.id ${direction} limit ${query.limit + 1}`,
  );
  return toPage(rows, query.limit, keyOfTable, (row) => presentTable(ctx, viewer, row));
});
