import { randomUUID } from 'node:crypto';
import type { User } from '@workforce/core/organisation';
import type { ChainLevel } from '@workforce/core/requests';
import { compiledOnce } from '../database/compiled';
import { type Db, toBit } from '../database/tables';
import { lineUpFrom } from '../people/access';
import { listUsers, touchUsers } from '../people/queries';
import type { RequestRow, StepRow } from './tables';

type Routed = Pick<RequestRow, 'id' | 'userId'>;

export function newStep(requestId: string, { level, approverRole, approverId }: ChainLevel): StepRow {
  return {
    id: randomUUID(),
    requestId,
    level,
    approverRole: approverRole ?? null,
    namedApproverId: approverId ?? null,
    approverId: null,
    toAdmin: 0,
    due: 0,
    decision: 'waiting',
    comment: null,
    decidedAt: null,
  };
}

export const loadStepRows = (db: Db, requestId: string): Promise<StepRow[]> =>
  db.selectFrom('approvalSteps').selectAll().where('requestId', '=', requestId).orderBy('level').execute();

async function activeAdminIds(db: Db): Promise<string[]> {
  const admins = db.selectFrom('users').select('id').where('isAdmin', '=', 1).where('active', '=', 1);
  return (await admins.execute()).map(({ id }) => id);
}

/** Tells the phones of the requester and of everyone who holds one of these steps. */
export async function touchParties(db: Db, { userId }: Routed, steps: readonly StepRow[]): Promise<void> {
  const admins = steps.some(({ toAdmin }) => toAdmin) ? await activeAdminIds(db) : [];
  await touchUsers(db, [userId, ...steps.flatMap(({ approverId }) => approverId ?? []), ...admins]);
}

async function holderOf(db: Db, step: StepRow, above: readonly User[]): Promise<string | null> {
  const candidates = step.namedApproverId
    ? await listUsers(db, step.namedApproverId)
    : above.filter(({ role }) => role === step.approverRole);
  return candidates.find(({ active }) => active)?.id ?? null;
}

/** Gives each level after the last approved one to its holder today, and the rest to the admins if none is left. */
export async function routeSteps(db: Db, request: Routed, steps: readonly StepRow[]): Promise<void> {
  const above = (await lineUpFrom(db, request.userId)).slice(1);
  const routed = steps.slice(0, steps.findLastIndex(({ decision }) => decision === 'approved') + 1);
  const taken = new Set([null, request.userId, ...routed.map(({ approverId }) => approverId)]);
  let someoneWaits = false;
  for (const step of steps.slice(routed.length).filter(({ toAdmin }) => !toAdmin)) {
    const approverId = await holderOf(db, step, above);
    const waits = !taken.has(approverId);
    const due = toBit(waits && !someoneWaits);
    routed.push({ ...step, approverId, due, decision: waits ? 'waiting' : 'skipped' });
    taken.add(approverId);
    someoneWaits ||= waits;
  }
  if (!someoneWaits) {
    const level = (routed.at(-1)?.level ?? 0) + 1;
    const adminStep = steps.find(({ toAdmin }) => toAdmin) ?? newStep(request.id, { level });
    routed.push({ ...adminStep, toAdmin: 1, due: 1 });
  }
  await db.deleteFrom('approvalSteps').where('requestId', '=', request.id).execute();
  await db.insertInto('approvalSteps').values(routed).execute();
  await touchParties(db, request, [...steps, ...routed]);
}

// An import asks this for each changed person. `cross join` makes SQLite start from the few people below.
const requestsRoutedThrough = compiledOnce((db, { personId }: { personId: string }) =>
  db
    .withRecursive('below(id)', (scope) =>
      scope
        .selectFrom('users')
        .select('id')
        .where('id', '=', personId)
        .unionAll(
          scope.selectFrom('below').innerJoin('users', 'users.supervisorId', 'below.id').select('users.id'),
        ),
    )
    .selectFrom('below')
    .crossJoin('requests')
    .select(['requests.id', 'requests.userId'])
    .whereRef('requests.userId', '=', 'below.id')
    .where('status', '=', 'pending')
    .union(
      db
        .selectFrom('approvalSteps')
        .innerJoin('requests', 'requests.id', 'approvalSteps.requestId')
        .select(['requests.id', 'requests.userId'])
        .where('namedApproverId', '=', personId)
        .where('status', '=', 'pending'),
    ),
);

/** Call once the person's change is stored. */
export async function moveWaitingSteps(db: Db, before: User, after: User): Promise<void> {
  if ((['active', 'role', 'supervisorId'] as const).every((field) => before[field] === after[field])) return;
  for (const request of await requestsRoutedThrough(db, { personId: after.id })) {
    await routeSteps(db, request, await loadStepRows(db, request.id));
  }
}
