import { groupInto, inChunks } from '@workforce/core/collections';
import {
  type Crew,
  CREW_LOOKBACK_DAYS,
  crewFacts,
  type RecentPunch,
  type SkippedPunch,
  standingOf,
} from '@workforce/core/crew';
import { addDays, type DateRange, toInstant } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import type { Person } from '@workforce/core/organisation';
import type { PunchFlag } from '@workforce/core/punch';
import { dateInZone, momentInZone } from '@workforce/core/zone';
import { loadPlans } from '../attendance/timelines';
import type { Db } from '../database/tables';
import type { Context } from '../http/api';
import { lastPings } from '../pings/queries';

type Source = Pick<Context, 'db' | 'setup' | 'now'>;

/** Half of a punch's columns: the screen polls, and reading rows is most of its cost. */
async function recentPunches(
  db: Db,
  userIds: string[],
  start: number,
  now: number,
): Promise<Map<string, RecentPunch[]>> {
  const rows = await db
    .selectFrom('punches')
    .select(['id', 'userId', 'kind', 'at', 'projectId', 'source', 'flags', 'lat', 'lng'])
    .where('userId', 'in', userIds)
    .where('at', '>=', toInstant(start))
    .where('at', '<=', toInstant(now))
    .where('voided', '=', 0)
    .where('supersededBy', 'is', null)
    .execute();
  const punches = rows.map((row) => ({
    ...row,
    flags: row.flags ? (row.flags.split(',') as PunchFlag[]) : [],
    siteId: null,
    voided: false,
    supersededBy: null,
  }));
  return groupInto(punches, ({ userId }) => userId);
}

export async function loadCrew(source: Source, people: readonly Person[]): Promise<Crew> {
  const { db, setup, now } = source;
  const today = dateInZone(now, setup.org.timezone);
  const range = { from: addDays(today, -CREW_LOOKBACK_DAYS), to: addDays(today, 1) };
  const start = momentInZone(range.from, '00:00', setup.org.timezone);
  const members: Crew['members'] = [];
  for (const chunk of inChunks(people, LIMITS.peoplePerCall)) {
    const ids = chunk.map(({ id }) => id);
    const punches = await recentPunches(db, ids, start, now);
    const plans = await loadPlans(source, ids, range);
    const pings = await lastPings(db, ids);
    for (const person of chunk) {
      const { id } = person;
      const recent = { punches: punches.get(id) ?? [], plans: plans.get(id) ?? [], ping: pings.get(id) };
      const facts = crewFacts(person, recent, setup.org, now);
      members.push({ ...facts, status: standingOf(facts, setup.org, now).status });
    }
  }
  return { members };
}

export function loadSkippedPunches(
  { db, setup }: Source,
  userId: string,
  { from, to }: DateRange,
): Promise<SkippedPunch[]> {
  const startOf = (date: string): string => toInstant(momentInZone(date, '00:00', setup.org.timezone));
  return db
    .selectFrom('skippedPunches')
    .select(['kind', 'at', 'actorName'])
    .where('userId', '=', userId)
    .where('at', '>=', startOf(from))
    .where('at', '<', startOf(addDays(to, 1)))
    .orderBy('at')
    .execute();
}
