import type { Message } from '@sdt/core';
import type { MessageRow } from '../../db/schema/tables';

export const presentMessage = (row: MessageRow, senderName: string): Message => ({
  id: row.id,
  tableId: row.tableId,
  senderId: row.senderId,
  senderName,
  kind: row.kind,
  body: row.body,
  sentAt: row.sentAt.toISOString(),
  seq: row.seq,
});
