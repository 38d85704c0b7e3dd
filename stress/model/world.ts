// The model is written from the product's rules, and shares no code with the server or the core.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** `out` has left, withdrawn or lapsed, and may ask again. `refused` was declined or removed. */
export type Place = 'requested' | 'waiting' | 'offered' | 'confirmed' | 'out' | 'refused';

export interface Seat {
  place: Place;
  /** Order in the waitlist. */
  turn?: number;
  /** It came from the waitlist, so the seat is kept while the host decides. */
  promoted?: boolean;
  unseen?: boolean;
  approved?: boolean;
  offerEnds?: number;
  plansChanged?: boolean;
  offeredTable?: boolean;
  mark?: 'attended' | 'noShow';
}

export interface Plan {
  start: number;
  end: number;
  seats: number;
  venue: number;
  womenOnly: boolean;
  manual: boolean;
  weekly: boolean;
}

export interface Table extends Plan {
  id: string;
  /** The id of the first of its weekly repeats. */
  series: string;
  host: string;
  cancelledAt?: number;
  guests: Map<string, Seat>;
  lateLeavers: Set<string>;
  ratings: Map<string, { score: number; flagged: string[]; counts: boolean }>;
}

export interface Member {
  id: string;
  joinedAt: number;
  /** When women-only tables open to them. Never, unless they are a woman. */
  womanFrom: number;
  blocks: Set<string>;
  reported: Set<string>;
  freeLeaveAt?: number;
  inReview?: boolean;
  suspended?: boolean;
  deleted?: boolean;
}

export interface World {
  now: number;
  members: Map<string, Member>;
  tables: Map<string, Table>;
  turns: number;
  /** The ids that the server gave to the weekly repeats that it just posted, by series. */
  newIds: Map<string, string>;
  /** See `either`. */
  choices: { given: boolean[]; asked: number };
}

/** What the server may answer: `ok`, or the code of any refusal that applies. */
export type Answers = string[];

/** Where the rules leave the server a choice. Every combination is tried until one fits. */
export const either = ({ choices }: World): boolean => choices.given[choices.asked++] ?? false;

export function inAnyOrder<Item>(world: World, items: Item[]): Item[] {
  if (items.length < 2) return items;
  const first = items.findIndex((_, index) => index === items.length - 1 || !either(world));
  return [items[first] as Item, ...inAnyOrder(world, items.toSpliced(first, 1))];
}

/** The refusals that apply, or else `ok` once the change is made. */
export function unless(refusals: Record<string, unknown>, change: () => void): Answers {
  const codes = Object.keys(refusals).filter((code) => refusals[code]);
  if (codes.length > 0) return codes;
  change();
  return ['ok'];
}

export const memberOf = (world: World, id: string) => world.members.get(id) as Member;
export const placeOf = (table: Table, id: string) => table.guests.get(id)?.place;

export const guestsWho = (table: Table, ...places: Place[]): string[] =>
  [...table.guests].filter(([, seat]) => places.includes(seat.place)).map(([id]) => id);

export const seated = (table: Table) => [table.host, ...guestsWho(table, 'confirmed')];

export const isUpcoming = (world: World, table: Table) =>
  table.cancelledAt === undefined && world.now < table.start;

export const hasStarted = (world: World, table: Table) =>
  table.cancelledAt === undefined && world.now >= table.start;

export const upcoming = (world: World) =>
  [...world.tables.values()].filter((table) => isUpcoming(world, table));

export const isWoman = (world: World, id: string) => memberOf(world, id).womanFrom <= world.now;

export const isShutOut = (world: World, table: Plan, id: string) =>
  table.womenOnly && !isWoman(world, id);

export const blockBetween = (world: World, a: string, b: string) =>
  memberOf(world, a).blocks.has(b) || memberOf(world, b).blocks.has(a);

export const overlap = (a: Plan, b: Plan) => a.start < b.end && b.start < a.end;

export const isBusy = (world: World, id: string, table: Plan & { id: string }) =>
  [...world.tables.values()].some(
    (other) =>
      other.id !== table.id &&
      other.cancelledAt === undefined &&
      overlap(other, table) &&
      seated(other).includes(id),
  );

export const isHidden = (world: World, table: Table, id: string) =>
  (memberOf(world, table.host).blocks.has(id) ||
    (memberOf(world, id).blocks.has(table.host) && !isShutOut(world, table, id))) &&
  !(hasStarted(world, table) && seated(table).includes(id));

/** The member now knows of a seat that the waitlist gave them. */
export function see(table: Table, id: string): void {
  const seat = table.guests.get(id);
  if (seat) seat.unseen = false;
}
