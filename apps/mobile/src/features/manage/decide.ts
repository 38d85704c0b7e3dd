import type { SeatDecision } from '@sdt/core';
import type { TableRequest } from '../table/use-table-actions';

/** The host's decision about one person's seat. */
export const decide =
  (userId: string, status: SeatDecision): TableRequest =>
  (api, { id }) =>
    api.decideSeat({ params: { id, userId }, body: { status } });
