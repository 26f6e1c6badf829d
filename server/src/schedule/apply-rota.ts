import { groupInto, inChunks, sumOf } from '@workforce/core/collections';
import { datesIn, type IsoDate, toInstant, weekdayOf } from '@workforce/core/dates';
import type { User } from '@workforce/core/organisation';
import { firstOwnDate, hasDuty, type Rota, shiftOfDuty } from '@workforce/core/rota';
import { dateInZone } from '@workforce/core/zone';
import type { Context } from '../http/api';
import { checkedRange } from '../http/fields';
import { forbidden, notFound } from '../http/refusal';
import { reportsOf, touchLines } from '../people/access';
import { listUsers, touchUsers } from '../people/queries';
import { insertEntries, loadEntries, type NewEntry } from './entries';
import { retireEntries } from './history';

/** Bounds the memory that the largest call needs. */
const DAYS_PER_BATCH = 20_000;

export interface RotaOutcome {
  /** Entries written. A day that already had its duty is left alone. */
  assigned: number;
  /** Entries that were replaced or cleared. */
  replaced: number;
}

async function refuseOwnPast(context: Context, { from }: Rota): Promise<void> {
  const { actor, now, setup } = context;
  const today = dateInZone(now, setup.org.timezone);
  const [entry] = await loadEntries(context, [actor.id], { from: today, to: today });
  if (from < firstOwnDate(entry?.shift, now, setup.org.timezone)) {
    throw forbidden('You cannot change your own past days, or a shift of your own that has begun.');
  }
}

/** The people that the rota names, if the actor may schedule every one of them. */
async function peopleToSchedule(context: Context, rota: Rota): Promise<User[]> {
  const { db, actor } = context;
  if (actor.role !== 'manager' && !actor.isAdmin) throw forbidden('Only managers assign schedules.');
  const allowed = actor.isAdmin ? await listUsers(db) : [actor, ...(await reportsOf(context))];
  const people = allowed.filter(({ id }) => rota.patterns.has(id));
  if (people.length < rota.patterns.size) {
    throw actor.isAdmin ? notFound('person') : forbidden('Someone here is not in your reporting line.');
  }
  if (rota.patterns.has(actor.id)) await refuseOwnPast(context, rota);
  return people;
}

async function applyToBatch(context: Context, rota: Rota, userIds: string[]): Promise<RotaOutcome> {
  const { db, actor } = context;
  const at = toInstant(context.now);
  const days = datesIn(rota).map((date) => ({ date, weekday: weekdayOf(date) }));
  const standing = groupInto(await loadEntries(context, userIds, rota), ({ userId }) => userId);
  const added: NewEntry[] = [];
  const leaving: { userId: string; dates: IsoDate[] }[] = [];
  for (const userId of userIds) {
    const entries = new Map(standing.get(userId)?.map((entry) => [entry.date, entry]));
    const dates = [];
    for (const { date, weekday } of days) {
      const duty = rota.patterns.get(userId)?.[weekday];
      if (!duty || hasDuty(entries.get(date), duty)) continue;
      if (entries.has(date)) dates.push(date);
      if (duty === 'none') continue;
      added.push({ userId, date, shift: shiftOfDuty(duty), assignedBy: actor.id, assignedAt: at });
    }
    if (dates.length > 0) leaving.push({ userId, dates });
  }
  // Most people lose the same dates, and so share one statement.
  for (const [dates, group] of groupInto(leaving, (each) => each.dates.join())) {
    const owners = group.map(({ userId }) => userId);
    await retireEntries(db, dates.split(','), owners, { by: actor.id, at });
  }
  await insertEntries(db, added);
  return { assigned: added.length, replaced: sumOf(leaving, ({ dates }) => dates.length) };
}

export async function applyRota(context: Context, rota: Rota): Promise<RotaOutcome> {
  const dayCount = datesIn(checkedRange(rota)).length;
  const people = await peopleToSchedule(context, rota);
  const total: RotaOutcome = { assigned: 0, replaced: 0 };
  for (const batch of inChunks([...rota.patterns.keys()], Math.ceil(DAYS_PER_BATCH / dayCount))) {
    const { assigned, replaced } = await applyToBatch(context, rota, batch);
    total.assigned += assigned;
    total.replaced += replaced;
  }
  await touchUsers(context.db, [...rota.patterns.keys()]);
  const supervisorIds = people.flatMap(({ supervisorId }) => supervisorId ?? []);
  await touchLines(context.db, supervisorIds);
  return total;
}
