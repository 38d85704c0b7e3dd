import {
  distanceKm,
  initialOf,
  isSeated,
  isUpcoming,
  levelOf,
  reputationOf,
  tableStatus,
  type Guest,
  type Point,
  type Table,
  type TableCard,
} from '@sdt/core';
import type { Context } from '../../context';
import { wallTimeIn } from '../../geo/zones';
import type { Viewer } from '../../http/authenticate';
import { channelFor } from '../chat/channels';
import { nameOf, presentPerson } from '../people/present';
import { photoUrl } from '../photos/photos';
import { presentVenue } from '../places/present';
import type { CardRow } from './card-query';
import type { DetailRow } from './detail-query';
import { cardViewerOf, seatsLeftOf, viewerOf } from './viewer-state';
import { sightOf, type Sight } from './visibility';

export function presentCard(
  ctx: Context,
  viewer: Viewer,
  row: CardRow,
  now: Date,
  from?: Point,
): TableCard {
  const { details, venue } = sightOf(row, row.seatStatus, viewer, now);
  const distance =
    from && venue ? distanceKm(from, { lat: row.venueLat, lon: row.venueLon }) : null;
  return {
    id: row.id,
    title: row.title,
    theme: row.themeName,
    themeId: row.themeId,
    coverUrl: photoUrl(ctx, row.coverId),
    isOriginal: row.isOriginal,
    womenOnly: row.womenOnly,
    startAt: row.startAt.toISOString(),
    startLocal: row.startLocal,
    timeZone: row.timeZone,
    durationMin: row.durationMin,
    seats: row.seats,
    seatsTaken: row.seatsTaken,
    seatsLeft: seatsLeftOf(row),
    approvalMode: row.approvalMode,
    status: tableStatus(row, now),
    cityId: row.cityId,
    cityName: row.cityId === null ? null : (ctx.gazetteer.byId(row.cityId)?.name ?? null),
    distanceKm: distance === null ? null : Math.round(distance * 10) / 10,
    venue: venue ? { id: row.venueId, name: row.venueName } : null,
    host: details
      ? {
          id: row.hostId,
          displayName: nameOf(row, viewer.locale),
          photoUrl: photoUrl(ctx, row.photoId),
          level: levelOf(row.xp),
          reputation: reputationOf(row),
        }
      : null,
    priceBand: details ? row.priceBand : null,
    billSplit: details ? row.billSplit : null,
    language: details ? row.language : null,
    dietary: details ? row.dietary : [],
    viewer: cardViewerOf(row, viewer, now),
  };
}

export function presentTable(ctx: Context, viewer: Viewer, row: DetailRow): Table {
  const now = ctx.clock.now();
  const sight = sightOf(row, row.seatStatus, viewer, now);
  const state = viewerOf(ctx, row, viewer, now);
  const seated = isSeated(row.seatStatus);
  const blocksSomeone = row.participants.some((p) => isSeated(p.status) && p.blockedByViewer);
  return {
    ...presentCard(ctx, viewer, row, now),
    description: sight.details ? row.description : null,
    endAt: row.endAt.toISOString(),
    endLocal: wallTimeIn(row.timeZone, row.endAt),
    venue: sight.venue ? presentVenue(row.venue, now) : null,
    host: sight.details ? presentPerson(ctx, row.host, viewer.locale) : null,
    guests: presentGuests(ctx, viewer, row, sight),
    hideVenue: row.hideVenue,
    meetingNote: seated ? row.meetingNote : null,
    repeatWeekly: sight.details && row.repeatWeekly,
    inviteBack: row.hostId === viewer.id && row.inviteBack,
    mapUrl: sight.venue && !row.venue.approximate ? ctx.maps.urlFor(row.venue) : null,
    channel: state.canChat ? channelFor(row, viewer.id, blocksSomeone) : null,
    inviteUrl: seated && isUpcoming(row, now) ? `${ctx.origins.public}/t/${row.id}` : null,
    viewer: state,
  };
}

function presentGuests(ctx: Context, viewer: Viewer, row: DetailRow, sight: Sight): Guest[] {
  if (sight.guests === 'none') return [];
  const named = sight.guests === 'named';
  return row.participants
    .filter((guest) => guest.id !== row.hostId)
    .filter(
      (guest) => named || (isSeated(guest.status) && !guest.blockedByViewer && !guest.blocksViewer),
    )
    .map((guest) => ({
      id: named ? guest.id : null,
      displayName: named ? nameOf(guest, viewer.locale) : null,
      photoUrl: photoUrl(ctx, guest.photoId),
      initial: initialOf(guest.displayName),
      arrival: named && !guest.blockedByViewer ? guest.arrival : null,
      blockedByViewer: guest.blockedByViewer,
    }));
}
