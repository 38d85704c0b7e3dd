import { addDays, dateOf, utcOffsetOf, type Table, type TableCard } from '@sdt/core';
import { radius } from '@sdt/design';
import { View } from 'react-native';
import { t } from '../../i18n';
import {
  capitalise,
  formatDay,
  formatDayOfMonth,
  formatWeekday,
  formatTime,
  todayAt,
} from '../../i18n/format';
import { Badge, Column, Cover, IconTile, ListRow, Row, TableBadges, Text } from '../../ui';

function dayOf(card: TableCard): string {
  const date = dateOf(card.startLocal);
  const today = todayAt(utcOffsetOf(card));
  const isNear = date === today || date === addDays(today, 1);
  const day = isNear ? formatDay(date, today) : capitalise(formatWeekday(date));
  return t('table.dayAndDate', { day, date: formatDayOfMonth(date) });
}

function hoursOf(card: TableCard, table: Table | null): string {
  const start = formatTime(card.startLocal);
  // Only the server can tell the end: the clocks may change during the meal.
  const end = table ? formatTime(table.endLocal) : '…';
  const isOnAnotherClock = utcOffsetOf(card) !== -new Date(card.startAt).getTimezoneOffset();
  return isOnAnotherClock
    ? t('table.timeSpanIn', { start, end, city: card.cityName ?? card.timeZone })
    : t('table.timeSpan', { start, end });
}

/** What, when and where. */
export function TableHeading({ card, table }: { card: TableCard; table: Table | null }) {
  const hiddenBecause = t(
    card.viewer.action === 'womenOnly' ? 'table.womenOnlyHidden' : 'table.venueHidden',
  );
  return (
    <Column gap="lg">
      {card.isOriginal && (
        <View style={{ borderRadius: radius.lg, overflow: 'hidden' }}>
          <Cover themeId={card.themeId} coverUrl={card.coverUrl} />
        </View>
      )}
      <Column gap="sm">
        <Text variant="display" heading={1}>
          {card.title}
        </Text>
        <Row wrap>
          <TableBadges table={card} />
          {card.theme ? <Badge label={card.theme} /> : null}
          {table?.repeatWeekly && <Badge icon="repeat" label={t('table.everyWeek')} />}
        </Row>
      </Column>
      <Column gap="md">
        <ListRow
          leading={<IconTile name="calendar" />}
          title={dayOf(card)}
          subtitle={hoursOf(card, table)}
        />
        <ListRow
          leading={<IconTile name={card.venue ? 'pin' : 'lock'} />}
          title={card.venue?.name ?? card.cityName ?? card.timeZone}
          subtitle={card.venue ? (table?.venue?.address ?? card.cityName) : hiddenBecause}
        />
      </Column>
    </Column>
  );
}
