import { distanceKm, type City, type Point } from '@sdt/core';
import { LRUCache } from 'lru-cache';
import { GeoNames, type Site } from './geonames';
import type { Settlement } from './settlement';
import { isAtSea, timeZoneAt } from './time-zones';
import { travellerTowns } from './traveller-towns';

export type CityEntry = Omit<City, 'utcOffsetMin'>;

const MAX_RADIUS_KM = 25;
const MAX_DISTANCE_KM = 100;

/** How far a city of this size reaches. */
const radiusKm = (population: number) =>
  Math.min(MAX_RADIUS_KM, Math.max(2, 0.007 * Math.sqrt(population)));

function toEntry(settlement: Settlement): CityEntry {
  const { id, name, region, countryCode, lat, lon } = settlement;
  // The same source as for venues, so that a city and its venues never disagree.
  const zone = timeZoneAt(settlement);
  const timeZone = isAtSea(zone) ? settlement.timeZone : zone;
  return { id, name, region, countryCode, lat, lon, timeZone };
}

export class Gazetteer {
  private readonly geoNames = new GeoNames();
  private readonly entries = new LRUCache<string, CityEntry>({ max: 10_000 });
  private readonly towns = travellerTowns.map((town) => ({ ...town, entry: toEntry(town) }));

  readonly timeZoneAt = timeZoneAt;

  byId(id: string): CityEntry | undefined {
    let entry = this.entries.get(id);
    if (entry) return entry;
    const row = this.geoNames.rowOf(id);
    entry = row === undefined ? this.towns.find((town) => town.id === id)?.entry : this.read(row);
    return entry && this.entries.set(id, entry).get(id);
  }

  /** The city that someone standing here would name. A border of time zones is never crossed. */
  at(point: Point): CityEntry | undefined {
    const zone = timeZoneAt(point);
    if (isAtSea(zone)) return undefined;
    for (const entry of this.candidates(point)) {
      if (entry.timeZone === zone) return entry;
    }
  }

  /** Traveller towns that cover the point, then cities that do by size, then others by distance. */
  private *candidates(point: Point): Generator<CityEntry> {
    const towns = this.towns
      .map((town) => ({ ...town, km: distanceKm(point, town) }))
      .sort((a, b) => a.km - b.km);
    for (const town of towns) if (town.km <= town.radiusKm) yield town.entry;

    const covering = this.citiesWithin(point, MAX_RADIUS_KM)
      .filter(({ site, km }) => km <= radiusKm(site.population))
      .sort((a, b) => b.site.population - a.site.population);
    for (const { site } of covering) yield this.read(site.row);

    for (const { site } of this.citiesWithin(point, MAX_DISTANCE_KM).sort((a, b) => a.km - b.km)) {
      yield this.read(site.row);
    }
  }

  private citiesWithin(point: Point, reachKm: number): { site: Site; km: number }[] {
    return this.geoNames
      .around(point, reachKm)
      .map((site) => ({ site, km: distanceKm(point, site) }))
      .filter(({ site, km }) => site.isCity && km <= reachKm);
  }

  private read(row: number): CityEntry {
    return toEntry(this.geoNames.read(row));
  }
}

let shared: Gazetteer | undefined;

/** It never changes, so every server in a process shares one. */
export const openGazetteer = (): Gazetteer => (shared ??= new Gazetteer());
