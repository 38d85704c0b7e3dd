import assert from 'node:assert/strict';
import { ok } from '@sdt/testkit';
import { attendance, displayed, standing } from './meal-rules';
import { seatsLeft } from './seating';
import type { Stage } from './stage';
import { isHidden, isShutOut, isUpcoming, seated, type Table, type World } from './world';

/** One line for each table, seat and member, so that a difference reads as two lines. */
export type Facts = Set<string>;

const asModelled: Record<string, string> = {
  left: 'out',
  lapsed: 'out',
  declined: 'refused',
  removed: 'refused',
};

function statusOf(world: World, table: Table, id: string) {
  const place = table.guests.get(id)?.place ?? 'out';
  return place === 'confirmed' ? attendance(world, table, id) : place;
}

const seatsTaken = (world: World, table: Table) =>
  seated(table).filter((id) => id === table.host || statusOf(world, table, id) !== 'noShow').length;

export function modelledFacts(world: World): Facts {
  const facts: Facts = new Set();
  for (const table of world.tables.values()) {
    const { id, host, start, end, seats, cancelledAt } = table;
    if (cancelledAt !== undefined) continue;
    facts.add(`${id} by ${host}, ${start} to ${end}, ${seatsTaken(world, table)} of ${seats}`);
    for (const guest of table.guests.keys()) {
      const status = statusOf(world, table, guest);
      const isGone = world.members.get(guest)?.deleted && status === 'refused';
      if (status !== 'out' && !isGone) facts.add(`${id} has ${guest} ${status}`);
    }
  }
  for (const { id, deleted } of world.members.values()) {
    if (!deleted) facts.add(`${id} has ${JSON.stringify(standing(world, id))}`);
  }
  return facts;
}

export async function storedFacts({ server }: Stage, world: World): Promise<Facts> {
  const { db } = server.context;
  const ids = [...world.members.keys()];
  const [seats, members] = await Promise.all([
    db
      .selectFrom('seats')
      .innerJoin('tables', 'tables.id', 'tableId')
      .select(['id', 'hostId', 'startAt', 'endAt', 'seats', 'seatsTaken', 'memberId', 'status'])
      .where((row) => row('memberId', '=', row.fn.any(row.val(ids))))
      .where('cancelledAt', 'is', null)
      .execute(),
    db
      .selectFrom('members')
      .select(['id', 'xp', 'tablesAttended as attended', 'tablesHosted as hosted'])
      .select(['noShowCount as noShows', 'lateLeaveCount as lateLeaves'])
      .select(['ratingsCount as ratings', 'ratingsSum as score'])
      .where((row) => row('id', '=', row.fn.any(row.val(ids))))
      .where('deletedAt', 'is', null)
      .execute(),
  ]);

  const facts: Facts = new Set();
  for (const { id, hostId, startAt, endAt, memberId, ...row } of seats) {
    const status = asModelled[row.status] ?? row.status;
    const isGone = status === 'refused' && !members.some((member) => member.id === memberId);
    if (memberId === hostId) {
      facts.add(`${id} by ${hostId}, ${+startAt} to ${+endAt}, ${row.seatsTaken} of ${row.seats}`);
    } else if (status !== 'out' && !isGone) facts.add(`${id} has ${memberId} ${status}`);
  }
  for (const { id, ...counts } of members) facts.add(`${id} has ${JSON.stringify(counts)}`);
  return facts;
}

/** What the API shows one member of one table. */
export async function checkView(stage: Stage, world: World, table: Table, id: string) {
  const { items } = await ok(stage.apiOf(id).prefetchTables({ query: { ids: [table.id] } }));
  const [shown] = items;
  assert.equal(!shown, isHidden(world, table, id), 'Whether a block hides the table');
  if (!shown) return;

  const wasThere = seated(table).includes(id);
  if (isShutOut(world, table, id) && !wasThere) {
    const secrets = [shown.venue, shown.host, shown.description, shown.mapUrl, shown.guests];
    assert.deepEqual(secrets, [null, null, null, null, []], 'What an outsider sees');
  } else if (!wasThere) {
    assert.deepEqual(shown.guests.filter((guest) => guest.id ?? guest.displayName), []);
    if (table.womenOnly) assert.deepEqual(shown.guests, [], 'A women-only guest list');
  }
  if (!wasThere) assert.equal(shown.channel, null, 'The chat’s channel');
  if (!isUpcoming(world, table)) return;
  assert.equal(shown.seatsLeft, seatsLeft(table), 'Seats left');
  assert.equal(shown.status, seated(table).length < table.seats ? 'open' : 'full');
}

export async function checkProfile(stage: Stage, world: World, id: string) {
  const me = await ok(stage.apiOf(id).getMe());
  const { level, reputation } = displayed(standing(world, id));
  assert.equal(me.level, level, 'Level');
  const isRounded = Math.abs((me.reputation ?? -1) - (reputation ?? -1)) < 0.0051;
  assert.ok(isRounded, `Reputation is ${me.reputation}, not ${reputation}`);
}
