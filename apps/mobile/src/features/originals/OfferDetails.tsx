import { addToWallTime, MINUTE, type HostOffer } from '@sdt/core';
import { radius } from '@sdt/design';
import { View } from 'react-native';
import { t } from '../../i18n';
import { formatDate, formatTime } from '../../i18n/format';
import { Badge, Banner, Column, Cover, IconTile, ListRow, Row, Text } from '../../ui';

function Status({ status }: Pick<HostOffer, 'status'>) {
  if (status === 'hosting')
    return <Banner tone="success" icon="check" message={t('originals.hosting')} />;
  const [tone, words] =
    status === 'offered' ? (['gold', 'asked'] as const) : (['success', 'accepted'] as const);
  return (
    <Banner
      tone={tone}
      icon="original"
      title={t(`originals.${words}`)}
      message={t(`originals.${words}Help`)}
    />
  );
}

/** All that a member agrees to by hosting. */
export function OfferDetails({ offer }: { offer: HostOffer }) {
  const { startLocal, venue } = offer;
  const start = formatTime(startLocal);
  const end = formatTime(addToWallTime(startLocal, offer.durationMin * MINUTE));
  return (
    <Column gap="lg">
      <Status status={offer.status} />
      <View style={{ borderRadius: radius.lg, overflow: 'hidden' }}>
        <Cover themeId={offer.themeId} coverUrl={offer.coverUrl} aspectRatio={3} />
      </View>
      <Column gap="sm">
        <Text variant="title" heading={2}>
          {offer.title}
        </Text>
        <Row wrap>
          {offer.theme ? <Badge tone="gold" icon="original" label={offer.theme} /> : null}
          {offer.womenOnly && <Badge tone="plum" icon="women" label={t('ui.womenOnly')} />}
          {offer.repeatWeekly && <Badge icon="repeat" label={t('table.everyWeek')} />}
        </Row>
      </Column>
      <Column gap="md">
        <ListRow
          leading={<IconTile name="calendar" />}
          title={formatDate(startLocal)}
          subtitle={t('table.timeSpanIn', { start, end, city: offer.cityName ?? venue.timeZone })}
        />
        <ListRow leading={<IconTile name="pin" />} title={venue.name} subtitle={venue.address} />
        <ListRow
          leading={<IconTile name="people" />}
          title={t('originals.seats', { count: offer.seats })}
        />
      </Column>
      {offer.description ? <Text>{offer.description}</Text> : null}
    </Column>
  );
}
