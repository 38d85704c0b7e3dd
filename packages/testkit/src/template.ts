import { startServer } from '@sdt/server';
import { createStorage } from './database';
import { testEnv } from './handle';

/** Vitest's global set-up: makes one migrated embedded database for all tests to copy. */
export async function setup(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const storage = await createStorage(null);
  await (await startServer({ env: { ...testEnv, ...storage.env } })).close();
  process.env.TEST_TEMPLATE_DIR = storage.env.DATA_DIR;
  return storage.remove;
}
