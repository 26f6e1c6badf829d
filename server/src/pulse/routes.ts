import type { Pulse } from '@workforce/core/api';
import { toInstant } from '@workforce/core/dates';
import type { Feature } from '../feature';
import type { Api } from '../http/api';
import { crowdWatch } from './crowd';
import { countPunchesByMonth } from './punch-counts';

export function pulseRoute(api: Api, features: readonly Feature[]): void {
  const isBusyFor = crowdWatch();
  api.read(
    '/pulse',
    { summary: 'Learn whether anything has changed, and what is waiting' },
    async (context): Promise<Pulse> => {
      const { actor, now, revision } = context;
      const counts: Pulse['counts'] = {};
      for (const feature of features) Object.assign(counts, await feature.counts?.(context));
      const punchCounts = await countPunchesByMonth(context);
      return { serverTime: toInstant(now), revision, punchCounts, counts, busy: isBusyFor(actor.id, now) };
    },
  );
}
