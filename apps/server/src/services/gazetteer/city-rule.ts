import type { Point } from '@sdt/core';
import type { GeoNames, Site } from './geonames';

const MIN_RADIUS_KM = 2;
const MAX_RADIUS_KM = 25;
const MAX_DISTANCE_KM = 100;
const BIG_CITY = 250_000;
/** A place counts as a suburb of a big city that has this many times its people. */
const SUBURB_RATIO = 10;

const radiusKm = ({ population }: Site) =>
  Math.min(MAX_RADIUS_KM, Math.max(MIN_RADIUS_KM, 0.007 * Math.sqrt(population)));

/** A capital gives its name to a somewhat larger neighbour, as Manila does to Quezon City. */
const standing = ({ population, isCapital }: Site) => population * (isCapital ? 2 : 1);

/**
 * The row of the city that someone standing at a point would name: the largest that covers it,
 * unless that is a suburb of a big city close by; failing both, the nearest.
 */
export function cityRowAt(
  geoNames: GeoNames,
  point: Point,
  isEligible: (row: number) => boolean,
): number | undefined {
  const first = (sites: Site[]) => sites.find(({ row }) => isEligible(row));
  const close = geoNames
    .citiesWithin(point, MAX_RADIUS_KM)
    .sort((a, b) => standing(b) - standing(a));
  const covering = first(close.filter((site) => site.km <= radiusKm(site)));
  const least = Math.max(BIG_CITY, SUBURB_RATIO * (covering?.population ?? 0));
  const big = first(
    close.filter((site) => site.population >= least && site.km <= 2 * radiusKm(site)),
  );
  const nearest = () =>
    first(geoNames.citiesWithin(point, MAX_DISTANCE_KM).sort((a, b) => a.km - b.km));
  return (big ?? covering ?? nearest())?.row;
}
