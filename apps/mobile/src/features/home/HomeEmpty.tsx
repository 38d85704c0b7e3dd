import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { t } from '../../i18n';
import { useMe, useStores } from '../../stores';
import { Button, EmptyState } from '../../ui';
import { AlertsOffer } from '../common/AlertsOffer';
import { NearestCities } from '../trips/NearestCities';

export const HomeEmpty = observer(function HomeEmpty() {
  const navigation = useNavigation();
  const { feed, location } = useStores();
  const { currentCity } = useMe();
  const hostOne = () => navigation.navigate('Tabs', { screen: 'Host' });

  if (feed.isFiltered) {
    return (
      <EmptyState art="noTables" title={t('home.noMatches')} message={t('home.noMatchesHelp')}>
        <Button variant="secondary" label={t('home.clearFilters')} onPress={feed.clearFilters} />
      </EmptyState>
    );
  }
  return (
    <>
      <EmptyState art="noTables" title={t('home.empty')} message={t('home.emptyHelp')}>
        <Button icon="add" label={t('home.hostOne')} onPress={hostOne} />
      </EmptyState>
      <NearestCities key={location.city?.id} />
      {/* Alerts are for the member's own city, so they are not offered while browsing another. */}
      {currentCity && currentCity.id === location.city?.id && (
        <AlertsOffer message={t('home.alertsOffer', { city: currentCity.name })} />
      )}
    </>
  );
});
