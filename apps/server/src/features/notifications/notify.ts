import { after, DAY, memberChannel, type MessageValues } from '@sdt/core';
import { sql } from 'kysely';
import type { TableRow } from '../../db/schema/tables';
import { anyOf } from '../../db/sql';
import type { Work } from '../../work';
import { hasBlocked } from '../people/block-sql';
import { notices, type Notice } from './notices';

interface Details {
  to: string[];
  table?: Pick<TableRow, 'id' | 'title' | 'startLocal' | 'endAt'>;
  subjectId?: string;
  /** Who caused it. Nobody who blocked them is told. */
  actorId?: string;
  /** Values for the wording. A `startLocal` among them becomes `when`. */
  facts?: MessageValues;
  /** Members who already have a notification with this key are passed over. */
  onceKey?: string;
  /** When the push is no longer worth sending. By default, when the table ends. */
  expiresAt?: Date;
  /** The inbox only. */
  silent?: boolean;
}

/** Tells these members' open apps to look again, whether or not they get a notification. */
export function nudge(
  work: Work,
  memberIds: string[],
  tableId: string | null,
  scope?: { chatOnly: true },
): void {
  if (memberIds.length === 0) return;
  const data = { tableId, ...scope };
  work.emit({ channels: memberIds.map(memberChannel), name: 'inbox.changed', data });
}

/** Tells these members' open apps to read their account again. */
export function nudgeAccounts(work: Work, memberIds: string[]): void {
  work.emit({ channels: memberIds.map(memberChannel), name: 'account.changed', data: {} });
}

/** Writes inbox rows, which are also the push outbox, in the caller's transaction. */
export async function notify(work: Work, notice: Notice, details: Details): Promise<void> {
  const { to, table, actorId = null } = details;
  if (to.length === 0) return;
  const kind = notices[notice];
  const facts = { title: table?.title, startLocal: table?.startLocal, ...details.facts };
  const expiresAt =
    details.expiresAt ?? (table && table.endAt > work.now ? table.endAt : after(work.now, DAY));

  await sql`
    insert into notifications (member_id, type, notice, table_id, subject_id, actor_id, facts,
                               once_key, created_at, push_expires_at, push_due_at)
    select m.id, ${kind.type}, ${notice}, ${table?.id ?? null}::uuid, ${details.subjectId ?? null},
           ${actorId}, ${JSON.stringify(facts)}::text::jsonb, ${details.onceKey ?? null},
           ${work.now}::timestamptz, ${expiresAt}::timestamptz,
           (select ${details.silent ? null : work.now}::timestamptz from devices where member_id = m.id limit 1)
    from members m
    where m.id = ${anyOf(to)} and m.deleted_at is null
      and ${'toggle' in kind ? sql.ref(`m.${kind.toggle}`) : sql`true`}
      and not ${hasBlocked(sql.ref('m.id'), sql`${actorId}`)}
    on conflict do nothing`.execute(work.db);
  nudge(work, to, table?.id ?? null, notice === 'message' ? { chatOnly: true } : undefined);
}
