import type { FeedQuery, Point } from '@sdt/core';
import { sql } from 'kysely';
import { sharedRead, type SqlTypes } from '../../db/shared-read';
import type { Slots } from '../../db/statement';
import { isNear } from '../../geo/near-sql';
import { cardJoins, cardStamp, packedCard, packedSeat, seatJoin } from './card-query';
import { notBlockedFor, type Onlooker } from './visibility';

type Filters = Pick<
  FeedQuery,
  'womenOnly' | 'hasSeats' | 'priceBand' | 'billSplit' | 'language' | 'dietary'
>;

export interface Feed extends Omit<Onlooker, 'now'>, Point, Filters {
  cells: number[];
  afterStart: Date;
  afterId: string;
  until: Date;
  limit: number;
  /** Asks for the card of every listed table but those with these stamps. */
  cardsBut?: string[];
}

export const feedTypes: SqlTypes<Feed> = {
  viewerId: 'text',
  seesWomenOnly: 'boolean',
  lat: 'float8',
  lon: 'float8',
  cells: 'int[]',
  afterStart: 'timestamptz',
  afterId: 'uuid',
  until: 'timestamptz',
  limit: 'int',
  womenOnly: 'boolean',
  hasSeats: 'boolean',
  priceBand: 'text',
  billSplit: 'text',
  language: 'text',
  dietary: 'text[]',
  cardsBut: 'text[]',
};

type Kind = 'all' | 'originals';

/** Takes one page from the index of each nearby cell and merges them, so size hardly matters. */
export const nearbyTables = (kind: Kind, feed: Slots<Feed>) => sql`(
  select t.* from unnest(${feed.cells}) nearby (cell)
  cross join lateral (
    select xmin, * from tables t
    where t.cell = nearby.cell and t.cancelled_at is null
      and ${kind === 'originals' ? sql`t.is_original` : sql`true`}
      and (t.start_at, t.id) > (${feed.afterStart}, ${feed.afterId}) and t.start_at < ${feed.until}
      and ${isNear('t', feed)} and ${notBlockedFor(feed)}
      and (${feed.womenOnly} is not true or t.women_only)
      and (${feed.hasSeats} is not true or t.seats_taken + t.seats_reserved < t.seats)
      and (num_nonnulls(${feed.priceBand}, ${feed.billSplit}, ${feed.language}, ${feed.dietary}) = 0
        -- A filter must not answer for details that the viewer may not see.
        or (${feed.seesWomenOnly} or not t.women_only)
          and (${feed.priceBand} is null or t.price_band = ${feed.priceBand})
          and (${feed.billSplit} is null or t.bill_split = ${feed.billSplit})
          and (${feed.language} is null or t.language = ${feed.language})
          and (${feed.dietary} is null or t.dietary @> ${feed.dietary}))
    order by t.start_at, t.id limit ${feed.limit}) t
  order by t.start_at, t.id limit ${feed.limit})`;

/** A page, as it stood at one moment. Its seats and cards are packed, and found by stamp. */
export interface Listing {
  stamps: string[];
  seats: Record<string, unknown[]> | null;
  cards: Record<string, unknown[]> | null;
}

const listingOf = (kind: Kind) =>
  sharedRead<Feed, Listing>(
    feedTypes,
    (feed) => sql`
      select coalesce(json_agg(stamp order by start_at, id), '[]') as stamps,
        json_object_agg(stamp, seat) filter (where seat is not null) as seats,
        json_object_agg(stamp, (select ${packedCard.sql} from tables t ${cardJoins} where t.id = listed.id))
          filter (where stamp <> all (${feed.cardsBut})) as cards
      from (
        select t.id, t.start_at, ${cardStamp} as stamp,
          case when seat.status is not null then ${packedSeat.sql} end as seat
        from ${nearbyTables(kind, feed)} t
        join members host on host.id = t.host_id ${seatJoin(feed.viewerId)}
        -- Keeps each stamp from being worked out once for every use.
        offset 0) listed`,
  );

/** Originals are rare, so they have an index of their own, which takes a statement of its own. */
export const readListing = { all: listingOf('all'), originals: listingOf('originals') };
