import { isLive } from '@workforce/core/punch';
import type { Context } from '../http/api';
import { againstRules } from '../http/refusal';
import type { OwnPunch } from '../punches/own-punch';
import { isOpenTo } from './queries';

/** Refuses only a live `in` from a phone that could have known better. Any other refusal would cost worked time. */
export async function checkProjectPunch({ db, actor }: Context, punch: OwnPunch): Promise<void> {
  const { projectId, kind, at, lastServerTime } = punch;
  if (!projectId || kind === 'out' || !isLive(punch)) return;
  const lastHeardAt = lastServerTime && lastServerTime < at ? lastServerTime : at;
  const allowed = await db
    .selectFrom('projects')
    .select('id')
    .where('id', '=', projectId)
    .where((eb) => eb.or([isOpenTo(eb, actor.id), eb('changedAt', '>', lastHeardAt)]))
    .executeTakeFirst();
  if (!allowed) throw againstRules('project_unavailable', 'This project is closed, or not assigned to you.');
}
