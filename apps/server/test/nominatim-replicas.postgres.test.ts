import { createMember, createStorage, places, spawnServer } from '@sdt/testkit';
import { startGeocoders } from '@sdt/testkit/stand-ins/geocoders';
import { expect, onTestFinished, test } from 'vitest';

test('three processes send Nominatim at most one request a second, and none for typing', async () => {
  const geocoders = await startGeocoders();
  const storage = await createStorage();
  const servers = await Promise.all(
    [1, 2, 3].map(() => spawnServer({ storage, env: geocoders.env })),
  );
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await storage.remove();
    await geocoders.close();
  });
  const members = await Promise.all(servers.map((server) => createMember(server)));
  const hundredSearches = (submit) =>
    Promise.all(
      Array.from({ length: 100 }, (_, n) =>
        members[n % 3].api.searchVenues({ query: { ...places.lisbon, q: `place ${n}`, submit } }),
      ),
    );

  expect((await hundredSearches(false)).every((result) => result.isOk())).toBe(true);
  expect(geocoders.nominatim.requests).toEqual([]);

  const results = await hundredSearches(true);
  const times = geocoders.nominatim.requests.map(({ at }) => at);
  expect(times.length).toBeGreaterThanOrEqual(3);
  expect(Math.min(...times.slice(1).map((at, n) => at - times[n]))).toBeGreaterThanOrEqual(1000);
  expect(results.filter((result) => result.isOk())).toHaveLength(times.length);
  const refusals = results.filter((result) => result.isErr()).map(({ error }) => error.message);
  expect(new Set(refusals)).toEqual(new Set(['Venue search unavailable']));
});
