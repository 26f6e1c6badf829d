import { SECOND_MS } from '@workforce/core/dates';
import { MAX_ACCURACY_M, MAX_FIX_AGE_MS } from '@workforce/core/geofence';
import type { Position } from '@workforce/core/punch';
import { locationAccess, readPosition } from '@/device/location';
import type { LocationAccess, Reading } from '@/device/location-types';

export const SEARCH_MS = 45 * SECOND_MS;
const PAUSE_MS = SECOND_MS;
const STEADY_LAG_MS = 10 * SECOND_MS;
/** Google Play services also refuse a read while they restart. */
const REFUSALS_TO_GIVE_UP = 3;

export interface Fix extends Position {
  mocked: boolean;
  /** By the phone's clock. */
  takenAt: number;
}

export type FixProblem = Exclude<LocationAccess, 'granted'> | 'unsupported' | 'weak_signal';

export type FixResult = { fix: Fix; problem?: never } | { fix?: never; problem: FixProblem };

interface Search {
  /** Whether the system may ask for permission. */
  ask?: boolean;
  signal?: AbortSignal;
  /** Gets the accuracy of each reading that was too rough to use. */
  onRoughReading?: (accuracyM: number) => void;
}

type Arrival = Reading & { arrivedAt: number };

export const isFresh = ({ takenAt }: Fix): boolean => Math.abs(Date.now() - takenAt) <= MAX_FIX_AGE_MS;

/** Satellite time differs from a wrongly set phone. Readings that advance with a steady lag are live all the same. */
function timeTaken(reading: Arrival, previous: Arrival | null): number {
  const lag = ({ arrivedAt, timestamp }: Arrival): number => arrivedAt - timestamp;
  const isLive =
    previous !== null &&
    reading.timestamp > previous.timestamp &&
    Math.abs(lag(reading) - lag(previous)) <= STEADY_LAG_MS;
  return isLive ? reading.arrivedAt : reading.timestamp;
}

async function search({ signal, onRoughReading }: Search, isOver: () => boolean): Promise<FixResult> {
  let previous: Arrival | null = null;
  let refusals = 0;
  while (!isOver() && !signal?.aborted) {
    const reading = await readPosition().catch(() => null);
    refusals = reading === 'refused' ? refusals + 1 : 0;
    if (refusals === REFUSALS_TO_GIVE_UP) return { problem: 'unsupported' };
    if (reading && reading !== 'refused') {
      const arrival = { ...reading, arrivedAt: Date.now() };
      const { lat, lng, accuracyM, mocked } = reading;
      const fix = { lat, lng, accuracyM, mocked, takenAt: timeTaken(arrival, previous) };
      if (accuracyM <= MAX_ACCURACY_M && isFresh(fix)) return { fix };
      if (accuracyM > MAX_ACCURACY_M && Number.isFinite(accuracyM)) onRoughReading?.(accuracyM);
      previous = arrival;
    }
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    const access = await locationAccess(false);
    if (access !== 'granted') return { problem: access };
  }
  return { problem: 'weak_signal' };
}

function searchInTime(options: Search): Promise<FixResult> {
  return new Promise((resolve) => {
    let over = false;
    const end = (result: FixResult = { problem: 'weak_signal' }): void => {
      over = true;
      clearTimeout(deadline);
      resolve(result);
    };
    const deadline = setTimeout(end, SEARCH_MS);
    search(options, () => over).then(end, () => end());
  });
}

/**
 * Reads the position until one is fresh and accurate enough for a punch. Never rejects, and ends within
 * `SEARCH_MS` of the answer to any permission dialog.
 */
export async function acquireFix(options: Search = {}): Promise<FixResult> {
  const access = await locationAccess(options.ask ?? true).catch((): FixProblem => 'weak_signal');
  return access === 'granted' ? searchInTime(options) : { problem: access };
}
