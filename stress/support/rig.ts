import { createClient } from '@sdt/client';
import { api } from '@sdt/core';
import { createStorage, spawnServer, type TestAccount, type TestStorage } from '@sdt/testkit';
import { startPostgres } from '@sdt/testkit/postgres';
import pg from 'pg';
import type { Run } from '../scenario';
import { serverBundle } from './bundle';

export async function ownPostgres(run: Run, options?: Parameters<typeof startPostgres>[0]) {
  const postgres = await startPostgres(options);
  run.defer(postgres.remove);
  return postgres;
}

/** Null is the embedded database. */
export async function ownStorage(run: Run, postgresUrl: string | null) {
  const storage = await createStorage(postgresUrl);
  run.defer(storage.remove);
  return storage;
}

type ServerOptions = Pick<NonNullable<Parameters<typeof spawnServer>[0]>, 'env' | 'frozen'>;

export async function ownServer(run: Run, storage: TestStorage, options?: ServerOptions) {
  const server = await spawnServer({ ...options, storage, bundle: await serverBundle() });
  run.defer(server.kill);
  return server;
}

/** To look at the rows themselves. */
export async function connectTo(storage: TestStorage): Promise<pg.Client> {
  const db = new pg.Client(storage.env.DATABASE_URL);
  await db.connect();
  // It ends with its database.
  db.on('error', () => undefined);
  return db;
}

/** A member's calls, sent to a server other than the one that they signed up on. */
export const via = (server: { url: string }, account: TestAccount): TestAccount['api'] =>
  createClient(api, {
    baseUrl: server.url,
    getToken: account.token,
    retries: 0,
    timeoutMs: 120_000,
  });
