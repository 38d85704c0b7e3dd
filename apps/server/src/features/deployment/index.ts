import { api } from '@sdt/core';
import { sql } from 'kysely';
import type { Feature } from '../../feature';
import { route } from '../../http/route';

const getConfig = route(api.getConfig, async (ctx) => ({
  firebase: ctx.identity.clientConfig,
  pusher: ctx.realtime.clientConfig,
  publicUrl: ctx.origins.public,
  contactEmail: ctx.settings.contactEmail,
  sendsMail: ctx.identity.sendsMail,
  searchesVenues: false,
}));

export const deployment: Feature = {
  routes: [getConfig],
  mount(app, ctx) {
    app.get('/healthz', async () => {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok' };
    });
  },
};
