import { readFile } from 'node:fs/promises';
import { testEnv } from '@sdt/testkit/handle';
import { expect, test } from 'vitest';
import { startServer } from '../../src/server';
import { storageEnv } from './helpers';

test('docs/settings.md has a row for every setting that the server reads', async () => {
  const read = new Set();
  const given = { ...testEnv, ...(await storageEnv()) };
  const env = new Proxy(given, { get: (_given, name) => (read.add(name), given[name]) });
  await (await startServer({ env })).close();

  const page = await readFile(new URL('../../../../docs/settings.md', import.meta.url), 'utf8');
  const documented = [...page.matchAll(/^\| `(\w+)`/gm)].map(([, name]) => name);
  const names = [...read].filter((name) => /^[A-Z]/.test(String(name)));
  expect(documented.sort()).toEqual(names.sort());
});
