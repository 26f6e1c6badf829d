import { randomUUID } from 'node:crypto';
import { toInstant } from '@workforce/core/dates';
import type { FormAssignment, FormTemplate } from '@workforce/core/forms';
import { LIMITS } from '@workforce/core/limits';
import { z } from 'zod';
import { insertRows } from '../database/insert-rows';
import type { Api, Context } from '../http/api';
import { idParams, uuid } from '../http/fields';
import { againstRules, invalidField, notFound } from '../http/refusal';
import { loadForms } from './queries';
import type { AssignmentRow } from './tables';
import { listTemplates } from './templates';

const PAGE_SIZE = 200;
const MAX_OFFSET = 10_000_000;

interface Assigned {
  created: Pick<FormAssignment, 'id' | 'userId'>[];
  /** Those who already have this form to do, so that a repeat is harmless. */
  skipped: string[];
}

export async function assignForm(
  { db, now }: Pick<Context, 'db' | 'now'>,
  template: FormTemplate,
  userIds: readonly string[],
): Promise<Assigned> {
  const open = await db
    .selectFrom('formAssignments')
    .select('userId')
    .where('userId', 'in', userIds)
    .where('status', '=', 'todo')
    .where('templateId', '=', template.id)
    .execute();
  const skipped = new Set(open.map(({ userId }) => userId));
  const created = userIds.filter((id) => !skipped.has(id)).map((userId) => ({ id: randomUUID(), userId }));
  const blank: Omit<AssignmentRow, 'id' | 'userId'> = {
    templateId: template.id,
    templateVersion: template.version,
    status: 'todo',
    answers: '{}',
    sentForApproval: 0,
    updatedAt: toInstant(now),
  };
  const rows = created.map((assignment) => ({ ...blank, ...assignment }));
  await insertRows(db, 'formAssignments', rows);
  return { created, skipped: [...skipped] };
}

const listRoute = {
  summary: 'List assigned forms with their answers, newest first',
  query: z.object({
    templateId: uuid.optional(),
    userId: uuid.optional(),
    status: z.enum(['todo', 'submitted']).optional(),
    offset: z.coerce.number().int().min(0).max(MAX_OFFSET).default(0),
  }),
};

const assignRoute = {
  summary: 'Assign a form to people',
  body: z.object({ templateId: uuid, userIds: z.array(uuid).min(1).max(LIMITS.peoplePerCall) }),
};

export function assignmentRoutes(api: Api): void {
  api.read('/admin/form-assignments', listRoute, async ({ db, query: { offset, ...filters } }) => {
    const { assignments, templates } = await loadForms(db, (all) =>
      all
        .where((eb) => eb.and(filters))
        .limit(PAGE_SIZE + 1)
        .offset(offset),
    );
    const nextOffset = assignments.length > PAGE_SIZE ? offset + PAGE_SIZE : null;
    return { assignments: assignments.slice(0, PAGE_SIZE), templates, nextOffset };
  });

  api.configure('POST', '/admin/form-assignments', assignRoute, async (context) => {
    const { db, body } = context;
    const [template] = await listTemplates(db, body.templateId);
    if (!template) throw invalidField('templateId', 'there is no such form template');
    const userIds = [...new Set(body.userIds)];
    const people = db.selectFrom('users').select('id').where('id', 'in', userIds).where('active', '=', 1);
    if ((await people.execute()).length < userIds.length) {
      throw invalidField('userIds', 'must all be people with an active account');
    }
    return assignForm(context, template, userIds);
  });

  const withdrawRoute = { summary: 'Withdraw a form that is still to do', params: idParams };
  api.configure('DELETE', '/admin/form-assignments/:id', withdrawRoute, async ({ db, params: { id } }) => {
    const form = await db
      .deleteFrom('formAssignments')
      .where('id', '=', id)
      .returning('status')
      .executeTakeFirst();
    if (!form) throw notFound('assigned form');
    if (form.status === 'submitted')
      throw againstRules('form_submitted', 'A submitted form cannot be withdrawn.');
    return { id };
  });
}
