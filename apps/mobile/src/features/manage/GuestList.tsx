import { useNavigation } from '@react-navigation/native';
import type { Seat } from '@sdt/core';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Avatar, Button, ListCard, ListRow, Section, Text, useConfirm } from '../../ui';
import { trackRecordOf } from '../table/People';
import { useAct } from '../table/use-table-actions';
import type { TableProps } from '../table/WithTable';
import { decide } from './decide';

/** The latest that the host has heard about this seat. */
function newsOf({ status, arrival, handOverOffered, reconfirmed }: Seat): string | null {
  if (status === 'attended' || status === 'noShow' || status === 'offered') {
    return t(`manage.state.${status}`);
  }
  if (arrival) return t(`table.arrival.badge.${arrival}`);
  if (handOverOffered) return t('manage.state.handOver');
  return reconfirmed ? t('manage.state.reconfirmed') : null;
}

function SeatRow({ seat, tableId, action }: { seat: Seat; tableId: string; action?: ReactNode }) {
  const navigation = useNavigation();
  const { id, displayName, photoUrl } = seat.user;
  return (
    <ListRow
      leading={<Avatar name={displayName} photoUrl={photoUrl} />}
      title={displayName}
      subtitle={newsOf(seat) ?? trackRecordOf(seat.user)}
      action={action}
      onPress={() => navigation.navigate('Person', { id, tableId })}
    />
  );
}

export function GuestList({ table, entry, seats }: TableProps & { seats: Seat[] }) {
  const { canEdit } = table.viewer;
  const act = useAct(entry);
  const confirm = useConfirm();
  if (seats.length === 0 && !canEdit) return null;

  const remove = async ({ id, displayName: name }: Seat['user']) => {
    const agreed = await confirm({
      title: t('manage.removeTitle', { name }),
      message: t('manage.removeBody'),
      confirmLabel: t('manage.remove'),
      destructive: true,
    });
    if (agreed) await act(decide(id, 'removed'));
  };

  return (
    <Section title={t('manage.guests')}>
      {seats.length === 0 && <Text color="muted">{t('manage.noGuests')}</Text>}
      <ListCard>
        {seats.map((seat) => (
          <SeatRow
            key={seat.user.id}
            seat={seat}
            tableId={table.id}
            action={
              canEdit && (
                <Button
                  small
                  variant="quietDanger"
                  label={t('manage.remove')}
                  spokenLabel={t('manage.removeName', { name: seat.user.displayName })}
                  onPress={() => remove(seat.user)}
                />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function Waitlist({ seats, tableId }: { seats: Seat[]; tableId: string }) {
  const waiting = seats.filter((seat) => seat.status !== 'requested');
  if (waiting.length === 0) return null;
  return (
    <Section title={t('manage.waitlist')}>
      <ListCard>
        {waiting.map((seat) => (
          <SeatRow key={seat.user.id} seat={seat} tableId={tableId} />
        ))}
      </ListCard>
    </Section>
  );
}
