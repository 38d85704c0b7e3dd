import type { FeedQuery, Point } from '@sdt/core';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { statement } from '../../db/statement';
import { isNear } from '../../geo/near-sql';
import { cardJoins, packedCard, type CardRow } from './card-query';
import { notBlockedFor, type Onlooker } from './visibility';

type Filters = Pick<
  FeedQuery,
  'womenOnly' | 'originals' | 'hasSeats' | 'priceBand' | 'billSplit' | 'language' | 'dietary'
>;

interface Feed extends Onlooker, Point, Filters {
  cells: number[];
  afterStart: Date;
  afterId: string;
  until: Date;
  limit: number;
}

/** Takes one page from the index of each nearby cell and merges them, so size hardly matters. */
const feedOf = (kind: 'all' | 'originals') =>
  statement<Feed, { card: unknown[] }>(
    (feed) => sql`
      select ${packedCard.sql} as card
      from (
        select t.* from unnest(${feed.cells}::int[]) nearby (cell)
        cross join lateral (
          select * from tables t
          where t.cell = nearby.cell and t.cancelled_at is null
            and ${kind === 'originals' ? sql`t.is_original` : sql`true`}
            and (t.start_at, t.id) > (${feed.afterStart}, ${feed.afterId}) and t.start_at < ${feed.until}
            and ${isNear('t', feed)} and ${notBlockedFor(feed)}
            and (${feed.womenOnly} is not true or t.women_only)
            and (${feed.hasSeats} is not true or t.seats_taken + t.seats_reserved < t.seats)
            and (num_nonnulls(${feed.priceBand}::text, ${feed.billSplit}::text,
                              ${feed.language}::text, ${feed.dietary}::text[]) = 0
              -- A filter must not answer for details that the viewer may not see.
              or (${feed.seesWomenOnly} or not t.women_only)
                and (${feed.priceBand} is null or t.price_band = ${feed.priceBand})
                and (${feed.billSplit} is null or t.bill_split = ${feed.billSplit})
                and (${feed.language} is null or t.language = ${feed.language})
                and (${feed.dietary} is null or t.dietary @> ${feed.dietary}))
          order by t.start_at, t.id limit ${feed.limit}) t
        order by t.start_at, t.id limit ${feed.limit}) t
      ${cardJoins(feed.viewerId)}
      order by t.start_at, t.id`,
  );

// Originals are rare, so they have an index of their own, which takes a statement of its own.
const [all, originals] = [feedOf('all'), feedOf('originals')];

export async function queryFeed(db: Db, feed: Feed): Promise<CardRow[]> {
  const rows = await (feed.originals ? originals : all)(db, feed);
  return rows.map(({ card }) => packedCard.unpack(card));
}
