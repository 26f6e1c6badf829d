import { DAY_MS, toInstant } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import { isApproverOf } from '../approvals/queries';
import { compiledOnce } from '../database/compiled';
import type { Feature } from '../feature';
import { idParams } from '../http/fields';
import { notFound } from '../http/refusal';
import { requireSight } from '../people/access';
import { assignmentRoutes } from './assign';
import { loadForm, loadForms } from './queries';
import { sampleForms } from './sample';
import { submissionSchema, submitForm } from './submit';
import { migrations } from './tables';
import { templateRoutes } from './templates';

const countToDo = compiledOnce((db, { id, status }: { id: string; status: 'todo' }) =>
  db
    .selectFrom('formAssignments')
    .select((eb) => eb.fn.countAll<number | string>().as('count'))
    .where('userId', '=', id)
    .where('status', '=', status),
);

export const formsFeature: Feature = {
  migrations,
  sample: sampleForms,
  async counts({ db, actor }) {
    const [toDo] = await countToDo(db, { id: actor.id, status: 'todo' });
    return { forms: Number(toDo?.count ?? 0) };
  },
  routes(api) {
    api.read(
      '/forms',
      { summary: 'List your forms to do, and those of the last year' },
      ({ db, actor, now }) => {
        const since = toInstant(now - LIMITS.rangeDays * DAY_MS);
        return loadForms(db, (all) =>
          all
            .where('userId', '=', actor.id)
            .where((eb) => eb('status', '=', 'todo').or('updatedAt', '>=', since)),
        );
      },
    );

    api.read(
      '/forms/:id',
      { summary: 'Read one form with its answers', params: idParams },
      async (context) => {
        const { db, actor, params } = context;
        const reply = await loadForm(db, params.id);
        const [form] = reply.assignments;
        if (!form) throw notFound('form');
        const approves = form.approval !== null && (await isApproverOf(db, actor.id, form.id));
        if (!approves) await requireSight(context, form.userId);
        return reply;
      },
    );

    const submitRoute = { summary: 'Submit your form', params: idParams, body: submissionSchema };
    api.write('/forms/:id/submit', submitRoute, (context) =>
      submitForm(context, context.params.id, context.body),
    );

    templateRoutes(api);
    assignmentRoutes(api);
  },
};
