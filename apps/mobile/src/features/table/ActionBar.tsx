import { useNavigation } from '@react-navigation/native';
import type { TableCard } from '@sdt/core';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { t } from '../../i18n';
import { formatTime, onDeviceClock } from '../../i18n/format';
import { useStores, type TableEntry } from '../../stores';
import { Button, FieldError, Row, Text, useConfirm, useToast } from '../../ui';
import { useAct, useLeave } from './use-table-actions';

interface BarProps {
  entry: TableEntry;
  card: TableCard;
}

const Hint = ({ children }: { children: string }) => (
  <Text variant="small" color="muted" center>
    {children}
  </Text>
);

/** The pinned button. The server chooses which, in `viewer`. */
export const ActionBar = observer(function ActionBar({ entry, card }: BarProps) {
  const toast = useToast();
  const { action } = card.viewer;
  // Kept here because a refusal may change the button: to Full, for one.
  const [refusal, setRefusal] = useState<{ message: string; code: string } | null>(null);

  const join = async () => {
    setRefusal(null);
    const result = await entry.act((api, params) => api.askForSeat({ params }));
    if (result.isOk()) {
      return toast(
        t(result.value.viewer.action === 'joined' ? 'table.action.seated' : 'table.action.sent'),
      );
    }
    const { code, message, status } = result.error;
    const isExplained = code !== 'network' && status !== null && status < 500;
    setRefusal({ code, message: isExplained ? message : t('table.action.joinFailed') });
  };

  const stillApplies = action === (refusal?.code === 'table_full' ? 'full' : 'request');
  return (
    <>
      {refusal && stillApplies && <FieldError message={refusal.message} />}
      {action === 'request' && (
        <Request entry={entry} card={card} onJoin={join} quiet={refusal !== null && stillApplies} />
      )}
      {action === 'requested' && <Requested entry={entry} card={card} />}
      {action === 'full' && <Full entry={entry} card={card} />}
      {action === 'womenOnly' && (
        <Button disabled icon="lock" label={t('table.action.womenOnly')} />
      )}
      {action === 'manage' && <Manage entry={entry} card={card} />}
      {(action === 'joined' || action === 'none') && <Guest entry={entry} card={card} />}
    </>
  );
});

const Request = observer(function Request(
  props: BarProps & { onJoin: () => Promise<void>; quiet: boolean },
) {
  const { entry, card, onJoin, quiet } = props;
  const { offline } = useStores().connectivity;
  const act = useAct(entry);
  const keptUntil = entry.detail?.viewer.offerExpiresAt;
  if (!keptUntil) {
    return (
      <>
        {!quiet && <Hint>{t(`table.action.${card.approvalMode}Hint`)}</Hint>}
        <Button label={t('table.action.request')} disabled={offline} onPress={onJoin} />
      </>
    );
  }
  return (
    <>
      <Hint>{t('table.waitlist.offered', { time: formatTime(onDeviceClock(keptUntil)) })}</Hint>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t('table.waitlist.pass')}
          disabled={offline}
          onPress={() => act((api, params) => api.leaveWaitlist({ params }))}
        />
        <Button grow label={t('table.waitlist.take')} disabled={offline} onPress={onJoin} />
      </Row>
    </>
  );
});

const Requested = observer(function Requested({ entry }: BarProps) {
  const { offline } = useStores().connectivity;
  const act = useAct(entry);
  const confirm = useConfirm();
  const withdraw = async () => {
    const agreed = await confirm({
      title: t('table.withdraw.title'),
      message: t('table.withdraw.body'),
      confirmLabel: t('table.withdraw.confirm'),
      cancelLabel: t('table.withdraw.keep'),
    });
    if (agreed) await act((api, params) => api.leaveSeat({ params }));
  };
  return (
    <>
      <Hint>{t('table.action.requestedHint')}</Hint>
      <Button
        variant="secondary"
        icon="waiting"
        label={t('table.action.requested')}
        disabled={offline}
        onPress={withdraw}
      />
    </>
  );
});

const Full = observer(function Full({ entry }: BarProps) {
  const { offline } = useStores().connectivity;
  const act = useAct(entry);
  const viewer = entry.detail?.viewer;
  const place = viewer?.waitlistPlace;
  return (
    <>
      {place ? <Hint>{t('table.waitlist.place', { place })}</Hint> : null}
      <Button disabled label={t('table.action.full')} />
      {place ? (
        <Button
          small
          variant="quiet"
          label={t('table.waitlist.leave')}
          disabled={offline}
          onPress={() => act((api, params) => api.leaveWaitlist({ params }))}
        />
      ) : (
        viewer?.canJoinWaitlist && (
          <Button
            variant="soft"
            label={t('table.waitlist.join')}
            disabled={offline}
            onPress={() => act((api, params) => api.joinWaitlist({ params }))}
          />
        )
      )}
    </>
  );
});

const ChatButton = observer(function ChatButton({
  entry,
  main,
}: {
  entry: TableEntry;
  main: boolean;
}) {
  const navigation = useNavigation();
  const viewer = entry.detail?.viewer;
  if (!viewer?.canChat) return null;
  const count = viewer.unreadMessages;
  return (
    <Button
      grow
      icon="chat"
      variant={main ? 'primary' : 'secondary'}
      label={t('table.chat')}
      spokenLabel={count > 0 ? t('table.chatUnread', { count }) : undefined}
      count={count}
      onPress={() => navigation.navigate('Chat', { id: entry.id })}
    />
  );
});

const Manage = observer(function Manage({ entry }: BarProps) {
  const navigation = useNavigation();
  const count = entry.detail?.viewer.pendingRequests ?? 0;
  return (
    <>
      {count > 0 && <Hint>{t('table.action.requestsHint', { count })}</Hint>}
      <Row wrap>
        <ChatButton entry={entry} main={false} />
        <Button
          grow
          label={t('table.action.manage')}
          onPress={() => navigation.navigate('Manage', { id: entry.id })}
        />
      </Row>
    </>
  );
});

/** For someone who has or had a seat, and for someone who cannot ask for one. */
const Guest = observer(function Guest({ entry, card }: BarProps) {
  const navigation = useNavigation();
  const { offline } = useStores().connectivity;
  const leave = useLeave(entry);
  const { canRate = false, canLeave, canChat } = entry.detail?.viewer ?? {};
  const joined = card.viewer.action === 'joined' && !canRate;
  const { status } = card;
  return (
    <>
      {!joined && (
        <Hint>
          {t(`table.closed.${status === 'open' || status === 'full' ? 'unavailable' : status}`)}
        </Hint>
      )}
      {(joined || canChat || canRate) && (
        <Row wrap>
          {joined && (
            <Button
              grow
              variant="secondary"
              icon="check"
              label={t('table.action.joined')}
              disabled={offline || !canLeave}
              onPress={leave}
            />
          )}
          <ChatButton entry={entry} main={!canRate} />
          {canRate && (
            <Button
              grow
              icon="star"
              label={t('table.action.rate')}
              onPress={() => navigation.navigate('Rate', { id: entry.id })}
            />
          )}
        </Row>
      )}
    </>
  );
});
