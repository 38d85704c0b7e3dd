import { HOUR } from '@sdt/core';
import { createMember, hostTable, ok, on, seatGuests } from '@sdt/testkit';
import { serverForFile } from '@sdt/testkit/vitest';
import { expect, test } from 'vitest';
import { edit, fromStart, tableWithGuests, view } from './support';

const server = await serverForFile();
const { db } = server.context;

/** Someone waiting at a full table, and the way to free a seat there. */
async function waitingAt(options) {
  const { guests, table } = await tableWithGuests(server, 1, { seats: 2, ...options });
  const member = await createMember(server);
  await ok(member.api.joinWaitlist(on(table)));
  return { member, table, freeASeat: () => ok(guests[0].api.leaveSeat(on(table))) };
}

test.each([
  ['leaves it', ({ member, other }) => member.api.leaveSeat(on(other))],
  ['sees it cancelled', ({ host, other }) => host.api.cancelTable({ ...on(other), body: {} })],
  [
    'sees it moved',
    ({ host, other }) => edit(host, other, { startLocal: other.startLocal.replace('T19', 'T12') }),
  ],
])('a member passed over for another table is promoted when she %s', async (_name, free) => {
  const { member, table, freeASeat } = await waitingAt();
  const host = await createMember(server);
  const other = await hostTable(server, host);
  await seatGuests(other, member);
  expect((await freeASeat()).seatsLeft).toBe(1);

  await ok(free({ member, host, other }));
  await server.drain();
  expect((await view(member, table)).viewer.seatStatus).toBe('confirmed');
});

test('an offer passes on at once when its holder takes a seat elsewhere', async () => {
  const { member, table, freeASeat } = await waitingAt({ inHours: 2 });
  const next = await createMember(server);
  await ok(next.api.joinWaitlist(on(table)));
  await freeASeat();
  await hostTable(server, member, { inHours: 2 });
  await server.drain();
  expect((await view(member, table)).viewer.seatStatus).toBe('left');
  expect((await view(next, table)).viewer.seatStatus).toBe('offered');
});

test('a replica whose clock is behind cannot reopen attendance', async () => {
  const { guests, table } = await tableWithGuests(server, 1, { inHours: 1 });
  await server.travelTo(fromStart(table, 2 + 48));
  await server.travelTo(fromStart(table, 2 + 47));
  await ok(guests[0].api.rateTable({ ...on(table), body: { hostScore: 5 } }));
  expect((await ok(guests[0].api.getMe())).xp).toBe(10);
});

test('what a request writes just after its member was deleted is erased too', async () => {
  const { id, api } = await createMember(server);
  await ok(api.deleteMe());
  const device = { token: 'late', memberId: id, platform: 'ios', registeredAt: server.now() };
  await db.insertInto('devices').values(device).execute();
  await db.updateTable('members').set({ currentCityId: 'late' }).where('id', '=', id).execute();

  await server.travelTo(server.now().getTime() + HOUR);
  expect(await db.selectFrom('devices').select('token').execute()).toEqual([]);
  expect(
    await db.selectFrom('members').select('currentCityId').where('id', '=', id).execute(),
  ).toEqual([{ currentCityId: null }]);
});
