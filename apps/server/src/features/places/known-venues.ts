import { CITY_REACH_KM, distanceKm, type Point } from '@sdt/core';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import type { VenueRow } from '../../db/schema/tables';
import { anyOf } from '../../db/sql';
import { cellsAround } from '../../geo/cells';
import { fold } from '../../geo/fold';

const MAX_ROWS = 100;
/** Bounds the work of a keystroke. A less used venue is still found by the geocoder. */
const SEARCHED_IN_A_CELL = sql.lit(1000);

/**
 * Venues nearby that the viewer added or that a table open to all has used, best known first.
 * Nothing here reads `tables`, so a women-only table cannot show in the result or its order.
 */
export async function knownVenues(
  db: Db,
  viewerId: string,
  point: Point,
  q: string,
): Promise<VenueRow[]> {
  const typed = fold(q);
  // `fold` leaves no punctuation, and so none of LIKE's special characters.
  const patterns = typed.split(' ').map((word) => `%${word}%`);
  const cells = cellsAround(point, CITY_REACH_KM);
  const matches = sql<boolean>`search_text like all(${patterns}::text[]) and ${isWithinBox(point)}`;
  const own = await db
    .selectFrom('venues')
    .selectAll()
    .where('addedBy', '=', viewerId)
    .where('cell', '=', anyOf(cells))
    .where(matches)
    .orderBy('createdAt', 'desc')
    .limit(MAX_ROWS)
    .execute();
  // The index holds all that the search needs, so only the rows that it finds are read.
  const bestKnown = sql<string[]>`array(
    select id from unnest(${cells}::int[]) nearby (cell)
    cross join lateral (
      select id, search_text, lat, lon, public_uses from venues
      where cell = nearby.cell and public_uses > 0
      order by public_uses desc limit ${SEARCHED_IN_A_CELL}) known
    where ${matches} order by public_uses desc, id limit ${MAX_ROWS})`;
  const used = await db
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', anyOf(bestKnown))
    .orderBy('id')
    .execute();

  const nameMatch = ({ name }: VenueRow) =>
    Number(fold(name).startsWith(typed)) + Number(fold(name).includes(typed));
  return [...own, ...used]
    .map((venue) => ({ venue, match: nameMatch(venue), km: distanceKm(point, venue) }))
    .filter(({ km }) => km <= CITY_REACH_KM)
    .sort((a, b) => b.match - a.match || b.venue.publicUses - a.venue.publicUses || a.km - b.km)
    .map(({ venue }) => venue);
}

/** Keeps a busy city in the same cells from filling the limit. Longitude wraps at 180°. */
function isWithinBox({ lat, lon }: Point) {
  const reach = CITY_REACH_KM / 111;
  return sql<boolean>`abs(lat - ${lat}) <= ${reach}
    and least(abs(lon - ${lon}), 360 - abs(lon - ${lon})) * cos(radians(lat)) <= ${reach}`;
}
