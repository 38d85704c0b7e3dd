import { translatorOf, type Locale, type MessageValues } from '@sdt/core';
import { formatWallTime } from '../../../geo/format-wall-time';
import type { Notice } from '../notices';
import { en } from './en';
import { es } from './es';
import { pt } from './pt';

const translate = translatorOf({ en, es, pt });

interface Row {
  notice: string;
  facts: MessageValues;
  actorName: string | null;
  locale: Locale;
  twelveHourClock: boolean;
}

/** A notification's words, the same in the inbox and in its push. */
export function wordNotification(row: Row): { title: string; body: string } {
  const { locale, twelveHourClock } = row;
  const notice = row.notice as Notice;
  const { startLocal } = row.facts;
  const values = {
    ...row.facts,
    name: row.actorName || translate('someone', locale),
    when: typeof startLocal === 'string' ? formatWallTime(startLocal, locale, twelveHourClock) : '',
  };
  return {
    title: translate(`${notice}.title`, locale, values),
    body: translate(`${notice}.body`, locale, values),
  };
}
