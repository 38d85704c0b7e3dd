import { setTimeout as sleep } from 'node:timers/promises';
import { DataFolderInUse } from '../db/embedded/lock';
import { hasEmbeddedDatabase } from '../db/embedded/start';
import { Lifetime, openOwnedContext } from '../lifetime';
import { OperatorError } from '../operator-error';
import { loadSettings } from '../settings';
import type { Env } from '../settings/read';
import { askServer } from './control-socket';
import { perform, type Order } from './index';

/** About a minute, for a server that is starting or stopping, or another command. */
const ATTEMPTS = 240;
const PAUSE_MS = 250;

type Consume<Result> = (output: AsyncIterable<string | Buffer>) => Promise<Result>;

async function runHere<Result>(env: Env, order: Order, consume: Consume<Result>) {
  const lifetime = new Lifetime();
  try {
    const ctx = await openOwnedContext({ env, logTo: process.stderr }, lifetime);
    return await consume(await perform(ctx, order));
  } finally {
    await lifetime.close();
  }
}

/** Runs an operation in this process, or in the server if that holds the embedded database. */
export async function runOperation<Result>(
  env: Env,
  order: Order,
  consume: Consume<Result>,
): Promise<Result> {
  const { databaseUrl, dataDir } = loadSettings(env);
  if (!databaseUrl && !hasEmbeddedDatabase(dataDir) && order.name !== 'doctor') {
    throw new OperatorError(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL.`);
  }
  for (let attempt = 1; ; attempt++) {
    try {
      return await runHere(env, order, consume);
    } catch (error) {
      if (!(error instanceof DataFolderInUse) || attempt === ATTEMPTS) throw error;
    }
    const output = await askServer(dataDir, order);
    if (output) return consume(output);
    await sleep(PAUSE_MS);
  }
}
