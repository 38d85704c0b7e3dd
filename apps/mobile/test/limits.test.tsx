import {
  createMember,
  freshPlace,
  hostTable,
  ok,
  on,
  press,
  see,
  setUpServer,
  signInAs,
} from './harness';

const server = setUpServer(() => ({ env: { RATE_LIMITS: 'on' } }));

test('past a limit the app says so plainly, and the same button works once it has passed', async () => {
  const at = freshPlace();
  const [host, me] = [await createMember(server), await createMember(server)];
  const table = await hostTable(server, host, { at });
  await Promise.all(Array.from({ length: 60 }, () => me.api.joinWaitlist(on(table))));
  await signInAs(me, { at, link: `/tables/${table.id}` });

  await press('Request to join');
  await see(/That’s a lot at once\. Wait a little/);

  await server.travelTo(server.now().getTime() + 61 * 60_000);
  await press('Request to join');
  await see(/^Joined/);
  expect((await ok(me.api.getTable(on(table)))).viewer.action).toBe('joined');
});
