import { isClockSkewed } from '@workforce/core/punch';
import {
  afterStep,
  allowsStep,
  MAX_VISIT_PHOTOS,
  type StepBodies,
  type Visit,
  type VisitStep,
} from '@workforce/core/visits';
import { z } from 'zod';
import type { Api, Context } from '../http/api';
import { capture, idParams, instant, note, requiredNote, uuid } from '../http/fields';
import { againstRules, notFound } from '../http/refusal';
import { claimMedia } from '../media/claim';
import { touchUsers } from '../people/queries';
import { findVisit, saveVisit } from './queries';

const photoIds = z
  .array(uuid)
  .min(1, 'needs at least 1 photo')
  .max(MAX_VISIT_PHOTOS, `may hold at most ${MAX_VISIT_PHOTOS} photos`)
  .refine((ids) => new Set(ids).size === ids.length, 'a photo repeats');

const REFUSALS: Record<Visit['status'], string> = {
  pending: 'Check in to this visit first.',
  in_progress: 'This visit is already in progress.',
  done: 'This visit is already done.',
  skipped: 'This visit was skipped.',
};

/** What the steps that carry a time or photos have. */
interface Evidence {
  id: string;
  at?: string;
  sentAt?: string;
  lastServerTime?: string | null;
  photoIds?: string[];
}

async function takeStep<Step extends VisitStep>(
  context: Context,
  visitId: string,
  step: Step,
  body: StepBodies[Step],
): Promise<Visit> {
  const { db, actor, now } = context;
  const before = await findVisit(db, visitId);
  // The flag is not asked for here: work that was queued before it was taken away is still recorded.
  if (before?.engineerId !== actor.id) throw notFound('visit');
  if (!allowsStep(before, step)) throw againstRules(`visit_${before.status}`, REFUSALS[before.status]);

  const { at, sentAt, lastServerTime, photoIds = [] }: Evidence = body;
  if (photoIds.some((id) => before.photoIds.includes(id))) {
    throw againstRules('photo_repeated', 'A check-in photo cannot also be a check-out photo.');
  }
  await claimMedia(context, photoIds, 'visit');
  const visit = afterStep(before, step, body);
  if (at && sentAt && isClockSkewed({ at, sentAt, lastServerTime }, now)) {
    visit.flags = [...new Set([...visit.flags, 'clock_skew' as const])];
  }
  await saveVisit(db, visit);
  await touchUsers(db, [actor.id]);
  return visit;
}

export function stepRoutes(api: Api): void {
  function add<Step extends VisitStep>(step: Step, summary: string, body: z.ZodType<StepBodies[Step]>): void {
    api.write(`/visits/:id/${step}`, { summary, params: idParams, body }, (context) =>
      takeStep(context, context.params.id, step, context.body),
    );
  }
  const leaving = { at: instant, sentAt: instant, photoIds, outcome: requiredNote };
  add('check-in', 'Check in to your visit', idParams.extend({ ...capture, photoIds }));
  add('notes', 'Replace the notes of your visit', idParams.extend({ notes: note }));
  add('check-out', 'Check out of your visit', idParams.extend(leaving));
  add('skip', 'Skip your visit', idParams.extend({ reason: requiredNote }));
}
