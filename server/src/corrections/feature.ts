import { randomUUID } from 'node:crypto';
import { attendanceDays } from '@workforce/core/attendance';
import { type CorrectionBody, type ProposalProblem, proposalProblem } from '@workforce/core/correction';
import { addDays, HOUR_MS, MINUTE_MS, toInstant } from '@workforce/core/dates';
import type { AnyRequest } from '@workforce/core/requests';
import { z } from 'zod';
import { type Acting, startApproval } from '../approvals/engine';
import { loadDays, loadTimeline } from '../attendance/timelines';
import { PEOPLE, type SampleContext } from '../demo/cast';
import type { Feature } from '../feature';
import { date, instant, requiredNote, uuid } from '../http/fields';
import { invalidField } from '../http/refusal';
import { planOrRefuse } from './apply';

const correctionSchema = z.object({
  id: uuid,
  date,
  proposedIn: instant.nullable().default(null),
  proposedOut: instant.nullable().default(null),
  reason: requiredNote,
});

const PROBLEMS: Record<ProposalProblem, string> = {
  nothing_proposed: 'propose an in, an out or both',
  out_before_in: 'must be after proposedIn',
  in_future: 'must not be in the future',
};

async function requestCorrection(context: Acting, { id, ...proposal }: CorrectionBody): Promise<AnyRequest> {
  const { actor, setup, now } = context;
  const problem = proposalProblem(proposal, now);
  if (problem) throw invalidField(proposal.proposedOut ? 'proposedOut' : 'proposedIn', PROBLEMS[problem]);
  const range = { from: proposal.date, to: proposal.date };
  const timeline = await loadTimeline(context, actor.id, range);
  planOrRefuse(proposal, timeline, setup.org);
  const [day] = attendanceDays(range, timeline, setup.org, now);
  const recorded = { recordedIn: day?.firstIn ?? null, recordedOut: day?.lastOut ?? null };
  return startApproval(context, { kind: 'correction', requestId: id, ...proposal, ...recorded });
}

async function sampleCorrection(context: SampleContext): Promise<void> {
  const { today, now } = context;
  const days = await loadDays(context, PEOPLE.imran.id, {
    from: addDays(today, -10),
    to: addDays(today, -2),
  });
  const day = days.findLast(({ lastOut }) => lastOut);
  if (!day?.lastOut) return;
  await requestCorrection(
    { ...context, actor: PEOPLE.imran, now: now - 5 * HOUR_MS },
    {
      id: randomUUID(),
      date: day.date,
      proposedIn: null,
      proposedOut: toInstant(Date.parse(day.lastOut) + 45 * MINUTE_MS),
      reason: 'I was called back to let the lift contractor out.',
    },
  );
}

export const correctionsFeature: Feature = {
  sample: sampleCorrection,
  routes(api) {
    const route = { summary: 'Ask for a day’s first in or last out to be corrected', body: correctionSchema };
    api.write('/corrections', route, (context) => requestCorrection(context, context.body));
  },
};
