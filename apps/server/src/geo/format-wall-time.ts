import { locales, type Locale, type WallTime } from '@sdt/core';

const formatOf = (locale: Locale) =>
  new Intl.DateTimeFormat(locale === 'en' ? 'en-GB' : locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: 'UTC',
  });

const formats = Object.fromEntries(locales.map((locale) => [locale, formatOf(locale)])) as Record<
  Locale,
  Intl.DateTimeFormat
>;

/** "Tue 12 Jan, 19:00". */
export const formatWallTime = (wallTime: WallTime, locale: Locale): string =>
  formats[locale].format(new Date(`${wallTime}Z`));
