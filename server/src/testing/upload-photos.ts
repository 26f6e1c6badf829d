import { randomUUID } from 'node:crypto';
import { storePhoto } from '../media/store';

const PICTURE = Buffer.from('a picture');

/** Stores photos as if the user had uploaded them, and returns their ids. */
export async function uploadPhotos({ database, clock }, user, count) {
  const ids = Array.from({ length: count }, () => randomUUID());
  const pictures = { full: PICTURE, thumbnail: PICTURE };
  for (const id of ids) {
    await database.write((db) => storePhoto({ db, now: clock() }, { id, userId: user.id, pictures }));
  }
  return ids;
}
