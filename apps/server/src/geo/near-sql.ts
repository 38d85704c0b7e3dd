import { EARTH_RADIUS_KM, NEARBY_KM, toRadians, type Point } from '@sdt/core';
import { sql } from 'kysely';

/** The row's `lat` and `lon` lie within a great-circle distance of a point. */
export function isNear(alias: string, { lat, lon }: Point, radiusKm = NEARBY_KM) {
  const rowLat = sql`radians(${sql.ref(`${alias}.lat`)})`;
  const rowLon = sql`radians(${sql.ref(`${alias}.lon`)})`;
  return sql<boolean>`
    ${Math.sin(toRadians(lat))}::float8 * sin(${rowLat})
    + ${Math.cos(toRadians(lat))}::float8 * cos(${rowLat}) * cos(${rowLon} - ${toRadians(lon)}::float8)
    >= ${Math.cos(radiusKm / EARTH_RADIUS_KM)}::float8`;
}
