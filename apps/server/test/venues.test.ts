import { createMembers, freshPlace, hostTable, ok, refused } from '@sdt/testkit';
import { serverForFile } from '@sdt/testkit/vitest';
import { expect, test } from 'vitest';

const server = await serverForFile();
const [host, other] = await createMembers(server, 2);

const add = (member, name, place, address = '1 Sample Street') =>
  ok(member.api.addVenue({ body: { name, address, ...place } }));
const suggest = (member, place, q = '') => ok(member.api.searchVenues({ query: { ...place, q } }));
const names = async (...search) => (await suggest(...search)).items.map((venue) => venue.name);

test('with no geocoder set, the config says so and submitting still answers', async () => {
  expect((await ok(host.api.getConfig())).searchesVenues).toBe(false);
  const query = { ...freshPlace(), q: 'tasca', submit: true };
  expect((await ok(host.api.searchVenues({ query }))).items).toEqual([]);
});

test('a venue gets its city and time zone from its own coordinates', async () => {
  expect(await add(host, 'Sample Warung', { lat: -8.65, lon: 115.13 })).toMatchObject({
    cityId: 'canggu',
    timeZone: 'Asia/Makassar',
    utcOffsetMin: 480,
    approximate: false,
  });
  expect(await add(host, 'Sample Galley', { lat: 0, lon: -140 })).toMatchObject({
    cityId: null,
    utcOffsetMin: -540,
  });
});

test('without a position it sits at the city centre, marked approximate', async () => {
  const { lat, lon } = server.context.gazetteer.byId('canggu');
  const venue = await add(host, 'Sample Shack', { cityId: 'canggu' });
  expect(venue).toMatchObject({ lat, lon, cityId: 'canggu', approximate: true });
});

test.each([
  [{ name: ' ', address: 'Here', cityId: 'canggu' }, 'name'],
  [{ name: 'Fuck off', address: 'Here', cityId: 'canggu' }, 'name'],
  [{ name: 'Sample', lat: 1, lon: 1 }, 'address'],
  [{ name: 'Sample', address: 'Here' }, 'lat'],
  [{ name: 'Sample', address: 'Here', cityId: 'atlantis' }, 'cityId'],
])('%j is refused at %s', async (body, field) => {
  expect((await refused(host.api.addVenue({ body }))).fields).toHaveProperty(field);
});

test('adding a venue again gives the same one, but only to the same member', async () => {
  const place = freshPlace();
  const mine = await Promise.all(
    ['Café Amostra', ' cafe  AMOSTRA', 'Café Amostra'].map((name) => add(host, name, place)),
  );
  expect(new Set(mine.map((venue) => venue.id)).size).toBe(1);

  const theirs = await add(other, 'CAFÉ amostra', place);
  expect(theirs.name).toBe('CAFÉ amostra');
  expect(theirs.id).not.toBe(mine[0].id);
  expect(theirs.sourceId).not.toBe(mine[0].sourceId);
});

test('the longest names in any script can be added', async () => {
  const venue = await add(host, 'ﷺ'.repeat(120), freshPlace(), '맛'.repeat(300));
  expect(venue.address).toHaveLength(300);
});

test('others are suggested an added venue once a table open to all has used it', async () => {
  const place = freshPlace();
  const venue = await add(host, 'Pão & Æble’s', place, 'Rua São João 5');
  expect(await names(host, place)).toEqual([venue.name]);
  expect(await names(other, place)).toEqual([]);

  await hostTable(server, host, { venueId: venue.id });
  for (const q of ['', 'PAO', ' aebles  pão ', 'sao joao']) {
    expect(await names(other, place, q), q).toEqual([venue.name]);
  }
  expect(await names(other, place, 'sushi')).toEqual([]);
  expect(await names(other, { ...place, lat: place.lat + 0.3 })).toEqual([]);
});

test('names that match come first, then the best known; women-only tables change nothing', async () => {
  const place = freshPlace();
  const [woman, viewer] = await createMembers(server, 2);
  const hostAt = (venue, inHours, womenOnly = false) =>
    hostTable(server, woman, { venueId: venue.id, inHours, womenOnly, at: freshPlace() });
  const quiet = await add(woman, 'Harbour Grill', place);
  const busy = await add(woman, 'Corner Tasca', place, '2 Harbour Road');
  await hostAt(quiet, 10);
  await hostAt(busy, 20);
  await hostAt(busy, 30);
  const before = await suggest(viewer, place);
  expect(before.items.map((venue) => venue.id)).toEqual([busy.id, quiet.id]);
  expect(await names(viewer, place, 'harbour')).toEqual(['Harbour Grill', 'Corner Tasca']);

  await hostAt(quiet, 40, true);
  await hostAt(quiet, 50, true);
  await hostAt(await add(woman, 'Secret Garden', place), 60, true);
  expect(await suggest(viewer, place)).toEqual(before);
  expect(await names(viewer, place, 'secret')).toEqual([]);
});

test('a venue is suggested across the 180° meridian', async () => {
  await add(host, 'Sample Kava Bar', { lat: -16.8, lon: 179.99 });
  expect(await names(host, { lat: -16.8, lon: -179.99 })).toEqual(['Sample Kava Bar']);
});

test('the longest name and address can be hosted at and found, however they fold', async () => {
  const at = freshPlace();
  // Syllables that each fold to three letters, in an order that does not compress.
  const syllables = (count) =>
    String.fromCodePoint(
      ...Array.from({ length: count }, (_, n) => 0xac01 + ((n * n * 7919) % 11_170)),
    );
  const venue = await add(host, syllables(120), at, syllables(300));
  await hostTable(server, host, { at, venueId: venue.id, inHours: 900 });
  expect(await names(other, at, syllables(5))).toEqual([venue.name]);
});
