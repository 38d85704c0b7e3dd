import { createClient } from '@sdt/client';
import { api } from '@sdt/core';
import { createStorage, spawnServer, type TestAccount, type TestStorage } from '@sdt/testkit';
import { startPostgres } from '@sdt/testkit/postgres';
import type { Run } from '../scenario';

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

export async function ownServer(run: Run, storage: TestStorage, env?: Record<string, string>) {
  const server = await spawnServer({ storage, env });
  run.defer(server.kill);
  return server;
}

/** A member's calls, sent to a server other than the one that they signed up on. */
export const via = (server: { url: string }, account: TestAccount): TestAccount['api'] =>
  createClient(api, {
    baseUrl: server.url,
    getToken: account.token,
    retries: 0,
    timeoutMs: 120_000,
  });
