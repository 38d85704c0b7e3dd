import { addToWallTime, HOUR } from '@sdt/core';
import { ok, on } from '@sdt/testkit';
import { serverForFile } from '@sdt/testkit/vitest';
import { expect, test } from 'vitest';
import { codeOf, edit, fromStart, inboxOf, tableWithGuests, view } from './support';

const server = await serverForFile({ at: '2027-04-05T10:00Z' });
const remindersOf = async (member) =>
  (await inboxOf(member)).filter(({ type }) => type === 'reminder').reverse();

test('guests are asked at 24 and 4 hours in the venue’s time, and the host sees who said yes', async () => {
  const {
    host,
    guests: [sure, silent],
    table,
  } = await tableWithGuests(server, 2);
  expect((await view(sure, table)).viewer.reconfirmation).toBeNull();
  await server.travelTo(fromStart(table, -24));
  expect(await remindersOf(sure)).toMatchObject([
    { title: 'Still coming?', body: expect.stringContaining('19:00') },
  ]);
  expect((await view(sure, table)).viewer.reconfirmation).toBe('due');
  expect((await ok(sure.api.reconfirmSeat(on(table)))).viewer.reconfirmation).toBe('done');
  expect((await ok(host.api.listSeats(on(table)))).items.map((seat) => seat.reconfirmed)).toEqual([
    true,
    false,
  ]);

  await server.travelTo(fromStart(table, -4));
  expect((await remindersOf(sure)).map(({ title }) => title)).toEqual([
    'Still coming?',
    'Your table is coming up',
  ]);
  expect((await remindersOf(silent)).map(({ title }) => title)).toEqual([
    'Still coming?',
    'Still coming?',
  ]);
});

test('a host with no guests is told at 4 hours', async () => {
  const { host, table } = await tableWithGuests(server, 0);
  await server.travelTo(fromStart(table, -23));
  await server.travelTo(fromStart(table, -4));
  expect(await remindersOf(host)).toMatchObject([{ title: 'No guests yet' }]);
});

test('a cancelled table sends no reminder, and a moved one reminds at the new time', async () => {
  const cancelled = await tableWithGuests(server, 1);
  const moved = await tableWithGuests(server, 1);
  await ok(cancelled.host.api.cancelTable(on(cancelled.table)));
  await ok(
    edit(moved.host, moved.table, { startLocal: addToWallTime(moved.table.startLocal, 2 * HOUR) }),
  );
  await server.travelTo(fromStart(moved.table, -23));
  expect(await remindersOf(moved.guests[0])).toEqual([]);
  await server.travelTo(fromStart(moved.table, -22));
  expect(await remindersOf(moved.guests[0])).toMatchObject([
    { body: expect.stringContaining('21:00') },
  ]);
  expect(await remindersOf(cancelled.guests[0])).toEqual([]);
});

test.each([
  [-3.5, 1],
  [-1, 0],
  [1, 0],
])('a server that comes back %d hours from the start sends %d reminders', async (hours, count) => {
  const {
    guests: [guest],
    table,
  } = await tableWithGuests(server, 1);
  await server.travelTo(fromStart(table, hours));
  expect(await remindersOf(guest)).toHaveLength(count);
});

test('arrivals appear in the chat and in the host’s list; the meeting note is for those seated', async () => {
  const {
    host,
    guests: [guest, leaver],
    table,
  } = await tableWithGuests(server, 2, { meetingNote: 'Red scarf' });
  const announce = (arrival) => guest.api.announceArrival({ ...on(table), body: { arrival } });
  expect((await ok(leaver.api.leaveSeat(on(table)))).meetingNote).toBeNull();
  expect(await codeOf(announce('here'))).toBe('conflict');
  await server.travelTo(fromStart(table, -0.2));
  for (const arrival of ['late', 'here', 'here'])
    expect((await ok(announce(arrival))).meetingNote).toBe('Red scarf');
  expect((await ok(host.api.listMessages(on(table)))).items.map(({ kind }) => kind)).toEqual([
    'here',
    'late',
  ]);
  expect((await ok(host.api.listSeats(on(table)))).items[0].arrival).toBe('here');
});
