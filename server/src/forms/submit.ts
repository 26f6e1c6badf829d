import { toInstant } from '@workforce/core/dates';
import {
  answerProblem,
  type Answers,
  FORM_LIMITS,
  type FormField,
  type FormsReply,
  type FormSubmission,
  photoIdsIn,
} from '@workforce/core/forms';
import { z } from 'zod';
import { hasChain } from '../approvals/chains';
import { startApproval } from '../approvals/engine';
import { toBit } from '../database/tables';
import type { Context } from '../http/api';
import { note, uuid } from '../http/fields';
import { againstRules, invalidField, notFound, Refused } from '../http/refusal';
import { claimMedia } from '../media/claim';
import { touchUsers } from '../people/queries';
import { loadForm } from './queries';
import { findVersion } from './templates';

export const submissionSchema = z.object({
  id: uuid,
  templateVersion: z.int32().min(1),
  values: z
    .record(z.string(), z.union([note, z.number(), z.boolean()]))
    .refine((values) => Object.keys(values).length <= FORM_LIMITS.fields, 'holds too many answers'),
});

function checkedAnswers(fields: readonly FormField[], values: Answers): Answers {
  const stray = Object.keys(values).find((key) => !fields.some((field) => field.key === key));
  if (stray !== undefined) throw invalidField('values', `the form has no field ${JSON.stringify(stray)}`);
  const answers = Object.fromEntries(Object.entries(values).filter(([, answer]) => answer !== ''));
  for (const field of fields) {
    const path = `values.${field.key}`;
    const problem = answerProblem(field, answers[field.key]);
    if (problem === 'invalid') throw invalidField(path, `is not a valid ${field.type} answer`);
    if (problem) throw new Refused(400, 'answer_required', `${path}: is required`, { field: path });
  }
  return answers;
}

/** Checks against the version that the phone showed, so that an edit does not refuse a form filled in offline. */
export async function submitForm(
  context: Context,
  id: string,
  { templateVersion, values }: FormSubmission,
): Promise<FormsReply> {
  const { db, actor, now } = context;
  const form = await db.selectFrom('formAssignments').selectAll().where('id', '=', id).executeTakeFirst();
  if (form?.userId !== actor.id) throw notFound('form');
  if (form.status === 'submitted') throw againstRules('form_submitted', 'This form was already submitted.');
  const template = await findVersion(db, form.templateId, templateVersion);
  if (!template || templateVersion < form.templateVersion) {
    throw invalidField('templateVersion', 'is not a version that was assigned to you');
  }
  const answers = checkedAnswers(template.fields, values);
  await claimMedia(context, photoIdsIn(template.fields, answers), 'form');

  const needsApproval = await hasChain(db, 'form');
  await db
    .updateTable('formAssignments')
    .set({
      status: 'submitted',
      templateVersion,
      answers: JSON.stringify(answers),
      sentForApproval: toBit(needsApproval),
      updatedAt: toInstant(now),
    })
    .where('id', '=', id)
    .execute();
  const { title, title_ar } = template;
  if (needsApproval) await startApproval(context, { kind: 'form', requestId: id, title, title_ar });
  await touchUsers(db, [actor.id]);
  return loadForm(db, id);
}
