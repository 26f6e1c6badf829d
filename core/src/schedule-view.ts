import { addDays, type DateRange, datesIn, type IsoDate, monthOf, rangeHolds, weekOf } from './dates';
import { inChunks, sumOf } from './collections';
import type { Shift } from './organisation';
import { type DayPlan, dueShift, paidMinutes, shiftWindow, type ShiftWindow } from './plan';

export type Period = 'day' | 'week' | 'month';

export function periodRange(period: Period, date: IsoDate, weekStart: number): DateRange {
  if (period === 'day') return { from: date, to: date };
  return period === 'week' ? weekOf(date, weekStart) : monthOf(date);
}

/** A month on from 31 January is the last day of February. */
export function stepDate(period: Period, date: IsoDate, step: number): IsoDate {
  if (period !== 'month') return addDays(date, step * (period === 'week' ? 7 : 1));
  const { from, to } = monthOf(date, step);
  const sameDay = addDays(from, Number(date.slice(8)) - 1);
  return sameDay < to ? sameDay : to;
}

/** Four to six rows of seven, with null where a row reaches outside the month. */
export function monthRows(date: IsoDate, weekStart: number): (IsoDate | null)[][] {
  const month = monthOf(date);
  const dates = datesIn({ from: weekOf(month.from, weekStart).from, to: weekOf(month.to, weekStart).to });
  return inChunks(
    dates.map((each) => (rangeHolds(month, each) ? each : null)),
    7,
  );
}

export type PlanKind = 'shift' | 'off' | 'holiday' | 'leave' | 'unscheduled';

export function kindOf(plan: DayPlan): PlanKind {
  if (plan.holiday) return 'holiday';
  if (plan.isOff) return 'off';
  if (dueShift(plan)) return 'shift';
  return plan.leave ? 'leave' : 'unscheduled';
}

export interface PlanTotals {
  shifts: number;
  offDays: number;
  holidays: number;
  /** A half day counts 0.5. */
  leaveDays: number;
  /** Paid time: breaks are taken off, and so is half of a shift with a half day of leave. */
  scheduledMin: number;
}

function scheduledMinutes(plan: DayPlan, zone: string): number {
  const shift = dueShift(plan);
  if (!shift) return 0;
  return paidMinutes(shiftWindow(plan.date, shift, zone), shift.breakMin) / (plan.leave ? 2 : 1);
}

export function totalPlans(plans: readonly DayPlan[], zone: string): PlanTotals {
  const ofKind = (...kinds: PlanKind[]): DayPlan[] => plans.filter((plan) => kinds.includes(kindOf(plan)));
  const leaveShare = ({ leave }: DayPlan): number => (leave?.halfDay ? 0.5 : Number(leave !== null));
  return {
    shifts: ofKind('shift').length,
    offDays: ofKind('off').length,
    holidays: ofKind('holiday').length,
    leaveDays: sumOf(ofKind('shift', 'leave'), leaveShare),
    scheduledMin: Math.floor(sumOf(plans, (plan) => scheduledMinutes(plan, zone))),
  };
}

export interface DatedShift extends ShiftWindow {
  date: IsoDate;
  shift: Shift;
}

export function datedShift(plan: DayPlan, zone: string): DatedShift | null {
  const shift = dueShift(plan);
  return shift && { date: plan.date, shift, ...shiftWindow(plan.date, shift, zone) };
}

/** The first shift that has not begun. The plans are in date order. */
export function nextShift(plans: readonly DayPlan[], now: number, zone: string): DatedShift | null {
  for (const plan of plans) {
    const coming = datedShift(plan, zone);
    if (coming && coming.start > now) return coming;
  }
  return null;
}

/** What someone last saw on each date. */
export type SeenPlans = Readonly<Record<IsoDate, string>>;

function signatureOf(plan: DayPlan): string {
  const shift = dueShift(plan);
  return shift ? `${shift.id} ${shift.start} ${shift.end}` : kindOf(plan);
}

export function changedDates(seen: SeenPlans, plans: readonly DayPlan[]): IsoDate[] {
  return plans
    .filter((plan) => plan.date in seen && seen[plan.date] !== signatureOf(plan))
    .map(({ date }) => date);
}

/** Notes dates met for the first time and those just looked at, and forgets old ones. Returns `seen` if nothing differs. */
export function rememberPlans(
  seen: SeenPlans,
  plans: readonly DayPlan[],
  lookedAt: ReadonlySet<IsoDate>,
  keepFrom: IsoDate,
): SeenPlans {
  const news = plans
    .filter(({ date }) => date >= keepFrom && (lookedAt.has(date) || !(date in seen)))
    .map((plan) => [plan.date, signatureOf(plan)] as const)
    .filter(([date, signature]) => seen[date] !== signature);
  if (news.length === 0) return seen;
  return Object.fromEntries([...Object.entries(seen).filter(([date]) => date >= keepFrom), ...news]);
}

const ARABIC_ARTICLE = /^ال(?=..)/;

const wordsOf = (name: string): string[][] =>
  name.split(/\s+/).map((word) => Array.from(word.replace(ARABIC_ARTICLE, '')));

function abbreviate(name: string, sharesFirstWord: boolean): string {
  const [first = [], ...rest] = wordsOf(name);
  const lastInitial = rest[rest.length - 1]?.[0];
  if (sharesFirstWord && lastInitial) return `${first.slice(0, 3).join('')} ${lastInitial}`;
  // Arabic letters are narrower, and an Arabic word cut short reads badly.
  const fits = /[\u0600-\u06ff]/.test(name) ? 6 : 5;
  return first.slice(0, first.length <= fits ? fits : 4).join('');
}

/** By shift id: names short enough for a calendar's cell. Those that would read alike get a number. */
export function shortShiftNames(shifts: readonly Shift[]): Map<string, string> {
  const isRepeated = (texts: string[], index: number): boolean =>
    texts.some((text, other) => other !== index && text === texts[index]);
  const firstWords = shifts.map(({ name }) => String(wordsOf(name)[0]));
  const shorts = shifts.map(({ name }, index) => abbreviate(name, isRepeated(firstWords, index)));
  return new Map(
    shifts.map(({ id, colourIndex }, index) => {
      const short = shorts[index] ?? '';
      return [
        id,
        isRepeated(shorts, index) ? `${Array.from(short).slice(0, 2).join('')}${colourIndex + 1}` : short,
      ];
    }),
  );
}
