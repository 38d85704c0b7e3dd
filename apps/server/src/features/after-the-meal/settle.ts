import { after, ATTENDANCE_WINDOW, isParticipating } from '@sdt/core';
import type { RatingRow } from '../../db/schema/after-the-meal';
import { anyOf } from '../../db/sql';
import { notify, nudge } from '../notifications/notify';
import { fileReport } from '../people/file-report';
import { idsOf, type LockedTable } from '../seats/locked-table';
import { writeSeat } from '../seats/seat-writes';
import { recountStanding } from './standing';
import { verdictOf, type Verdict } from './verdict';

/** Makes a started table's statuses, no-shows and XP agree with its facts. Idempotent. */
export async function settle(locked: LockedTable): Promise<void> {
  const { work, table } = locked;
  const { db } = work;
  // Attendance that has closed stays closed, also for a replica whose clock is behind.
  const now = table.nextMilestone ? work.now : after(table.endAt, ATTENDANCE_WINDOW);
  const seats = locked.seatsWhere(isParticipating);
  const ratings = await db
    .selectFrom('ratings')
    .selectAll()
    .where('tableId', '=', table.id)
    .orderBy('createdAt')
    .execute();
  const marks = await db
    .selectFrom('marks')
    .select(['memberId', 'clearedAt'])
    .where('tableId', '=', table.id)
    .where('kind', '=', 'noShow')
    .execute();
  const cleared = new Set(marks.filter((mark) => mark.clearedAt).map((mark) => mark.memberId));
  const verdict = verdictOf({ table, seats, ratings, cleared, now });

  for (const [memberId, outcome] of verdict.outcomes) {
    const { status, credit, xp } = locked.seats.get(memberId) ?? {};
    if (status === outcome.status && credit === outcome.credit && xp === outcome.xp) continue;
    await writeSeat(locked, memberId, outcome);
    nudge(work, [memberId], table.id);
  }
  await saveNoShows(
    locked,
    verdict,
    marks.map((mark) => mark.memberId),
  );
  for (const rating of verdict.counting)
    if (!rating.counts) await startCounting(locked, verdict, rating);
  await recountStanding(work, idsOf(seats));
}

async function saveNoShows({ work, table }: LockedTable, { absent }: Verdict, marked: string[]) {
  const corrected = marked.filter((memberId) => !absent.has(memberId));
  if (corrected.length > 0) {
    await work.db
      .deleteFrom('marks')
      .where('tableId', '=', table.id)
      .where('kind', '=', 'noShow')
      .where('memberId', '=', anyOf(corrected))
      .where('clearedAt', 'is', null)
      .execute();
  }
  const to = [...absent].filter((memberId) => !marked.includes(memberId));
  if (to.length === 0) return;
  await work.db
    .insertInto('marks')
    .values(
      to.map((memberId) => ({ memberId, tableId: table.id, kind: 'noShow', createdAt: work.now })),
    )
    .execute();
  await notify(work, 'markedNoShow', { to, table, onceKey: `no-show:${table.id}` });
}

async function startCounting({ work, table }: LockedTable, verdict: Verdict, rating: RatingRow) {
  await work.db
    .updateTable('ratings')
    .set({ counts: true })
    .where('tableId', '=', table.id)
    .where('raterId', '=', rating.raterId)
    .execute();
  if (rating.noShowIds.includes(table.hostId) && !verdict.absent.has(table.hostId)) {
    await fileReport(work, {
      kind: 'hostAbsentFlag',
      reason: 'other',
      reporterId: rating.raterId,
      targetId: table.hostId,
      note: rating.note,
      table,
    });
  }
}
