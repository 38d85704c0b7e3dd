import { distanceKm, type Point } from '@sdt/core';
import { LRUCache } from 'lru-cache';
import { fold } from '../../geo/fold';
import type { CityEntry } from './city-entry';
import { cityRowAt } from './city-rule';
import { GeoNames } from './geonames';
import { indexNames, type NameIndex } from './name-index';
import { liesIn } from './qualifier';
import { isAtSea, timeZoneAt } from './time-zones';
import { DESTINATIONS, travellerTowns } from './traveller-towns';

export type { CityEntry };

/** Travellers look for these towns as often as for a city of this size. */
const TOWN_SIZE = 200_000;
/** Added to every population, since GeoNames gives none for many well-known villages. */
const LEAST_SIZE = 10_000;
const MAX_RESULTS = 50;
const SAME_PLACE_KM = 15;
const MAX_QUALIFIER_WORDS = 4;

const isSame = (a: CityEntry, b: CityEntry) =>
  distanceKm(a, b) <= SAME_PLACE_KM &&
  a.countryCode === b.countryCode &&
  fold(a.name) === fold(b.name);

class Gazetteer {
  private readonly geoNames = new GeoNames();
  private readonly towns = travellerTowns().map(({ radiusKm, otherNames, ...entry }) => ({
    entry,
    radiusKm,
    otherNames,
  }));
  private readonly townsById = new Map(this.towns.map(({ entry }) => [entry.id, entry]));
  private readonly entries = new LRUCache<number, CityEntry>({ max: 10_000 });
  private readonly entriesById = new LRUCache<string, CityEntry>({ max: 10_000 });
  /** Built by `prepareSearch`, so that a server starts quickly. */
  private indexes: Promise<[NameIndex, NameIndex]> | undefined;

  readonly timeZoneAt = timeZoneAt;

  byId(id: string): CityEntry | undefined {
    const known = this.entriesById.get(id) ?? this.townsById.get(id);
    if (known) return known;
    const row = this.geoNames.rowOf(id);
    if (row === undefined) return undefined;
    this.entriesById.set(id, this.entryOf(row));
    return this.entryOf(row);
  }

  /** The city that someone standing here would name. It is always in the point's time zone. */
  at(point: Point): CityEntry | undefined {
    const zone = timeZoneAt(point);
    if (isAtSea(zone)) return undefined;
    const [town] = this.towns
      .filter(
        ({ entry, radiusKm }) => entry.timeZone === zone && distanceKm(point, entry) <= radiusKm,
      )
      .sort((a, b) => distanceKm(point, a.entry) - distanceKm(point, b.entry));
    if (town) return town.entry;
    // GeoNames and the map of zones name a few places' zones differently, so either will do.
    const isInZone = (city: CityEntry) => city.timeZone === zone || timeZoneAt(city) === zone;
    const row = cityRowAt(this.geoNames, point, (each) => isInZone(this.entryOf(each)));
    return row === undefined ? undefined : this.entryOf(row);
  }

  /** Traveller towns within the distance, then cities largest first, without their suburbs. */
  near(point: Point, km: number, limit = 20): CityEntry[] {
    const towns = this.towns.map(({ entry }) => entry);
    const found = new Set(towns.filter((town) => distanceKm(point, town) <= km));
    const sites = this.geoNames.citiesWithin(point, km).sort((a, b) => b.population - a.population);
    for (const { row } of sites) {
      if (found.size >= limit) break;
      const entry = this.entryOf(row);
      if (this.at(entry)?.id === entry.id) found.add(entry);
    }
    return [...found].slice(0, limit);
  }

  /** By any name, perhaps followed by a region or country. Largest first; whole names count more. */
  async search(text: string): Promise<CityEntry[]> {
    const words = fold(text).split(' ').filter(Boolean);
    const fewest = Math.max(1, words.length - MAX_QUALIFIER_WORDS);
    for (let count = words.length; count >= fewest; count--) {
      const where = words.slice(count).join(' ');
      const named = await this.named(words.slice(0, count).join(' '));
      const found = where ? named.filter((entry) => liesIn(entry, where)) : named;
      if (found.length > 0) return found;
    }
    return [];
  }

  /** Takes a second or two, in short turns between requests. The first search waits for it. */
  prepareSearch(): Promise<[NameIndex, NameIndex]> {
    return (this.indexes ??= Promise.all([
      indexNames(this.geoNames.names()),
      indexNames(
        this.towns.map(({ entry, otherNames }, row) => ({
          row,
          name: entry.name,
          otherNames,
        })),
      ),
    ]));
  }

  private async named(query: string): Promise<CityEntry[]> {
    const [cities, towns] = await this.prepareSearch();
    const matches = [
      ...[...towns(query)].map(([row, weight]) => ({
        score: weight * TOWN_SIZE,
        read: () => this.towns[row]?.entry ?? [],
      })),
      ...[...cities(query)].map(([row, weight]) => ({
        score: weight * (this.geoNames.site(row).population + LEAST_SIZE),
        read: () => this.entryOf(row),
      })),
    ];
    const best = matches.sort((a, b) => b.score - a.score).slice(0, MAX_RESULTS);
    const destination = DESTINATIONS.find((region) => fold(region) === query);
    return [
      ...[...this.townsById.values()].filter(({ region }) => region === destination),
      ...best.flatMap(({ read }) => read()),
    ].filter((entry, index, all) => all.findIndex((other) => isSame(entry, other)) === index);
  }

  private entryOf(row: number): CityEntry {
    let entry = this.entries.get(row);
    if (!entry) {
      const read = this.geoNames.read(row);
      entry = this.townsById.get(read.id) ?? read;
      this.entries.set(row, entry);
    }
    return entry;
  }
}

let shared: Gazetteer | undefined;

/** It never changes, so every server in a process shares one. */
export const openGazetteer = (): Gazetteer => (shared ??= new Gazetteer());
