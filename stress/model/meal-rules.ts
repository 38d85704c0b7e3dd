import {
  DAY,
  guestsWho,
  hasStarted,
  HOUR,
  placeOf,
  seated,
  see,
  unless,
  type Answers,
  type Table,
  type World,
} from './world';

export const MARKING = 48 * HOUR;
export const RATING = 7 * DAY;

function isNoShow(table: Table, id: string): boolean {
  const flags = [...table.ratings.values()].filter((one) => one.counts && one.flagged.includes(id));
  return table.guests.get(id)?.mark === 'noShow' || flags.length >= 2;
}

/** What a guest who was confirmed at the start now counts as. */
export function attendance(world: World, table: Table, id: string) {
  if (isNoShow(table, id)) return 'noShow';
  const isClosed = hasStarted(world, table) && world.now >= table.end + MARKING;
  return table.guests.get(id)?.mark ?? (isClosed ? 'attended' : 'confirmed');
}

export function mark(
  world: World,
  table: Table,
  id: string,
  guest: string,
  as: 'attended' | 'noShow',
): Answers {
  const isClosed = !hasStarted(world, table) || world.now >= table.end + MARKING;
  const isStranger = placeOf(table, guest) !== 'confirmed';
  const refusals = {
    forbidden: id !== table.host,
    table_closed: isClosed,
    conflict: isClosed || isStranger,
    not_found: isStranger,
  };
  return unless(refusals, () => {
    table.guests.set(guest, { place: 'confirmed', mark: as });
    for (const [rater, rating] of table.ratings) rating.counts ||= !isNoShow(table, rater);
  });
}

export function rate(
  world: World,
  table: Table,
  id: string,
  score: number,
  flagged: string[],
): Answers {
  const isClosed =
    !hasStarted(world, table) || world.now < table.end || world.now > table.end + RATING;
  const refusals = {
    forbidden: placeOf(table, id) !== 'confirmed',
    table_closed: isClosed,
    conflict: isClosed || table.ratings.has(id),
    invalid: flagged.some((one) => one === id || !seated(table).includes(one)),
  };
  return unless(refusals, () =>
    table.ratings.set(id, { score, flagged, counts: !isNoShow(table, id) }),
  );
}

export const isOutsider = (table: Table, id: string) =>
  !seated(table).includes(id) || (id !== table.host && isNoShow(table, id));

export function arrive(world: World, table: Table, id: string): Answers {
  const isOpen =
    table.cancelledAt === undefined && world.now >= table.start - 3 * HOUR && world.now < table.end;
  return unless({ forbidden: isOutsider(table, id), conflict: !isOpen }, () => undefined);
}

export function sharePlan(world: World, table: Table, id: string): Answers {
  const table_closed = table.cancelledAt !== undefined || world.now >= table.end + 72 * HOUR;
  return unless({ forbidden: !seated(table).includes(id), table_closed }, () => see(table, id));
}

export const dispute = (_world: World, table: Table, id: string): Answers =>
  unless({ conflict: !isNoShow(table, id) }, () => undefined);

export function chat(world: World, table: Table, id: string): Answers {
  const chat_closed = world.now >= (table.cancelledAt ?? table.end) + DAY;
  return unless({ forbidden: isOutsider(table, id), chat_closed }, () => see(table, id));
}

/** Counted afresh from every table. */
export function standing(world: World, id: string) {
  const total = { xp: 0, attended: 0, hosted: 0, noShows: 0, lateLeaves: 0, ratings: 0, score: 0 };
  for (const table of world.tables.values()) {
    if (table.lateLeavers.has(id)) total.lateLeaves += 1;
    if (!hasStarted(world, table) || !seated(table).includes(id)) continue;

    const came = guestsWho(table, 'confirmed').filter(
      (guest) => world.now >= table.end && attendance(world, table, guest) === 'attended',
    );
    if (isNoShow(table, id)) total.noShows += 1;
    else if (id === table.host) {
      if (came.length >= 1) total.hosted += 1;
      if (came.length >= 2) total.xp += 20;
    } else if (came.includes(id)) {
      total.attended += 1;
      total.xp += 10;
    }
    for (const { score, counts } of id === table.host ? table.ratings.values() : []) {
      if (counts) Object.assign(total, { ratings: total.ratings + 1, score: total.score + score });
    }
  }
  return total;
}

export function displayed({
  xp,
  noShows,
  lateLeaves,
  ratings,
  score,
}: ReturnType<typeof standing>) {
  return {
    level: Math.min(20, Math.floor(xp / 50) + 1),
    reputation: ratings ? Math.max(0, score / ratings - 0.2 * (noShows + lateLeaves / 2)) : null,
  };
}
