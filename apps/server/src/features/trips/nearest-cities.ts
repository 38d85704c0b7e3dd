import { api, distanceKm, NEARBY_KM, type NearbyCity, type Point } from '@sdt/core';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { anyOf } from '../../db/sql';
import { cellsAround } from '../../geo/cells';
import type { Viewer } from '../../http/authenticate';
import { route } from '../../http/route';
import { canUseWomenOnly } from '../people/women-only';
import { presentCity } from '../places/present';
import { resolvePlace } from '../places/resolve-place';
import { notBlockedFor, onlooker } from '../tables/visibility';

const SHOWN = 3;
/** The search widens until it has found enough. */
const RADII_KM = [150, 600, 2000];

export const listNearestCities = route(api.listNearestCities, async (ctx, { viewer, query }) => {
  const { point, city: here } = resolvePlace(ctx, query);
  let found: NearbyCity[] = [];
  for (const radiusKm of RADII_KM) {
    const cities = await citiesWithTables(ctx, viewer, point, radiusKm);
    found = cities.filter(({ city }) => city.id !== here?.id);
    if (found.length >= SHOWN) break;
  }
  const nearest = found.sort((a, b) => a.distanceKm - b.distanceKm).slice(0, SHOWN);
  return { items: nearest, nextCursor: null };
});

/** Distances are to a city's centre, so that they say nothing of where a table is. */
async function citiesWithTables(ctx: Context, viewer: Viewer, from: Point, radiusKm: number) {
  const now = ctx.clock.now();
  const spots = await ctx.db
    .selectFrom('tables as t')
    .select(['cityId', 'lat', 'lon', sql<number>`count(*)::int`.as('tables')])
    .where('cell', '=', anyOf(cellsAround(from, radiusKm + NEARBY_KM)))
    .where('cancelledAt', 'is', null)
    .where('startAt', '>', now)
    .where(canUseWomenOnly(viewer, now) ? sql<boolean>`true` : sql<boolean>`not t.women_only`)
    .where(notBlockedFor(onlooker(viewer, now)))
    .groupBy(['cityId', 'lat', 'lon'])
    .execute();

  const cities = new Map<string, NearbyCity>();
  for (const spot of spots) {
    const city = spot.cityId && ctx.gazetteer.byId(spot.cityId);
    // Only what Home will list for that city.
    if (!city || distanceKm(city, spot) > NEARBY_KM) continue;
    const entry = cities.get(city.id) ?? {
      city: presentCity(city, now),
      distanceKm: Math.round(distanceKm(from, city)),
      tables: 0,
    };
    entry.tables += spot.tables;
    cities.set(city.id, entry);
  }
  return [...cities.values()].filter((entry) => entry.distanceKm <= radiusKm);
}
