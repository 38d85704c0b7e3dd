import { createCurator, createMember, ok, staffClient } from '@sdt/testkit';
import type { SpawnedServer, TestAccount } from '@sdt/testkit';
import { places } from '../support/places';
import { via } from '../support/rig';

const MEMBERS = 12;

/** A few members, each with a client for every server. One who is deleted is replaced. */
export async function gatherCrowd(servers: [SpawnedServer, ...SpawnedServer[]]) {
  const [first] = servers;
  const clients = new Map<string, TestAccount['api'][]>();
  const leaving = new Set<string>();

  async function admit(): Promise<void> {
    const member = await createMember(first, { notifyPrefs: { newInCity: true } });
    await ok(member.api.setLocation({ body: places.reykjavik }));
    clients.set(
      member.id,
      servers.map((server) => via(server, member)),
    );
  }

  await Promise.all(Array.from({ length: MEMBERS }, admit));
  const curator = await createCurator(first);
  const addVenue = (name: string) =>
    ok(curator.api.addVenue({ body: { name, address: 'Sample Row', ...places.reykjavik } }));

  return {
    venues: [await addVenue('Sample Kitchen'), await addVenue('Sample Canteen')],
    staff: servers.map((server) => staffClient(server, curator)),
    clients,
    /** Others go on acting as the member until the deletion has been answered. */
    async deleteAndReplace(id: string, client: TestAccount['api']) {
      const isFirst = !leaving.has(id);
      leaving.add(id);
      const result = await client.deleteMe();
      if (isFirst) await admit();
      clients.delete(id);
      return result;
    },
  };
}
