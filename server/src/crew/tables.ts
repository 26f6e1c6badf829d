import type { SkippedPunch } from '@workforce/core/crew';
import { type Migrations, primaryKey, refersTo, required } from '../database/tables';

export interface SkippedPunchRow extends SkippedPunch {
  id: string;
  userId: string;
  actorId: string;
}

declare module '../database/tables' {
  interface Tables {
    skippedPunches: SkippedPunchRow;
  }
}

export const migrations: Migrations = {
  '0210-crew': {
    async up(db) {
      await db.schema
        .createTable('skippedPunches')
        .addColumn('id', 'text', primaryKey)
        // A skipped attempt alone is no reason to keep an account that was made by mistake.
        .addColumn('userId', 'text', (column) => refersTo('users')(column).onDelete('cascade'))
        .addColumn('actorId', 'text', refersTo('users'))
        .addColumn('actorName', 'text', required)
        .addColumn('kind', 'text', required)
        .addColumn('at', 'text', required)
        .execute();
      await db.schema
        .createIndex('skipped_by_person')
        .on('skippedPunches')
        .columns(['userId', 'at'])
        .execute();
    },
  },
};
