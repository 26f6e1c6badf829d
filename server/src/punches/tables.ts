import type { Punch } from '@workforce/core/punch';
import {
  type Bit,
  clusteredByKey,
  mayReferTo,
  type Migrations,
  refersTo,
  required,
} from '../database/tables';

export interface PunchRow extends Omit<Punch, 'flags' | 'voided'> {
  /** Comma-separated. */
  flags: string;
  voided: Bit;
}

declare module '../database/tables' {
  interface Tables {
    punches: PunchRow;
  }
}

export const migrations: Migrations = {
  '0060-punches': {
    async up(db) {
      await db.schema
        .createTable('punches')
        .addColumn('id', 'text', (column) => required(column).unique())
        .addColumn('userId', 'text', refersTo('users'))
        .addColumn('kind', 'text', required)
        .addColumn('at', 'text', required)
        .addColumn('source', 'text', required)
        .addColumn('projectId', 'text')
        .addColumn('siteId', 'text', mayReferTo('sites'))
        .addColumn('lat', 'double precision')
        .addColumn('lng', 'double precision')
        .addColumn('accuracyM', 'double precision')
        .addColumn('distanceM', 'integer')
        .addColumn('selfieFileId', 'text')
        .addColumn('enteredBy', 'text', mayReferTo('users'))
        .addColumn('reason', 'text')
        .addColumn('flags', 'text', required)
        .addColumn('version', 'integer', required)
        .addColumn('voided', 'integer', required)
        .addColumn('correctionId', 'text')
        .addColumn('supersededBy', 'text')
        .addColumn('receivedAt', 'text', required)
        .addPrimaryKeyConstraint('punches_key', ['userId', 'at', 'id'])
        .modifyEnd(clusteredByKey(db))
        .execute();
    },
  },
};
