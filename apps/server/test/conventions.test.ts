import { serverForFile } from '@sdt/testkit/vitest';
import { expect, test } from 'vitest';

const server = await serverForFile();

test('health, the OpenAPI document and the config need no token', async () => {
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(paths['/v1/config'].get.security).toEqual([]);
  const config = await (await fetch(`${server.url}/v1/config`)).json();
  expect(config.firebase.embedded).toBe(true);
});

test('an unknown route answers in the common error shape', async () => {
  const response = await fetch(`${server.url}/v1/nothing`);
  expect(response.status).toBe(404);
  expect((await response.json()).error.code).toBe('not_found');
});
