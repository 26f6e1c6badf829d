import { toInstant } from '@workforce/core/dates';
import type { User } from '@workforce/core/organisation';
import { type AnyRequest, type DecisionBody, lacksComment } from '@workforce/core/requests';
import { applyCorrection } from '../corrections/apply';
import { againstRules, forbidden, notFound, Refused } from '../http/refusal';
import { type Acting, alreadyClosed, closeRequest } from './engine';
import { loadRequest } from './queries';
import { loadStepRows, touchParties } from './routing';
import type { StepRow } from './tables';

interface Deciding extends Acting {
  actor: Pick<User, 'id' | 'name' | 'isAdmin'>;
}

function checkMayDecide({ actor }: Deciding, step: StepRow, request: AnyRequest): void {
  if (step.toAdmin ? !actor.isAdmin : step.approverId !== actor.id) {
    throw forbidden('This request is with another approver.');
  }
  if (request.userId === actor.id) throw forbidden('Someone else must decide your own request.');
  if (request.status !== 'pending') throw alreadyClosed(request);
  if (step.decidedAt) throw againstRules('already_decided', 'This level was already approved.');
  if (!step.due) throw againstRules('not_your_turn', 'This request waits at another level.');
}

export async function decideStep(
  context: Deciding,
  stepId: string,
  { decision, comment }: Omit<DecisionBody, 'id'>,
): Promise<AnyRequest> {
  const { db, actor, now } = context;
  const step = await db.selectFrom('approvalSteps').selectAll().where('id', '=', stepId).executeTakeFirst();
  if (!step) throw notFound('approval step');
  const request = await loadRequest(db, step.requestId);
  checkMayDecide(context, step, request);
  if (lacksComment({ decision, comment })) {
    throw new Refused(400, 'comment_required', 'Say why you reject this request.', { field: 'comment' });
  }

  await db
    .updateTable('approvalSteps')
    .set({ decision, comment: comment || null, approverId: actor.id, decidedAt: toInstant(now), due: 0 })
    .where('id', '=', stepId)
    .execute();
  const steps = await loadStepRows(db, request.id);
  const next = steps.find((later) => later.decision === 'waiting');
  if (decision === 'approved' && next) {
    await db.updateTable('approvalSteps').set({ due: 1 }).where('id', '=', next.id).execute();
    await touchParties(db, request, steps);
  } else {
    await closeRequest(context, request, decision);
    if (decision === 'approved' && request.kind === 'correction') await applyCorrection(context, request);
  }
  return loadRequest(db, request.id);
}
