import { api, isSeated, isSeatedOrPending, isUpcoming, memberId } from '@sdt/core';
import { readCursor, toPage } from '../../http/paging';
import { route } from '../../http/route';
import { invalid, Refusal } from '../../refusal';
import { transact, type Work } from '../../work';
import { notify, nudge } from '../notifications/notify';
import { changeTablesOf } from '../seats/change';
import { giveUpSeat } from '../seats/leave';
import type { LockedTable } from '../seats/locked-table';
import { releaseSeat } from '../seats/seat-writes';
import { reviewWishesOf } from '../wishes/review';
import { hasBlocked } from './block-sql';
import { nameOf } from './present';

export const block = route(api.block, async (ctx, { viewer, params: { userId } }) => {
  if (userId === viewer.id) throw invalid('userId', 'notYourself');
  await transact(ctx, (work) =>
    changeTablesOf(work, [viewer.id, userId], async (tables) => {
      if (!(await recordBlock(work, viewer.id, userId))) return;
      for (const locked of tables) await separate(locked, viewer.id, userId);
      await reviewWishesOf(work, viewer.id);
      nudge(work, [viewer.id], null);
    }),
  );
});

async function recordBlock({ db, now }: Work, blockerId: string, blockedId: string) {
  const target = await db
    .selectFrom('members')
    .select(['displayName', hasBlocked(blockerId, blockedId).as('alreadyBlocked')])
    .select(hasBlocked(blockedId, blockerId).as('hidden'))
    .where('id', '=', blockedId)
    .executeTakeFirst();
  if (!target) throw new Refusal('not_found');
  if (target.alreadyBlocked) return false;
  // Someone who blocked first can be blocked back, and then looks just like a deleted member.
  const blockedName = target.hidden ? '' : target.displayName;
  await db
    .insertInto('blocks')
    .values({ blockerId, blockedId, blockedName, createdAt: now })
    .execute();
  return true;
}

async function separate(locked: LockedTable, blockerId: string, blockedId: string): Promise<void> {
  const { work, table } = locked;
  locked.blocks.push({ blockerId, blockedId });
  if ([blockerId, blockedId].every((id) => isSeated(locked.statusOf(id)))) locked.moveChat();
  if (!isUpcoming(table, work.now)) return;

  if (table.hostId === blockedId) await giveUpSeat(locked, blockerId);
  const status = locked.statusOf(blockedId);
  if (table.hostId === blockerId && isSeatedOrPending(status)) {
    await releaseSeat(locked, blockedId, 'left');
    // It reads like any removal. Saying nothing would let them turn up.
    if (isSeated(status)) await notify(work, 'removed', { to: [blockedId], table });
  }
}

export const unblock = route(api.unblock, async (ctx, { viewer, params: { userId } }) => {
  await transact(ctx, (work) =>
    changeTablesOf(work, [viewer.id, userId], async (tables) => {
      const removed = await work.db
        .deleteFrom('blocks')
        .where('blockerId', '=', viewer.id)
        .where('blockedId', '=', userId)
        .returning('blockedId')
        .executeTakeFirst();
      if (!removed) return;
      await reviewWishesOf(work, viewer.id);
      for (const locked of tables) {
        locked.blocks = locked.blocks.filter(
          (b) => b.blockerId !== viewer.id || b.blockedId !== userId,
        );
        locked.moveChat();
      }
    }),
  );
});

export const listBlocks = route(api.listBlocks, async (ctx, { viewer, query }) => {
  const lastId = readCursor(query.cursor, memberId) ?? '';
  const rows = await ctx.db
    .selectFrom('blocks')
    .select(['blockedId', 'blockedName'])
    .where('blockerId', '=', viewer.id)
    .where('blockedId', '>', lastId)
    .orderBy('blockedId')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query.limit,
    (row) => row.blockedId,
    (row) => ({
      id: row.blockedId,
      displayName: nameOf({ displayName: row.blockedName }, viewer.locale),
    }),
  );
});
