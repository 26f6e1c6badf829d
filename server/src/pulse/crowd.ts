import { SECOND_MS } from '@workforce/core/dates';

/** Reading ahead costs twenty times what a punch does. */
const READERS_A_SECOND = 20;
/** More pulses than 10,000 idle phones make, so a large shift is clocking in. */
const RUSH_PULSES_A_SECOND = 250;

/** Counts each pulse, and says whether its phone should leave reading ahead for later. */
export function crowdWatch(): (userId: string, now: number) => boolean {
  let lately = { second: 0, pulses: 0, readers: new Set<string>(), places: READERS_A_SECOND };
  return (userId, now) => {
    const second = Math.floor(now / SECOND_MS);
    if (second !== lately.second) {
      const isRush = second === lately.second + 1 && lately.pulses > RUSH_PULSES_A_SECOND;
      lately = { second, pulses: 0, readers: new Set(), places: isRush ? 0 : READERS_A_SECOND };
    }
    lately.pulses++;
    if (lately.readers.size < lately.places) lately.readers.add(userId);
    return !lately.readers.has(userId);
  };
}
