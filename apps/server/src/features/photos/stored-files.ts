import type { Db } from '../../db/schema';
import { fileKeys } from './shapes';

/** The key in the photo store of every file that a backup needs, evidence included. */
export async function storedFileKeys(db: Db): Promise<string[]> {
  const photos = await db.selectFrom('photos').select(['id', 'shape']).orderBy('id').execute();
  return photos.flatMap(fileKeys);
}
