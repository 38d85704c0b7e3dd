import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AppScreen } from '../common/AppScreen';
import { CitySearch } from './CitySearch';

export function CitySearchScreen({ navigation }: ScreenProps<'CitySearch'>) {
  return (
    <AppScreen title={t('home.changeCity')} onBack={navigation.goBack}>
      <CitySearch onDone={navigation.goBack} />
    </AppScreen>
  );
}
