import { type FormsReply, type FormTemplate, templateKey } from '@workforce/core/forms';
import type { SelectQueryBuilder } from 'kysely';
import { requestStatuses } from '../approvals/queries';
import type { Db, Tables } from '../database/tables';
import { findVersion } from './templates';

type AssignmentsQuery = SelectQueryBuilder<Tables, 'formAssignments', object>;

/** The assignments that `narrow` picks, newest first, with their templates. It does no authorisation. */
export async function loadForms(
  db: Db,
  narrow: (assignments: AssignmentsQuery) => AssignmentsQuery,
): Promise<FormsReply> {
  const rows = await narrow(db.selectFrom('formAssignments'))
    .innerJoin('formTemplates', 'formTemplates.id', 'formAssignments.templateId')
    .selectAll('formAssignments')
    .select('formTemplates.version as newest')
    .orderBy('updatedAt', 'desc')
    .orderBy('formAssignments.id')
    .execute();
  const sentIds = rows.filter(({ sentForApproval }) => sentForApproval).map(({ id }) => id);
  const approvals = await requestStatuses(db, sentIds);
  const assignments = rows.map(({ answers, sentForApproval, newest, ...row }) => ({
    ...row,
    templateVersion: row.status === 'submitted' ? row.templateVersion : newest,
    values: JSON.parse(answers),
    approval: approvals.get(row.id) ?? null,
  }));

  const templates = new Map<string, FormTemplate>();
  for (const { templateId, templateVersion } of assignments) {
    const key = templateKey(templateId, templateVersion);
    const template = templates.get(key) ?? (await findVersion(db, templateId, templateVersion));
    if (template) templates.set(key, template);
  }
  return { assignments, templates: [...templates.values()] };
}

export const loadForm = (db: Db, id: string): Promise<FormsReply> =>
  loadForms(db, (all) => all.where('formAssignments.id', '=', id));
