import type { SeatStatus } from '@sdt/core';
import { sql } from 'kysely';
import type { MemberRow } from '../../db/schema/people';
import type { TableRow } from '../../db/schema/tables';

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

export const cardColumns = sql`
  ${sql.join(tableColumns.map((column) => sql.ref(`t.${column}`)))},
  ${sql.join(hostColumns.map((column) => sql.ref(`host.${column}`)))},
  venue.name as venue_name, venue.lat as venue_lat, venue.lon as venue_lon,
  theme.name as theme_name, theme.cover_id,
  seat.status as seat_status, seat.offer_expires_at`;

/** What `cardColumns` needs beside `t`. */
export const cardJoins = (viewerId: string) => sql`
  join members host on host.id = t.host_id
  join venues venue on venue.id = t.venue_id
  left join themes theme on theme.id = t.theme_id
  left join seats seat on seat.table_id = t.id and seat.member_id = ${viewerId}`;
