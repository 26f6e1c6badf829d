import type { Entitlement, LeaveAsked, LeaveType } from '@workforce/core/leave';
import { type Bit, type Migrations, primaryKey, refersTo, required } from '../database/tables';

declare module '../database/tables' {
  interface Tables {
    leaveTypes: LeaveType;
    leaveEntitlements: Entitlement & { userId: string };
    /** Finds leave by its dates. The id is the request's, which holds the status. */
    leavePeriods: Omit<LeaveAsked, 'halfDay'> & { id: string; userId: string; halfDay: Bit };
  }
}

export const migrations: Migrations = {
  '0410-leave': {
    async up(db) {
      await db.schema
        .createTable('leaveTypes')
        .addColumn('id', 'text', primaryKey)
        .addColumn('name_en', 'text', required)
        .addColumn('name_ar', 'text', required)
        .addColumn('yearlyDays', 'double precision', required)
        .execute();
      await db.schema
        .createTable('leaveEntitlements')
        .addColumn('userId', 'text', (column) => refersTo('users')(column).onDelete('cascade'))
        .addColumn('leaveTypeId', 'text', (column) => refersTo('leaveTypes')(column).onDelete('cascade'))
        .addColumn('year', 'integer', required)
        .addColumn('entitled', 'double precision', required)
        .addPrimaryKeyConstraint('entitlements_key', ['userId', 'leaveTypeId', 'year'])
        .execute();
      await db.schema
        .createTable('leavePeriods')
        .addColumn('id', 'text', (column) => refersTo('requests')(column).primaryKey())
        .addColumn('userId', 'text', refersTo('users'))
        .addColumn('leaveTypeId', 'text', refersTo('leaveTypes'))
        .addColumn('start', 'text', required)
        .addColumn('end', 'text', required)
        .addColumn('halfDay', 'integer', required)
        .execute();
      await db.schema.createIndex('leave_by_person').on('leavePeriods').columns(['userId', 'end']).execute();
    },
  },
};
