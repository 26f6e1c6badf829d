import { UNSTARTED, type Visit } from '@workforce/core/visits';
import { z } from 'zod';
import type { Api } from '../http/api';
import { checkedRange, date, idParams, name, parseOrRefuse, point, uuid } from '../http/fields';
import { againstRules, invalidField, notFound } from '../http/refusal';
import { listUsers } from '../people/queries';
import { findVisit, listVisits, saveVisit } from './queries';

const MAX_ORDER = 10_000;

const planSchema = z.object({
  engineerId: uuid,
  date,
  order: z.int().min(0).max(MAX_ORDER),
  customer: name,
  ...point,
});

/** The engineer's record was taken against these. */
const FIXED_ONCE_STARTED = ['engineerId', 'date', 'lat', 'lng'] as const;

function refuseIfStarted(visit: Visit, action: string): void {
  if (visit.status === 'pending') return;
  throw againstRules(
    'visit_started',
    `This visit cannot be ${action}, because the engineer has recorded it.`,
  );
}

export function visitAdminRoutes(api: Api): void {
  const query = z.object({ from: date, to: date, engineerId: uuid.optional() });
  api.read('/admin/visits', { summary: 'List the visits of some dates', query }, async (context) => ({
    items: await listVisits(context.db, checkedRange(context.query), context.query.engineerId),
  }));

  api.configure(
    'PUT',
    '/admin/visits/:id',
    { summary: 'Create or update one visit', params: idParams, body: planSchema.partial() },
    async ({ db, params, body }) => {
      const before = await findVisit(db, params.id);
      const plan = parseOrRefuse(planSchema, { ...before, ...body });
      if (before && FIXED_ONCE_STARTED.some((field) => plan[field] !== before[field])) {
        refuseIfStarted(before, 'moved');
      }
      if (plan.engineerId !== before?.engineerId) {
        const [engineer] = await listUsers(db, plan.engineerId);
        if (!engineer?.active || !engineer.isFieldEngineer) {
          throw invalidField('engineerId', 'must be an active field engineer');
        }
      }
      const visit = { ...UNSTARTED, ...before, ...plan, id: params.id };
      await saveVisit(db, visit);
      return visit;
    },
  );

  api.configure(
    'DELETE',
    '/admin/visits/:id',
    { summary: 'Delete one pending visit', params: idParams },
    async ({ db, params }) => {
      const visit = await findVisit(db, params.id);
      if (!visit) throw notFound('visit');
      refuseIfStarted(visit, 'deleted');
      await db.deleteFrom('visits').where('id', '=', visit.id).execute();
      return { id: visit.id };
    },
  );
}
