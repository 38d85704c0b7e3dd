import type { FeedQuery, Point } from '@sdt/core';
import { sql } from 'kysely';
import { cellsAround } from '../../geo/cells';
import { isNear } from '../../geo/near-sql';
import type { Viewer } from '../../http/authenticate';
import { canUseWomenOnly } from '../people/women-only';
import { cardColumns, cardJoins, type CardRow } from './card-query';
import { notBlockedFor } from './visibility';

interface Feed {
  viewer: Viewer;
  now: Date;
  centre: Point;
  after: { startAt: Date; id: string };
  until: Date;
  filters: FeedQuery;
  limit: number;
}

/** Takes one page from the index of each nearby cell and merges them, so size hardly matters. */
export const feedQuery = (feed: Feed) => sql<CardRow>`
  select ${cardColumns}
  from (
    select t.* from unnest(${cellsAround(feed.centre)}::int[]) nearby (cell)
    cross join lateral (
      select * from tables t
      where t.cell = nearby.cell and t.cancelled_at is null
        and (t.start_at, t.id) > (${feed.after.startAt}, ${feed.after.id}) and t.start_at < ${feed.until}
        and ${isNear('t', feed.centre)} and ${notBlockedFor(feed.viewer, feed.now)}
        and ${sql.join(conditionsOf(feed), sql` and `)}
      order by t.start_at, t.id limit ${feed.limit}) t
    order by t.start_at, t.id limit ${feed.limit}) t
  ${cardJoins(feed.viewer.id)}
  order by t.start_at, t.id`;

function conditionsOf({ filters, viewer, now }: Feed) {
  const onDetails = [
    filters.priceBand && sql`t.price_band = ${filters.priceBand}`,
    filters.billSplit && sql`t.bill_split = ${filters.billSplit}`,
    filters.language && sql`t.language = ${filters.language}`,
    filters.dietary && sql`t.dietary @> ${filters.dietary}::text[]`,
  ].filter(Boolean);
  return [
    sql`true`,
    filters.womenOnly && sql`t.women_only`,
    filters.originals && sql`t.is_original`,
    filters.hasSeats && sql`t.seats_taken + t.seats_reserved < t.seats`,
    ...onDetails,
    // A filter must not answer for details that the viewer may not see.
    onDetails.length > 0 && !canUseWomenOnly(viewer, now) && sql`not t.women_only`,
  ].filter(Boolean);
}
