import type { User } from '@workforce/core/organisation';
import type { Generated } from 'kysely';
import { type Bit, mayReferTo, type Migrations, primaryKey, refersTo, required } from '../database/tables';

export interface UserRow extends Omit<User, 'isFieldEngineer' | 'isAdmin' | 'active'> {
  isFieldEngineer: Bit;
  isAdmin: Bit;
  active: Bit;
}

declare module '../database/tables' {
  interface Tables {
    users: UserRow & { passwordHash: string; revision: Generated<number> };
  }
}

export const migrations: Migrations = {
  '0020-people': {
    async up(db) {
      await db.schema
        .createTable('users')
        .addColumn('id', 'text', primaryKey)
        .addColumn('orgId', 'text', refersTo('org'))
        .addColumn('name', 'text', required)
        .addColumn('username', 'text', (column) => column.notNull().unique())
        .addColumn('email', 'text', (column) => column.unique())
        .addColumn('passwordHash', 'text', required)
        .addColumn('role', 'text', required)
        .addColumn('supervisorId', 'text', mayReferTo('users'))
        .addColumn('isFieldEngineer', 'integer', required)
        .addColumn('isAdmin', 'integer', required)
        .addColumn('language', 'text', required)
        .addColumn('active', 'integer', required)
        .addColumn('revision', 'integer', (column) => column.notNull().defaultTo(1))
        .execute();
      await db.schema.createIndex('users_by_supervisor').on('users').column('supervisorId').execute();
    },
  },
};
