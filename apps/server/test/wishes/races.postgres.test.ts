import { createClient } from '@sdt/client';
import { api } from '@sdt/core';
import { createMembers, ok, on, spawnServer } from '@sdt/testkit';
import { afterAll, expect, test } from 'vitest';
import { allWish, cityNamed, freshDate, groupOf, hostItFields, noticesOf, TODAY } from './support';

const options = { env: { PUBLIC_URL: 'http://127.0.0.1:3000' }, at: `${TODAY}T08:00Z` };
const first = await spawnServer(options);
const second = await spawnServer({ ...options, storage: first.storage });
afterAll(async () => {
  await second.close();
  await first.close();
});
const { id: cityId } = await cityNamed(first, 'Lisbon');

const via = (member, index) =>
  createClient(api, {
    baseUrl: [first, second][index % 2].url,
    getToken: member.token,
    retries: 0,
    timeoutMs: 120_000,
  });

test('a whole group tapping Host it at once, on two servers, makes one table', async () => {
  const members = await createMembers(first, 6);
  for (let round = 0; round < 5; round++) {
    const date = freshDate();
    await allWish(first, members, { cityId, date });
    const { items } = await ok(members[0].api.listWishes({ query: {} }));
    const id = items[round].groupId;
    const body = await hostItFields(members[0], id);

    const tables = await Promise.all(
      members.map((member, index) => ok(via(member, index).hostGroup({ ...on({ id }), body }))),
    );
    expect(new Set(tables.map((table) => table.id)).size).toBe(1);
    expect(tables.filter((table) => table.viewer.action === 'manage')).toHaveLength(1);
    const feed = await ok(members[0].api.listTables({ query: { cityId, from: date, to: date } }));
    expect(feed.items).toHaveLength(1);
  }
});

test('two servers matching at once put each member in one group, and say so once', async () => {
  const members = await createMembers(first, 90);
  const body = { cityId, date: freshDate(), meal: 'dinner' };
  await Promise.all(
    members.map(async (member, index) => {
      await ok(via(member, index).addWish({ body }));
      if (index % 10 === 0) await Promise.all([first.drain(), second.drain()]);
    }),
  );
  await Promise.all([first.drain(), second.drain()]);

  const groups = await Promise.all(members.map(groupOf));
  expect(groups.filter((id) => id === null).length).toBeLessThan(3);
  for (const [index, id] of groups.entries()) {
    const told = await noticesOf(members[index], 'tableForming');
    expect(told.map((notice) => notice.subjectId)).toEqual(id ? [id] : []);
    expect(groups.filter((other) => other === id).length).toBeLessThanOrEqual(6);
  }
});
