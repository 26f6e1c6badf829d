import {
  addDays,
  type ClockTime,
  type DateRange,
  DAY_MS,
  type IsoDate,
  MINUTE_MS,
  minutesIntoDay,
  utcDateOf,
  utcTimeOf,
} from './dates';

interface ZoneClock {
  format: Intl.DateTimeFormat;
  offsets: Map<number, number>;
}

/** Clocks change only on a quarter of an hour. */
const CHANGE_STEP_MS = 15 * MINUTE_MS;
const MAX_CACHED_OFFSETS = 20_000;

// Making a formatter and formatting with it are both slow, on a phone above all.
const clocks = new Map<string, ZoneClock>();

function clockOf(zone: string): ZoneClock {
  let clock = clocks.get(zone);
  if (!clock) {
    // Hermes on iOS splits a date into parts reliably only with numeric en-US fields.
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    clock = { format, offsets: new Map() };
    clocks.set(zone, clock);
  }
  return clock;
}

function measuredOffset({ format, offsets }: ZoneClock, ms: number): number {
  let offset = offsets.get(ms);
  if (offset === undefined) {
    const parts = format.formatToParts(ms);
    const field = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
    // Some engines write midnight as hour 24.
    offset =
      Date.UTC(field('year'), field('month') - 1, field('day'), field('hour') % 24, field('minute')) - ms;
    if (offsets.size >= MAX_CACHED_OFFSETS) offsets.clear();
    offsets.set(ms, offset);
  }
  return offset;
}

function offsetAt(ms: number, zone: string): number {
  const clock = clockOf(zone);
  const dayStart = Math.floor(ms / DAY_MS) * DAY_MS;
  const offset = measuredOffset(clock, dayStart);
  if (offset === measuredOffset(clock, dayStart + DAY_MS)) return offset;
  return measuredOffset(clock, Math.floor(ms / CHANGE_STEP_MS) * CHANGE_STEP_MS);
}

export const dateInZone = (ms: number, zone: string): IsoDate => utcDateOf(ms + offsetAt(ms, zone));

export const timeInZone = (ms: number, zone: string): ClockTime => utcTimeOf(ms + offsetAt(ms, zone));

/** A time that the clocks skip moves forward with them; one that they repeat means its first passing. */
export function momentInZone(date: IsoDate, time: ClockTime, zone: string): number {
  const wall = Date.parse(date) + minutesIntoDay(time) * MINUTE_MS;
  const earlier = offsetAt(wall - DAY_MS, zone);
  if (offsetAt(wall - earlier, zone) === earlier) return wall - earlier;
  const later = offsetAt(wall + DAY_MS, zone);
  return offsetAt(wall - later, zone) === later ? wall - later : wall - earlier;
}

/** From the range's first moment up to, and not including, the first moment after it. */
export function spanInZone({ from, to }: DateRange, zone: string): { start: number; end: number } {
  return { start: momentInZone(from, '00:00', zone), end: momentInZone(addDays(to, 1), '00:00', zone) };
}

export function isTimeZone(zone: string): boolean {
  try {
    clockOf(zone);
    // A bare offset knows no summer time, and phones refuse one.
    return !/^[+-]/.test(zone);
  } catch {
    return false;
  }
}
