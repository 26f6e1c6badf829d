import { type DateRange, datesIn, type IsoDate } from './dates';
import type { Holiday, Person, Shift } from './organisation';
import type { DayPlan, LeaveDay } from './plan';

/** A day's plan with nothing that ties it to one person or date, so that many days can share it. */
interface SharedPlan {
  shift: Shift | null;
  isOff: boolean;
  leave: Omit<LeaveDay, 'userId' | 'date'> | null;
}

/** The reply of `GET /schedule/team`. */
export interface TeamSchedule extends DateRange {
  holidays: Holiday[];
  plans: SharedPlan[];
  /** `days` holds a place in `plans` for each date of the range. */
  people: (Person & { days: number[] })[];
}

function keyOf({ shift, isOff, leave }: DayPlan): string {
  const duty = shift ? `${shift.id} ${shift.start} ${shift.end} ${shift.breakMin}` : String(isOff);
  return leave ? `${duty} ${leave.leaveTypeId} ${leave.halfDay}` : duty;
}

function toShared({ shift, isOff, leave }: DayPlan): SharedPlan {
  if (!leave) return { shift, isOff, leave };
  const { userId, date, ...kind } = leave;
  return { shift, isOff, leave: kind };
}

export function packTeam(
  range: DateRange,
  holidays: Holiday[],
  people: readonly Person[],
  plansByPerson: ReadonlyMap<string, readonly DayPlan[]>,
): TeamSchedule {
  const plans: SharedPlan[] = [];
  const places = new Map<string, number>();
  function placeOf(plan: DayPlan): number {
    const key = keyOf(plan);
    const place = places.get(key) ?? plans.push(toShared(plan)) - 1;
    places.set(key, place);
    return place;
  }
  const rows = people.map(({ id, name }) => ({ id, name, days: (plansByPerson.get(id) ?? []).map(placeOf) }));
  return { ...range, holidays, plans, people: rows };
}

/** Reads single plans out of packed replies, so that a screen pays only for the days that it shows. */
export function teamPlanFinder(
  replies: readonly TeamSchedule[],
): (userId: string, date: IsoDate) => DayPlan | undefined {
  const columns = new Map(
    replies.flatMap((reply) => {
      const rows = new Map(reply.people.map(({ id, days }) => [id, days]));
      return datesIn(reply).map((date, index) => {
        const holiday = reply.holidays.find((each) => each.date === date) ?? null;
        return [date, { rows, index, holiday, plans: reply.plans }] as const;
      });
    }),
  );
  return (userId, date) => {
    const column = columns.get(date);
    const shared = column?.plans[column.rows.get(userId)?.[column.index] ?? -1];
    if (!column || !shared) return undefined;
    const { shift, isOff, leave } = shared;
    return { date, shift, isOff, holiday: column.holiday, leave: leave && { ...leave, userId, date } };
  };
}
