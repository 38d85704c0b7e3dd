import type { Access } from '@sdt/core';
import type { Context } from '../context';
import type { MemberRow } from '../db/schema/people';
import { Refusal } from '../refusal';
import type { Account } from '../services/identity';

const viewerColumns = [
  'id',
  'womenOnlyFrom',
  'inReview',
  'isStaff',
  'freeLeaveUsedAt',
  'suspendedAt',
  'deletedAt',
] as const;

/** The member who asks. It is read on every request, so a suspension applies at once. */
export type Viewer = Pick<MemberRow, (typeof viewerColumns)[number]>;

export async function authenticate(
  ctx: Context,
  access: Exclude<Access, 'public'>,
  authorization: string | undefined,
): Promise<{ account: Account; viewer: Viewer | null }> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  const account = token ? await ctx.identity.verify(token) : null;
  if (!account) throw new Refusal('unauthenticated');

  const viewer = await ctx.db
    .selectFrom('members')
    .select(viewerColumns)
    .where('id', '=', account.id)
    .executeTakeFirst();
  if (viewer?.deletedAt) throw new Refusal('unauthenticated');
  if (viewer?.suspendedAt && access !== 'account') throw new Refusal('suspended');
  if (access === 'staff' && !viewer?.isStaff) throw new Refusal('forbidden');
  if (access === 'member' && !viewer) throw new Refusal('profile_missing');
  return { account, viewer: viewer ?? null };
}
