import type { Table } from '@sdt/core';
import { t } from '../../i18n';
import { shareText } from '../../platform/share';
import { IconButton, useToast } from '../../ui';

export function ShareButton({ table }: { table: Table }) {
  const toast = useToast();
  const { title, inviteUrl: url } = table;
  if (!url) return null;
  const share = async () => {
    if (await shareText(t('table.shareText', { title, url }))) toast(t('table.linkCopied'));
  };
  return <IconButton icon="share" label={t('table.share')} onPress={share} />;
}
