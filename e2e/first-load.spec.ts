import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createMember } from '@sdt/testkit';
import { expect, test } from './fixtures';

const BUDGET_BYTES = 600_000;

/** As it travels: `fetch` would decompress it. */
const download = (url: string, encoding: string) =>
  new Promise<{ bytes: number; cacheControl?: string }>((resolve, reject) => {
    get(url, { headers: { 'accept-encoding': encoding } }, async (reply) =>
      resolve({
        bytes: (await buffer(reply)).length,
        cacheControl: reply.headers['cache-control'],
      }),
    ).on('error', reject);
  });

test('the first load is at most 600 KB of JavaScript, and is cached for good', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({ as: await createMember(server), serviceWorkers: 'block' });
  const loaded = new Set<string>();
  page.on('request', (request) => loaded.add(request.url()));
  await page.reload();
  await expect(page.getByText('No tables here yet')).toBeVisible();
  const files = [...loaded].filter((url) => /\.(js|ttf)$/.test(url));
  expect(files.filter((url) => url.endsWith('.js'))).not.toEqual([]);

  for (const encoding of ['br', 'gzip']) {
    let scriptBytes = 0;
    for (const url of files) {
      const { bytes, cacheControl } = await download(url, encoding);
      expect(cacheControl, url).toBe('public, max-age=31536000, immutable');
      if (url.endsWith('.js')) scriptBytes += bytes;
    }
    expect(scriptBytes, encoding).toBeLessThanOrEqual(BUDGET_BYTES);
  }
});
