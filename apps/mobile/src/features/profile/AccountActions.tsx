import { useState } from 'react';
import { t } from '../../i18n';
import { useStores } from '../../stores';
import { ListCard, ListRow, useConfirm } from '../../ui';
import { useErrorToast } from '../common/use-error-toast';
import { useSaveFile } from '../common/use-save-file';

/** What even a suspended member may do. */
export function AccountActions() {
  const { api, session } = useStores();
  const confirm = useConfirm();
  const saveFile = useSaveFile();
  const showError = useErrorToast();
  const [busy, setBusy] = useState(false);
  const alone = (task: () => Promise<unknown>) => ({
    disabled: busy,
    onPress: () => {
      setBusy(true);
      void task().finally(() => setBusy(false));
    },
  });

  const exportData = () =>
    api
      .exportMe()
      .match(
        (data) =>
          saveFile('social-dining-table.json', 'application/json', JSON.stringify(data, null, 2)),
        showError,
      );

  async function deleteAccount() {
    const agreed = await confirm({
      title: t('profile.deleteTitle'),
      message: t('profile.deleteCost'),
      confirmLabel: t('profile.deleteYes'),
      destructive: true,
    });
    if (agreed) await session.deleteAccount().orTee(showError);
  }

  return (
    <ListCard>
      <ListRow icon="download" title={t('profile.export')} {...alone(exportData)} />
      <ListRow icon="signOut" title={t('signIn.signOut')} {...alone(session.signOut)} />
      <ListRow danger icon="delete" title={t('profile.delete')} {...alone(deleteAccount)} />
    </ListCard>
  );
}
