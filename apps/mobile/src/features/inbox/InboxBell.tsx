import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { t } from '../../i18n';
import { useStores } from '../../stores';
import { IconButton } from '../../ui';

export const InboxBell = observer(function InboxBell() {
  const navigation = useNavigation();
  const count = useStores().inbox.unread;
  return (
    <IconButton
      icon="bell"
      count={count}
      label={count > 0 ? t('inbox.bell', { count }) : t('inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
});
