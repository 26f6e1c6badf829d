import { type AttendanceDay, attendanceDays, type Timeline } from '@workforce/core/attendance';
import { groupInto, inChunks } from '@workforce/core/collections';
import { addDays, type DateRange, rangeHolds, widenRange } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import { type DayPlan, plansIn } from '@workforce/core/plan';
import { CONTEXT_DAYS } from '@workforce/core/stays';
import { momentInZone } from '@workforce/core/zone';
import type { Context } from '../http/api';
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
  const plans = new Map<string, DayPlan[]>();
  for (const ids of inChunks(userIds, LIMITS.peoplePerCall)) {
    const entries = groupInto(await loadEntries(source, ids, range), ownerOf);
    for (const id of ids)
      plans.set(id, plansIn(range, { entries: entries.get(id) ?? [], holidays, leave: [] }));
  }
  return plans;
}

/** All that the days of the range depend on, for each person. */
export async function loadTimelines(
  source: Source,
  userIds: readonly string[],
  range: DateRange,
): Promise<Map<string, Timeline>> {
  const { timezone } = source.setup.org;
  const wide = widenRange(range, CONTEXT_DAYS);
  const start = momentInZone(wide.from, '00:00', timezone);
  const end = momentInZone(addDays(wide.to, 1), '00:00', timezone);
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
