import type { Instant } from '@workforce/core/dates';
import type { Verdict } from '@workforce/core/selfies';
import { mayReferTo, type Migrations, primaryKey, refersTo, required } from '../database/tables';

declare module '../database/tables' {
  interface Tables {
    selfies: {
      punchId: string;
      userId: string;
      takenAt: Instant;
      /** Both null where the selfie is missing. */
      fileId: string | null;
      digest: string | null;
      /** The standing verdict, and which of the punch's rows in `selfieVerdicts` gave it. */
      verdict: Verdict | null;
      verdictId: string | null;
    };
    /** Only ever added to, so a replaced verdict stays on record. */
    selfieVerdicts: {
      punchId: string;
      id: string;
      verdict: Verdict;
      reason: string | null;
      reviewerId: string;
      at: Instant;
    };
  }
}

export const migrations: Migrations = {
  '0110-selfies': {
    async up(db) {
      await db.schema
        .createTable('selfies')
        .addColumn('punchId', 'text', (column) => refersTo('punches')(primaryKey(column)))
        .addColumn('userId', 'text', refersTo('users'))
        .addColumn('takenAt', 'text', required)
        .addColumn('fileId', 'text', mayReferTo('media'))
        .addColumn('digest', 'text')
        .addColumn('verdict', 'text')
        .addColumn('verdictId', 'text')
        .execute();
      const index = (name: string, columns: string[]): Promise<void> =>
        db.schema.createIndex(name).on('selfies').columns(columns).execute();
      await index('selfies_by_person', ['userId', 'verdict', 'takenAt']);
      await index('selfies_by_time', ['takenAt']);
      await index('selfies_by_digest', ['digest']);
      await index('selfies_by_file', ['fileId']);
      await db.schema
        .createTable('selfieVerdicts')
        .addColumn('punchId', 'text', refersTo('punches'))
        .addColumn('id', 'text', required)
        .addColumn('verdict', 'text', required)
        .addColumn('reason', 'text')
        .addColumn('reviewerId', 'text', refersTo('users'))
        .addColumn('at', 'text', required)
        .addPrimaryKeyConstraint('selfie_verdicts_key', ['punchId', 'id'])
        .execute();
    },
  },
};
