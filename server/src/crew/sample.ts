import { randomUUID } from 'node:crypto';
import { DAY_MS, toInstant } from '@workforce/core/dates';
import { placeAmongSites } from '@workforce/core/geofence';
import { newPunch } from '@workforce/core/punch';
import { createAuditedPunches } from '../audit/audited-punches';
import { removeSampleOut } from '../audit/sample';
import { PEOPLE, type SampleContext } from '../demo/cast';
import { loadCrew } from './queries';

/** Leaves one forgotten clock-out to settle, and at least one person clocked in at any hour. */
export async function sampleCrew(context: SampleContext): Promise<void> {
  const { db, setup, now } = context;
  const { supervisor, yusuf, maria, imran, noura, daniel, tariq } = PEOPLE;
  await removeSampleOut(db, [yusuf.id, maria.id], now - DAY_MS);

  const { members } = await loadCrew(context, [yusuf, maria, imran, noura, daniel, tariq]);
  if (members.some(({ status }) => status === 'in')) return;
  const at = toInstant(now);
  const calledIn = newPunch({
    id: randomUUID(),
    userId: imran.id,
    kind: 'in',
    at,
    source: 'supervisor',
    enteredBy: supervisor.id,
    receivedAt: at,
    ...placeAmongSites({ lat: imran.site.lat, lng: imran.site.lng, accuracyM: 9 }, setup.sites),
  });
  await createAuditedPunches({ db, actor: supervisor, now }, [calledIn], { reason: null, phoneAt: at });
}
