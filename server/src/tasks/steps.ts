import { DAY_MS, type Instant, toInstant } from '@workforce/core/dates';
import {
  FINISHED_LISTED_DAYS,
  isFinished,
  type MeetingStatus,
  type MeetingStep,
  needsOutcome,
  type StepBody,
  type TaskStatus,
  type TaskStep,
} from '@workforce/core/tasks';
import { z } from 'zod';
import { note, uuid } from '../http/fields';
import { againstRules, invalidField } from '../http/refusal';

export const listedSince = (now: number): Instant => toInstant(now - FINISHED_LISTED_DAYS * DAY_MS);

export function stepSchema<Step extends string>(steps: readonly Step[]): z.ZodType<StepBody<Step>> {
  return z.object({ id: uuid, status: z.enum(steps), outcome: note.optional() });
}

/** The columns that a step changes. What is finished stays as it ended. */
export function changeOfStep<Step extends TaskStep | MeetingStep>(
  from: TaskStatus | MeetingStatus,
  { status, outcome }: StepBody<Step>,
  now: number,
): { status: Step; outcome: string | null; finishedAt: Instant | null } {
  if (isFinished(from)) throw againstRules('already_finished', `This is already ${from}.`);
  if (needsOutcome(status) && !outcome) throw invalidField('outcome', 'must not be blank');
  if (!isFinished(status)) return { status, outcome: null, finishedAt: null };
  return { status, outcome: outcome || null, finishedAt: toInstant(now) };
}
