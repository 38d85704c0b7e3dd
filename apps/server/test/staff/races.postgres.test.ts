import {
  createCurator,
  createMember,
  createMembers,
  draftOriginal,
  freshPlace,
  hostTable,
  ok,
  on,
} from '@sdt/testkit';
import { serverForFile } from '@sdt/testkit/vitest';
import { expect, test } from 'vitest';
import { view } from '../support';

const server = await serverForFile();
const ROUNDS = 5;

test('a member who joins tables while being suspended is left with no seat', async () => {
  const [curator, host] = [await createCurator(server), await createMember(server)];
  const tables = [];
  for (const inHours of [10, 20, 30, 40]) tables.push(await hostTable(server, host, { inHours }));

  for (const member of await createMembers(server, ROUNDS)) {
    const joins = tables.map((table) => member.api.askForSeat(on(table)));
    await ok(curator.staff.suspend(on(member)));
    for (const join of await Promise.all(joins)) {
      expect(join.isOk() || join.error.code === 'suspended').toBe(true);
    }
  }
  for (const table of tables) expect((await view(host, table)).seatsTaken).toBe(1);
});

test('backing out while a draft is published either stops it or is refused', async () => {
  const curator = await createCurator(server);
  for (const host of await createMembers(server, ROUNDS)) {
    const draft = await draftOriginal(server, curator, { at: freshPlace() });
    await ok(curator.staff.nameHost({ ...on(draft), body: { memberId: host.id } }));
    await ok(host.api.acceptHostOffer(on(draft)));
    const outcomes = await Promise.all([
      curator.staff.publishOriginal(on(draft)),
      host.api.declineHostOffer(on(draft)),
    ]);
    const refusals = outcomes.flatMap((outcome) => (outcome.isErr() ? outcome.error.code : []));
    const { status } = await ok(curator.staff.getOriginal(on(draft)));
    expect(refusals).toEqual([status === 'draft' ? 'conflict' : 'forbidden']);
  }
});
