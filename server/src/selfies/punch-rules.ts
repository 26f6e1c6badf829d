import { isLive, type Punch, type PunchFlag } from '@workforce/core/punch';
import type { Context } from '../http/api';
import { againstRules, type Refused } from '../http/refusal';
import { claimMedia } from '../media/claim';
import { predatesChange, type SentCapture } from '../punches/capture-rules';
import { addToReview, setPunchFlag } from './store';

interface ClockIn extends SentCapture {
  projectId?: string | null;
  selfieFileId?: string | null;
}

export interface SelfieFinding {
  fileId: string | null;
  digest: string | null;
  flags: PunchFlag[];
}

const selfieRequired = (message: string, details?: Refused['details']): Refused =>
  againstRules('selfie_required', message, details);

async function judgePhoto(context: Context, fileId: string): Promise<SelfieFinding> {
  const { db, actor } = context;
  const media = await db
    .selectFrom('media')
    .select(['userId', 'digest', 'purpose'])
    .where('id', '=', fileId)
    .executeTakeFirst();
  if (!media) throw selfieRequired('The selfie has not been uploaded.', { missingMedia: true });
  if (media.userId !== actor.id) throw selfieRequired('The selfie was uploaded by someone else.');
  const { digest, purpose } = media;
  const twin = await db
    .selectFrom('selfies')
    .select('punchId')
    .where('digest', '=', digest)
    .limit(1)
    .executeTakeFirst();
  await claimMedia(context, [fileId], 'selfie');
  return { fileId, digest, flags: twin || purpose ? ['selfie_reused'] : [] };
}

/** Refuses a person's own `in`, or says what its selfie adds to the punch. Null leaves nothing to review. */
export async function judgeSelfie(
  context: Context,
  clockIn: ClockIn,
  isSwitch: boolean,
): Promise<SelfieFinding | null> {
  if (clockIn.selfieFileId) return judgePhoto(context, clockIn.selfieFileId);
  const { org, selfieChangedAt } = context.setup;
  if (!org.selfieRequired || isSwitch) return null;
  // The `in` that this would switch from may still be on another phone.
  const mayBeSwitch = !!clockIn.projectId && !isLive(clockIn);
  if (!mayBeSwitch && !predatesChange(clockIn, selfieChangedAt))
    throw selfieRequired('Clocking in needs a selfie.');
  return { fileId: null, digest: null, flags: ['selfie_missing'] };
}

/** An `out` that arrives late can turn the project switch after it into the start of a stay with no selfie. */
export async function flagSwitchAfter({ db, setup }: Context, out: Punch): Promise<void> {
  if (!setup.org.selfieRequired) return;
  const next = await db
    .selectFrom('punches')
    .leftJoin('selfies', 'selfies.punchId', 'punches.id')
    .selectAll('punches')
    .select('selfies.punchId as reviewedAs')
    .where('punches.userId', '=', out.userId)
    .where('at', '>=', out.at)
    .where('id', '<>', out.id)
    .where('voided', '=', 0)
    .orderBy('at')
    .limit(1)
    .executeTakeFirst();
  if (next?.kind !== 'in' || next.source !== 'self' || next.reviewedAs || next.at < setup.selfieChangedAt)
    return;
  await setPunchFlag(db, next, 'selfie_missing', true);
  await addToReview(db, next, null);
}
