import { postNextWeek } from './host-rules';
import { isOutsider } from './meal-rules';
import {
  confirm,
  LAST_MINUTE,
  needsHost,
  obstacles,
  put,
  release,
  seatsLeft,
  withdrawOverlapping,
} from './seating';
import {
  blockBetween,
  DAY,
  isShutOut,
  isUpcoming,
  memberOf,
  placeOf,
  seated,
  see,
  unless,
  type Answers,
  type Table,
  type World,
} from './world';

/** Nothing may change, and whether that is called a refusal is up to the server. */
const NO_CHANGE = ['ok', 'conflict', 'forbidden', 'women_only', 'table_closed'];

const admission = (world: World, table: Table, id: string) => {
  const found = obstacles(world, table, id);
  return {
    ...found,
    not_available: found.not_available || placeOf(table, id) === 'refused',
    table_closed: !isUpcoming(world, table),
  };
};

export function ask(world: World, table: Table, id: string): Answers {
  const seat = table.guests.get(id);
  if (seated(table).includes(id) || seat?.place === 'requested') {
    return isUpcoming(world, table) && id !== table.host ? ['ok'] : NO_CHANGE;
  }
  const isOffered = seat?.place === 'offered';
  const table_full = !isOffered && seatsLeft(table) === 0;
  return unless({ ...admission(world, table, id), table_full }, () => {
    if (!needsHost(world, table, id) || seat?.approved) confirm(world, table, id);
    else put(table, id, { place: 'requested', promoted: isOffered });
  });
}

export function wait(world: World, table: Table, id: string): Answers {
  const place = placeOf(table, id) ?? 'out';
  if (id === table.host || (place !== 'out' && place !== 'refused')) return NO_CHANGE;
  return unless({ ...admission(world, table, id), conflict: seatsLeft(table) > 0 }, () =>
    put(table, id, { place: 'waiting', turn: ++world.turns }),
  );
}

export function stopWaiting(world: World, table: Table, id: string): Answers {
  const { place, unseen } = table.guests.get(id) ?? {};
  const thinksTheyWait = place === 'waiting' || place === 'offered' || unseen;
  if (!isUpcoming(world, table) || !thinksTheyWait) return NO_CHANGE;
  return unless({}, () => release(table, id));
}

/** Gives up a seat or a request by choice, with the mark that this earns. */
export function walkAway(world: World, table: Table, id: string): void {
  const seat = table.guests.get(id);
  const member = memberOf(world, id);
  if (seat?.place === 'confirmed' && !seat.plansChanged && table.start - world.now < LAST_MINUTE) {
    const hasCause = seated(table).some(
      (one) => member.blocks.has(one) || member.reported.has(one),
    );
    const hasPass = world.now - (member.freeLeaveAt ?? -Infinity) >= 90 * DAY;
    if (hasCause && hasPass) member.freeLeaveAt = world.now;
    else table.lateLeavers.add(id);
  }
  release(table, id);
}

export function leave(world: World, table: Table, id: string): Answers {
  if (id === table.host) return ['forbidden', 'conflict', 'table_closed'];
  const place = placeOf(table, id) ?? 'out';
  if (place === 'out' || place === 'refused') return NO_CHANGE;
  return unless({ table_closed: !isUpcoming(world, table) }, () => walkAway(world, table, id));
}

export function open(_world: World, table: Table, id: string): Answers {
  see(table, id);
  return ['ok'];
}

export function reconfirm(world: World, table: Table, id: string): Answers {
  const refusals = {
    forbidden: isOutsider(table, id),
    table_closed: !isUpcoming(world, table),
  };
  return unless(refusals, () => open(world, table, id));
}

export function takeOver(world: World, table: Table, id: string): Answers {
  if (id === table.host) return NO_CHANGE;
  const mayHost = table.guests.get(id)?.offeredTable && !memberOf(world, id).inReview;
  const refusals = {
    conflict: !mayHost,
    table_closed: !isUpcoming(world, table),
    women_only: isShutOut(world, table, id),
  };
  return unless(refusals, () => {
    postNextWeek(world, table);
    put(table, table.host, { place: 'out' });
    table.guests.delete(id);
    table.host = id;
    for (const [guest, seat] of table.guests) {
      Object.assign(seat, { offeredTable: false, plansChanged: true });
      if (blockBetween(world, id, guest)) release(table, guest);
    }
    withdrawOverlapping(world, table, id);
  });
}

export function declineTakeOver(_world: World, table: Table, id: string): Answers {
  const seat = table.guests.get(id);
  if (seat) seat.offeredTable = false;
  return NO_CHANGE;
}
