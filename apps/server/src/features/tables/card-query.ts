import type { SeatStatus } from '@sdt/core';
import { sql, type Expression } from 'kysely';
import type { MemberRow } from '../../db/schema/people';
import type { TableRow } from '../../db/schema/tables';
import { named } from '../../db/sql';

const tableColumns = [
  'id',
  'hostId',
  'venueId',
  'cityId',
  'title',
  'themeId',
  'isOriginal',
  'womenOnly',
  'hideVenue',
  'startAt',
  'endAt',
  'cancelledAt',
  'startLocal',
  'timeZone',
  'durationMin',
  'seats',
  'seatsTaken',
  'seatsReserved',
  'approvalMode',
  'priceBand',
  'billSplit',
  'language',
  'dietary',
] as const;

const hostColumns = [
  'displayName',
  'photoId',
  'xp',
  'ratingsSum',
  'ratingsCount',
  'noShowCount',
  'lateLeaveCount',
] as const;

/** A table with its host, venue and theme, and the viewer's seat, before anything is withheld. */
export interface CardRow
  extends
    Pick<TableRow, (typeof tableColumns)[number]>,
    Pick<MemberRow, (typeof hostColumns)[number]> {
  venueName: string;
  venueLat: number;
  venueLon: number;
  themeName: string | null;
  coverId: string | null;
  seatStatus: SeatStatus | null;
  offerExpiresAt: Date | null;
}

export const cardColumns = sql.join([
  named('t', tableColumns),
  named('host', hostColumns),
  named('venue', { venueName: 'name', venueLat: 'lat', venueLon: 'lon' }),
  named('theme', { themeName: 'name', coverId: 'coverId' }),
  named('seat', { seatStatus: 'status', offerExpiresAt: 'offerExpiresAt' }),
]);

/** What `cardColumns` needs beside `t`. */
export const cardJoins = (viewerId: Expression<string>) => sql`
  join members host on host.id = t.host_id
  join venues venue on venue.id = t.venue_id
  left join themes theme on theme.id = t.theme_id
  left join seats seat on seat.table_id = t.id and seat.member_id = ${viewerId}`;
