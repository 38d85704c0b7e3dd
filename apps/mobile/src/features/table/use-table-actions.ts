import type { Table } from '@sdt/core';
import { t } from '../../i18n';
import { errorText } from '../../i18n/errors';

import type { TableEntry } from '../../stores';
import { useConfirm, useToast } from '../../ui';

export type TableRequest = Parameters<TableEntry['act']>[0];

/** Runs a request at this table and says how it went. Resolves true if it worked. */
export function useAct(entry: TableEntry) {
  const toast = useToast();
  return async (request: TableRequest, doneMessage?: string): Promise<boolean> => {
    const result = await entry.act(request);
    if (result.isErr()) toast(errorText(result.error), 'error');
    else if (doneMessage) toast(doneMessage);
    return result.isOk();
  };
}

const isLate = (table: Table | null) =>
  table?.viewer.lateLeaveAfter != null && Date.now() > Date.parse(table.viewer.lateLeaveAfter);

/** Gives up a seat, after saying what that costs. With `oneTap`, it asks only if there is a cost. */
export function useLeave(entry: TableEntry, { oneTap = false } = {}) {
  const act = useAct(entry);
  const confirm = useConfirm();
  return async () => {
    const late = isLate(entry.detail);
    const agreed =
      (oneTap && !late) ||
      (await confirm({
        title: t('table.leave.title'),
        message: t(late ? 'table.leave.late' : 'table.leave.free'),
        confirmLabel: t('table.leave.confirm'),
        cancelLabel: t('table.leave.stay'),
        destructive: true,
      }));
    if (agreed) await act((api, params) => api.leaveSeat({ params }), t('table.leave.done'));
  };
}
