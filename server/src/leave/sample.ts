import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, HOUR_MS, weekOf } from '@workforce/core/dates';
import type { LeaveType } from '@workforce/core/leave';
import type { DecisionBody } from '@workforce/core/requests';
import { decideStep } from '../approvals/decide';
import { PEOPLE, type SampleContext, type Worker } from '../demo/cast';
import { requestLeave } from './request-leave';

type Verdict = Omit<DecisionBody, 'id'>;

interface SampleRequest {
  person: Worker;
  type: LeaveType;
  /** Weeks from this one. Each request begins on a Monday. */
  week: number;
  days: number;
  reason: string;
  /** The supervisor's, then the manager's. */
  verdicts: Verdict[];
}

const ANNUAL = { id: randomUUID(), name_en: 'Annual leave', name_ar: 'إجازة سنوية', yearlyDays: 21 };
const SICK = { id: randomUUID(), name_en: 'Sick leave', name_ar: 'إجازة مرضية', yearlyDays: 30 };

const YES: Verdict = { decision: 'approved' };
const NO: Verdict = { decision: 'rejected', comment: 'We are two short that week. The week after is free.' };
const APPROVERS = [PEOPLE.supervisor, PEOPLE.manager];

const { employee, maria, yusuf } = PEOPLE;

// Past leave lies before the sample's punches begin.
const REQUESTS: SampleRequest[] = [
  { person: employee, type: ANNUAL, week: -54, days: 4, reason: 'Visiting family', verdicts: [YES, YES] },
  { person: employee, type: SICK, week: -7, days: 2, reason: 'Flu', verdicts: [YES, YES] },
  { person: employee, type: ANNUAL, week: 2, days: 2, reason: 'Moving house', verdicts: [NO] },
  { person: employee, type: ANNUAL, week: 3, days: 2, reason: 'Moving house', verdicts: [YES, YES] },
  { person: maria, type: ANNUAL, week: 2, days: 4, reason: 'My sister’s wedding', verdicts: [YES] },
  { person: yusuf, type: ANNUAL, week: 4, days: 3, reason: 'سفر مع العائلة', verdicts: [] },
];

export async function sampleLeave(context: SampleContext): Promise<void> {
  await context.db.insertInto('leaveTypes').values([ANNUAL, SICK]).execute();
  const monday = weekOf(context.today, 1).from;
  for (const [index, { person, type, week, days, reason, verdicts }] of REQUESTS.entries()) {
    const start = addDays(monday, week * 7);
    const askedAt = Math.min(context.now - (REQUESTS.length - index) * DAY_MS, Date.parse(start));
    const { steps } = await requestLeave(
      { ...context, actor: person, now: askedAt },
      {
        id: randomUUID(),
        leaveTypeId: type.id,
        start,
        end: addDays(start, days - 1),
        halfDay: false,
        reason,
      },
    );
    for (const [level, verdict] of verdicts.entries()) {
      const [step, approver] = [steps[level], APPROVERS[level]];
      if (!step || !approver) break;
      const actor = { ...approver, isAdmin: false };
      await decideStep({ ...context, actor, now: askedAt + (level + 1) * 3 * HOUR_MS }, step.id, verdict);
    }
  }
}
