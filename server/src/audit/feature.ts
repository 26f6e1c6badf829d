import { z } from 'zod';
import type { Feature } from '../feature';
import type { Context } from '../http/api';
import { date, uuid } from '../http/fields';
import { invalidField } from '../http/refusal';
import { reportsOf, requireSight } from '../people/access';
import { loadAuditPage } from './queries';
import { migrations } from './tables';

const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

const auditQuery = z.object({
  userId: uuid.optional(),
  actorId: uuid.optional(),
  punchId: uuid.optional(),
  from: date.optional(),
  to: date.optional(),
  before: z.coerce.number().pipe(z.int32().min(1)).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});

/** Undefined stands for everyone. */
async function peopleInSight(context: Context): Promise<string[] | undefined> {
  if (context.actor.isAdmin) return undefined;
  return [context.actor, ...(await reportsOf(context))].map(({ id }) => id);
}

export const auditFeature: Feature = {
  migrations,
  routes(api) {
    api.read('/audit', { summary: 'Read a page of the audit trail', query: auditQuery }, async (context) => {
      const { userId, from, to } = context.query;
      if (from && to && to < from) throw invalidField('to', 'must not be before from');
      if (userId) await requireSight(context, userId);
      const among = userId ? undefined : await peopleInSight(context);
      return loadAuditPage(context, { ...context.query, among });
    });
  },
};
