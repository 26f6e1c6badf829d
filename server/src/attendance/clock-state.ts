import { type ClockState, clockStateAt } from '@workforce/core/clock-state';
import { DAY_MS, toInstant, widenRange } from '@workforce/core/dates';
import { CONTEXT_DAYS, type PunchFacts } from '@workforce/core/stays';
import { dateInZone } from '@workforce/core/zone';
import { compiledOnce } from '../database/compiled';
import type { Context } from '../http/api';
import { loadPlans } from './timelines';

type Span = Record<'userId' | 'start' | 'end', string>;

const latestCountedFirst = compiledOnce((db, { userId, start, end, limit }: Span & { limit: number }) =>
  db
    .selectFrom('punches')
    .select(['id', 'kind', 'at', 'projectId', 'siteId'])
    .where('userId', '=', userId)
    .where('at', '>=', start)
    .where('at', '<=', end)
    .where('voided', '=', 0)
    .where('supersededBy', 'is', null)
    .orderBy('at', 'desc')
    .limit(limit),
);

const EVERY_PUNCH = 2 ** 31 - 1;

/** One person's state at a moment. When they are out, `stay` is null. */
export async function loadClockState(
  source: Pick<Context, 'db' | 'setup'>,
  userId: string,
  ms: number,
): Promise<ClockState> {
  const { db, setup } = source;
  const span = { userId, start: toInstant(ms - CONTEXT_DAYS * DAY_MS), end: toInstant(ms) };
  // Nearly every clock-in follows a plain `out`, which ends any stay, so the history need not be read.
  const [last, before] = await latestCountedFirst(db, { ...span, limit: 2 });
  if (!last || (last.kind === 'out' && last.at !== before?.at)) return { status: 'out', stay: null };

  const rows = await latestCountedFirst(db, { ...span, limit: EVERY_PUNCH });
  const punches = rows.map((row): PunchFacts => ({ ...row, voided: false, supersededBy: null }));
  const date = dateInZone(ms, setup.org.timezone);
  const plans = await loadPlans(source, [userId], widenRange({ from: date, to: date }, CONTEXT_DAYS));
  const state = clockStateAt(ms, punches, plans.get(userId) ?? [], setup.org);
  return state.status === 'out' ? { status: 'out', stay: null } : state;
}
