import { api, memberChannel, seatsChannel } from '@sdt/core';
import type { Context } from '../../context';
import type { Viewer } from '../../http/authenticate';
import { READS } from '../../http/rate-limits';
import { route } from '../../http/route';
import { Refusal } from '../../refusal';
import { findVisibleTables } from '../tables/load';
import { presentTable } from '../tables/present';

const TABLE_CHANNEL = /^private-(?:table|seats)-([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/;

async function channelsOpenTo(ctx: Context, viewer: Viewer, channel: string) {
  const tableId = TABLE_CHANNEL.exec(channel)?.[1];
  if (!tableId) return [memberChannel(viewer.id)];
  const tables = await findVisibleTables(ctx, viewer, [tableId]);
  return tables.flatMap((row) => [seatsChannel(row.id), presentTable(ctx, viewer, row).channel]);
}

export const authorizeChannel = route(
  api.authorizeChannel,
  async (ctx, { viewer, body }) => {
    const open = await channelsOpenTo(ctx, viewer, body.channel_name);
    if (!open.includes(body.channel_name)) throw new Refusal('forbidden');
    return ctx.realtime.authorize(body.socket_id, body.channel_name);
  },
  READS,
);
