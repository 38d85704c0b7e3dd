import { observer } from 'mobx-react-lite';
import { t } from '../../i18n';
import { formatTime, onDeviceClock } from '../../i18n/format';
import { useStores } from '../../stores';
import { Button, Row, useConfirm } from '../../ui';
import { Hint, type BarProps } from './action-parts';
import { useAct } from './use-table-actions';

export const Request = observer(function Request(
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

export const Requested = observer(function Requested({ entry }: BarProps) {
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

export const Full = observer(function Full({ entry }: BarProps) {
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
