import { addDays } from '@sdt/core';
import { createMember, createMembers, hostTable, ok, on, refused, seatGuests } from '@sdt/testkit';
import { serverForFile } from '@sdt/testkit/vitest';
import { describe, expect, test } from 'vitest';
import { block, codeOf, decide, tableWithGuests, typesOf, view } from '../support';
import {
  allWish,
  centreOf,
  cityNamed,
  freshDate,
  groupOf,
  hostIt,
  hostItFields,
  noticesOf,
  TODAY,
  wish,
  wishesOf,
} from './support';

const server = await serverForFile({ at: `${TODAY}T08:00Z` });
const lisbon = await cityNamed(server, 'Lisbon');

const freshDinner = () => ({ cityId: lisbon.id, date: freshDate() });
const groupsOf = (members) => Promise.all(members.map(groupOf));
const timesAsked = (members) =>
  Promise.all(members.map(async (member) => (await noticesOf(member, 'tableForming')).length));

async function formGroup(size = 3, more = {}) {
  const members = await createMembers(server, size);
  const dinner = { ...freshDinner(), ...more };
  await allWish(server, members, dinner);
  return { members, dinner, id: await groupOf(members[0]) };
}

describe('forming', () => {
  test('the third wish makes a group, a fourth joins it, and each is told once', async () => {
    const members = await createMembers(server, 4);
    const dinner = freshDinner();
    await allWish(server, members.slice(0, 2), dinner);
    expect(await timesAsked(members)).toEqual([0, 0, 0, 0]);
    await allWish(server, [members[2]], dinner);
    expect(await timesAsked(members)).toEqual([1, 1, 1, 0]);
    await allWish(server, members, dinner);
    expect(await timesAsked(members)).toEqual([1, 1, 1, 1]);

    const [{ subjectId }] = await noticesOf(members[3], 'tableForming');
    expect(await groupsOf(members)).toEqual(Array(4).fill(subjectId));
    const stranger = await createMember(server);
    expect(await codeOf(stranger.api.getGroup(on({ id: subjectId })))).toBe('not_found');
  });

  test('it reaches across neighbouring towns', async () => {
    const date = freshDate();
    const members = await createMembers(server, 3);
    for (const [index, name] of ['Canggu', 'Seminyak', 'Canggu'].entries())
      await wish(members[index], { cityId: (await cityNamed(server, name)).id, date });
    await server.drain();
    expect(await timesAsked(members)).toEqual([1, 1, 1]);
  });

  test('two who blocked each other are never grouped, even if the block comes later', async () => {
    const [a, b, c, d] = await createMembers(server, 4);
    const dinner = freshDinner();
    await block(b, a);
    await allWish(server, [a, b, c], dinner);
    expect(await timesAsked([a, b, c])).toEqual([0, 0, 0]);
    await allWish(server, [d], dinner);
    expect(await timesAsked([a, b, c, d])).toEqual([1, 0, 1, 1]);

    await block(c, d);
    await server.drain();
    expect(await groupOf(c)).not.toBe(await groupOf(d));
  });

  test('women-only wishes gather women alone, for a table that must be women-only', async () => {
    const dinner = freshDinner();
    const [a, b, open] = await createMembers(server, 3);
    const man = await createMember(server, { gender: 'man' });
    await wish(man, dinner);
    await allWish(server, [a, b], { ...dinner, womenOnly: true });
    expect(await timesAsked([a, b, man])).toEqual([0, 0, 0]);
    await allWish(server, [open], dinner);
    expect(await timesAsked([a, b, open, man])).toEqual([1, 1, 1, 0]);

    const id = await groupOf(a);
    const body = { ...(await hostItFields(a, id)), womenOnly: false };
    expect((await refused(a.api.hostGroup({ params: { id }, body }))).fields).toHaveProperty(
      'womenOnly',
    );
    expect(await hostIt(a)).toMatchObject({ womenOnly: true, hideVenue: true });
    await server.drain();
    expect(await typesOf(man)).toEqual([]);
  });

  test('someone who is at another table then is left out', async () => {
    const dinner = freshDinner();
    const members = await createMembers(server, 3);
    await hostTable(server, members[0], { startLocal: `${dinner.date}T16:30`, durationMin: 240 });
    await allWish(server, members, dinner);
    expect(await timesAsked(members)).toEqual([0, 0, 0]);
  });

  test('none forms while a table fits, and one does when it fills up', async () => {
    const dinner = freshDinner();
    const { table } = await tableWithGuests(server, 0, {
      startLocal: `${dinner.date}T19:00`,
      seats: 2,
    });
    const members = await createMembers(server, 3);
    await allWish(server, members, dinner);
    expect(await timesAsked(members)).toEqual([0, 0, 0]);
    await seatGuests(table, await createMember(server));
    await server.drain();
    expect(await timesAsked(members)).toEqual([1, 1, 1]);
  });

  test('those whom a host declines are gathered', async () => {
    const dinner = freshDinner();
    const { host, guests, table } = await tableWithGuests(server, 3, {
      startLocal: `${dinner.date}T19:00`,
      approvalMode: 'manual',
    });
    await allWish(server, guests, dinner);
    expect(await timesAsked(guests)).toEqual([0, 0, 0]);
    for (const guest of guests) await ok(decide(host, table, guest, 'declined'));
    await server.drain();
    expect(await timesAsked(guests)).toEqual([1, 1, 1]);
  });

  test('a newcomer joins the group that speaks their language, however it is spelt', async () => {
    const dinner = freshDinner();
    const english = await createMembers(server, 3, { languages: ['en'] });
    const spanish = await createMembers(server, 3, { languages: ['Español'] });
    for (const member of spanish) await block(member, english[0]);
    await allWish(server, english, dinner);
    await allWish(server, spanish, dinner);

    const newcomer = await createMember(server, { languages: ['spanish'] });
    await allWish(server, [newcomer], dinner);
    expect(await groupOf(newcomer)).toBe(await groupOf(spanish[0]));
  });

  test('a crowd larger than a batch is split into groups of three to six', async () => {
    const { members } = await formGroup(70);
    const groups = await groupsOf(members);
    const sizes = [...new Set(groups)].map((id) => groups.filter((other) => other === id).length);
    expect(groups).not.toContain(null);
    expect(sizes.filter((size) => size < 3 || size > 6)).toEqual([]);
    expect(await timesAsked(members)).toEqual(Array(70).fill(1));
  });

  test('a group ends when one is left', async () => {
    const { members, id } = await formGroup();
    await ok(members[0].api.withdrawWish(on((await wishesOf(members[0]))[0])));
    await server.drain();
    expect(await groupsOf(members)).toEqual([null, id, id]);
    await ok(members[1].api.deleteMe());
    await server.drain();
    expect(await wishesOf(members[2])).toMatchObject([{ status: 'waiting', groupId: null }]);
  });
});

describe('hosting it', () => {
  test('the first becomes host, the second is led to that table, and nobody is seated unasked', async () => {
    const {
      members: [host, second, third],
    } = await formGroup();
    const table = await hostIt(host);
    expect(await hostIt(second)).toMatchObject({ id: table.id, viewer: { action: 'request' } });
    await server.drain();
    expect((await view(host, table)).seatsTaken).toBe(1);
    expect(await typesOf(third)).toEqual(['tableForming', 'invited']);
    expect(await wishesOf(third)).toMatchObject([{ status: 'offered', tableId: table.id }]);

    await seatGuests(table, second, third);
    expect((await view(host, table)).seatsTaken).toBe(3);
    expect(await wishesOf(third)).toMatchObject([{ status: 'seated', tableId: table.id }]);
  });

  test('a table at another time or place is refused, and the group stays free', async () => {
    const { members, id, dinner } = await formGroup();
    const fields = await hostItFields(members[0], id);
    const faults = async (changes) =>
      (await refused(members[0].api.hostGroup({ params: { id }, body: { ...fields, ...changes } })))
        .fields;
    const { table: inPorto } = await tableWithGuests(server, 0, {
      at: centreOf(await cityNamed(server, 'Porto')),
    });
    expect((await faults({ startLocal: `${dinner.date}T16:00` })).startLocal).toMatch(/17:00/);
    expect((await faults({ venueId: inPorto.venue.id })).venueId).toMatch(/Lisbon/);
    expect((await hostIt(members[1])).host.id).toBe(members[1].id);
  });

  test('if the host cancels, the others are asked again, and one of them can host', async () => {
    const { members } = await formGroup();
    const table = await hostIt(members[0]);
    await seatGuests(table, members[1]);
    await server.drain();
    await ok(members[0].api.cancelTable({ ...on(table), body: {} }));
    await server.drain();
    expect(await timesAsked(members)).toEqual([1, 2, 2]);
    expect((await hostIt(members[2])).host.id).toBe(members[2].id);
    expect(await noticesOf(members[1], 'invited')).toHaveLength(2);
  });

  test('the venue offered has had guests at a table open to all, never a women-only one', async () => {
    const city = await cityNamed(server, 'Valencia, Spain');
    const past = { at: centreOf(city), inHours: 2 };
    await tableWithGuests(server, 2, { ...past, womenOnly: true });
    await tableWithGuests(server, 0, { ...past, at: { lat: city.lat + 0.01, lon: city.lon } });
    await server.travelTo(`${addDays(TODAY, 1)}T08:00Z`);
    const { members, id } = await formGroup(3, { cityId: city.id });
    const suggested = async () => (await ok(members[0].api.getGroup(on({ id })))).venue;
    expect(await suggested()).toBeNull();

    const { table } = await tableWithGuests(server, 1, {
      ...past,
      at: { lat: city.lat - 0.01, lon: city.lon },
    });
    await server.travelTo(table.endAt);
    expect(await suggested()).toEqual(table.venue);
  });
});
