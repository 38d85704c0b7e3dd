import { join } from 'node:path';
import { fillWithSamples, readSamples } from '@sdt/testkit/samples';
import { expect, test } from 'vitest';
import { migrations } from '../../src/db/migrations';
import { cli, contents, scratch, start, storageEnv } from './helpers';

test('data moves from the embedded database to PostgreSQL and back, unchanged', async () => {
  const [first, postgres, last] = [
    await storageEnv(null),
    await storageEnv(),
    await storageEnv(null),
  ];
  const file = join(await scratch(), 'backup');
  const server = await start(first);
  const samples = await fillWithSamples(server);
  await server.close();
  const original = await contents(first);
  expect(original.photo_files).not.toEqual([]);

  for (const [from, to] of [
    [first, postgres],
    [postgres, last],
  ]) {
    await cli(from, 'backup', file);
    await cli(to, 'restore', file);
    expect(await contents(to)).toEqual(original);
  }
  for (const env of [postgres, last]) {
    expect(await readSamples((await start(env)).url, samples)).toEqual(samples);
  }
});

test('servers that start at once on an empty database migrate it once', async () => {
  const env = await storageEnv();
  const servers = await Promise.all(Array.from({ length: 6 }, () => start(env)));
  const samples = await fillWithSamples(servers[0]);
  expect(await readSamples(servers[5].url, samples)).toEqual(samples);
  expect((await contents(env)).migrations).toHaveLength(Object.keys(migrations).length);
});
