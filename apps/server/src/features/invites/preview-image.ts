import { limits } from '@sdt/core';
import { layOutRoundTable, palettes } from '@sdt/design';
import type { FastifyInstance } from 'fastify';
import { openSharp } from '../photos/sharp';

export const PREVIEW = { width: 1200, height: 630 };
const TABLE_SIZE = 530;

/** The address names no table, so one picture serves all with the same seats and is kept for good. */
export const previewPath = (seats: number, left: number): string =>
  `/invite-art/${left}-of-${seats}.png`;

/** The round table, with its free chairs as outlines. Chat apps set the words beside it. */
async function draw(seats: number, left: number): Promise<Buffer> {
  const { surface, accent, accentSoft, ink } = palettes.light;
  const { tableRadius, chairRadius, plateRadius, places } = layOutRoundTable(seats, TABLE_SIZE);
  const circle = ({ x, y }: { x: number; y: number }, radius: number, paint: string) =>
    `<circle cx="${x}" cy="${y}" r="${radius}" ${paint}/>`;
  const freeChair = `fill="${surface}" stroke="${accent}" stroke-width="5" stroke-dasharray="2 13" stroke-linecap="round"`;
  const settings = places.map(
    ({ chair, plate }, index) =>
      circle(chair, chairRadius - 3, index < seats - left ? `fill="${ink}"` : freeChair) +
      circle(plate, plateRadius, `fill="${surface}"`),
  );
  const { width, height } = PREVIEW;
  const centre = { x: TABLE_SIZE / 2, y: TABLE_SIZE / 2 };
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${accentSoft}"/>
    <g transform="translate(${(width - TABLE_SIZE) / 2} ${(height - TABLE_SIZE) / 2})">
      ${circle(centre, tableRadius, `fill="${accent}"`)}${settings.join('')}
    </g></svg>`;
  const sharp = await openSharp();
  return sharp(Buffer.from(picture)).png().toBuffer();
}

export function mountPreviewImage(app: FastifyInstance): void {
  const drawn = new Map<string, Promise<Buffer>>();
  app.get<{ Params: { name: string } }>('/invite-art/:name', async (request, reply) => {
    const [, left = NaN, seats = NaN] =
      /^(\d\d?)-of-(\d\d?)\.png$/.exec(request.params.name)?.map(Number) ?? [];
    if (!(seats >= limits.seats.min && seats <= limits.seats.max && left < seats)) {
      return reply.callNotFound();
    }
    const key = previewPath(seats, left);
    const picture = drawn.get(key) ?? draw(seats, left);
    drawn.set(key, picture);
    reply.type('image/png').header('cache-control', 'public, max-age=2592000');
    return reply.header('cross-origin-resource-policy', 'cross-origin').send(await picture);
  });
}
