import { SECOND } from '@sdt/core';
import type { Sweep } from '../../background/sweep';
import { fileKeys } from './shapes';

/** A photo that a report refers to is evidence, and waits until no report does. */
export const deleteRetiredPhotos: Sweep = {
  name: 'delete-retired-photos',
  everyMs: 3 * SECOND,
  async run({ db, clock, photoStore }) {
    const due = await db
      .selectFrom('photos')
      .select(['id', 'shape'])
      .where('retiredAt', '<=', clock.now())
      .where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom('reports').select('id').whereRef('photoId', '=', 'photos.id'))),
      )
      .limit(20)
      .execute();
    for (const photo of due) {
      await Promise.all(fileKeys(photo).map((key) => photoStore.remove(key)));
      await db.deleteFrom('photos').where('id', '=', photo.id).execute();
    }
    return due.length > 0;
  },
};
