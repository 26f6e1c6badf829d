import { type AttendanceDay, attendanceDays, type Timeline } from '@workforce/core/attendance';
import { groupInto, inChunks } from '@workforce/core/collections';
import { type DateRange, rangeHolds, widenRange } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import { type DayPlan, isWorkingDay, plansIn } from '@workforce/core/plan';
import { CONTEXT_DAYS } from '@workforce/core/stays';
import { spanInZone } from '@workforce/core/zone';
import type { Context } from '../http/api';
import { loadLeaveDays } from '../leave/queries';
import { loadPunches } from '../punches/queries';
import { loadEntries } from '../schedule/entries';

type Source = Pick<Context, 'db' | 'setup'>;

const ownerOf = ({ userId }: { userId: string }): string => userId;

/** Each person's plan for every date of the range. */
export async function loadPlans(
  source: Source,
  userIds: readonly string[],
  range: DateRange,
): Promise<Map<string, DayPlan[]>> {
  const holidays = source.setup.holidays.filter(({ date }) => rangeHolds(range, date));
  // Judged by today's roster, so a shift assigned inside approved leave never counts as an absence.
  const withoutLeaveOnOffDay = (plan: DayPlan): DayPlan =>
    plan.leave && !isWorkingDay(plan, source.setup.org) ? { ...plan, leave: null } : plan;
  const plans = new Map<string, DayPlan[]>();
  for (const ids of inChunks(userIds, LIMITS.peoplePerCall)) {
    const entries = groupInto(await loadEntries(source, ids, range), ownerOf);
    const leave = groupInto(await loadLeaveDays(source.db, ids, range), ownerOf);
    for (const id of ids) {
      const facts = { entries: entries.get(id) ?? [], holidays, leave: leave.get(id) ?? [] };
      plans.set(id, plansIn(range, facts).map(withoutLeaveOnOffDay));
    }
  }
  return plans;
}

/** All that the days of the range depend on, for each person. */
export async function loadTimelines(
  source: Source,
  userIds: readonly string[],
  range: DateRange,
): Promise<Map<string, Timeline>> {
  const wide = widenRange(range, CONTEXT_DAYS);
  const { start, end } = spanInZone(wide, source.setup.org.timezone);
  const timelines = new Map<string, Timeline>();
  for (const ids of inChunks(userIds, LIMITS.peoplePerCall)) {
    const punches = groupInto(await loadPunches(source.db, ids, start, end), ownerOf);
    for (const [id, plans] of await loadPlans(source, ids, wide)) {
      timelines.set(id, { punches: punches.get(id) ?? [], plans });
    }
  }
  return timelines;
}

export async function loadTimeline(source: Source, userId: string, range: DateRange): Promise<Timeline> {
  return (await loadTimelines(source, [userId], range)).get(userId) ?? { punches: [], plans: [] };
}

export async function loadDays(
  context: Pick<Context, 'db' | 'setup' | 'now'>,
  userId: string,
  range: DateRange,
): Promise<AttendanceDay[]> {
  return attendanceDays(range, await loadTimeline(context, userId, range), context.setup.org, context.now);
}
