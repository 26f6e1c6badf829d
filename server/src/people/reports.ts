import { inChunks } from '@workforce/core/collections';
import { DAY_MS, toInstant } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import type { Person } from '@workforce/core/organisation';
import type { Reports } from '@workforce/core/reports';
import type { Context } from '../http/api';
import { reportsOf } from './access';

/** Two pay runs. */
const LEAVER_LISTED_DAYS = 62;

/** Someone with no punch at all is kept too: theirs may all be on the phone that can no longer send them. */
async function recentAmong({ db, now }: Context, people: readonly Person[]): Promise<Person[]> {
  const since = toInstant(now - LEAVER_LISTED_DAYS * DAY_MS);
  const recent: Person[] = [];
  for (const chunk of inChunks(people, LIMITS.peoplePerCall)) {
    const ids = chunk.map(({ id }) => id);
    const found = await db
      .selectFrom('users')
      .select(['id', 'name'])
      .where('id', 'in', ids)
      .where((eb) => {
        const punches = eb.selectFrom('punches').select('at').whereRef('userId', '=', 'users.id');
        return eb.or([eb.exists(punches.where('at', '>=', since)), eb.not(eb.exists(punches))]);
      })
      .orderBy('name')
      .execute();
    recent.push(...found);
  }
  return recent;
}

export async function listReports(context: Context): Promise<Reports> {
  const reports = await reportsOf(context);
  const disabled = reports.filter(({ active }) => !active);
  return {
    people: reports.filter(({ active }) => active).map(({ id, name }) => ({ id, name })),
    leavers: await recentAmong(context, disabled),
  };
}
