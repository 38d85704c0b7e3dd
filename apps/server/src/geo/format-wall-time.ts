import type { Locale, WallTime } from '@sdt/core';

const formats: Record<string, Intl.DateTimeFormat> = {};

/** "Tue 12 Jan, 19:00", or "Tue 12 Jan, 7:00 pm". */
export function formatWallTime(wallTime: WallTime, locale: Locale, twelveHours = false): string {
  const format = (formats[`${locale} ${twelveHours}`] ??= new Intl.DateTimeFormat(
    locale === 'en' ? 'en-GB' : locale,
    {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      hour: twelveHours ? 'numeric' : '2-digit',
      minute: '2-digit',
      hourCycle: twelveHours ? 'h12' : 'h23',
      timeZone: 'UTC',
    },
  ));
  return format.format(new Date(`${wallTime}Z`));
}
