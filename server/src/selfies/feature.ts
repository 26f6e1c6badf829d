import { leadsPeople } from '@workforce/core/organisation';
import { VERDICTS } from '@workforce/core/selfies';
import { z } from 'zod';
import type { Feature } from '../feature';
import type { Context } from '../http/api';
import { checkedRange, date, uuid } from '../http/fields';
import { eraseOldSelfies } from '../media/sweep';
import { loadSetup } from '../organisation/setup';
import { reportsOf, requireSight } from '../people/access';
import { countSelfies, listSelfies, type SelfieFilter } from './queries';
import { sampleSelfies } from './sample';
import { migrations } from './tables';
import { giveVerdict, verdictSchema } from './verdicts';

const query = z.object({
  from: date,
  to: date,
  userId: uuid.optional(),
  status: z.enum(['pending', ...VERDICTS]).optional(),
});

async function waitingFor(context: Context): Promise<SelfieFilter> {
  return { userIds: (await reportsOf(context)).map(({ id }) => id), status: 'pending' };
}

export const selfiesFeature: Feature = {
  migrations,
  sample: sampleSelfies,

  async counts(context): Promise<Record<string, number>> {
    return leadsPeople(context.actor)
      ? { selfies: await countSelfies(context, await waitingFor(context)) }
      : {};
  },

  async sweep(database, now) {
    const { selfieRetentionDays } = (await loadSetup(database.reader)).org;
    if (selfieRetentionDays !== null) await eraseOldSelfies(database, now, selfieRetentionDays);
  },

  routes(api) {
    api.read('/selfies/pending', { summary: 'List the selfies that wait for my review' }, async (context) =>
      listSelfies(context, await waitingFor(context)),
    );

    api.read(
      '/selfies',
      { summary: "List one person's selfies and their verdicts", query },
      async (context) => {
        const { userId = context.actor.id, status } = context.query;
        await requireSight(context, userId);
        return listSelfies(context, { userIds: [userId], status, range: checkedRange(context.query) });
      },
    );

    api.read(
      '/admin/selfies',
      { summary: "List everyone's selfies and their verdicts", query },
      (context) => {
        const { userId, status } = context.query;
        return listSelfies(context, {
          userIds: userId ? [userId] : undefined,
          status,
          range: checkedRange(context.query),
        });
      },
    );

    api.write('/selfies/verdicts', { summary: 'Accept or dispute selfies', body: verdictSchema }, (context) =>
      giveVerdict(context, context.body),
    );
  },
};
