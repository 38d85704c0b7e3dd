import { observer } from 'mobx-react-lite';
import { t } from '../../i18n';
import { useStores } from '../../stores';
import { EmptyState, Text } from '../../ui';
import { AccountActions } from '../profile/AccountActions';
import { AppScreen } from '../common/AppScreen';
import { ContactButton } from './ContactButton';

export const SuspendedScreen = observer(function SuspendedScreen() {
  const { config, session } = useStores();
  return (
    <AppScreen title={t('common.appName')} onRefresh={session.refresh}>
      <EmptyState title={t('signIn.suspended.title')} message={t('signIn.suspended.body')}>
        <Text center>
          {t(
            config.current?.contactEmail
              ? 'signIn.suspended.contact'
              : 'signIn.suspended.noContact',
          )}
        </Text>
        <ContactButton />
      </EmptyState>
      <AccountActions />
    </AppScreen>
  );
});
