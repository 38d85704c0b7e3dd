import { api, limits } from '@sdt/core';
import { useSchemaForm } from '../../forms/use-schema-form';
import { t } from '../../i18n';
import type { TableEntry } from '../../stores';
import { Sheet, TextField, useToast } from '../../ui';
import { FormFooter } from '../common/FormFooter';

interface DisputeSheetProps {
  entry: TableEntry;
  visible: boolean;
  onClose: () => void;
}

export function DisputeSheet({ entry, visible, onClose }: DisputeSheetProps) {
  const toast = useToast();
  const form = useSchemaForm({
    schema: api.disputeNoShow.body,
    defaults: { note: '' },
    submit: (body) =>
      entry
        .act((client, params) => client.disputeNoShow({ params, body }))
        .andTee(() => {
          onClose();
          toast(t('table.dispute.done'));
        }),
  });
  return (
    <Sheet
      title={t('table.dispute.sheet')}
      visible={visible}
      onClose={onClose}
      footer={<FormFooter form={form} label={t('table.dispute.send')} />}
    >
      <TextField
        multiline
        label={t('table.dispute.note')}
        hint={t('table.dispute.hint')}
        limit={limits.note.max}
        {...form.text('note')}
      />
    </Sheet>
  );
}
