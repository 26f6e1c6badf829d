import { compareText } from './collections';
import { addDays, HOUR_MS, type IsoDate } from './dates';
import type { Org } from './organisation';
import { type DayPlan, type ShiftWindow, shiftWindow } from './plan';
import type { Punch } from './punch';
import { dateInZone } from './zone';

const SHIFT_REACH_MS = 4 * HOUR_MS;

/** A manual `out` vouches for a stay up to this long, whatever its limit. Any later, it is the next day's. */
const VOUCHED_STAY_MS = 20 * HOUR_MS;

/** Punches this many days outside a range can still bear on the days inside it. */
export const CONTEXT_DAYS = 4;

export type StayRules = Pick<Org, 'timezone' | 'maxShiftHours'>;

/** Hours depend on `source`. Whether someone is in or out does not. */
export type PunchFacts = Pick<
  Punch,
  'id' | 'kind' | 'at' | 'projectId' | 'siteId' | 'voided' | 'supersededBy'
> &
  Partial<Pick<Punch, 'source'>>;

/** Why a punch counts for nothing. */
export type PunchMark = 'repeated_in' | 'out_without_in' | 'past_limit' | 'voided' | 'superseded';

/** The part of a stay spent on one project. It runs until the next stint, or the stay's end. */
export interface Stint {
  start: number;
  projectId: string | null;
  siteId: string | null;
}

/** From an `in` to its `out`. */
export interface Stay {
  date: IsoDate;
  start: number;
  /** Null without an `out` by the deadline. */
  end: number | null;
  deadline: number;
  stints: [Stint, ...Stint[]];
  /** Nothing more can join the stay: an `out` came, in time or not, or a new stay began. */
  over: boolean;
}

export interface PlacedPunch<Facts extends PunchFacts> {
  punch: Facts;
  date: IsoDate;
  mark: PunchMark | null;
}

export interface Trace<Facts extends PunchFacts> {
  stays: Stay[];
  placed: PlacedPunch<Facts>[];
  windows: Map<IsoDate, ShiftWindow>;
}

export const currentStint = ({ stints }: Stay): Stint => stints[stints.length - 1] ?? stints[0];

export const isProjectSwitch = (stay: Stay, projectId: string | null | undefined): boolean =>
  !!projectId && projectId !== currentStint(stay).projectId;

/** Whether the `out` is a supervisor's or an approver's word that a stay begun at `start` lasted this long. */
export const vouchesFor = ({ source, at }: Pick<PunchFacts, 'source' | 'at'>, start: number): boolean =>
  source === 'manual' && Date.parse(at) - start <= VOUCHED_STAY_MS;

export function windowsOf(plans: readonly DayPlan[], zone: string): Map<IsoDate, ShiftWindow> {
  const windows = new Map<IsoDate, ShiftWindow>();
  for (const { date, shift } of plans) if (shift) windows.set(date, shiftWindow(date, shift, zone));
  return windows;
}

/** The date of the shift in progress, else of the nearest within reach, else the moment's own date. */
export function workDateAt(ms: number, windows: Map<IsoDate, ShiftWindow>, zone: string): IsoDate {
  const ownDate = dateInZone(ms, zone);
  if (windows.size === 0) return ownDate;
  let nearest = { date: ownDate, distance: Infinity };
  for (const date of [ownDate, addDays(ownDate, -1), addDays(ownDate, 1)]) {
    const window = windows.get(date);
    if (!window) continue;
    if (window.start <= ms && ms < window.end) return date;
    const distance = ms < window.start ? window.start - ms : ms - window.end;
    if (distance <= SHIFT_REACH_MS && distance < nearest.distance) nearest = { date, distance };
  }
  return nearest.date;
}

export function openStay(stint: Stint, windows: Map<IsoDate, ShiftWindow>, rules: StayRules): Stay {
  const date = workDateAt(stint.start, windows, rules.timezone);
  const window = windows.get(date);
  const longest = Math.max(
    rules.maxShiftHours * HOUR_MS,
    window ? window.end - window.start + SHIFT_REACH_MS : 0,
  );
  return {
    date,
    start: stint.start,
    end: null,
    deadline: stint.start + longest,
    stints: [stint],
    over: false,
  };
}

/** Punches grouped by their moment, earliest first. Ids break ties, so that arrival order never does. */
function byMoment<Facts extends PunchFacts>(punches: readonly Facts[]): { ms: number; tied: Facts[] }[] {
  const timed = punches
    .map((punch) => ({ ms: Date.parse(punch.at), punch }))
    .sort((a, b) => a.ms - b.ms || compareText(a.punch.id, b.punch.id));
  const moments: { ms: number; tied: Facts[] }[] = [];
  for (const { ms, punch } of timed) {
    const last = moments[moments.length - 1];
    if (last?.ms === ms) last.tied.push(punch);
    else moments.push({ ms, tied: [punch] });
  }
  return moments;
}

/** Pairs one person's punches into stays, and gives every punch its work date. */
export function traceStays<Facts extends PunchFacts>(
  punches: readonly Facts[],
  plans: readonly DayPlan[],
  rules: StayRules,
): Trace<Facts> {
  const windows = windowsOf(plans, rules.timezone);
  const stays: Stay[] = [];
  const placed: PlacedPunch<Facts>[] = [];

  function placeUncounted(punch: Facts, ms: number, mark: PunchMark): PlacedPunch<Facts> {
    const last = stays[stays.length - 1];
    const followsLast = punch.kind === 'out' && last && ms <= last.deadline;
    return { punch, mark, date: followsLast ? last.date : workDateAt(ms, windows, rules.timezone) };
  }

  /** Days later, neither date's context holds both punches, so the `out` has to stand on its own day. */
  function placePastLimit(punch: Facts, ms: number, { date }: Stay): PlacedPunch<Facts> {
    const alone = placeUncounted(punch, ms, 'out_without_in');
    return alone.date < addDays(date, CONTEXT_DAYS) ? { punch, date, mark: 'past_limit' } : alone;
  }

  function place(punch: Facts, ms: number): PlacedPunch<Facts> {
    if (punch.voided) return placeUncounted(punch, ms, 'voided');
    if (punch.supersededBy) return placeUncounted(punch, ms, 'superseded');
    const last = stays[stays.length - 1];
    const open = last && !last.over ? last : null;

    if (punch.kind === 'out') {
      if (last?.end === null && ms > last.deadline && vouchesFor(punch, last.start)) {
        Object.assign(last, { end: ms, over: true, deadline: last.start + VOUCHED_STAY_MS });
        return { punch, date: last.date, mark: null };
      }
      if (!open) return placeUncounted(punch, ms, 'out_without_in');
      open.over = true;
      if (ms > open.deadline) return placePastLimit(punch, ms, open);
      open.end = ms;
      return { punch, date: open.date, mark: null };
    }

    const stint = { start: ms, projectId: punch.projectId, siteId: punch.siteId };
    if (open && ms <= open.deadline) {
      if (!isProjectSwitch(open, punch.projectId)) return { punch, date: open.date, mark: 'repeated_in' };
      open.stints.push(stint);
      return { punch, date: open.date, mark: null };
    }
    if (open) open.over = true;
    const stay = openStay(stint, windows, rules);
    stays.push(stay);
    return { punch, date: stay.date, mark: null };
  }

  for (const { ms, tied } of byMoment(punches)) {
    // An `out` and an `in` at one moment end a running stay and start the next, never the reverse.
    const firstKind = stays[stays.length - 1]?.over === false ? 'out' : 'in';
    tied.sort((a, b) => Number(b.kind === firstKind) - Number(a.kind === firstKind));
    for (const punch of tied) placed.push(place(punch, ms));
  }
  return { stays, placed, windows };
}
