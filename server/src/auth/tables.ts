import type { Instant } from '@workforce/core/dates';
import { type Migrations, primaryKey, refersTo, required } from '../database/tables';

declare module '../database/tables' {
  interface Tables {
    /** One row for each pair handed out. Only hashes are kept, so a stolen database signs nobody in. */
    tokens: {
      accessHash: string;
      refreshHash: string;
      /** The refresh token that this pair was given for. */
      parentHash: string | null;
      signInId: string;
      userId: string;
      accessExpiresAt: Instant;
      refreshExpiresAt: Instant;
    };
    signInAttempts: { key: string; count: number; expiresAt: Instant };
  }
}

export const migrations: Migrations = {
  '0040-sign-in': {
    async up(db) {
      await db.schema
        .createTable('tokens')
        .addColumn('accessHash', 'text', primaryKey)
        .addColumn('refreshHash', 'text', (column) => column.notNull().unique())
        .addColumn('parentHash', 'text')
        .addColumn('signInId', 'text', required)
        .addColumn('userId', 'text', refersTo('users'))
        .addColumn('accessExpiresAt', 'text', required)
        .addColumn('refreshExpiresAt', 'text', required)
        .execute();
      await db.schema.createIndex('tokens_by_user').on('tokens').columns(['userId', 'signInId']).execute();
      await db.schema
        .createTable('signInAttempts')
        .addColumn('key', 'text', primaryKey)
        .addColumn('count', 'integer', required)
        .addColumn('expiresAt', 'text', required)
        .execute();
    },
  },
};
