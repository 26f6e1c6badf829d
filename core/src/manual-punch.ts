import type { WriteBody } from './api';
import { type AttendanceDay, attendanceDays, type DayRules, type Timeline } from './attendance';
import { addDays, type DateRange, type Instant, type IsoDate, MINUTE_MS, toInstant } from './dates';
import { shiftWindow } from './plan';
import { newPunch, type Punch, type PunchKind } from './punch';
import { traceStays } from './stays';

/** The phone's clock and the server's never quite agree. */
const CLOCK_ALLOWANCE_MS = MINUTE_MS;

interface Reasoned extends WriteBody {
  reason: string;
  /** The phone's clock when the change was made, which can be days before it is sent. */
  phoneAt?: Instant | null;
}

/** The body of a manual `POST /punches`. */
export interface ManualPunchBody extends Reasoned {
  source: 'manual';
  userId: string;
  kind: PunchKind;
  at: Instant;
}

/** The body of `POST /punches/:id/void`. */
export interface VoidPunchBody extends Reasoned {
  version: number;
  /**
   * The punch as the editor saw it. The version alone cannot protect a second queued edit: when the first is
   * refused, someone else's edit holds the very version that the second expects.
   */
  seen?: Pick<Punch, 'kind' | 'at'>;
}

/** The body of `POST /punches/:id/edit`. */
export interface EditPunchBody extends VoidPunchBody, Partial<Pick<Punch, 'kind' | 'at'>> {}

export type ManualPunchProblem = 'future_time' | 'duplicate_punch';

const counts = ({ voided, supersededBy }: Punch): boolean => !voided && supersededBy === null;

/** What an approval chain decided stands. So does a person's own punch, unless a flag puts it in doubt. */
export const canVoid = (punch: Punch): boolean =>
  counts(punch) && punch.correctionId === null && (punch.source !== 'self' || punch.flags.length > 0);

/** A crew punch's time and place were measured, so it can be voided but not moved. */
export const canEdit = (punch: Punch): boolean => canVoid(punch) && punch.source === 'manual';

export function isStale(punch: Punch, { version, seen = punch }: VoidPunchBody): boolean {
  return version !== punch.version || seen.kind !== punch.kind || seen.at !== punch.at;
}

export function manualPunchFrom(
  { id, userId, kind, at, reason }: Omit<ManualPunchBody, 'source'>,
  enteredBy: string,
): Punch {
  return newPunch({ id, userId, kind, at, reason, enteredBy, source: 'manual' });
}

export function editedFields(punch: Punch, body: EditPunchBody): Pick<Punch, 'kind' | 'at' | 'reason'> {
  return { kind: body.kind ?? punch.kind, at: body.at ?? punch.at, reason: body.reason };
}

/** `others` are the same person's punches, and may hold an earlier version of this one. */
export function manualPunchProblem(
  { id, kind, at }: Pick<Punch, 'id' | 'kind' | 'at'>,
  others: readonly Punch[],
  now: number,
): ManualPunchProblem | null {
  if (Date.parse(at) > now + CLOCK_ALLOWANCE_MS) return 'future_time';
  const twins = others.filter(
    (other) => other.id !== id && other.kind === kind && other.at === at && counts(other),
  );
  // A manual `out` may repeat a measured one, which is how a stay past its limit is vouched for.
  return twins.some(({ source }) => kind === 'in' || source === 'manual') ? 'duplicate_punch' : null;
}

export interface DayChange {
  before: AttendanceDay;
  after: AttendanceDay;
}

/** The days of the range that storing the punch would touch: the one it lands on, and any whose hours it moves. */
export function previewPunch(
  punch: Punch,
  range: DateRange,
  timeline: Timeline,
  rules: DayRules,
  now: number,
): DayChange[] {
  const punches = [...timeline.punches.filter(({ id }) => id !== punch.id), punch];
  const daysBefore = attendanceDays(range, timeline, rules, now);
  const holdsIt = (day: AttendanceDay): boolean => day.punches.some(({ id }) => id === punch.id);
  return attendanceDays(range, { ...timeline, punches }, rules, now).flatMap((after, index) => {
    const before = daysBefore[index] ?? after;
    const isTouched = holdsIt(before) || holdsIt(after) || before.workedMin !== after.workedMin;
    return isTouched ? [{ before, after }] : [];
  });
}

export interface MissingOut {
  at: Instant;
  from: 'crew_punch' | 'shift';
}

/** The likeliest end of the day's unclosed stay: a skipped crew `out` inside it, else the end of the shift. */
export function suggestMissingOut(
  date: IsoDate,
  { punches, plans }: Timeline,
  skippedOuts: readonly Instant[],
  rules: DayRules,
  now: number,
): MissingOut | null {
  const stay = traceStays(punches, plans, rules).stays.find(
    (each) => each.date === date && each.end === null,
  );
  const fits = (ms: number): boolean => !!stay && stay.start < ms && ms <= Math.min(stay.deadline, now);
  const [skipped] = skippedOuts.filter((at) => fits(Date.parse(at))).sort();
  if (skipped) return { at: skipped, from: 'crew_punch' };
  const shift = plans.find((plan) => plan.date === date)?.shift;
  const end = shift ? shiftWindow(date, shift, rules.timezone).end : null;
  return end !== null && fits(end) ? { at: toInstant(end), from: 'shift' } : null;
}

/** The dates that a punch typed for this date can land on, with a night shift on either side. */
export const daysAround = (date: IsoDate): DateRange => ({ from: addDays(date, -1), to: addDays(date, 1) });
