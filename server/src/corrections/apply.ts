import { randomUUID } from 'node:crypto';
import type { Timeline } from '@workforce/core/attendance';
import { planCorrection, type Proposal, type Replacement } from '@workforce/core/correction';
import { toInstant } from '@workforce/core/dates';
import { newPunch } from '@workforce/core/punch';
import type { RequestOf } from '@workforce/core/requests';
import type { StayRules } from '@workforce/core/stays';
import type { Acting } from '../approvals/engine';
import { loadTimeline } from '../attendance/timelines';
import { changeAuditedPunch, createAuditedPunches } from '../audit/audited-punches';
import { againstRules } from '../http/refusal';

export function planOrRefuse(proposal: Proposal, timeline: Timeline, rules: StayRules): Replacement[] {
  const replacements = planCorrection(proposal, timeline, rules);
  if (replacements) return replacements;
  throw againstRules(
    'correction_does_not_fit',
    `With the punches on record, these times cannot be the first in and last out of ${proposal.date}.`,
  );
}

/** Judged afresh, since punches may have arrived while the request waited. The last approver is the actor. */
export async function applyCorrection(context: Acting, request: RequestOf<'correction'>): Promise<void> {
  const { id, userId, date, reason } = request;
  const timeline = await loadTimeline(context, userId, { from: date, to: date });
  for (const { kind, at, supersedes } of planOrRefuse(request, timeline, context.setup.org)) {
    const punch = newPunch({
      id: randomUUID(),
      userId,
      kind,
      at,
      source: 'manual',
      projectId: supersedes[0]?.projectId ?? null,
      siteId: supersedes[0]?.siteId ?? null,
      enteredBy: context.actor.id,
      reason,
      correctionId: id,
      receivedAt: toInstant(context.now),
    });
    await createAuditedPunches(context, [punch], { reason });
    for (const old of supersedes)
      await changeAuditedPunch(context, old, { supersededBy: punch.id }, { reason });
  }
}
