import type { ClockTime, Instant } from '@workforce/core/dates';
import type { ScheduleEntry } from '@workforce/core/plan';
import { clusteredByKey, mayReferTo, type Migrations, refersTo, required } from '../database/tables';

/** With no shift it is an off day. The hours are a copy, so that editing the shift leaves past days alone. */
export interface EntryRow extends Omit<ScheduleEntry, 'isOff' | 'shift'> {
  start: ClockTime | null;
  end: ClockTime | null;
  breakMin: number | null;
}

/** An entry that was replaced or cleared. It holds the shift's name, since the shift may be deleted later. */
interface ReplacedRow extends EntryRow {
  shiftName: string | null;
  replacedBy: string;
  replacedAt: Instant;
}

declare module '../database/tables' {
  interface Tables {
    scheduleEntries: EntryRow;
    replacedEntries: ReplacedRow;
  }
}

export const migrations: Migrations = {
  '0050-schedule': {
    async up(db) {
      await db.schema
        .createTable('scheduleEntries')
        .addColumn('userId', 'text', refersTo('users'))
        .addColumn('date', 'text', required)
        .addColumn('id', 'text', required)
        .addColumn('shiftId', 'text', mayReferTo('shifts'))
        .addColumn('start', 'text')
        .addColumn('end', 'text')
        .addColumn('breakMin', 'integer')
        .addColumn('assignedBy', 'text', refersTo('users'))
        .addColumn('assignedAt', 'text', required)
        .addPrimaryKeyConstraint('schedule_entries_key', ['userId', 'date'])
        .modifyEnd(clusteredByKey(db))
        .execute();
    },
  },
  '0300-replaced-entries': {
    async up(db) {
      await db.schema
        .createTable('replacedEntries')
        .addColumn('id', 'text', required)
        .addColumn('userId', 'text', refersTo('users'))
        .addColumn('date', 'text', required)
        .addColumn('shiftId', 'text')
        .addColumn('shiftName', 'text')
        .addColumn('start', 'text')
        .addColumn('end', 'text')
        .addColumn('breakMin', 'integer')
        .addColumn('assignedBy', 'text', refersTo('users'))
        .addColumn('assignedAt', 'text', required)
        .addColumn('replacedBy', 'text', refersTo('users'))
        .addColumn('replacedAt', 'text', required)
        .addPrimaryKeyConstraint('replaced_entries_key', ['userId', 'date', 'id'])
        .modifyEnd(clusteredByKey(db))
        .execute();
    },
  },
};
