import { compareText, groupInto } from './collections';
import type { IsoDate } from './dates';
import type { Person } from './organisation';
import type { DayPlan } from './plan';
import type { PlanFinder } from './rota';
import { kindOf, type PlanKind } from './schedule-view';

/** People whose day is the same: one shift, or one reason for having none. */
export interface CoverGroup {
  key: string;
  kind: PlanKind;
  /** The first member's, which stands for all. */
  plan: DayPlan;
  members: { person: Person; plan: DayPlan }[];
}

const KIND_ORDER: readonly PlanKind[] = ['shift', 'leave', 'holiday', 'off', 'unscheduled'];

function groupKey(plan: DayPlan): string {
  const kind = kindOf(plan);
  const shift = kind === 'shift' ? plan.shift : null;
  return `${KIND_ORDER.indexOf(kind)} ${shift ? `${shift.start} ${shift.end} ${shift.id}` : kind}`;
}

/** Shifts by their start, then everyone who is not working. */
export function coverOn(date: IsoDate, people: readonly Person[], planOf: PlanFinder): CoverGroup[] {
  const known = people.flatMap((person) => {
    const plan = planOf(person.id, date);
    return plan ? [{ person, plan }] : [];
  });
  return [...groupInto(known, ({ plan }) => groupKey(plan))]
    .flatMap(([key, members]) =>
      members.slice(0, 1).map(({ plan }) => ({ key, kind: kindOf(plan), plan, members })),
    )
    .sort((a, b) => compareText(a.key, b.key));
}

export const headCount = (groups: readonly CoverGroup[]): number =>
  groups.reduce((count, { kind, members }) => count + (kind === 'shift' ? members.length : 0), 0);
