import { observer } from 'mobx-react-lite';
import { t } from '../../i18n';
import { useStores } from '../../stores';
import { Button, Column, ErrorState, Loading, Logo, Screen } from '../../ui';

/** Between signing in and learning whether there is a profile. */
export const StartingScreen = observer(function StartingScreen() {
  const { session } = useStores();
  if (session.error) {
    return (
      <Screen
        footer={<Button variant="plain" label={t('signIn.signOut')} onPress={session.signOut} />}
      >
        <ErrorState error={session.error} onRetry={session.refresh} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Column grow align="center" justify="center">
        <Loading>
          <Logo size={104} />
        </Loading>
      </Column>
    </Screen>
  );
});
