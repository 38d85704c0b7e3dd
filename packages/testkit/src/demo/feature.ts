import { api, check, distanceKm, type Point } from '@sdt/core';
import { setStaff, type Context, type Feature } from '@sdt/server';
import { ok } from '../results';
import { gather, stageWeek } from './stage';

/** Well inside Home's 15 km. */
const NEAR_KM = 10;

async function upcomingSamples({ db, clock }: Context) {
  return db
    .selectFrom('tables')
    .select(['lat', 'lon'])
    .where('title', 'like', '%(sample)')
    .where('startAt', '>', clock.now())
    .execute();
}

async function furnish(ctx: Context, centre: Point): Promise<void> {
  if ((await upcomingSamples(ctx)).some((table) => distanceKm(table, centre) < NEAR_KM)) return;
  const server = {
    url: ctx.origins.local,
    now: () => ctx.clock.now(),
    makeStaff: async (id: string) => void (await setStaff(ctx, { id }, true)),
  };
  for (let troupe = 1; ; troupe++) {
    const members = await gather(server, troupe);
    const plans = await Promise.all(
      members.map((member) => ok(member.api.listMyTables({ query: {} }))),
    );
    if (plans.every(({ items }) => items.length === 0)) {
      await stageWeek(server, members, centre);
      return;
    }
  }
}

/** Puts sample tables around any place that a member looks at, before answering them. */
export const demo: Feature = {
  mount(app, ctx) {
    let queue = Promise.resolve();
    app.addHook('preHandler', async ({ query, body, routeOptions }) => {
      if (![api.listTables.path, api.setLocation.path].some((path) => path === routeOptions.url))
        return;
      const asked = body ? check(api.setLocation.body, body) : check(api.listTables.query, query);
      if (!asked.ok) return;
      const { lat, lon, cityId = '' } = asked.value;
      const centre =
        lat === undefined || lon === undefined ? ctx.gazetteer.byId(cityId) : { lat, lon };
      if (!centre) return;
      queue = queue
        .then(() => furnish(ctx, centre))
        .catch((err: unknown) => ctx.log.warn({ err }, 'could not add sample tables'));
      await queue;
    });
  },
};
