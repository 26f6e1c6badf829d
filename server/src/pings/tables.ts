import type { Instant } from '@workforce/core/dates';
import { type Migrations, required } from '../database/tables';

declare module '../database/tables' {
  interface Tables {
    pings: { userId: string; at: Instant; lat: number; lng: number };
  }
}

export const migrations: Migrations = {
  '0520-pings': {
    async up(db) {
      await db.schema
        .createTable('pings')
        // Only each person's newest position is kept, so no trail of movements exists.
        .addColumn('userId', 'text', (column) =>
          column.notNull().primaryKey().references('users.id').onDelete('cascade'),
        )
        .addColumn('at', 'text', required)
        .addColumn('lat', 'double precision', required)
        .addColumn('lng', 'double precision', required)
        .execute();
    },
  },
};
