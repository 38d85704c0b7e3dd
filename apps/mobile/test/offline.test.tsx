import {
  cached,
  control,
  createMember,
  device,
  freshPlace,
  gone,
  hostTable,
  launch,
  press,
  quit,
  screen,
  seatGuests,
  see,
  setAirplaneMode,
  setUpServer,
  signInAs,
} from './harness';

const server = setUpServer();

async function restartOffline() {
  await quit();
  setAirplaneMode(true);
  launch();
}

test('acceptance check 10: in airplane mode Home shows cached tables and the banner, and joining is disabled', async () => {
  const at = freshPlace();
  const host = await createMember(server);
  await hostTable(server, host, { at, title: 'Ramen night', description: 'Slurping welcome' });
  await signInAs(await createMember(server), { at });
  await cached('Slurping welcome');

  await restartOffline();
  await see('Offline');
  await press(/Ramen night/);
  await see('Slurping welcome');
  expect(screen.getByRole('button', { name: 'Request to join' })).toBeDisabled();

  setAirplaneMode(false);
  await gone('Offline');
  await press('Request to join');
  expect(await see('Joined')).toBeOnTheScreen();
});

test('a table in another city opens from My tables offline, with its address', async () => {
  const table = await hostTable(server, await createMember(server), {
    at: freshPlace(),
    title: 'Far-away fondue',
  });
  const guest = await createMember(server);
  await seatGuests(table, guest);
  await signInAs(guest, { at: freshPlace() });
  await cached('Far-away fondue');

  await restartOffline();
  await press('My tables');
  await press(/Far-away fondue/);
  expect(await see('1 Sample Street')).toBeOnTheScreen();
});

test('a dropped connection is retried without the member noticing', async () => {
  const at = freshPlace();
  await hostTable(server, await createMember(server), { at, title: 'Pho for four' });
  await signInAs(await createMember(server), { at });
  await press(/Pho for four/);

  let attempts = 0;
  device.drops = (request) => /^PUT \S+\/seat /.test(request) && ++attempts === 1;
  await press('Request to join');

  await see('Joined');
  expect(attempts).toBe(2);
});

test('an unreachable server shows the retry banner, keeps the session, and recovers by itself', async () => {
  const at = freshPlace();
  await hostTable(server, await createMember(server), { at, title: 'Known before' });
  await signInAs(await createMember(server), { at });
  await cached('Known before');
  await quit();
  await hostTable(server, await createMember(server), { at, title: 'Posted meanwhile' });

  device.drops = () => true;
  launch();
  await see('Known before');
  await see('We can’t reach the server.');
  expect(await control('Retry')).toBeOnTheScreen();

  device.drops = () => false;
  await see('Posted meanwhile');
  await gone('We can’t reach the server.');
});
