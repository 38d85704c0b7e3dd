import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { t } from '../../i18n';
import { useMe, useStores } from '../../stores';
import { Banner, Button, EmptyState, useToast } from '../../ui';
import { useErrorToast } from '../shared/use-error-toast';

export const HomeEmpty = observer(function HomeEmpty() {
  const navigation = useNavigation();
  const { feed } = useStores();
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
      <AlertsOffer />
    </>
  );
});

/** Alerts are for the member's own city, so they are not offered while browsing another. */
const AlertsOffer = observer(function AlertsOffer() {
  const { location, session } = useStores();
  const { notifyPrefs, currentCity } = useMe();
  const toast = useToast();
  const showError = useErrorToast();
  if (notifyPrefs.newInCity || !currentCity || currentCity.id !== location.city?.id) return null;

  const turnOn = () =>
    session
      .update({ notifyPrefs: { newInCity: true } })
      .match(() => toast(t('home.alertsOn')), showError);
  return (
    <Banner
      icon="bell"
      message={t('home.alertsOffer', { city: currentCity.name })}
      action={<Button small variant="secondary" label={t('home.alertMe')} onPress={turnOn} />}
    />
  );
});
