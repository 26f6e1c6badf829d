import type { AuditEntry } from '@workforce/core/audit';
import { type Kysely, SqliteAdapter, sql } from 'kysely';
import { type Migrations, refersTo, required } from '../database/tables';

export interface AuditRow extends Omit<AuditEntry, 'before' | 'after'> {
  /** JSON, kept as the very text that was hashed. */
  before: string | null;
  after: string;
}

declare module '../database/tables' {
  interface Tables {
    auditEntries: AuditRow;
    /** The last entry about each person that they have acknowledged. */
    auditSeen: { userId: string; seq: number };
  }
}

const REFUSAL = "'Audit entries cannot be changed or deleted'";

const SQLITE_GUARDS = [
  ...['update', 'delete'].map(
    (change) =>
      `create trigger audit_no_${change} before ${change} on "auditEntries"
       begin select raise(abort, ${REFUSAL}); end`,
  ),
  // `insert or replace` removes the old row without firing the delete trigger.
  `create trigger audit_no_replace before insert on "auditEntries"
   when exists (select 1 from "auditEntries" where seq = new.seq)
   begin select raise(abort, ${REFUSAL}); end`,
];

const POSTGRES_GUARDS = [
  `create function refuse_audit_change() returns trigger language plpgsql
   as $$ begin raise exception ${REFUSAL}; end $$`,
  `create trigger audit_no_change before update or delete or truncate on "auditEntries"
   for each statement execute function refuse_audit_change()`,
];

const INDEXES = {
  audit_by_time: ['at', 'seq'],
  audit_by_person: ['userId', 'at', 'seq'],
  audit_by_actor: ['actorId', 'at', 'seq'],
  audit_by_person_and_actor: ['userId', 'actorId', 'at', 'seq'],
  audit_by_punch: ['punchId', 'seq'],
};

async function guardEntries(db: Kysely<unknown>): Promise<void> {
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
  for (const statement of isSqlite ? SQLITE_GUARDS : POSTGRES_GUARDS) await sql.raw(statement).execute(db);
}

export const migrations: Migrations = {
  '0200-audit': {
    async up(db) {
      await db.schema
        .createTable('auditEntries')
        .addColumn('seq', 'integer', (column) => column.notNull().primaryKey())
        .addColumn('id', 'text', required)
        .addColumn('punchId', 'text', refersTo('punches'))
        .addColumn('userId', 'text', refersTo('users'))
        .addColumn('actorId', 'text', refersTo('users'))
        .addColumn('userName', 'text', required)
        .addColumn('actorName', 'text', required)
        .addColumn('action', 'text', required)
        .addColumn('before', 'text')
        .addColumn('after', 'text', required)
        .addColumn('reason', 'text')
        .addColumn('phoneAt', 'text')
        .addColumn('at', 'text', required)
        .addColumn('hash', 'text', required)
        .execute();
      for (const [name, columns] of Object.entries(INDEXES)) {
        await db.schema.createIndex(name).on('auditEntries').columns(columns).execute();
      }
      await db.schema
        .createIndex('audit_with_reason')
        .on('auditEntries')
        .columns(['userId', 'seq'])
        .where(sql.ref('reason'), 'is not', null)
        .execute();
      await guardEntries(db);
      await db.schema
        .createTable('auditSeen')
        .addColumn('userId', 'text', (column) => refersTo('users')(column).primaryKey())
        .addColumn('seq', 'integer', required)
        .execute();
    },
  },
};
