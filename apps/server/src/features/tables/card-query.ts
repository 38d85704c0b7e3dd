import type { SeatStatus } from '@sdt/core';
import { sql, type Expression } from 'kysely';
import { columnsOf, packed, type Columns } from '../../db/columns';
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

export const cardColumns: Columns<CardRow> = {
  ...columnsOf('t', tableColumns),
  ...columnsOf('host', hostColumns),
  venueName: 'venue.name',
  venueLat: 'venue.lat',
  venueLon: 'venue.lon',
  themeName: 'theme.name',
  coverId: 'theme.coverId',
  seatStatus: 'seat.status',
  offerExpiresAt: 'seat.offerExpiresAt',
};

export const packedCard = packed(cardColumns, [
  'startAt',
  'endAt',
  'cancelledAt',
  'offerExpiresAt',
]);

/** What `cardColumns` needs beside `t`. */
export const cardJoins = (viewerId: Expression<string>) => sql`
  join members host on host.id = t.host_id
  join venues venue on venue.id = t.venue_id
  left join themes theme on theme.id = t.theme_id
  left join seats seat on seat.table_id = t.id and seat.member_id = ${viewerId}`;
