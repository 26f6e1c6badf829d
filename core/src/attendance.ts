import { groupInto, sumOf } from './collections';
import { type DateRange, type Instant, type IsoDate, rangeHolds, toInstant, wholeMinutes } from './dates';
import type { Org } from './organisation';
import { type DayPlan, dueShift, paidMinutes, type ShiftWindow } from './plan';
import type { Punch, PunchFlag } from './punch';
import { type PunchMark, type Stay, type StayRules, traceStays } from './stays';

export type DayRules = StayRules & Pick<Org, 'graceMin'>;

export type DayStatus =
  | 'present'
  | 'late'
  | 'absent'
  /** There is an `out`, and no `in`. */
  | 'incomplete'
  | 'leave'
  | 'holiday'
  | 'off'
  /** A shift that has not ended, with no punch yet. */
  | 'scheduled'
  | 'unscheduled';

export type DayFlag = PunchFlag | 'forgotten_out' | 'manual' | 'changed_after_correction';

export interface DayPunch extends Punch {
  mark: PunchMark | null;
}

/** Time on one project at one site. */
export interface Span {
  start: Instant;
  /** Null while it runs. */
  end: Instant | null;
  projectId: string | null;
  siteId: string | null;
}

export interface AttendanceDay {
  date: IsoDate;
  status: DayStatus;
  firstIn: Instant | null;
  lastOut: Instant | null;
  /** The sum of the day's in-out pairs. */
  pairedMin: number;
  /** The shift's break, as far as it was taken off. */
  breakMin: number;
  workedMin: number;
  /** Time clocked out between pairs. */
  gapMin: number;
  overtimeMin: number;
  lateMin: number;
  /** An `in` has no `out`: the stay is running, or its `out` was forgotten. */
  open: boolean;
  flags: DayFlag[];
  spans: Span[];
  punches: DayPunch[];
  plan: DayPlan;
}

export interface AttendanceSummary {
  present: number;
  late: number;
  /** Half a day where the other half was leave. */
  absent: number;
  workedMin: number;
  overtimeMin: number;
}

/** The reply of `GET /attendance`. */
export interface Attendance {
  days: AttendanceDay[];
  summary: AttendanceSummary;
}

/** One person's punches and plans. They should reach `CONTEXT_DAYS` past the range asked for. */
export interface Timeline {
  punches: readonly Punch[];
  plans: readonly DayPlan[];
}

interface DayFacts {
  plan: DayPlan;
  window: ShiftWindow | undefined;
  stays: Stay[];
  punches: DayPunch[];
}

const isForgotten = (stay: Stay, now: number): boolean =>
  stay.end === null && (stay.over || now > stay.deadline);

function spansOf({ stints, end }: Stay): Span[] {
  return stints.map(({ start, projectId, siteId }, index) => {
    const until = stints[index + 1]?.start ?? end;
    return { start: toInstant(start), end: until === null ? null : toInstant(until), projectId, siteId };
  });
}

function lateMinutes({ plan, window, stays: [first] }: DayFacts, graceMin: number): number {
  if (!window || !first || plan.holiday || plan.leave) return 0;
  const minutes = wholeMinutes(first.start - window.start);
  return minutes > graceMin ? minutes : 0;
}

function overtimeMinutes({ plan, window }: DayFacts, workedMin: number): number {
  if (plan.isOff || plan.holiday) return workedMin;
  return window && plan.shift ? Math.max(0, workedMin - paidMinutes(window, plan.shift.breakMin)) : 0;
}

function statusWithoutStays({ plan, window, punches }: DayFacts, now: number): DayStatus {
  if (punches.some(({ mark }) => mark === 'out_without_in')) return 'incomplete';
  if (window && dueShift(plan) && now >= window.end) return 'absent';
  if (plan.holiday) return 'holiday';
  if (plan.isOff) return 'off';
  if (plan.leave) return 'leave';
  return window ? 'scheduled' : 'unscheduled';
}

function changedAfterCorrection(punches: readonly DayPunch[]): boolean {
  const arrival = ({ receivedAt }: DayPunch): number => (receivedAt ? Date.parse(receivedAt) : Infinity);
  const corrections = punches.filter((punch) => punch.correctionId !== null && !punch.voided);
  if (corrections.length === 0) return false;
  const correctedAt = Math.max(...corrections.map(arrival));
  return punches.some((punch) => punch.source !== 'manual' && arrival(punch) > correctedAt);
}

function flagsOf({ stays, punches }: DayFacts, now: number): DayFlag[] {
  const flags = new Set<DayFlag>(punches.flatMap((punch) => punch.flags));
  if (stays.some((stay) => isForgotten(stay, now))) flags.add('forgotten_out');
  if (punches.some((punch) => punch.source === 'manual' && !punch.voided)) flags.add('manual');
  if (changedAfterCorrection(punches)) flags.add('changed_after_correction');
  return [...flags];
}

function totalDay(facts: DayFacts, graceMin: number, now: number): AttendanceDay {
  const { plan, stays, punches } = facts;
  const pairs = stays.flatMap(({ start, end }) => (end === null ? [] : [{ start, end }]));
  const pairedMs = sumOf(pairs, ({ start, end }) => end - start);
  const pairedMin = wholeMinutes(pairedMs);
  const breakMin = Math.min(plan.shift?.breakMin ?? 0, pairedMin);
  const workedMin = pairedMin - breakMin;
  const lateMin = lateMinutes(facts, graceMin);
  const [firstStay] = stays;
  const [firstPair] = pairs;
  const lastPair = pairs[pairs.length - 1];
  const attendedAs = lateMin > 0 ? 'late' : 'present';
  return {
    date: plan.date,
    status: firstStay ? attendedAs : statusWithoutStays(facts, now),
    firstIn: firstStay ? toInstant(firstStay.start) : null,
    lastOut: lastPair ? toInstant(lastPair.end) : null,
    pairedMin,
    breakMin,
    workedMin,
    gapMin: firstPair && lastPair ? wholeMinutes(lastPair.end - firstPair.start - pairedMs) : 0,
    overtimeMin: overtimeMinutes(facts, workedMin),
    lateMin,
    open: pairs.length < stays.length,
    flags: flagsOf(facts, now),
    spans: stays.filter((stay) => !isForgotten(stay, now)).flatMap(spansOf),
    punches,
    plan,
  };
}

/** One day for each plan in the range. */
export function attendanceDays(
  range: DateRange,
  { punches, plans }: Timeline,
  rules: DayRules,
  now: number,
): AttendanceDay[] {
  const { stays, placed, windows } = traceStays(punches, plans, rules);
  const staysByDate = groupInto(stays, ({ date }) => date);
  const placedByDate = groupInto(placed, ({ date }) => date);
  return plans
    .filter(({ date }) => rangeHolds(range, date))
    .map((plan) => {
      const facts = {
        plan,
        window: windows.get(plan.date),
        stays: staysByDate.get(plan.date) ?? [],
        punches: (placedByDate.get(plan.date) ?? []).map(({ punch, mark }) => ({ ...punch, mark })),
      };
      return totalDay(facts, rules.graceMin, now);
    });
}

function absentShare({ status, plan }: AttendanceDay): number {
  if (status !== 'absent') return 0;
  return plan.leave ? 0.5 : 1;
}

export function summarise(days: readonly AttendanceDay[]): AttendanceSummary {
  return {
    present: days.filter(({ firstIn }) => firstIn !== null).length,
    late: days.filter(({ status }) => status === 'late').length,
    absent: sumOf(days, absentShare),
    workedMin: sumOf(days, ({ workedMin }) => workedMin),
    overtimeMin: sumOf(days, ({ overtimeMin }) => overtimeMin),
  };
}
