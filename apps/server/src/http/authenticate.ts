import type { Access } from '@sdt/core';
import type { Context } from '../context';
import type { MemberRow } from '../db/schema/people';
import { Refusal } from '../refusal';
import type { Account, TokenAccount } from '../services/identity/types';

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

const selection = viewerColumns.map((column) => `members.${column}` as const);

/** One query, which for an embedded token also finds whether it has been revoked. */
async function loadViewer(ctx: Context, { id, generation }: TokenAccount): Promise<Viewer | null> {
  if (!ctx.identity.embedded) {
    const member = ctx.db.selectFrom('members').select(selection).where('id', '=', id);
    return (await member.executeTakeFirst()) ?? null;
  }
  const row = await ctx.db
    .selectFrom('signInAccounts')
    .leftJoin('members', 'members.id', 'signInAccounts.id')
    .select(selection)
    .where('signInAccounts.id', '=', id)
    .where('signInAccounts.generation', '=', generation ?? null)
    .executeTakeFirst();
  if (!row) throw new Refusal('unauthenticated');
  return row.id === null ? null : (row as Viewer);
}

export async function authenticate(
  ctx: Context,
  access: Exclude<Access, 'public'>,
  authorization: string | undefined,
): Promise<{ account: Account; viewer: Viewer | null }> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  const account = token ? await ctx.identity.verify(token) : null;
  if (!account) throw new Refusal('unauthenticated');

  const viewer = await loadViewer(ctx, account);
  if (viewer?.deletedAt) throw new Refusal('unauthenticated');
  if (viewer?.suspendedAt && access !== 'account') throw new Refusal('suspended');
  if (access === 'staff' && !viewer?.isStaff) throw new Refusal('forbidden');
  if (access === 'member' && !viewer) throw new Refusal('profile_missing');
  return { account, viewer };
}
