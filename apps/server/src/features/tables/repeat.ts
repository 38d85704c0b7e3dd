import { addToWallTime, DAY } from '@sdt/core';
import { Refusal } from '../../refusal';
import { notify } from '../notifications/notify';
import type { LockedTable } from '../seats/locked-table';
import { inviteGuestsOf } from './invite';
import { openTable } from './open-table';

const WEEK = 7 * DAY;

/**
 * Continues a weekly series at the same wall-clock time. A week is skipped if it has passed, if a
 * clock change removes its time, or if the host is at another table.
 */
export async function postNextWeek(locked: LockedTable): Promise<void> {
  const { work, table } = locked;
  if (!table.repeatWeekly) return;
  const { id, ...draft } = table;
  table.repeatWeekly = false;
  const host = locked.member(table.hostId);
  if (host.suspendedAt || host.deletedAt) return;

  for (let weeks = 1; ; weeks++) {
    const startLocal = addToWallTime(table.startLocal, weeks * WEEK);
    try {
      const next = await openTable(work, host, { ...draft, startLocal });
      if (table.inviteBack) await inviteGuestsOf(work, id, next);
      return;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { key } = error.problem;
      if (key === 'startPast') continue;
      await notify(work, 'repeatSkipped', { to: [host.id], table, facts: { startLocal } });
      if (key !== 'overlap' && key !== 'startSkipped') return;
    }
  }
}
