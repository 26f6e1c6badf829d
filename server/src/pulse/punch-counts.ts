import type { Pulse } from '@workforce/core/api';
import { monthOf, toInstant, widenRange } from '@workforce/core/dates';
import { CONTEXT_DAYS } from '@workforce/core/stays';
import { dateInZone, spanInZone } from '@workforce/core/zone';
import { compiledOnce } from '../database/compiled';
import type { Context } from '../http/api';

const countPunches = compiledOnce((db, { userId, start, end }: Record<'userId' | 'start' | 'end', string>) =>
  db
    .selectFrom('punches')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('at', '>=', start)
    .where('at', '<', end),
);

/** Punches are never deleted, so a count that stands still means that none has been added. */
export async function countPunchesByMonth({ db, actor, setup, now }: Context): Promise<Pulse['punchCounts']> {
  const { timezone } = setup.org;
  const counts: Pulse['punchCounts'] = {};
  for (const offset of [-1, 0, 1]) {
    const month = monthOf(dateInZone(now, timezone), offset);
    const { start, end } = spanInZone(widenRange(month, CONTEXT_DAYS), timezone);
    const [found] = await countPunches(db, {
      userId: actor.id,
      start: toInstant(start),
      end: toInstant(end),
    });
    counts[month.from] = found?.count ?? 0;
  }
  return counts;
}
