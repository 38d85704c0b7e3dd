import { tableCard, type Page, type Point } from '@sdt/core';
import type { Context } from '../../context';
import type { Viewer } from '../../http/authenticate';
import { Serialized, serializerOf } from '../../http/serialize';
import type { Listed } from './feed-cards';
import { presentOwnPart, presentSharedPart } from './present';
import { sightOf } from './visibility';

const own = { status: true, distanceKm: true, viewer: true } as const;
const writeSharedPart = serializerOf(tableCard.omit(own));
const writeOwnPart = serializerOf(tableCard.pick(own));

/** Most of a card is the same for all viewers with one sight and language, and is written once. */
export function writeFeed(
  ctx: Context,
  viewer: Viewer,
  { items, nextCursor }: Page<Listed>,
  now: Date,
  from: Point,
): Serialized {
  const { locale } = viewer;
  const cards = items.map(({ kept: { card, written }, seat }) => {
    const sight = sightOf(card, seat.seatStatus, viewer, now);
    const shared = ((written[sight.name] ??= {})[locale] ??= writeSharedPart(
      presentSharedPart(ctx, card, sight, locale),
    ).slice(0, -1));
    return `${shared},${writeOwnPart(presentOwnPart(viewer, card, seat, sight, now, from)).slice(1)}`;
  });
  return new Serialized(`{"items":[${cards.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
