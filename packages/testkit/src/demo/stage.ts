import { addDays, DAY, dateOf, HOUR, wallTimeAt, type NewTable, type Point } from '@sdt/core';
import type { ServerHandle } from '../handle';
import { createMember, signIn, type TestAccount } from '../members';
import { places } from '../places';
import { ok } from '../results';
import { staffClient } from '../staff';
import { hostTable, on, seatGuests } from '../tables';
import { cast, scenes, type Scene } from './script';

type Server = Pick<ServerHandle, 'url' | 'now'>;

/** About 300 m. Venues lie a few of these from the visitor. */
const STEP_DEGREES = 0.003;

export const emailOf = (name: string, troupe = 1): string =>
  `${name}${troupe > 1 ? troupe : ''}@sample.example`;

/** Nobody can dine in two cities at once, so each further city has its own numbered troupe. */
export async function gather(server: Server, troupe: number): Promise<TestAccount[]> {
  return Promise.all(
    cast.map(({ name, profile }) => {
      const email = emailOf(name, troupe);
      return signIn(server, email).catch(() => createMember(server, { email, ...profile }));
    }),
  );
}

function castOf(members: TestAccount[], scene: Scene) {
  const at = (place: number) => members[place] as TestAccount;
  return { host: at(scene.host), guests: scene.guests.map(at) };
}

type Stage = Server & Pick<ServerHandle, 'makeStaff'>;

async function publish(server: Stage, host: TestAccount, body: NewTable & { themeId: string }) {
  await server.makeStaff(host.id);
  const staff = staffClient(server, host);
  return ok(staff.publishOriginal(on(await ok(staff.draftOriginal({ body })))));
}

async function stage(server: Stage, members: TestAccount[], scene: Scene, centre: Point) {
  const { host, guests } = castOf(members, scene);
  const angle = scenes.indexOf(scene) + 1;
  const lat = Math.max(-90, Math.min(90, centre.lat + angle * STEP_DEGREES * Math.sin(angle)));
  const lon = Math.max(-180, Math.min(180, centre.lon + angle * STEP_DEGREES * Math.cos(angle)));
  const name = `Sample ${scene.venue}`;
  const venue = await ok(
    host.api.addVenue({ body: { name, address: 'A made-up place', lat, lon } }),
  );

  // Late in the evening, the week of tables begins tomorrow.
  const today = dateOf(wallTimeAt(server.now().getTime() + 5 * HOUR, venue.utcOffsetMin));
  const body = {
    durationMin: 120,
    seats: 6,
    approvalMode: 'auto' as const,
    ...scene.table,
    title: `${scene.table.title} (sample)`,
    venueId: venue.id,
    startLocal: `${addDays(today, scene.day)}T${scene.time}`,
  };
  const { themeId } = scene;
  const table = themeId
    ? await publish(server, host, { ...body, themeId })
    : await ok(host.api.hostTable({ body }));
  await seatGuests(table, ...guests);
  await ok(host.api.sendMessage({ ...on(table), body: { body: 'Welcome! See you there.' } }));
}

/** A week of tables around a point, made through the API as members would. */
export async function stageWeek(server: Stage, members: TestAccount[], centre: Point) {
  for (const scene of scenes) await stage(server, members, scene, centre);
}

/** Lets the first troupe dine together and rate it, so that they have levels and reputations. */
export async function liveThroughPast(server: Server & Pick<ServerHandle, 'travelTo'>) {
  const present = server.now().getTime();
  await server.travelTo(present - 30 * DAY);
  const members = await gather(server, 1);
  for (const scene of scenes) {
    const { host } = castOf(members, scene);
    const guests = members.filter((member) => member !== host).slice(-5);
    const table = await hostTable(server, host, { title: 'Supper (sample)', at: places.lisbon });
    await seatGuests(table, ...guests);
    await server.travelTo(Date.parse(table.startAt) + 4 * HOUR);
    for (const [place, guest] of guests.entries()) {
      const hostScore = place < scene.day % 3 ? 4 : 5;
      await ok(guest.api.rateTable({ ...on(table), body: { hostScore } }));
    }
  }
  await server.travelTo(present);
}
