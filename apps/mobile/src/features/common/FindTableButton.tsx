import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { Button, type ButtonProps } from '../../ui';

/** The way on from a screen that has nothing more to offer. */
export function FindTableButton(look: Pick<ButtonProps, 'variant' | 'grow'>) {
  const navigation = useNavigation();
  const goHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  return <Button variant="secondary" {...look} label={t('common.findTable')} onPress={goHome} />;
}
