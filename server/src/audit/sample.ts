import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, toInstant } from '@workforce/core/dates';
import { manualPunchFrom } from '@workforce/core/manual-punch';
import type { Punch } from '@workforce/core/punch';
import type { Db } from '../database/tables';
import { PEOPLE, type SampleContext, type Worker } from '../demo/cast';
import { changeAuditedPunch, createAuditedPunches, type PunchChanges } from './audited-punches';
import { markSeen } from './unseen';

/** Takes away these people's last `out` before the moment, and returns its time. */
export async function removeSampleOut(db: Db, userIds: string[], before: number): Promise<number> {
  const { id, at } = await db
    .selectFrom('punches')
    .select(['id', 'at'])
    .where('userId', 'in', userIds)
    .where('kind', '=', 'out')
    .where('source', '=', 'self')
    .where('at', '<', toInstant(before))
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  await db.deleteFrom('punches').where('id', '=', id).execute();
  return Date.parse(at);
}

async function enterOut(db: Db, person: Worker, ms: number, reason: string): Promise<Punch> {
  const now = ms + 2 * HOUR_MS;
  const body = { id: randomUUID(), userId: person.id, kind: 'out', at: toInstant(ms), reason } as const;
  const punch = { ...manualPunchFrom(body, PEOPLE.supervisor.id), receivedAt: toInstant(now) };
  await createAuditedPunches({ db, actor: PEOPLE.supervisor, now }, [punch], {
    reason,
    phoneAt: toInstant(now),
  });
  return punch;
}

async function amend(
  db: Db,
  actor: Worker,
  punch: Punch,
  changes: PunchChanges & { reason: string },
): Promise<void> {
  const now = Date.parse(punch.at) + 16 * HOUR_MS;
  await changeAuditedPunch({ db, actor, now }, punch, changes, {
    reason: changes.reason,
    phoneAt: toInstant(now),
  });
}

export async function sampleAudit({ db, now }: SampleContext): Promise<void> {
  const { manager, supervisor, employee, imran } = PEOPLE;
  const left = await removeSampleOut(db, [employee.id], now - 14 * DAY_MS);
  const entered = await enterOut(db, employee, left, 'Phone battery ran out');
  await amend(db, manager, entered, {
    at: toInstant(left + HOUR_MS),
    reason: 'Stayed for the concrete pour',
  });
  await markSeen(db, employee.id, Infinity);

  const finished = await removeSampleOut(db, [imran.id], now - 6 * DAY_MS);
  const mistake = await enterOut(db, imran, finished - 3 * HOUR_MS, 'Left early for the clinic');
  await amend(db, supervisor, mistake, { voided: true, reason: 'Entered for the wrong person' });
  await enterOut(db, imran, finished, 'Forgot to punch');
}
