import { groupInto, inChunks } from '@workforce/core/collections';
import {
  type Crew,
  CREW_LOOKBACK_DAYS,
  type CrewFacts,
  crewFacts,
  type RecentPunch,
  type SkippedPunch,
  standingOf,
} from '@workforce/core/crew';
import { addDays, type DateRange, toInstant } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import { daysAround } from '@workforce/core/manual-punch';
import type { Person } from '@workforce/core/organisation';
import type { DayPlan } from '@workforce/core/plan';
import { MAX_SKEW_MS } from '@workforce/core/punch';
import { dateInZone, momentInZone, spanInZone } from '@workforce/core/zone';
import { loadPlans } from '../attendance/timelines';
import type { Db } from '../database/tables';
import type { Context } from '../http/api';
import { lastPings } from '../pings/queries';
import { toFlags } from '../punches/queries';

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
    // A phone that runs a little fast dates its punches ahead of this clock.
    .where('at', '<=', toInstant(now + MAX_SKEW_MS))
    .where('voided', '=', 0)
    .where('supersededBy', 'is', null)
    .execute();
  const punches = rows.map(({ id, userId, kind, at, projectId, source, flags, lat, lng }) => ({
    id,
    userId,
    kind,
    at,
    projectId,
    source,
    lat,
    lng,
    flags: toFlags(flags),
    siteId: null,
    voided: false,
    supersededBy: null,
  }));
  return groupInto(punches, ({ userId }) => userId);
}

/** At most `LIMITS.peoplePerCall` people. */
async function loadFacts(source: Source, people: readonly Person[]): Promise<CrewFacts[]> {
  const { db, setup, now } = source;
  const today = dateInZone(now, setup.org.timezone);
  const near = daysAround(today);
  const whole = { ...near, from: addDays(today, -CREW_LOOKBACK_DAYS) };
  const ids = people.map(({ id }) => id);
  const punches = await recentPunches(db, ids, momentInZone(whole.from, '00:00', setup.org.timezone), now);
  const pings = await lastPings(db, ids);
  const factsWith = (plans: Map<string, DayPlan[]>, { id, name }: Person): CrewFacts => {
    const recent = { punches: punches.get(id) ?? [], plans: plans.get(id) ?? [], ping: pings.get(id) };
    return crewFacts({ id, name }, recent, setup.org, now);
  };

  // An older shift can only date or lengthen a stay, so it is read just for those with one that looks unclosed.
  const nearPlans = await loadPlans(source, ids, near);
  const facts = people.map((person) => factsWith(nearPlans, person));
  const unclosedIds = facts
    .filter(({ stay, forgotten }) => forgotten.length > 0 || (stay && stay.date < today))
    .map(({ id }) => id);
  const wholePlans = await loadPlans(source, unclosedIds, whole);
  return facts.map((each) => (wholePlans.has(each.id) ? factsWith(wholePlans, each) : each));
}

export async function loadCrew(source: Source, people: readonly Person[]): Promise<Crew> {
  const members: Crew['members'] = [];
  for (const chunk of inChunks(people, LIMITS.peoplePerCall)) {
    for (const facts of await loadFacts(source, chunk)) {
      members.push(Object.assign(facts, { status: standingOf(facts, source.setup.org, source.now).status }));
    }
  }
  return { members };
}

export function loadSkippedPunches(
  { db, setup }: Source,
  userId: string,
  range: DateRange,
): Promise<SkippedPunch[]> {
  const { start, end } = spanInZone(range, setup.org.timezone);
  return db
    .selectFrom('skippedPunches')
    .select(['kind', 'at', 'actorName'])
    .where('userId', '=', userId)
    .where('at', '>=', toInstant(start))
    .where('at', '<', toInstant(end))
    .orderBy('at')
    .execute();
}
