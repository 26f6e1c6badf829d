import { type ClockState, clockStateAt } from '@workforce/core/clock-state';
import { DAY_MS, toInstant, widenRange } from '@workforce/core/dates';
import { CONTEXT_DAYS, type PunchFacts } from '@workforce/core/stays';
import { dateInZone } from '@workforce/core/zone';
import { type SelectQueryBuilder, sql } from 'kysely';
import { compiledOnce } from '../database/compiled';
import type { Db, Tables } from '../database/tables';
import type { Context } from '../http/api';
import { loadPlans } from './timelines';

type Span = Record<'userId' | 'start' | 'end', string>;

type Counted = Omit<PunchFacts, 'voided' | 'supersededBy'>;

const counted = (db: Db, { userId, start, end }: Span): SelectQueryBuilder<Tables, 'punches', Counted> =>
  db
    .selectFrom('punches')
    .select(['id', 'kind', 'at', 'projectId', 'siteId'])
    .where('userId', '=', userId)
    .where('at', '>=', start)
    .where('at', '<=', end)
    .where('voided', '=', 0)
    .where('supersededBy', 'is', null);

const allCounted = compiledOnce(counted);
// SQLite plans a statement anew each time that its limit is bound as a parameter.
const lastTwoCounted = compiledOnce((db, span: Span) =>
  counted(db, span).orderBy('at', 'desc').limit(sql.lit(2)),
);

/** One person's state at a moment. When they are out, `stay` is null. */
export async function loadClockState(
  source: Pick<Context, 'db' | 'setup'>,
  userId: string,
  ms: number,
): Promise<ClockState> {
  const { db, setup } = source;
  const span = { userId, start: toInstant(ms - CONTEXT_DAYS * DAY_MS), end: toInstant(ms) };
  // Nearly every clock-in follows a plain `out`, which ends any stay, so the history need not be read.
  const [last, before] = await lastTwoCounted(db, span);
  if (!last || (last.kind === 'out' && last.at !== before?.at)) return { status: 'out', stay: null };

  const rows = await allCounted(db, span);
  const punches = rows.map((row): PunchFacts => ({ ...row, voided: false, supersededBy: null }));
  const date = dateInZone(ms, setup.org.timezone);
  const plans = await loadPlans(source, [userId], widenRange({ from: date, to: date }, CONTEXT_DAYS));
  const state = clockStateAt(ms, punches, plans.get(userId) ?? [], setup.org);
  return state.status === 'out' ? { status: 'out', stay: null } : state;
}
