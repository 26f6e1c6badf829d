import { DAY_MS, toInstant } from '@workforce/core/dates';
import type { Database } from '../database/database';
import type { Db } from '../database/tables';
import type { MediaPurpose } from './tables';

const UNUSED_UPLOAD_DAYS = 30;
/** Punches wait while a write runs, so a large clearing is done in small ones. */
const PHOTOS_PER_WRITE = 200;

async function dropPictures(
  database: Database,
  { purpose, before }: { purpose: MediaPurpose | null; before: number },
  settle: (db: Db, ids: string[]) => Promise<unknown>,
): Promise<void> {
  for (let dropped = PHOTOS_PER_WRITE; dropped === PHOTOS_PER_WRITE;) {
    dropped = await database.write(async (db) => {
      const old = await db
        .selectFrom('media')
        .select('id')
        .where('purpose', purpose ? '=' : 'is', purpose)
        .where('erasedAt', 'is', null)
        .where('uploadedAt', '<', toInstant(before))
        .limit(PHOTOS_PER_WRITE)
        .execute();
      const ids = old.map(({ id }) => id);
      if (ids.length === 0) return 0;
      await db.deleteFrom('pictures').where('mediaId', 'in', ids).execute();
      await settle(db, ids);
      return ids.length;
    });
  }
}

export function clearUnusedUploads(database: Database, now: number): Promise<void> {
  return dropPictures(database, { purpose: null, before: now - UNUSED_UPLOAD_DAYS * DAY_MS }, (db, ids) =>
    db.deleteFrom('media').where('id', 'in', ids).execute(),
  );
}

/** Counts from the upload, so that a selfie which syncs late can still be reviewed. */
export function eraseOldSelfies(database: Database, now: number, retentionDays: number): Promise<void> {
  return dropPictures(database, { purpose: 'selfie', before: now - retentionDays * DAY_MS }, (db, ids) =>
    db
      .updateTable('media')
      .set({ erasedAt: toInstant(now) })
      .where('id', 'in', ids)
      .execute(),
  );
}
