import { createMember, ok, on, places } from '@sdt/testkit';
import { TestClock } from '@sdt/testkit/clock';
import { demo } from '@sdt/testkit/demo/feature';
import { scenes } from '@sdt/testkit/demo/script';
import { liveThroughPast } from '@sdt/testkit/demo/stage';
import { expect, test } from 'vitest';
import { start, storageEnv } from './helpers';

test('the demo puts labelled tables around each place that a visitor looks at, once', async () => {
  const clock = new TestClock();
  const started = await start(await storageEnv(), { clock, extraFeatures: [demo] });
  const travelTo = (instant) => (clock.set(instant), started.drain());
  const server = { url: started.url, now: () => clock.now(), travelTo };
  await liveThroughPast(server);
  const visitor = await createMember(server);
  const feed = async (query) => (await ok(visitor.api.listTables({ query }))).items;

  const [tables, again] = await Promise.all([feed(places.canggu), feed(places.canggu)]);
  expect(tables).toHaveLength(scenes.length);
  expect(again).toEqual(tables);
  expect(tables.filter(({ title }) => !title.endsWith('(sample)'))).toEqual([]);
  const { host, viewer } = await ok(visitor.api.askForSeat(on(tables[0])));
  expect(viewer.action).toBe('joined');
  expect(host).toMatchObject({ displayName: 'Kofi (sample)', reputation: 5 });

  const [porto] = (await ok(visitor.api.searchCities({ query: { q: 'Porto' } }))).items;
  expect(await feed({ cityId: porto.id })).toHaveLength(scenes.length);
});
