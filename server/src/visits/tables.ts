import type { VisitPlan, VisitStatus } from '@workforce/core/visits';
import { type Migrations, primaryKey, refersTo, required } from '../database/tables';

export interface VisitRow extends VisitPlan {
  status: VisitStatus;
  /** JSON: the rest of the `VisitRecord`, which is never searched. */
  record: string;
}

declare module '../database/tables' {
  interface Tables {
    visits: VisitRow;
  }
}

export const migrations: Migrations = {
  '0650-visits': {
    async up(db) {
      await db.schema
        .createTable('visits')
        .addColumn('id', 'text', primaryKey)
        .addColumn('engineerId', 'text', refersTo('users'))
        .addColumn('date', 'text', required)
        .addColumn('order', 'integer', required)
        .addColumn('customer', 'text', required)
        .addColumn('lat', 'double precision', required)
        .addColumn('lng', 'double precision', required)
        .addColumn('status', 'text', required)
        .addColumn('record', 'text', required)
        .execute();
      await db.schema.createIndex('visits_by_person').on('visits').columns(['engineerId', 'date']).execute();
      await db.schema
        .createIndex('visits_by_status')
        .on('visits')
        .columns(['engineerId', 'status'])
        .execute();
      await db.schema.createIndex('visits_by_date').on('visits').column('date').execute();
    },
  },
};
