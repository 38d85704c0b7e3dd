import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { spawnCli } from '@sdt/testkit/cli';
import { freePort } from '@sdt/testkit/ports';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { OperatorError } from '../../src/operator-error';
import { start, storageEnv } from './helpers';

async function refusalOf(env) {
  const error = await start(env).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(OperatorError);
  expect(error.message).not.toContain('\n');
  return error.message;
}

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'https://example.com/tables'],
  ['DATABASE_URL', 'mysql://secret@127.0.0.1'],
  ['TRUST_PROXY', 'everyone'],
  ['METRICS_TOKEN', 'secret'],
])('a bad %s is named, and its value is not', async (name, value) => {
  const message = await refusalOf({ [name]: value });
  expect(message).toContain(name);
  expect(message).not.toContain(value);
});

test('an unreachable database is one line, without its password', async () => {
  const DATABASE_URL = `postgres://someone:hunter2@127.0.0.1:${await freePort()}/tables`;
  expect(await refusalOf({ DATABASE_URL })).toMatch(
    /^Cannot reach the database at DATABASE_URL: connect ECONNREFUSED [\d.:]+$/,
  );
});

test('a folder or a port in use is one line, and the failed start holds nothing', async () => {
  const [taken, free] = [await storageEnv(null), await storageEnv()];
  const { url } = await start(taken);
  expect(await spawnCli(['serve'], taken).ended).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/^The data folder \S+ is already in use[^\n]+\n$/),
  });

  expect(await refusalOf({ ...free, PORT: new URL(url).port })).toMatch(/^Port \d+ is already/);
  const retried = await start(free);
  expect((await fetch(`${retried.url}/healthz`)).status).toBe(200);
});

test('a database from a newer version is refused', async () => {
  const env = await storageEnv();
  const server = await start(env);
  await sql`insert into migrations values ('999-future')`.execute(server.context.db);
  await server.close();
  expect(await refusalOf(env)).toContain('from a newer version');
});

test('SIGTERM finishes the request under way, closes idle connections and exits cleanly', async () => {
  const { child, listening, ended } = spawnCli(['serve'], await storageEnv());
  onTestFinished(() => void child.kill('SIGKILL'));
  const url = await listening();
  const unused = connect(Number(new URL(url).port), '127.0.0.1');
  await once(unused, 'connect');
  const signUp = request(`${url}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=test`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(signUp, 'continue');

  child.kill('SIGTERM');
  await once(unused, 'close');
  await vi.waitFor(() => expect(fetch(`${url}/healthz`)).rejects.toThrow(), { timeout: 60_000 });
  signUp.end(JSON.stringify({ email: 'late@example.com', password: 'a sample password' }));
  const [reply] = await once(signUp, 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect(await ended).toMatchObject({ code: 0, stderr: '' });
});
