import { roundPoint, type Place, type Point } from '@sdt/core';
import type { Context } from '../../context';
import { invalid } from '../../refusal';
import type { CityEntry } from '../../services/gazetteer';

/** About 10 cm. A position such as 1e-323 would underflow in the database's trigonometry. */
const DECIMALS = 6;

interface ResolvedPlace {
  point: Point;
  /** The city that tables at the point belong to: for Brooklyn, New York City. Found when read. */
  readonly city: CityEntry | undefined;
}

/** Coordinates win over a city, if a request has both. */
export function resolvePlace(
  { gazetteer }: Pick<Context, 'gazetteer'>,
  { lat, lon, cityId }: Place,
): ResolvedPlace {
  const chosen = cityId === undefined ? undefined : gazetteer.byId(cityId);
  if (cityId !== undefined && !chosen) throw invalid('cityId', 'unknownCity');
  const hasPoint = lat !== undefined && lon !== undefined;
  const point = hasPoint
    ? roundPoint({ lat, lon }, DECIMALS)
    : chosen && { lat: chosen.lat, lon: chosen.lon };
  if (!point) throw invalid('lat', 'placeNeeded');
  return {
    point,
    get city() {
      return gazetteer.at(point) ?? (hasPoint ? undefined : chosen);
    },
  };
}
