import { addDays } from '@sdt/core';
import { createMember, ok } from '@sdt/testkit';
import { inboxOf } from '../support';

export const TODAY = '2027-04-05';

let daysUsed = 0;

/** A date that no other test wishes for, a week from the last so that counts do not meet. */
export const freshDate = () => addDays(TODAY, 2 + 7 * (daysUsed++ % 25));

export async function cityNamed(server, q) {
  const member = await createMember(server);
  return (await ok(member.api.searchCities({ query: { q } }))).items[0];
}

export const centreOf = ({ lat, lon }) => ({ lat, lon });

export const wish = (member, body) => ok(member.api.addWish({ body: { meal: 'dinner', ...body } }));

export const wishesOf = async (member) =>
  (await ok(member.api.listWishes({ query: { limit: 100 } }))).items;

export const groupOf = async (member) => (await wishesOf(member))[0]?.groupId ?? null;

export const countsFor = async (member, { cityId, date }) =>
  (await ok(member.api.countWishes({ query: { cityId, from: date } }))).items;

export const noticesOf = async (member, type) =>
  (await inboxOf(member)).filter((notice) => notice.type === type);

/** Each wishes in turn, and matching runs once all have. */
export async function allWish(server, members, body) {
  for (const member of members) await wish(member, body);
  await server.drain();
}

/** What "Host it" submits: the group's own suggestions, at a venue in its city. */
export async function hostItFields(member, id) {
  const group = await ok(member.api.getGroup({ params: { id } }));
  const venue = await ok(
    member.api.addVenue({
      body: { name: 'Sample Kitchen', address: '1 Sample Street', cityId: group.city.id },
    }),
  );
  return {
    title: 'Sample dinner',
    venueId: venue.id,
    startLocal: group.startLocal,
    durationMin: 120,
    seats: 6,
    approvalMode: 'auto',
  };
}

export async function hostIt(member, changes = {}) {
  const id = await groupOf(member);
  const body = { ...(await hostItFields(member, id)), ...changes };
  return ok(member.api.hostGroup({ params: { id }, body }));
}
