import {
  addDays,
  type DateRange,
  datesIn,
  type Instant,
  type IsoDate,
  weekdayOf,
  wholeMinutes,
} from './dates';
import type { Holiday, Org, Shift } from './organisation';
import { momentInZone } from './zone';

export interface ScheduleEntry {
  id: string;
  userId: string;
  date: IsoDate;
  shiftId: string | null;
  isOff: boolean;
  /** The shift with the hours it has on this date; later edits leave past days alone. */
  shift: Shift | null;
  assignedBy: string;
  assignedAt: Instant;
}

/** One working day of approved leave. */
export interface LeaveDay {
  userId: string;
  date: IsoDate;
  leaveTypeId: string;
  name_en: string;
  name_ar: string;
  halfDay: boolean;
}

/** What is expected of one person on one date. */
export interface DayPlan {
  date: IsoDate;
  shift: Shift | null;
  /** A scheduled off day. An unscheduled weekend is not one. */
  isOff: boolean;
  holiday: Holiday | null;
  leave: LeaveDay | null;
}

export interface PlanFacts {
  entries: readonly Pick<ScheduleEntry, 'date' | 'shift' | 'isOff'>[];
  holidays: readonly Holiday[];
  leave: readonly LeaveDay[];
}

export interface ShiftWindow {
  start: number;
  end: number;
}

export const emptyPlan = (date: IsoDate): DayPlan => ({
  date,
  shift: null,
  isOff: false,
  holiday: null,
  leave: null,
});

const byDate = <Fact extends { date: IsoDate }>(facts: readonly Fact[]): Map<IsoDate, Fact> =>
  new Map(facts.map((fact) => [fact.date, fact]));

export function plansIn(range: DateRange, facts: PlanFacts): DayPlan[] {
  const entries = byDate(facts.entries);
  const holidays = byDate(facts.holidays);
  const leave = byDate(facts.leave);
  return datesIn(range).map((date) => ({
    date,
    shift: entries.get(date)?.shift ?? null,
    isOff: entries.get(date)?.isOff ?? false,
    holiday: holidays.get(date) ?? null,
    leave: leave.get(date) ?? null,
  }));
}

export const endsNextDay = ({ start, end }: Pick<Shift, 'start' | 'end'>): boolean => end <= start;

export function shiftWindow(date: IsoDate, shift: Pick<Shift, 'start' | 'end'>, zone: string): ShiftWindow {
  return {
    start: momentInZone(date, shift.start, zone),
    end: momentInZone(endsNextDay(shift) ? addDays(date, 1) : date, shift.end, zone),
  };
}

/** The shift's span on the real clock, less its break. */
export const paidMinutes = ({ start, end }: ShiftWindow, breakMin: number): number =>
  Math.max(0, wholeMinutes(end - start) - breakMin);

/** The shift that the person must turn up for: none on a holiday or a whole day of leave. */
export function dueShift({ shift, holiday, leave }: DayPlan): Shift | null {
  return holiday || (leave && !leave.halfDay) ? null : shift;
}

/** Off days are the schedule's, else the organisation's weekend, plus holidays. */
export function isWorkingDay(plan: DayPlan, org: Pick<Org, 'weekend'>): boolean {
  if (plan.holiday || plan.isOff) return false;
  return plan.shift !== null || !org.weekend.includes(weekdayOf(plan.date));
}
