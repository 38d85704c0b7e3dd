import type { Db } from '../../db/schema';
import type { PhotoStore } from './store';

export const databaseStore = (db: Db): PhotoStore => ({
  async read(key) {
    const file = await db
      .selectFrom('photoFiles')
      .select('bytes')
      .where('key', '=', key)
      .executeTakeFirst();
    return file && Buffer.from(file.bytes);
  },
  async write(key, bytes) {
    await db
      .insertInto('photoFiles')
      .values({ key, bytes })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ bytes }))
      .execute();
  },
  async remove(key) {
    await db.deleteFrom('photoFiles').where('key', '=', key).execute();
  },
});
