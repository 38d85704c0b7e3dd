import { sql } from 'kysely';

// Both are about a row of `notifications as n`, and apply blocks made after it was written.

/** Nothing that comes from someone whom the member has blocked is listed, counted or pushed. */
export const isVisible = sql<boolean>`not exists (
  select from blocks where blocker_id = n.member_id and blocked_id = n.actor_id)`;

/** Someone who has blocked the member, or has left, goes unnamed. */
export const actorName = sql<string | null>`(
  select display_name from members actor
  where actor.id = n.actor_id and actor.deleted_at is null and not exists (
    select from blocks where blocker_id = n.actor_id and blocked_id = n.member_id))`;
