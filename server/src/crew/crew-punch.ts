import { createHash } from 'node:crypto';
import { clockStateAt } from '@workforce/core/clock-state';
import { indexById } from '@workforce/core/collections';
import { type CrewPunchResult, skipFor } from '@workforce/core/crew';
import { toInstant } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import { isLive, newPunch, PUNCH_KINDS } from '@workforce/core/punch';
import { dateInZone } from '@workforce/core/zone';
import { z } from 'zod';
import { loadTimelines } from '../attendance/timelines';
import { createAuditedPunches } from '../audit/audited-punches';
import { insertRows } from '../database/insert-rows';
import type { Context } from '../http/api';
import { capture, uuid } from '../http/fields';
import { reportsOf } from '../people/access';
import { judgeCapture } from '../punches/capture-rules';
import type { SkippedPunchRow } from './tables';

export const crewPunchSchema = z.object({
  id: uuid,
  kind: z.enum(PUNCH_KINDS),
  userIds: z.array(uuid).min(1).max(LIMITS.peoplePerCall),
  source: z.enum(['bulk', 'supervisor']).default('bulk'),
  ...capture,
});

/** A name-based uuid (version 8), so that one person can get only one punch from one request. */
function punchIdFor(requestId: string, userId: string): string {
  const hex = createHash('sha256').update(requestId).update(userId).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export async function punchCrew(
  context: Context,
  body: z.output<typeof crewPunchSchema>,
): Promise<CrewPunchResult> {
  const { db, actor, setup, now } = context;
  const { kind, at, source } = body;
  const placement = judgeCapture(context, body);
  const reports = indexById(await reportsOf(context));
  const userIds = [...new Set(body.userIds)];
  const ms = Date.parse(at);
  const date = dateInZone(ms, setup.org.timezone);
  // Someone who has been disabled starts no new stay, but is still owed their last day.
  const needsAccount = kind === 'in' && isLive(body);
  const punchable = userIds.filter((id) => (needsAccount ? reports.get(id)?.active : reports.has(id)));
  const timelines = await loadTimelines(context, punchable, { from: date, to: date });

  const result: CrewPunchResult = { created: [], skipped: [] };
  const attempts: SkippedPunchRow[] = [];
  for (const userId of userIds) {
    const timeline = timelines.get(userId);
    if (!timeline) {
      result.skipped.push({ userId, code: reports.has(userId) ? 'account_disabled' : 'forbidden' });
      continue;
    }
    const attempt = { id: punchIdFor(body.id, userId), userId, kind, at };
    const code = skipFor(kind, clockStateAt(ms, timeline.punches, timeline.plans, setup.org).status);
    if (code) {
      result.skipped.push({ userId, code });
      attempts.push({ ...attempt, actorId: actor.id, actorName: actor.name });
    } else {
      const origin = { source, enteredBy: actor.id, receivedAt: toInstant(now) };
      result.created.push(newPunch({ ...attempt, ...origin, ...placement }));
    }
  }
  await createAuditedPunches(context, result.created, { reason: null, phoneAt: at });
  await insertRows(db, 'skippedPunches', attempts);
  return result;
}
