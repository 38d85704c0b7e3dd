import { before, DAY, SEATED } from '@sdt/core';
import { sql } from 'kysely';
import type { MemberRow } from '../../db/schema/people';
import { literals } from '../../db/sql';
import type { Value } from '../../db/statement';
import { hasBlocked } from '../people/block-sql';

const FREE_LEAVE_EVERY = 90 * DAY;

/**
 * Whether a member has blocked or reported someone who is seated at a table. A man's report of a
 * women-only table does not count: a free leave elsewhere would tell him who hosts it.
 */
export const isUneasyAt = (memberId: Value<string>, tableId: Value<string>) => sql<boolean>`
  exists (
    select from seats other
    where other.table_id = ${tableId} and other.status in ${literals(SEATED)}
      and (${hasBlocked(memberId, sql.ref('other.memberId'))}
        or exists (select from reports
                   where reporter_id = ${memberId} and target_id = other.member_id
                     and kind in ('report', 'unsafeFlag')
                     and (not evidence @> '{"table": {"womenOnly": true}}'
                       or created_at >= (select women_only_from from members where id = ${memberId})))))`;

/** Someone who is uneasy may leave late without a mark, once in 90 days. */
export const hasFreeLeave = (member: Pick<MemberRow, 'freeLeaveUsedAt'>, now: Date): boolean =>
  member.freeLeaveUsedAt === null || member.freeLeaveUsedAt <= before(now, FREE_LEAVE_EVERY);
