import type { Instant } from '@workforce/core/dates';
import type { Meeting, Task } from '@workforce/core/tasks';
import { type Migrations, primaryKey, refersTo, required } from '../database/tables';

interface Finishable {
  finishedAt: Instant | null;
}

declare module '../database/tables' {
  interface Tables {
    tasks: Omit<Task, 'assigneeName' | 'creatorName'> & Finishable;
    meetings: Omit<Meeting, 'attendeeIds' | 'attendees' | 'organizerName'> & Finishable;
    meetingAttendees: { meetingId: string; userId: string };
  }
}

const INDEXES = [
  ['tasks_by_assignee', 'tasks', ['assigneeId', 'finishedAt']],
  ['tasks_by_creator', 'tasks', ['creatorId', 'finishedAt']],
  ['meetings_by_organizer', 'meetings', ['organizerId']],
  ['meetings_by_attendee', 'meetingAttendees', ['userId']],
] as const;

export const migrations: Migrations = {
  '0510-tasks-and-meetings': {
    async up(db) {
      await db.schema
        .createTable('tasks')
        .addColumn('id', 'text', primaryKey)
        .addColumn('title', 'text', required)
        .addColumn('description', 'text', required)
        .addColumn('assigneeId', 'text', refersTo('users'))
        .addColumn('creatorId', 'text', refersTo('users'))
        .addColumn('deadline', 'text', required)
        .addColumn('priority', 'text', required)
        .addColumn('status', 'text', required)
        .addColumn('outcome', 'text')
        .addColumn('finishedAt', 'text')
        .execute();
      await db.schema
        .createTable('meetings')
        .addColumn('id', 'text', primaryKey)
        .addColumn('title', 'text', required)
        .addColumn('start', 'text', required)
        .addColumn('end', 'text', required)
        .addColumn('place', 'text', required)
        .addColumn('organizerId', 'text', refersTo('users'))
        .addColumn('status', 'text', required)
        .addColumn('outcome', 'text')
        .addColumn('finishedAt', 'text')
        .execute();
      await db.schema
        .createTable('meetingAttendees')
        .addColumn('meetingId', 'text', refersTo('meetings'))
        .addColumn('userId', 'text', refersTo('users'))
        .addPrimaryKeyConstraint('meeting_attendees_key', ['meetingId', 'userId'])
        .execute();
      for (const [name, table, columns] of INDEXES) {
        await db.schema
          .createIndex(name)
          .on(table)
          .columns([...columns])
          .execute();
      }
    },
  },
};
