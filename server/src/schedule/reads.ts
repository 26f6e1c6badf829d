import { lengthInDays, rangeHolds } from '@workforce/core/dates';
import { leadsPeople } from '@workforce/core/organisation';
import { packTeam, type TeamSchedule } from '@workforce/core/team-schedule';
import { z } from 'zod';
import { personRangeQuery } from '../attendance/feature';
import { loadPlans } from '../attendance/timelines';
import type { Api } from '../http/api';
import { checkedRange, date, uuid } from '../http/fields';
import { forbidden, invalidField } from '../http/refusal';
import { reportsOf, requireSight } from '../people/access';
import { loadEntries } from './entries';
import { loadVersions } from './history';

/** Six weeks, the most that a month's grid shows. */
const MAX_TEAM_DAYS = 42;

export function scheduleReads(api: Api): void {
  const entriesRoute = { summary: 'Read one person’s schedule', query: personRangeQuery };
  api.read('/schedule', entriesRoute, async (context) => {
    const userId = context.query.userId ?? context.actor.id;
    await requireSight(context, userId);
    return { entries: await loadEntries(context, [userId], checkedRange(context.query)) };
  });

  const historyRoute = {
    summary: 'Read who assigned one day, and what it replaced',
    query: z.object({ date, userId: uuid.optional() }),
  };
  api.read('/schedule/history', historyRoute, async (context) => {
    const { userId = context.actor.id, date: day } = context.query;
    await requireSight(context, userId);
    return { versions: await loadVersions(context, userId, day) };
  });

  const teamRoute = {
    summary: 'Read your own plans and those of the people you act for',
    query: z.object({ from: date, to: date }),
  };
  api.read('/schedule/team', teamRoute, async (context): Promise<TeamSchedule> => {
    const { actor, setup, query } = context;
    if (!leadsPeople(actor)) throw forbidden('Only supervisors and managers have a team.');
    if (lengthInDays(query) > MAX_TEAM_DAYS) {
      throw invalidField('to', `a team’s range may hold at most ${MAX_TEAM_DAYS} days`);
    }
    const range = checkedRange(query);
    const people = [actor, ...(await reportsOf(context)).filter(({ active }) => active)];
    const userIds = people.map(({ id }) => id);
    const holidays = setup.holidays.filter((holiday) => rangeHolds(range, holiday.date));
    return packTeam(range, holidays, people, await loadPlans(context, userIds, range));
  });
}
