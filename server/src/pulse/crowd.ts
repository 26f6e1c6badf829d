import { SECOND_MS } from '@workforce/core/dates';

/** Reading ahead costs twenty times what a punch does. */
const READERS_A_SECOND = 20;
/** Past this share of its time, the server needs what is left for punches. */
const STRAINED_UTILISATION = 0.6;

/** Counts each pulse, and says whether its phone should leave reading ahead for later. */
export function crowdWatch(): (userId: string, now: number) => boolean {
  let lately = { second: 0, callers: new Map<string, boolean>(), since: performance.eventLoopUtilization() };
  let isRush = false;
  return (userId, now) => {
    const second = Math.floor(now / SECOND_MS);
    if (second !== lately.second) {
      const { utilization } = performance.eventLoopUtilization(lately.since);
      isRush = lately.callers.size > 2 * READERS_A_SECOND && utilization > STRAINED_UTILISATION;
      lately = { second, callers: new Map(), since: performance.eventLoopUtilization() };
    }
    const isBusy = lately.callers.get(userId) ?? (isRush || lately.callers.size >= READERS_A_SECOND);
    lately.callers.set(userId, isBusy);
    return isBusy;
  };
}
