import type { AuditPeople } from '@workforce/core/audit';
import type { Person } from '@workforce/core/organisation';
import { z } from 'zod';
import type { Feature } from '../feature';
import type { Context } from '../http/api';
import { date, uuid } from '../http/fields';
import { invalidField } from '../http/refusal';
import { reportsOf, requireSight } from '../people/access';
import { listUsers } from '../people/queries';
import { loadActors, loadAuditPage } from './queries';
import { sampleAudit } from './sample';
import { migrations } from './tables';
import { countUnseen, loadUnseen, markSeen } from './unseen';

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

const seenSchema = z.object({ id: uuid, seq: z.int32().min(1) });

/** Undefined stands for everyone. */
async function peopleInSight(context: Context): Promise<Person[] | undefined> {
  return context.actor.isAdmin ? undefined : [context.actor, ...(await reportsOf(context))];
}

const idsOf = (people?: Person[]): string[] | undefined => people?.map(({ id }) => id);

export const auditFeature: Feature = {
  migrations,
  sample: sampleAudit,
  counts: async ({ db, actor }) => ({ hoursChanged: await countUnseen(db, actor.id) }),
  routes(api) {
    api.read('/audit', { summary: 'Read a page of the audit trail', query: auditQuery }, async (context) => {
      const { userId, from, to } = context.query;
      if (from && to && to < from) throw invalidField('to', 'must not be before from');
      if (userId) await requireSight(context, userId);
      const among = userId ? undefined : idsOf(await peopleInSight(context));
      return loadAuditPage(context, { ...context.query, among });
    });

    const peopleRoute = { summary: 'List the people and actors that you can filter the trail by' };
    api.read('/audit/people', peopleRoute, async (context): Promise<AuditPeople> => {
      const inSight = await peopleInSight(context);
      const people = (inSight ?? (await listUsers(context.db))).map(({ id, name }) => ({ id, name }));
      return { people, actors: await loadActors(context.db, idsOf(inSight)) };
    });

    api.read(
      '/audit/unseen',
      { summary: 'Read the changes to your hours that you have not seen' },
      ({ db, actor }) => loadUnseen(db, actor.id),
    );

    api.write(
      '/audit/seen',
      { summary: 'Mark changes to your hours as seen', body: seenSchema },
      async ({ db, actor, body }) => {
        await markSeen(db, actor.id, body.seq);
        return {};
      },
    );
  },
};
