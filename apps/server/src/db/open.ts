import { Kysely, PostgresDialect, sql } from 'kysely';
import type { Logger } from 'pino';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { CamelCase } from './camel-case';
import { embeddedPool } from './embedded';
import { migrate } from './migrate';
import { postgresPool } from './postgres';
import type { Db } from './schema';

/** Connects to PostgreSQL if one is set, else to the embedded database. */
export async function connect(settings: Settings, log: Logger): Promise<Db> {
  const pool = settings.databaseUrl
    ? postgresPool(settings.databaseUrl, settings.databasePoolSize, log)
    : await embeddedPool(settings.dataDir);
  const db: Db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCase()],
  });
  await orClose(db, 'Cannot reach the database at DATABASE_URL', sql`select 1`.execute(db));
  return db;
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(settings: Settings, log: Logger): Promise<Db> {
  const db = await connect(settings, log);
  await orClose(db, 'Cannot set up the database', migrate(db));
  return db;
}

async function orClose(db: Db, failure: string, step: Promise<unknown>): Promise<void> {
  try {
    await step;
  } catch (error) {
    await db.destroy();
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`${failure}: ${message || code}`);
  }
}
