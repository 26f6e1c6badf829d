import {
  type LeaveBody,
  leaveCost,
  type LeaveDatesProblem,
  leaveDatesProblem,
  type LeaveProblem,
  leaveProblem,
  yearOf,
} from '@workforce/core/leave';
import { LIMITS } from '@workforce/core/limits';
import type { AnyRequest } from '@workforce/core/requests';
import { type Acting, startApproval } from '../approvals/engine';
import { loadPlans } from '../attendance/timelines';
import { toBit } from '../database/tables';
import { againstRules, invalidField } from '../http/refusal';
import { loadLedger } from './queries';

const END_PROBLEMS: Record<LeaveDatesProblem, string> = {
  end_before_start: 'must not be before start',
  half_day_range: 'must equal start for a half day',
  range_too_long: `leave may span at most ${LIMITS.rangeDays} days`,
};

function describe(problem: LeaveProblem): string {
  if (problem.code === 'insufficient_balance') {
    return `Insufficient balance. Days left for ${problem.year}: ${problem.remaining}.`;
  }
  return problem.code === 'overlap'
    ? 'These dates overlap leave that is pending or approved.'
    : 'These dates hold no working day.';
}

export async function requestLeave(
  context: Acting,
  { id, reason, ...asked }: LeaveBody,
): Promise<AnyRequest> {
  const { db, actor, setup } = context;
  const datesProblem = leaveDatesProblem(asked);
  if (datesProblem) throw invalidField('end', END_PROBLEMS[datesProblem]);
  const ledger = await loadLedger(db, actor.id, { first: yearOf(asked.start), last: yearOf(asked.end) });
  const type = ledger.types.find((known) => known.id === asked.leaveTypeId);
  if (!type) throw invalidField('leaveTypeId', 'there is no such leave type');

  const plans = await loadPlans(context, [actor.id], { from: asked.start, to: asked.end });
  const costed = { ...asked, ...leaveCost(plans.get(actor.id) ?? [], asked.halfDay, setup.org) };
  const problem = leaveProblem(ledger, type, costed);
  if (problem) throw againstRules(problem.code, describe(problem));

  const { name_en, name_ar } = type;
  const content = { ...costed, name_en, name_ar, reason };
  const request = await startApproval(context, { kind: 'leave', requestId: id, ...content });
  await db
    .insertInto('leavePeriods')
    .values({ ...asked, id, userId: actor.id, halfDay: toBit(asked.halfDay) })
    .execute();
  return request;
}
