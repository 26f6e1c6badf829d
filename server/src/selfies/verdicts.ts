import { toInstant } from '@workforce/core/dates';
import {
  SELFIES_PER_CALL,
  verdictApplies,
  type VerdictBody,
  type VerdictReply,
  VERDICTS,
} from '@workforce/core/selfies';
import { z } from 'zod';
import type { Context } from '../http/api';
import { note, uuid } from '../http/fields';
import { againstRules, forbidden } from '../http/refusal';
import { reportsOf, touchLines } from '../people/access';
import { setPunchFlag } from './store';

export const verdictSchema = z
  .object({
    id: uuid,
    punchIds: z.array(uuid).min(1).max(SELFIES_PER_CALL),
    verdict: z.enum(VERDICTS),
    reason: note.nullish(),
    revise: z.boolean().optional(),
  })
  .refine(({ verdict, reason }) => verdict === 'accepted' || !!reason, {
    path: ['reason'],
    error: 'a dispute needs a reason',
  });

type Reviewing = Pick<Context, 'db' | 'actor' | 'now'>;

/** An admin reviews anyone else, since nobody stands above the top of a reporting line. */
async function reviewableBy(context: Reviewing): Promise<(userId: string) => boolean> {
  if (context.actor.isAdmin) return (userId) => userId !== context.actor.id;
  const reports = new Set((await reportsOf(context)).map(({ id }) => id));
  return (userId) => reports.has(userId);
}

/** Decides those that it may, so that one person who changed crews does not cost the rest. Refuses if that is none. */
export async function giveVerdict(context: Reviewing, body: VerdictBody): Promise<VerdictReply> {
  const { db, actor, now } = context;
  const { id, verdict } = body;
  const mayReview = await reviewableBy(context);
  const named = await db
    .selectFrom('selfies')
    .innerJoin('punches', 'punches.id', 'selfies.punchId')
    .select(['punches.id', 'punches.userId', 'punches.flags', 'selfies.verdict as standing'])
    .where('selfies.punchId', 'in', body.punchIds)
    .execute();
  const allowed = named.filter(({ userId }) => mayReview(userId));
  if (allowed.length === 0) throw forbidden('None of these selfies is yours to review.');
  const open = allowed.filter(({ standing }) => verdictApplies(standing, body));
  if (open.length === 0 && allowed.some(({ standing }) => standing !== verdict)) {
    throw againstRules('already_reviewed', 'This selfie was disputed in the meantime.');
  }

  const decided = open.map((punch) => punch.id);
  if (decided.length > 0) {
    const given = { id, verdict, reason: body.reason || null, reviewerId: actor.id, at: toInstant(now) };
    await db
      .insertInto('selfieVerdicts')
      .values(decided.map((punchId) => ({ ...given, punchId })))
      .execute();
    await db.updateTable('selfies').set({ verdict, verdictId: id }).where('punchId', 'in', decided).execute();
    for (const punch of open) await setPunchFlag(db, punch, 'selfie_disputed', verdict === 'disputed');
    await touchLines(
      db,
      open.map(({ userId }) => userId),
    );
  }
  const allowedIds = new Set(allowed.map((punch) => punch.id));
  const skipped = [...new Set(body.punchIds)].filter((punchId) => !decided.includes(punchId));
  return {
    decided,
    skipped: skipped.map((punchId) => ({
      punchId,
      code: allowedIds.has(punchId) ? 'already_reviewed' : 'forbidden',
    })),
  };
}
