import { toInstant } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import {
  type AnyRequest,
  canCancel,
  type RequestContent,
  type RequestStatus,
} from '@workforce/core/requests';
import { dateInZone } from '@workforce/core/zone';
import type { Context } from '../http/api';
import { againstRules, notFound, type Refused } from '../http/refusal';
import { levelsOf } from './chains';
import { loadRequest } from './queries';
import { loadStepRows, newStep, routeSteps, touchParties } from './routing';

/** The part of a write's context that the sample can supply too. */
export interface Acting extends Pick<Context, 'db' | 'setup' | 'now'> {
  actor: Person;
}

/** Records the actor's request and sends it up its kind's chain. `requestId` must be new. */
export async function startApproval(
  { db, actor, now }: Omit<Acting, 'setup'>,
  { requestId: id, ...content }: RequestContent & { requestId: string },
): Promise<AnyRequest> {
  const request = { id, kind: content.kind, userId: actor.id };
  await db
    .insertInto('requests')
    .values({ ...request, status: 'pending', content: JSON.stringify(content), createdAt: toInstant(now) })
    .execute();
  const steps = (await levelsOf(db, content.kind)).map((level) => newStep(id, level));
  await routeSteps(db, request, steps);
  return loadRequest(db, id);
}

export async function closeRequest(
  { db, now }: Acting,
  request: AnyRequest,
  status: Exclude<RequestStatus, 'pending'>,
): Promise<void> {
  await db
    .updateTable('requests')
    .set({ status, closedAt: toInstant(now) })
    .where('id', '=', request.id)
    .execute();
  await db
    .updateTable('approvalSteps')
    .set({ decision: 'skipped', due: 0 })
    .where('requestId', '=', request.id)
    .where('decision', '=', 'waiting')
    .execute();
  await touchParties(db, request, await loadStepRows(db, request.id));
}

export const alreadyClosed = ({ status }: AnyRequest): Refused =>
  status === 'cancelled'
    ? againstRules('already_cancelled', 'This request was already cancelled.')
    : againstRules('already_decided', `This request was already ${status}.`);

export async function cancelRequest(context: Acting, requestId: string): Promise<AnyRequest> {
  const { db, actor, setup, now } = context;
  const request = await loadRequest(db, requestId);
  if (request.userId !== actor.id) throw notFound('request');
  if (request.kind === 'form') throw againstRules('not_cancellable', 'A submitted form cannot be cancelled.');
  if (!canCancel(request, dateInZone(now, setup.org.timezone))) {
    throw request.kind === 'leave' && request.status === 'approved'
      ? againstRules('leave_begun', 'This leave has begun, so it cannot be cancelled.')
      : alreadyClosed(request);
  }
  await closeRequest(context, request, 'cancelled');
  return loadRequest(db, requestId);
}
