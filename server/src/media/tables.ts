import type { Instant } from '@workforce/core/dates';
import type { PhotoSize } from '@workforce/core/media';
import { type Migrations, primaryKey, refersTo, required } from '../database/tables';

export type MediaPurpose = 'selfie' | 'form' | 'visit';

declare module '../database/tables' {
  interface Tables {
    media: {
      id: string;
      userId: string;
      /** Of the picture as stored, so a copy that differs only in its metadata has the same one. */
      digest: string;
      /** Null until a write uses the photo. */
      purpose: MediaPurpose | null;
      uploadedAt: Instant;
      /** The row outlives its pictures, so that a deleted selfie is still known when it comes again. */
      erasedAt: Instant | null;
    };
    pictures: { mediaId: string; size: PhotoSize; jpeg: Buffer };
  }
}

export const migrations: Migrations = {
  '0100-media': {
    async up(db) {
      await db.schema
        .createTable('media')
        .addColumn('id', 'text', primaryKey)
        .addColumn('userId', 'text', refersTo('users'))
        .addColumn('digest', 'text', required)
        .addColumn('purpose', 'text')
        .addColumn('uploadedAt', 'text', required)
        .addColumn('erasedAt', 'text')
        .execute();
      await db.schema
        .createIndex('media_by_age')
        .on('media')
        .columns(['purpose', 'erasedAt', 'uploadedAt'])
        .execute();
      await db.schema
        .createTable('pictures')
        .addColumn('mediaId', 'text', refersTo('media'))
        .addColumn('size', 'text', required)
        .addColumn('jpeg', 'bytea', required)
        .addPrimaryKeyConstraint('pictures_key', ['mediaId', 'size'])
        .execute();
    },
  },
};
