import type { Trip } from '@sdt/core';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

export const datesText = ({ from, to }: Trip): string =>
  from === to ? formatDate(from) : t('trips.dates', { from: formatDate(from), to: formatDate(to) });
