import { EARTH_RADIUS_KM, NEARBY_KM, toRadians, type Point } from '@sdt/core';
import { sql, type Expression } from 'kysely';

/** The row's `lat` and `lon` lie within a great-circle distance of a point. */
export function isNear(alias: string, { lat, lon }: Point, radiusKm = NEARBY_KM) {
  const rowLat = sql`radians(${sql.ref(`${alias}.lat`)})`;
  const rowLon = sql`radians(${sql.ref(`${alias}.lon`)})`;
  return sql<boolean>`
    ${Math.sin(toRadians(lat))}::float8 * sin(${rowLat})
    + ${Math.cos(toRadians(lat))}::float8 * cos(${rowLat}) * cos(${rowLon} - ${toRadians(lon)}::float8)
    >= ${Math.cos(radiusKm / EARTH_RADIUS_KM)}::float8`;
}

/** The same between two rows. */
export function areNear(one: string, other: string, radiusKm: Expression<unknown>) {
  const angle = (alias: string, column: string) => sql`radians(${sql.ref(`${alias}.${column}`)})`;
  return sql<boolean>`
    sin(${angle(one, 'lat')}) * sin(${angle(other, 'lat')})
    + cos(${angle(one, 'lat')}) * cos(${angle(other, 'lat')}) * cos(${angle(one, 'lon')} - ${angle(other, 'lon')})
    >= cos((${radiusKm})::float8 / ${sql.lit(EARTH_RADIUS_KM)})`;
}
