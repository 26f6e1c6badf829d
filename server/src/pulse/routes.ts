import type { Pulse } from '@workforce/core/api';
import { toInstant } from '@workforce/core/dates';
import type { Feature } from '../feature';
import type { Api } from '../http/api';

export function pulseRoute(api: Api, features: readonly Feature[]): void {
  api.read(
    '/pulse',
    { summary: 'Learn whether anything changed, and what waits' },
    async (context): Promise<Pulse> => {
      const counts: Pulse['counts'] = {};
      for (const feature of features) Object.assign(counts, await feature.counts?.(context));
      return { serverTime: toInstant(context.now), revision: context.revision, counts };
    },
  );
}
