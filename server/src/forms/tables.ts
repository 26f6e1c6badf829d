import type { FormAssignment } from '@workforce/core/forms';
import { type Bit, type Migrations, primaryKey, refersTo, required } from '../database/tables';

export interface AssignmentRow extends Omit<FormAssignment, 'values' | 'templateVersion' | 'approval'> {
  /** The version when it was assigned, and after that the one that was answered. */
  templateVersion: number;
  /** JSON. */
  answers: string;
  /** If so, the request has the assignment's id. */
  sentForApproval: Bit;
}

declare module '../database/tables' {
  interface Tables {
    /** `version` is the newest. */
    formTemplates: { id: string; version: number };
    /** `fields` is JSON. A row never changes. */
    formVersions: {
      templateId: string;
      version: number;
      title: string;
      title_ar: string | null;
      fields: string;
    };
    formAssignments: AssignmentRow;
  }
}

export const migrations: Migrations = {
  '0600-forms': {
    async up({ schema }) {
      await schema
        .createTable('formTemplates')
        .addColumn('id', 'text', primaryKey)
        .addColumn('version', 'integer', required)
        .execute();
      await schema
        .createTable('formVersions')
        .addColumn('templateId', 'text', refersTo('formTemplates'))
        .addColumn('version', 'integer', required)
        .addColumn('title', 'text', required)
        .addColumn('title_ar', 'text')
        .addColumn('fields', 'text', required)
        .addPrimaryKeyConstraint('form_versions_key', ['templateId', 'version'])
        .execute();
      await schema
        .createTable('formAssignments')
        .addColumn('id', 'text', primaryKey)
        .addColumn('templateId', 'text', refersTo('formTemplates'))
        .addColumn('templateVersion', 'integer', required)
        .addColumn('userId', 'text', refersTo('users'))
        .addColumn('status', 'text', required)
        .addColumn('answers', 'text', required)
        .addColumn('sentForApproval', 'integer', required)
        .addColumn('updatedAt', 'text', required)
        .execute();
      await schema
        .createIndex('forms_by_person')
        .on('formAssignments')
        .columns(['userId', 'status'])
        .execute();
      await schema
        .createIndex('forms_by_template')
        .on('formAssignments')
        .columns(['templateId', 'updatedAt'])
        .execute();
    },
  },
};
