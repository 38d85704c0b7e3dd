import { after, GROUP_TABLE, MINUTE, suggestedStart, type City, type Occasion } from '@sdt/core';
import { instantOf } from '../../geo/zones';
import { clockIn } from '../places/cities';

/** When a table would be held that was made for this meal now. */
export function likelyTime(occasion: Occasion, city: City, now: Date) {
  const startLocal = suggestedStart(occasion, clockIn(city, now));
  const startAt = instantOf(startLocal, city.timeZone).at;
  return { startLocal, startAt, endAt: after(startAt, GROUP_TABLE.durationMin * MINUTE) };
}
