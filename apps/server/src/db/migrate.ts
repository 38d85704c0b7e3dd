import { Migrator, sql, type Migration } from 'kysely';
import { migrations } from './migrations';
import type { Db } from './schema';

const toMigration = (script: string): Migration => ({
  async up(db) {
    for (const statement of script.split(/;\s*$/m).filter((part) => part.trim())) {
      await sql.raw(statement).execute(db);
    }
  },
});

/** Runs the missing migrations in one transaction, under a lock that all replicas share. */
export async function migrate(db: Db): Promise<void> {
  const entries = Object.entries(migrations).map(
    ([name, script]) => [name, toMigration(script)] as const,
  );
  const provider = { getMigrations: async () => Object.fromEntries(entries) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
