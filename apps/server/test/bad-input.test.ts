import { Readable } from 'node:stream';
import { api, limits, MINUTE } from '@sdt/core';
import { staffApi } from '@sdt/core/staff';
import { createCurator, createMember, hostTable, ok } from '@sdt/testkit';
import { forgedCursor } from '@sdt/testkit/fuzz/bad-values';
import { fuzzSockets } from '@sdt/testkit/fuzz/frames';
import { fuzzRoutes } from '@sdt/testkit/fuzz/http';
import { samplePhoto } from '@sdt/testkit/scene';
import { serverForFile } from '@sdt/testkit/vitest';
import { Validator } from '@seriousme/openapi-schema-validator';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const errors = [];
const server = await serverForFile({ logTo: { write: (line) => errors.push(line) } });

async function send(member, line, type, body) {
  const [method, path] = line.split(' ');
  const headers = { authorization: `Bearer ${await member.token()}`, 'content-type': type };
  return fetch(server.url + path, { method, headers, body, duplex: 'half' });
}

/** A body of no announced length. */
const chunked = (kilobytes) => Readable.from(Array(kilobytes).fill(Buffer.alloc(1024, ' ')));

test('the OpenAPI document is valid, and declares each parameter of a path', async () => {
  const document = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(await new Validator().validate(structuredClone(document))).toEqual({ valid: true });
  for (const [path, operations] of Object.entries(document.paths)) {
    for (const { parameters } of Object.values(operations)) {
      const declared = parameters.filter((one) => one.in === 'path').map(({ name }) => `{${name}}`);
      expect(declared).toEqual(path.match(/{\w+}/g) ?? []);
      for (const { schema } of parameters) expect(schema).toHaveProperty('type');
    }
  }
});

test(
  'no bad request to any route gives a 5xx, a hang or an error in the log',
  async () => {
    const { faults, statuses, sent } = await fuzzRoutes(server, { seed: 1, count: 1500 });
    expect(faults).toEqual([]);
    expect(errors).toEqual([]);
    expect(statuses[200]).toBeGreaterThan(sent / 20);
  },
  5 * MINUTE,
);

test('no bad frame gains a subscription or stalls a socket', async () => {
  expect(await fuzzSockets(server, { seed: 1, count: 500 })).toEqual({ sent: 500 });
});

test('a forged cursor gives a page or a plain refusal, in every list', async () => {
  const curator = await createCurator(server);
  const table = await hostTable(server, curator);
  const lists = Object.values({ ...api, ...staffApi }).filter(({ query }) => query?.shape.cursor);
  for (const [seed, { path }] of lists.entries()) {
    for (const cursor of fc.sample(forgedCursor, { seed, numRuns: 30, unbiased: true })) {
      const line = `GET ${path.replace(':id', table.id)}?q=a&cityId=${table.cityId}&cursor=${cursor}`;
      const reply = await (await send(curator, line, '')).json();
      expect(reply.items ?? reply.error.fields?.cursor, line).toBeDefined();
    }
  }
});

const otherTypes = ['text/plain', 'application/x-www-form-urlencoded', 'application/pdf', ';'];

test.each([...otherTypes, 'application/json'])('a photo sent as %s is taken', async (type) => {
  const member = await createMember(server);
  expect((await send(member, 'PUT /v1/me/photo', type, await samplePhoto())).status).toBe(200);
});

test.each(otherTypes)('a change sent as %s is refused, not dropped in silence', async (type) => {
  const response = await send(await createMember(server), 'PATCH /v1/me', type, '{"bio":"Hi"}');
  expect((await response.json()).error).toMatchObject({
    code: 'invalid',
    message: expect.stringMatching(/as JSON/),
  });
});

test('a body is cut off at its route’s limit, whatever its type and with no length given', async () => {
  const member = await createMember(server);
  for (const type of ['application/json', 'image/png', 'application/x-www-form-urlencoded']) {
    expect((await send(member, 'PATCH /v1/me', type, chunked(65))).status).toBe(413);
  }
  const photo = chunked(limits.photoBytes.max / 1024 + 1);
  expect((await send(member, 'PUT /v1/me/photo', 'image/png', photo)).status).toBe(413);
  expect((await ok(member.api.getMe())).photoUrl).toBeNull();
});

test('oversized headers get a plain refusal, which says that the connection ends', async () => {
  const response = await fetch(`${server.url}/healthz`, { headers: { x: 'a'.repeat(20_000) } });
  expect(response.headers.get('connection')).toBe('close');
  expect((await response.json()).error.code).toBe('too_large');
});
