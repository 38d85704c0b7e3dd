import { api } from '@sdt/core';
import { pageOfList } from '../../http/paging';
import { route } from '../../http/route';
import { presentCity } from './present';

export const searchCities = route(api.searchCities, async (ctx, { query, locale }) => {
  const { items, nextCursor } = pageOfList(await ctx.gazetteer.search(query.q), query);
  const countries = new Intl.DisplayNames(locale, { type: 'region' });
  const found = items.map((city) => ({
    ...presentCity(city, ctx.clock.now()),
    countryName: countries.of(city.countryCode) ?? city.countryCode,
  }));
  return { items: found, nextCursor };
});
