import { toInstant } from '@workforce/core/dates';
import {
  canEdit,
  canVoid,
  editedFields,
  type EditPunchBody,
  isStale,
  type ManualPunchBody,
  manualPunchFrom,
  manualPunchProblem,
  type VoidPunchBody,
} from '@workforce/core/manual-punch';
import { MAX_SKEW_MS, type Punch, PUNCH_KINDS } from '@workforce/core/punch';
import { z } from 'zod';
import { type AuditNote, changeAuditedPunch, createAuditedPunches } from '../audit/audited-punches';
import type { Context } from '../http/api';
import { instant, requiredNote, uuid } from '../http/fields';
import { againstRules, forbidden, notFound } from '../http/refusal';
import { requireSight } from '../people/access';
import { loadPunches, toPunch } from './queries';

const kind = z.enum(PUNCH_KINDS);
const reasoned = { id: uuid, reason: requiredNote, phoneAt: instant.nullish() };

export const manualPunchSchema = z.object({
  source: z.literal('manual'),
  userId: uuid,
  kind,
  at: instant,
  ...reasoned,
});

export const voidPunchSchema = z.object({
  ...reasoned,
  version: z.int32().min(1),
  seen: z.object({ kind, at: instant }).optional(),
});

export const editPunchSchema = voidPunchSchema.extend({ kind: kind.optional(), at: instant.optional() });

/** An admin may mend anyone else's day, since nobody stands above the top of a reporting line. */
async function requireOthersPunch(context: Context, userId: string): Promise<void> {
  if (userId === context.actor.id) throw forbidden('Nobody enters or changes a punch of their own.');
  await requireSight(context, userId);
}

async function checkMoment({ db, now }: Context, punch: Punch, { phoneAt }: AuditNote): Promise<void> {
  const ms = Date.parse(punch.at);
  // On a phone that runs a few minutes fast, the present is still to come here.
  const lead = phoneAt ? Date.parse(phoneAt) - now : 0;
  const present = lead > 0 && lead <= MAX_SKEW_MS ? now + lead : now;
  const problem = manualPunchProblem(punch, await loadPunches(db, [punch.userId], ms, ms + 1), present);
  if (!problem) return;
  const message =
    problem === 'future_time' ? 'That time has not come yet.' : 'This person already has that punch.';
  throw againstRules(problem, message, { field: 'at' });
}

export async function addManualPunch(context: Context, body: ManualPunchBody): Promise<Punch> {
  await requireOthersPunch(context, body.userId);
  const punch = { ...manualPunchFrom(body, context.actor.id), receivedAt: toInstant(context.now) };
  await checkMoment(context, punch, body);
  await createAuditedPunches(context, [punch], body);
  return punch;
}

async function punchToChange(context: Context, punchId: string, body: VoidPunchBody): Promise<Punch> {
  const row = await context.db.selectFrom('punches').selectAll().where('id', '=', punchId).executeTakeFirst();
  if (!row) throw notFound('punch');
  await requireOthersPunch(context, row.userId);
  const punch = toPunch(row);
  if (isStale(punch, body)) {
    throw againstRules('stale_version', 'Someone else changed this punch first. Nothing was overwritten.');
  }
  return punch;
}

export async function editPunch(context: Context, punchId: string, body: EditPunchBody): Promise<Punch> {
  const before = await punchToChange(context, punchId, body);
  if (!canEdit(before)) {
    throw againstRules(
      'punch_locked',
      'Only a manual punch that still counts, and came from no correction, can be edited.',
    );
  }
  const changes = editedFields(before, body);
  await checkMoment(context, { ...before, ...changes }, body);
  return changeAuditedPunch(context, before, changes, body);
}

export async function voidPunch(context: Context, punchId: string, body: VoidPunchBody): Promise<Punch> {
  const before = await punchToChange(context, punchId, body);
  if (!canVoid(before)) {
    throw againstRules(
      'punch_locked',
      'Only a manual, crew or flagged punch that still counts, and came from no correction, can be voided.',
    );
  }
  return changeAuditedPunch(context, before, { voided: true, reason: body.reason }, body);
}
