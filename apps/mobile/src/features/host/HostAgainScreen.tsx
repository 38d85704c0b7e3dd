import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { newId } from '../../platform/ids';
import { useMe, useStores } from '../../stores';
import { ListCard, Toggle, useToast } from '../../ui';
import { WithTable, type TableProps } from '../table/WithTable';
import { nextWeekOf } from './draft';
import { TableForm } from './TableForm';
import { useTableForm } from './use-table-form';

export const HostAgainScreen = observer(function HostAgainScreen({
  route,
}: ScreenProps<'HostAgain'>) {
  const me = useMe();
  return (
    <WithTable
      id={route.params.id}
      title={t('table.hostAgain')}
      refusal={({ host }) => host?.id !== me.id && t('manage.hostOnly')}
    >
      {(props) => <HostAgain {...props} />}
    </WithTable>
  );
});

const HostAgain = observer(function HostAgain({ table }: TableProps) {
  const navigation = useNavigation();
  const { tables } = useStores();
  const toast = useToast();
  const [id] = useState(() => newId());
  const hadGuests = table.guests.length > 0;
  const [invite, setInvite] = useState(hadGuests);
  const form = useTableForm(nextWeekOf(table), (fields) =>
    tables.host({ ...fields, id, inviteGuestsOf: invite ? table.id : undefined }).andTee(() => {
      leave();
      navigation.navigate('Table', { id });
      toast(t('host.hosted'));
    }),
  );
  const leave = useLeaveGuard(form.dirty);
  return (
    <TableForm form={form} title={t('table.hostAgain')} submitLabel={t('host.submit')}>
      <ListCard>
        {hadGuests && (
          <Toggle
            label={t('host.again.invite')}
            hint={t('host.again.inviteHint')}
            value={invite}
            onChange={setInvite}
          />
        )}
      </ListCard>
    </TableForm>
  );
});
