import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { embeddedPool } from './embedded';
import { migrate } from './migrate';
import { postgresPool } from './postgres';
import type { Db } from './schema';

/** Connects to PostgreSQL if one is set, else to the embedded database, and migrates it. */
export async function openDatabase(settings: Settings, log: Logger): Promise<Db> {
  const pool = settings.databaseUrl
    ? postgresPool(settings.databaseUrl, settings.databasePoolSize, log)
    : await embeddedPool(settings.dataDir);
  const db: Db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await migrate(db);
  return db;
}
