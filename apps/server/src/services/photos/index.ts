import type { Foundation } from '../../foundation';
import { databaseStore } from './database-store';
import { s3Store } from './s3-store';
import type { PhotoStore } from './store';

/** The database, unless a bucket is set. Photos from before the bucket was set stay readable. */
export function openPhotoStore({ env, db }: Pick<Foundation, 'env' | 'db'>): PhotoStore {
  const database = databaseStore(db);
  const bucket = s3Store(env);
  if (!bucket) return database;
  return {
    read: async (key) => (await database.read(key)) ?? bucket.read(key),
    write: bucket.write,
    async remove(key) {
      await database.remove(key);
      await bucket.remove(key);
    },
  };
}
