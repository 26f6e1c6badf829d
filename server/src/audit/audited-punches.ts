import { randomUUID } from 'node:crypto';
import type { AuditAction } from '@workforce/core/audit';
import { indexById } from '@workforce/core/collections';
import { type Instant, toInstant } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import type { Punch } from '@workforce/core/punch';
import type { Db } from '../database/tables';
import { touchUsers } from '../people/queries';
import { insertPunches, toPunchRow } from '../punches/queries';
import { appendEntries } from './chain';

/** A write's context. The caller has already checked that the actor may do this. */
interface Acting {
  db: Db;
  actor: Person;
  now: number;
}

export interface AuditNote {
  reason: string | null;
  phoneAt?: Instant | null;
}

export type PunchChanges = Partial<Pick<Punch, 'at' | 'kind' | 'reason' | 'voided' | 'supersededBy'>>;

interface Change {
  before: Punch | null;
  after: Punch;
}

function actionOf({ before, after }: Change): AuditAction {
  if (!before) return 'create';
  return after.voided && !before.voided ? 'delete' : 'edit';
}

async function record(
  { db, actor, now }: Acting,
  changes: readonly Change[],
  { reason, phoneAt = null }: AuditNote,
): Promise<void> {
  const userIds = [...new Set(changes.map(({ after }) => after.userId))];
  const people = indexById(
    await db.selectFrom('users').select(['id', 'name']).where('id', 'in', userIds).execute(),
  );
  await appendEntries(
    db,
    changes.map(({ before, after }) => ({
      id: randomUUID(),
      punchId: after.id,
      userId: after.userId,
      actorId: actor.id,
      userName: people.get(after.userId)?.name ?? '',
      actorName: actor.name,
      action: actionOf({ before, after }),
      before: before && JSON.stringify(before),
      after: JSON.stringify(after),
      reason,
      phoneAt,
      at: toInstant(now),
    })),
  );
  const earlierActors = changes.flatMap(({ before }) => before?.enteredBy ?? []);
  await touchUsers(db, [...userIds, ...earlierActors, actor.id]);
}

/** Stores the punches, each with its `create` entry. */
export async function createAuditedPunches(
  context: Acting,
  punches: readonly Punch[],
  note: AuditNote,
): Promise<void> {
  if (punches.length === 0) return;
  await insertPunches(context.db, punches);
  await record(
    context,
    punches.map((after) => ({ before: null, after })),
    note,
  );
}

/** Stores the punch's next version with its entry, and returns it. */
export async function changeAuditedPunch(
  context: Acting,
  before: Punch,
  changes: PunchChanges,
  note: AuditNote,
): Promise<Punch> {
  const after: Punch = { ...before, ...changes, version: before.version + 1 };
  const { at, kind, reason, voided, supersededBy, version } = toPunchRow(after);
  await context.db
    .updateTable('punches')
    .set({ at, kind, reason, voided, supersededBy, version })
    .where('id', '=', before.id)
    .execute();
  await record(context, [{ before, after }], note);
  return after;
}
