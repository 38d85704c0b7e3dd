import {
  addToWallTime,
  DAY,
  DAY_ENDS_AT_HOUR,
  HOUR,
  MINUTE,
  wallTimeAt,
  type WallTime,
} from '@sdt/core';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

/** Clocks change on a quarter of an hour, so an offset holds for at least that long. */
const QUARTER_HOUR = 15 * MINUTE;
const offsets = new LRUCache<string, number>({ max: 5000 });

export function utcOffsetMin(timeZone: string, at: Date): number {
  const key = `${timeZone} ${Math.floor(at.getTime() / QUARTER_HOUR)}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    const zoned = Temporal.Instant.fromEpochMilliseconds(at.getTime()).toZonedDateTimeISO(timeZone);
    offset = zoned.offsetNanoseconds / (MINUTE * 1e6);
    offsets.set(key, offset);
  }
  return offset;
}

/** What a zone's clocks show at an instant. */
export const wallTimeIn = (timeZone: string, at: Date): WallTime =>
  wallTimeAt(at.getTime(), utcOffsetMin(timeZone, at));

/**
 * When a zone's clocks show a time. One that occurs twice means the first; for one that a clock
 * change skips, `exists` is false and the instant is just after the change.
 */
export function instantOf(wallTime: WallTime, timeZone: string): { at: Date; exists: boolean } {
  const wall = Temporal.PlainDateTime.from(wallTime);
  const zoned = wall.toZonedDateTime(timeZone, { disambiguation: 'compatible' });
  return { at: new Date(zoned.epochMilliseconds), exists: zoned.toPlainDateTime().equals(wall) };
}

/** When a date's evening is over: at 04:00 on the next day. */
export const endOfEvening = (date: string, timeZone: string): Date =>
  instantOf(addToWallTime(`${date}T00:00`, DAY + DAY_ENDS_AT_HOUR * HOUR), timeZone).at;
