import type { NotifyPrefs } from '@sdt/core';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { t } from '../../i18n';
import { useMe, useStores } from '../../stores';
import { ListCard, Toggle } from '../../ui';
import { useErrorToast } from '../common/use-error-toast';

const names = ['joinRequests', 'hostUpdates', 'newInCity'] as const;

export function NotificationToggles() {
  return (
    <ListCard>
      {names.map((name) => (
        <NotificationToggle key={name} name={name} />
      ))}
    </ListCard>
  );
}

const NotificationToggle = observer(function NotificationToggle(props: {
  name: keyof NotifyPrefs;
}) {
  const { name } = props;
  const { connectivity, session } = useStores();
  const saved = useMe().notifyPrefs[name];
  const showError = useErrorToast();
  // The switch moves at once, and moves back if the save fails.
  const [saving, setSaving] = useState<boolean | null>(null);

  async function change(on: boolean) {
    if (saving !== null) return;
    setSaving(on);
    await session.update({ notifyPrefs: { [name]: on } }).orTee(showError);
    setSaving(null);
  }
  return (
    <Toggle
      label={t(`profile.notify.${name}`)}
      hint={t(`profile.notify.${name}Hint`)}
      value={saving ?? saved}
      disabled={connectivity.offline}
      onChange={(on) => void change(on)}
    />
  );
});
