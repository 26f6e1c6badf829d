import type { Instant } from '@workforce/core/dates';
import { type Bit, type Migrations, primaryKey, refersTo, required } from '../database/tables';

declare module '../database/tables' {
  interface Tables {
    projects: {
      id: string;
      name: string;
      active: Bit;
      /** When the admin last saved it. */
      changedAt: Instant;
    };
    projectSites: { projectId: string; siteId: string };
    projectMembers: { projectId: string; userId: string };
  }
}

export const migrations: Migrations = {
  '0500-projects': {
    async up(db) {
      await db.schema
        .createTable('projects')
        .addColumn('id', 'text', primaryKey)
        .addColumn('name', 'text', required)
        .addColumn('active', 'integer', required)
        .addColumn('changedAt', 'text', required)
        .execute();
      await db.schema
        .createTable('projectSites')
        .addColumn('projectId', 'text', refersTo('projects'))
        .addColumn('siteId', 'text', (column) => refersTo('sites')(column).onDelete('cascade'))
        .addPrimaryKeyConstraint('project_sites_key', ['projectId', 'siteId'])
        .execute();
      await db.schema
        .createTable('projectMembers')
        .addColumn('projectId', 'text', refersTo('projects'))
        // No cascade: losing its last member would open the project to everyone.
        .addColumn('userId', 'text', refersTo('users'))
        .addPrimaryKeyConstraint('project_members_key', ['projectId', 'userId'])
        .execute();
    },
  },
};
