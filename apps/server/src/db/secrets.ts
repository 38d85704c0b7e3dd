import { randomBytes } from 'node:crypto';
import type { Db } from './schema';

const randomSecret = () => randomBytes(32).toString('base64url');

/** A key that is made once and then shared by every replica. */
export async function loadSecret(
  db: Db,
  name: string,
  make: () => string | Promise<string> = randomSecret,
): Promise<string> {
  const read = db.selectFrom('secrets').select('value').where('name', '=', name);
  const existing = await read.executeTakeFirst();
  if (existing) return existing.value;
  await db
    .insertInto('secrets')
    .values({ name, value: await make() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await read.executeTakeFirstOrThrow()).value;
}
