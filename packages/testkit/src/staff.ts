import { createClient, type Client } from '@sdt/client';
import { addDays, dateOf, wallTimeAt, type Point, type ProfileFields } from '@sdt/core';
import { staffApi, type Original, type OriginalFields } from '@sdt/core/staff';
import type { ServerHandle } from './handle';
import { createMember, type TestAccount, type TestMember } from './members';
import { places } from './places';
import { ok } from './results';
import { on } from './tables';

type Server = Pick<ServerHandle, 'url' | 'now' | 'makeStaff'>;

export interface TestCurator extends TestMember {
  staff: Client<typeof staffApi>;
}

/** The console's routes, called with this account's token whatever its role. */
export const staffClient = (server: Pick<Server, 'url'>, account: TestAccount) =>
  createClient(staffApi, {
    baseUrl: server.url,
    getToken: account.token,
    retries: 0,
    timeoutMs: 120_000,
  });

export async function createCurator(
  server: Server,
  profile?: Partial<ProfileFields>,
): Promise<TestCurator> {
  const member = await createMember(server, profile);
  await server.makeStaff(member.id);
  return { ...member, staff: staffClient(server, member) };
}

interface OriginalOptions extends Partial<OriginalFields> {
  /** Where its venue is. Lisbon by default. */
  at?: Point;
}

/** A Taco Tuesday at a new venue, at 19:00 in two days, unless told otherwise. */
export async function draftOriginal(
  server: Pick<Server, 'now'>,
  curator: TestCurator,
  { at = places.lisbon, ...fields }: OriginalOptions = {},
): Promise<Original> {
  const venue = await ok(
    curator.api.addVenue({ body: { name: 'Sample Cantina', address: '2 Sample Street', ...at } }),
  );
  const today = dateOf(wallTimeAt(server.now().getTime(), venue.utcOffsetMin));
  return ok(
    curator.staff.draftOriginal({
      body: {
        title: 'Sample tacos',
        themeId: 'taco-tuesday',
        venueId: venue.id,
        startLocal: `${addDays(today, 2)}T19:00`,
        durationMin: 120,
        seats: 8,
        approvalMode: 'auto',
        ...fields,
      },
    }),
  );
}

/** The same, published with the curator as its host. */
export async function publishOriginal(...given: Parameters<typeof draftOriginal>) {
  const [, curator] = given;
  return ok(curator.staff.publishOriginal(on(await draftOriginal(...given))));
}
