import { DAY, HOUR, MINUTE } from './time';

export const tableStatuses = ['open', 'full', 'started', 'completed', 'cancelled'] as const;
export type TableStatus = (typeof tableStatuses)[number];

export const LATE_LEAVE_WINDOW = 3 * HOUR;
export const OFFER_HOLD = 20 * MINUTE;
export const FIRST_REMINDER = 24 * HOUR;
export const LAST_REMINDER = 4 * HOUR;
export const ATTENDANCE_WINDOW = 48 * HOUR;
const ARRIVAL_WINDOW = 3 * HOUR;
const CHAT_WINDOW = 24 * HOUR;
const RATING_WINDOW = 7 * DAY;
export const REPORT_WINDOW = 30 * DAY;

/** Instants are milliseconds since the epoch. */
export interface Schedule {
  startAt: number;
  endAt: number;
  cancelledAt: number | null;
}

export function tableStatus(
  table: Schedule & { seats: number; seatsTaken: number },
  now: number,
): TableStatus {
  if (table.cancelledAt !== null) return 'cancelled';
  if (now >= table.endAt) return 'completed';
  if (now >= table.startAt) return 'started';
  return table.seatsTaken >= table.seats ? 'full' : 'open';
}

const isOn = (table: Schedule) => table.cancelledAt === null;

/** Only an upcoming table can be joined, left, edited or cancelled. */
export const isUpcoming = (table: Schedule, now: number): boolean =>
  isOn(table) && now < table.startAt;

export const hasStarted = (table: Schedule, now: number): boolean =>
  isOn(table) && now >= table.startAt;

/** Exactly three hours before is not late. */
export const isLastMinute = (table: Schedule, now: number): boolean =>
  table.startAt - now < LATE_LEAVE_WINDOW;

export const isChatOpen = (table: Schedule, now: number): boolean =>
  now < (table.cancelledAt ?? table.endAt) + CHAT_WINDOW;

export const isArrivalOpen = (table: Schedule, now: number): boolean =>
  isOn(table) && now >= table.startAt - ARRIVAL_WINDOW && now < table.endAt;

export const isAttendanceOpen = (table: Schedule, now: number): boolean =>
  hasStarted(table, now) && now < table.endAt + ATTENDANCE_WINDOW;

export const isRatingOpen = (table: Schedule, now: number): boolean =>
  isOn(table) && now >= table.endAt && now <= table.endAt + RATING_WINDOW;
