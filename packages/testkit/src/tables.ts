import {
  addDays,
  dateOf,
  HOUR,
  wallTimeAt,
  type NewTable,
  type Point,
  type Table,
} from '@sdt/core';
import type { ServerHandle } from './handle';
import type { TestAccount } from './members';
import { places } from './places';
import { ok } from './results';

export interface TableOptions extends Partial<NewTable> {
  /** Where its venue is. Lisbon by default. */
  at?: Point;
  /** Instead of `startLocal`. With neither, it starts at 19:00 in two days. */
  inHours?: number;
}

/** A table with automatic approval and six seats, at a new venue, unless told otherwise. */
export async function hostTable(
  server: Pick<ServerHandle, 'now'>,
  host: TestAccount,
  { at = places.lisbon, inHours, ...fields }: TableOptions = {},
): Promise<Table> {
  const venue = await ok(
    host.api.addVenue({ body: { name: 'Sample Kitchen', address: '1 Sample Street', ...at } }),
  );
  const localIn = (hours: number) =>
    wallTimeAt(server.now().getTime() + hours * HOUR, venue.utcOffsetMin);
  const startLocal =
    inHours === undefined ? `${addDays(dateOf(localIn(0)), 2)}T19:00` : localIn(inHours);
  return ok(
    host.api.hostTable({
      body: {
        title: 'Sample supper',
        venueId: venue.id,
        startLocal,
        durationMin: 120,
        seats: 6,
        approvalMode: 'auto',
        ...fields,
      },
    }),
  );
}

/** The `params` of any call about a table. */
export const on = (table: { id: string }) => ({ params: { id: table.id } });

/** Each guest asks for a seat, in order. */
export async function seatGuests(table: { id: string }, ...guests: TestAccount[]): Promise<void> {
  for (const guest of guests) await ok(guest.api.askForSeat(on(table)));
}
