import { api } from '@sdt/core';
import { route } from '../../http/route';
import { presentCity } from './present';
import { pageOfList } from './short-list';

export const searchCities = route(api.searchCities, async (ctx, { query }) => {
  const { items, nextCursor } = pageOfList(await ctx.gazetteer.search(query.q), query);
  return { items: items.map((city) => presentCity(city, ctx.clock.now())), nextCursor };
});
