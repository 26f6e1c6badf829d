import type { Pulse } from '@workforce/core/api';
import { SECOND_MS, toInstant } from '@workforce/core/dates';
import type { Feature } from '../feature';
import type { Api } from '../http/api';
import { countPunchesByMonth } from './punch-counts';

/** Reading ahead costs twenty times what a punch does, so at the start of a shift only this many phones may. */
const READERS_A_SECOND = 20;

export function pulseRoute(api: Api, features: readonly Feature[]): void {
  let lately = { second: 0, callers: new Set<string>() };
  function isBusyFor(userId: string, now: number): boolean {
    const second = Math.floor(now / SECOND_MS);
    if (second !== lately.second) lately = { second, callers: new Set() };
    if (lately.callers.size < READERS_A_SECOND) lately.callers.add(userId);
    return !lately.callers.has(userId);
  }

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
