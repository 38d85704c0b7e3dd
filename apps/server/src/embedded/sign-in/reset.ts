import { isSeated } from '@sdt/core';
import type { Context } from '../../context';
import { nudgeAccounts } from '../../features/notifications/notify';
import { changeTablesOf } from '../../features/seats/change';
import { transact, type Work } from '../../work';
import { SignInError } from './errors';
import { readLink } from './links';
import type { EmbeddedSignIn } from './open';
import { checkNewPassword, hashPassword } from './passwords';

export type LiveSignIn = EmbeddedSignIn & Pick<Context, 'realtime'>;

/** Starts the account's next generation, which ends every session and link of this one. */
export async function resetPassword(ctx: LiveSignIn, code: string, password: string) {
  const { account, mailed } = await readLink(ctx, 'reset', code);
  checkNewPassword(password);
  const hashed = await hashPassword(password, ctx.passwordCost);
  return transact(ctx, async (work) => {
    const changed = await work.db
      .updateTable('signInAccounts')
      .set({
        ...hashed,
        ...(mailed && { emailVerified: true }),
        generation: account.generation + 1,
        exported: false,
      })
      .where('id', '=', account.id)
      .where('generation', '=', account.generation)
      .returningAll()
      .executeTakeFirst();
    if (!changed) throw new SignInError('INVALID_OOB_CODE');
    await cutOffDevices(work, account.id);
    return changed;
  });
}

/** Open sockets and pushes need no token, so ending the sessions does not stop them. */
async function cutOffDevices(work: Work, memberId: string): Promise<void> {
  await changeTablesOf(work, [memberId], async (tables) => {
    for (const locked of tables) if (isSeated(locked.statusOf(memberId))) locked.moveChat();
    await work.db.deleteFrom('devices').where('memberId', '=', memberId).execute();
  });
  nudgeAccounts(work, [memberId]);
}
