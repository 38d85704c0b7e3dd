import { observer } from 'mobx-react-lite';
import { t } from '../../i18n';
import { useStores } from '../../stores';
import { AppScreen } from '../shared/AppScreen';
import { CitySearch } from './CitySearch';
import { Feed } from './Feed';
import { HomeHeader } from './HomeHeader';

export const HomeScreen = observer(function HomeScreen() {
  const { feed, location } = useStores();
  const { list } = feed;
  const title = location.city?.name ?? t(list ? 'home.nearYou' : 'home.whereAreYou');
  return (
    <AppScreen inTabs scroll={!list} title={title} actions={<HomeHeader />}>
      {list ? <Feed list={list} /> : <CitySearch />}
    </AppScreen>
  );
});
