import { meaningOfIn } from '@workforce/core/clock-state';
import { toInstant } from '@workforce/core/dates';
import { isLive, newPunch, type Punch, PUNCH_KINDS } from '@workforce/core/punch';
import { z } from 'zod';
import { loadClockState } from '../attendance/clock-state';
import type { Context } from '../http/api';
import { capture, uuid } from '../http/fields';
import { againstRules } from '../http/refusal';
import { checkProjectPunch } from '../projects/check-punch';
import { flagSwitchAfter, judgeSelfie, type SelfieFinding } from '../selfies/punch-rules';
import { addToReview } from '../selfies/store';
import { judgeCapture } from './capture-rules';
import { insertPunches } from './queries';

export const ownPunchSchema = z.object({
  id: uuid,
  source: z.literal('self').optional(),
  kind: z.enum(PUNCH_KINDS),
  ...capture,
  projectId: uuid.nullish(),
  selfieFileId: uuid.nullish(),
});

export type OwnPunch = z.output<typeof ownPunchSchema>;

async function judgeClockIn(context: Context, body: OwnPunch): Promise<SelfieFinding | null> {
  const clock = await loadClockState(context, context.actor.id, Date.parse(body.at));
  const meaning = meaningOfIn(clock, body.projectId);
  // A delayed one is kept: the `out` before it may still be on another phone.
  if (meaning === 'repeat' && isLive(body)) throw againstRules('already_in', 'Already clocked in');
  return judgeSelfie(context, body, meaning === 'switch');
}

export async function takeOwnPunch(context: Context, body: OwnPunch): Promise<Punch> {
  const { db, actor, now } = context;
  await checkProjectPunch(context, body);
  const punch = newPunch({
    id: body.id,
    userId: actor.id,
    kind: body.kind,
    at: body.at,
    source: 'self',
    projectId: body.projectId ?? null,
    receivedAt: toInstant(now),
    ...judgeCapture(context, body),
  });
  const selfie = body.kind === 'in' ? await judgeClockIn(context, body) : null;
  punch.selfieFileId = selfie?.fileId ?? null;
  punch.flags.push(...(selfie?.flags ?? []));
  await insertPunches(db, [punch]);
  if (selfie) await addToReview(db, punch, selfie.digest);
  if (body.kind === 'out') await flagSwitchAfter(context, punch);
  return punch;
}
