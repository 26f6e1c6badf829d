import { addDays, type DateRange, datesIn, type Instant, type IsoDate, weekdayOf } from './dates';
import type { Shift } from './organisation';
import { type DayPlan, dueShift, endsNextDay, shiftWindow } from './plan';
import { dateInZone } from './zone';

/** What a date is set to. `none` leaves it unscheduled. */
export type Duty = Shift | 'off' | 'none';

/** By weekday, from Sunday. A null leaves that weekday as it is. */
export type WeekPattern = readonly (Duty | null)[];

/** Any change to the schedule: each person's pattern, repeated through the range. */
export interface Rota extends DateRange {
  patterns: ReadonlyMap<string, WeekPattern>;
}

/** The body of `POST /schedule/clear`. */
export interface Clearing extends DateRange {
  userIds: string[];
}

/** The body of `POST /schedule`. The shift may be null only when all seven weekdays are off. */
export interface Assignment extends Clearing {
  shiftId: string | null;
  offWeekdays: number[];
}

/** The body of `POST /schedule/repeat`. A number is a place in `shiftIds`, which keeps a large crew's body small. */
export interface Repetition extends DateRange {
  shiftIds: string[];
  people: { userId: string; week: (number | 'off' | null)[] }[];
}

/** One entry that a date has, or once had. */
export interface EntryVersion {
  id: string;
  /** Null for an off day. */
  shift: Pick<Shift, 'name' | 'start' | 'end' | 'breakMin'> | null;
  assignedBy: string;
  assignedByName: string;
  assignedAt: Instant;
  replacedBy: string | null;
  replacedByName: string | null;
  replacedAt: Instant | null;
}

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

const shiftWithId = (shifts: readonly Shift[], shiftId: string | null | undefined): Shift | null =>
  shifts.find(({ id }) => id === shiftId) ?? null;

function sameForAll({ userIds, from, to }: Clearing, pattern: WeekPattern): Rota {
  return { from, to, patterns: new Map(userIds.map((userId) => [userId, pattern])) };
}

export function assignmentRota(assignment: Assignment, shifts: readonly Shift[]): Rota {
  const shift = shiftWithId(shifts, assignment.shiftId);
  const pattern = WEEKDAYS.map((weekday) => (assignment.offWeekdays.includes(weekday) ? 'off' : shift));
  return sameForAll(assignment, pattern);
}

export function clearingRota(clearing: Clearing): Rota {
  return sameForAll(clearing, Array<Duty>(WEEKDAYS.length).fill('none'));
}

export function repetitionRota({ from, to, shiftIds, people }: Repetition, shifts: readonly Shift[]): Rota {
  const patternOf = (week: Repetition['people'][number]['week']): WeekPattern =>
    week.map((day) => (typeof day === 'number' ? shiftWithId(shifts, shiftIds[day]) : day));
  return { from, to, patterns: new Map(people.map(({ userId, week }) => [userId, patternOf(week)])) };
}

type Scheduled = Pick<DayPlan, 'shift' | 'isOff'>;

/** Finds one person's plan. Undefined where it is not known. */
export type PlanFinder = (userId: string, date: IsoDate) => DayPlan | undefined;

/** Spells the week out, so that a copy made offline saves what its author saw. Leave and holidays are not copied. */
export function copyOfWeek(
  week: DateRange,
  weeks: number,
  userIds: readonly string[],
  planOf: PlanFinder,
): Repetition {
  const shiftIds: string[] = [];
  const placeOf = ({ id }: Shift): number =>
    shiftIds.includes(id) ? shiftIds.indexOf(id) : shiftIds.push(id) - 1;
  const dates = datesIn(week).sort((a, b) => weekdayOf(a) - weekdayOf(b));
  const people = userIds.map((userId) => ({
    userId,
    week: dates.map((date) => {
      const plan = planOf(userId, date);
      if (plan?.shift) return placeOf(plan.shift);
      return plan?.isOff ? ('off' as const) : null;
    }),
  }));
  return {
    from: addDays(week.to, 1),
    to: addDays(week.to, 7 * weeks),
    shiftIds,
    people: people.filter((person) => person.week.some((day) => day !== null)),
  };
}

export function dutyOn({ from, to, patterns }: Rota, userId: string, date: IsoDate): Duty | null {
  if (date < from || date > to) return null;
  return patterns.get(userId)?.[weekdayOf(date)] ?? null;
}

export function hasDuty(day: Scheduled | undefined, duty: Duty): boolean {
  if (duty === 'none') return !day?.shift && !day?.isOff;
  if (duty === 'off') return day?.isOff ?? false;
  const shift = day?.shift;
  return (
    shift?.id === duty.id &&
    shift.start === duty.start &&
    shift.end === duty.end &&
    shift.breakMin === duty.breakMin
  );
}

export const shiftOfDuty = (duty: Duty): Shift | null => (typeof duty === 'string' ? null : duty);

export function withDuty(plan: DayPlan, duty: Duty | null): DayPlan {
  return duty === null ? plan : { ...plan, shift: shiftOfDuty(duty), isOff: duty === 'off' };
}

/** The first date that people may change for themselves. Moving a shift that has begun would hide lateness. */
export function firstOwnDate(todaysShift: Shift | null | undefined, now: number, zone: string): IsoDate {
  const today = dateInZone(now, zone);
  return todaysShift && shiftWindow(today, todaysShift, zone).start <= now ? addDays(today, 1) : today;
}

export interface PersonDay {
  userId: string;
  date: IsoDate;
}

/** What a rota would do, for its author to read before saving. */
export interface RotaPreview {
  shifts: number;
  offDays: number;
  /** Shifts that fall on a holiday, and so need not be worked. */
  onHolidays: number;
  replaced: PersonDay[];
  leaveClashes: PersonDay[];
  /** Each names the later of two shifts that overlap. */
  overlaps: PersonDay[];
  /** False when some plans were not known, so the lists may be short. */
  isComplete: boolean;
}

function overlap(earlier: DayPlan | undefined, later: DayPlan | undefined): boolean {
  const first = earlier && dueShift(earlier);
  const second = later && dueShift(later);
  return !!first && !!second && endsNextDay(first) && second.start < first.end;
}

export function previewRota(rota: Rota, planOf: PlanFinder): RotaPreview {
  const preview: RotaPreview = {
    shifts: 0,
    offDays: 0,
    onHolidays: 0,
    replaced: [],
    leaveClashes: [],
    overlaps: [],
    isComplete: true,
  };
  // A night shift on the day before the range, or on its last day, reaches across the edge.
  const dates = datesIn({ from: addDays(rota.from, -1), to: addDays(rota.to, 1) });
  for (const userId of rota.patterns.keys()) {
    let previous: { plan?: DayPlan; isSet: boolean } = { isSet: false };
    for (const date of dates) {
      const duty = dutyOn(rota, userId, date);
      const before = planOf(userId, date);
      const plan = before && withDuty(before, duty);
      if (!before) preview.isComplete = false;
      if (duty === 'off') preview.offDays++;
      if (duty && shiftOfDuty(duty)) {
        preview.shifts++;
        if (before?.holiday) preview.onHolidays++;
        if (before?.leave) preview.leaveClashes.push({ userId, date });
      }
      if (duty && !hasDuty(before, 'none') && !hasDuty(before, duty)) preview.replaced.push({ userId, date });
      if ((duty || previous.isSet) && overlap(previous.plan, plan)) preview.overlaps.push({ userId, date });
      previous = { plan, isSet: duty !== null };
    }
  }
  return preview;
}
