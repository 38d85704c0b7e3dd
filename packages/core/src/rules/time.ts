export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (instant: Date, ms: number): Date => new Date(instant.getTime() + ms);
export const before = (instant: Date, ms: number): Date => after(instant, -ms);

/** A night out belongs to the evening before until this hour. */
export const DAY_ENDS_AT_HOUR = 4;

/** A time on the wall at some place, with no zone: `2027-03-12T19:00`. */
export type WallTime = string;

// Wall times are added up as if they were UTC, where no clock ever changes.
const asUtc = (wallTime: WallTime) => Date.parse(`${wallTime}Z`);
const toWallTime = (ms: number): WallTime => new Date(ms).toISOString().slice(0, 16);

export const addToWallTime = (wallTime: WallTime, ms: number): WallTime =>
  toWallTime(asUtc(wallTime) + ms);

export const dateOf = (wallTime: WallTime): string => wallTime.slice(0, 10);

export const addDays = (date: string, days: number): string =>
  dateOf(addToWallTime(`${date}T00:00`, days * DAY));

export const wallTimeAt = (instant: number, utcOffsetMin: number): WallTime =>
  toWallTime(instant + utcOffsetMin * MINUTE);

/** The venue's offset from UTC at the moment a table starts. */
export const utcOffsetOf = (table: { startAt: string; startLocal: WallTime }): number =>
  Math.round((asUtc(table.startLocal) - Date.parse(table.startAt)) / MINUTE);

/** The date whose evening a time belongs to: 01:00 on Saturday is Friday night. */
export const eveningOf = (wallTime: WallTime): string =>
  dateOf(addToWallTime(wallTime, -DAY_ENDS_AT_HOUR * HOUR));

/** The heading that an upcoming table is listed under. */
export function listingDay(startLocal: WallTime, today: string): string {
  const evening = eveningOf(startLocal);
  return evening < today ? today : evening;
}

/** The next 19:00 that is at least an hour away. */
export function defaultStart(nowLocal: WallTime): WallTime {
  const tonight = `${dateOf(nowLocal)}T19:00`;
  return addToWallTime(nowLocal, HOUR) <= tonight ? tonight : addToWallTime(tonight, DAY);
}
