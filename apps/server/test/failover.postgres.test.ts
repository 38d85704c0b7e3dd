import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bootServer, createMember, hostTable, ok, places } from '@sdt/testkit';
import { startPostgres } from '@sdt/testkit/postgres';
import { expect, onTestFinished, test } from 'vitest';
import { edit, feedOf } from './support';

test('Home shows no card from writes that a failover lost', async () => {
  // With no other writer, the standby gives the lost edit's transaction number to the next one.
  const primary = await startPostgres({ settings: { autovacuum: 'off' } });
  onTestFinished(() => primary.remove());
  const server = await bootServer({ env: { DATABASE_URL: primary.url, LOG_LEVEL: 'silent' } });
  onTestFinished(() => server.close());
  const host = await createMember(server);
  const table = await hostTable(server, host);
  await server.drain();
  const titleOnHomeAfter = async (title) => {
    await ok(edit(host, table, { title }));
    return (await feedOf(host, places.lisbon))[0].title;
  };

  const folder = await mkdtemp(join(tmpdir(), 'sdt-standby-'));
  const lagging = await startPostgres({ standbyOf: primary, folder });
  onTestFinished(() => lagging.remove());
  await lagging.stop();
  expect(await titleOnHomeAfter('Sample lost')).toBe('Sample lost');

  await primary.stop();
  const standby = await startPostgres({ folder, settings: { port: String(primary.port) } });
  await standby.promote();
  expect(await titleOnHomeAfter('Sample kept')).toBe('Sample kept');
});
