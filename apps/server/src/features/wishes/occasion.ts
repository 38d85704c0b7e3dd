import {
  after,
  GROUP_TABLE,
  MINUTE,
  suggestedStart,
  wallTimeAt,
  type City,
  type Occasion,
  type WallTime,
} from '@sdt/core';
import type { Context } from '../../context';
import { instantOf } from '../../geo/zones';
import { invalid } from '../../refusal';
import { presentCity } from '../places/present';
import { resolvePlace } from '../places/resolve-place';

type Places = Pick<Context, 'gazetteer'>;

/** The city that tables there belong to: for Brooklyn, New York City. */
export function cityMeantBy(ctx: Places, cityId: string, now: Date): City {
  const { city } = resolvePlace(ctx, { cityId });
  if (!city) throw invalid('cityId', 'unknownCity');
  return presentCity(city, now);
}

/** For an id that `cityMeantBy` gave earlier. */
export function storedCity({ gazetteer }: Places, cityId: string, now: Date): City {
  const city = gazetteer.byId(cityId);
  if (!city) throw new Error('A stored city is missing from the gazetteer.');
  return presentCity(city, now);
}

export const clockIn = (city: City, now: Date): WallTime =>
  wallTimeAt(now.getTime(), city.utcOffsetMin);

/** When a table would be held that was made for this meal now. */
export function likelyTime(occasion: Occasion, city: City, now: Date) {
  const startLocal = suggestedStart(occasion, clockIn(city, now));
  const startAt = instantOf(startLocal, city.timeZone).at;
  return { startLocal, startAt, endAt: after(startAt, GROUP_TABLE.durationMin * MINUTE) };
}
