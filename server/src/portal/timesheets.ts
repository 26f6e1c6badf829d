import { setImmediate } from 'node:timers/promises';
import { attendanceDays, summarise, type Timeline } from '@workforce/core/attendance';
import { clockStateAt } from '@workforce/core/clock-state';
import { inChunks } from '@workforce/core/collections';
import { addDays, type DateRange, lengthInDays } from '@workforce/core/dates';
import { syncDelayMin } from '@workforce/core/punch';
import { CONTEXT_DAYS } from '@workforce/core/stays';
import {
  bearsOnPay,
  type PeoplePage,
  type SheetPerson,
  type TimesheetRow,
  type TodayRow,
} from '@workforce/core/timesheet';
import { dateInZone } from '@workforce/core/zone';
import { z } from 'zod';
import { loadTimelines } from '../attendance/timelines';
import type { Api, Context } from '../http/api';
import { checkedRange, date, uuid } from '../http/fields';

export const PEOPLE_PER_PAGE = 500;
/** Between turns of this size, waiting punches are served. */
const PERSON_DAYS_PER_TURN = 500;

const pageQuery = z.object({ after: uuid.optional() });

/** Someone who is disabled keeps a row only where they worked or had leave. */
async function pageOfPeople<Row>(
  context: Context & { query: { after?: string } },
  range: DateRange,
  rowOf: (person: SheetPerson, timeline: Timeline) => { row: Row; isOwed: boolean } | undefined,
): Promise<PeoplePage<Row>> {
  const people = await context.db
    .selectFrom('users')
    .select(['id', 'name', 'username', 'active'])
    .where('id', '>', context.query.after ?? '')
    .orderBy('id')
    .limit(PEOPLE_PER_PAGE)
    .execute();
  const rows: Row[] = [];
  const peoplePerTurn = Math.ceil(PERSON_DAYS_PER_TURN / (lengthInDays(range) + 2 * CONTEXT_DAYS));
  for (const turn of inChunks(people, peoplePerTurn)) {
    const timelines = await loadTimelines(
      context,
      turn.map(({ id }) => id),
      range,
    );
    for (const { active, ...person } of turn) {
      const timeline = timelines.get(person.id);
      const found = timeline && rowOf(person, timeline);
      if (found && (active || found.isOwed)) rows.push(found.row);
    }
    await setImmediate();
  }
  return { rows, next: people[PEOPLE_PER_PAGE - 1]?.id ?? null };
}

export function timesheetRoutes(api: Api): void {
  api.read('/admin/today', { summary: 'Read a page of today’s attendance', query: pageQuery }, (context) => {
    const { now, setup } = context;
    const today = dateInZone(now, setup.org.timezone);
    return pageOfPeople<TodayRow>(context, { from: addDays(today, -1), to: today }, (person, timeline) => {
      const clock = clockStateAt(now, timeline.punches, timeline.plans, setup.org);
      const date = clock.status === 'in' ? clock.stay.date : today;
      const [day] = attendanceDays({ from: date, to: date }, timeline, setup.org, now);
      if (!day) return undefined;
      const { status, firstIn, lastOut, workedMin, lateMin, open, flags, plan } = day;
      const figures = { date, status, firstIn, lastOut, workedMin, lateMin, open, flags };
      return {
        row: { ...person, ...figures, clock: clock.status, shiftId: plan.shift?.id ?? null },
        isOwed: bearsOnPay(day),
      };
    });
  });

  const route = {
    summary: 'Read a page of each person’s totals for a range',
    query: pageQuery.extend({ from: date, to: date }),
  };
  api.read('/admin/timesheets', route, (context) => {
    const range = checkedRange(context.query);
    return pageOfPeople<TimesheetRow>(context, range, (person, timeline) => {
      const days = attendanceDays(range, timeline, context.setup.org, context.now);
      const punches = days.flatMap((day) => day.punches);
      return {
        row: {
          ...person,
          ...summarise(days),
          openDates: days.filter(({ flags }) => flags.includes('forgotten_out')).map((day) => day.date),
          flags: [...new Set(days.flatMap(({ flags }) => flags))],
          delayedPunches: punches.filter((punch) => syncDelayMin(punch) > 0).length,
        },
        isOwed: days.some(bearsOnPay),
      };
    });
  });
}
