import type { AttendanceDay, DayPunch } from './attendance';
import { addDays, HOUR_MS, type IsoDate } from './dates';
import type { ShiftWindow } from './plan';
import { type DatedShift, datedShift } from './schedule-view';
import { momentInZone } from './zone';

const MIN_HOURS = 8;

/** The part of something that falls on one calendar date. */
export interface Visible {
  top: number;
  bottom: number;
}

/** All in epoch milliseconds, so a day on which the clocks change has its real 23 or 25 hours. */
export interface DayLayout extends Visible {
  hours: number[];
  shifts: (DatedShift & Visible)[];
  worked: Visible[];
  punches: (DayPunch & { ms: number })[];
  now: number | null;
}

function clipped<Item extends ShiftWindow>(items: readonly Item[], day: ShiftWindow): (Item & Visible)[] {
  return items
    .map((item) => ({ ...item, top: Math.max(item.start, day.start), bottom: Math.min(item.end, day.end) }))
    .filter(({ top, bottom }) => top < bottom);
}

/** Whole hours around the moments, with an hour to spare at each end. */
function hoursAround(moments: readonly number[], day: ShiftWindow): number[] {
  const total = Math.ceil((day.end - day.start) / HOUR_MS);
  const offsets = moments.map((ms) => (ms - day.start) / HOUR_MS);
  const earliest = Math.max(0, Math.floor(Math.min(...offsets)) - 1);
  const last = Math.min(total, Math.max(Math.ceil(Math.max(...offsets)) + 1, earliest + MIN_HOURS));
  const first = Math.min(earliest, last - MIN_HOURS);
  return Array.from({ length: last - first + 1 }, (_, index) => day.start + (first + index) * HOUR_MS);
}

/** `days` should include the date's neighbours, whose shifts and punches can reach it. Null if nothing does. */
export function layOutDay(
  date: IsoDate,
  days: readonly AttendanceDay[],
  zone: string,
  now: number,
): DayLayout | null {
  const day = {
    start: momentInZone(date, '00:00', zone),
    end: momentInZone(addDays(date, 1), '00:00', zone),
  };
  const isOnDay = (ms: number): boolean => ms >= day.start && ms < day.end;
  const shifts = clipped(
    days.flatMap(({ plan }) => datedShift(plan, zone) ?? []),
    day,
  );
  const spans = days
    .flatMap((each) => each.spans)
    .map(({ start, end }) => ({ start: Date.parse(start), end: end ? Date.parse(end) : now }));
  const worked = clipped(spans, day);
  const punches = days
    .flatMap((each) => each.punches)
    .map((punch) => ({ ...punch, ms: Date.parse(punch.at) }))
    .filter(({ ms, mark }) => isOnDay(ms) && mark !== 'voided' && mark !== 'superseded')
    .sort((a, b) => a.ms - b.ms);
  const edges = [...shifts, ...worked].flatMap(({ top, bottom }) => [top, bottom]);
  const moments = [...edges, ...punches.map(({ ms }) => ms)];
  if (moments.length === 0) return null;
  const hours = hoursAround(isOnDay(now) ? [...moments, now] : moments, day);
  const [top, bottom] = [Math.min(...hours), Math.max(...hours)];
  return { top, bottom, hours, shifts, worked, punches, now: isOnDay(now) ? now : null };
}
