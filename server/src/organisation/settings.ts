import { randomUUID } from 'node:crypto';
import { toInstant } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import type { Org } from '@workforce/core/organisation';
import { isTimeZone } from '@workforce/core/zone';
import { z } from 'zod';
import { type Db, toBit } from '../database/tables';
import type { Api } from '../http/api';
import { name, text, weekday } from '../http/fields';
import { loadSetup } from './setup';
import type { OrgRow } from './tables';

export const settingsSchema = z.object({
  name,
  timezone: name.refine(isTimeZone, 'must be a time zone name, such as Asia/Riyadh'),
  selfieRequired: z.boolean(),
  geofenceEnforced: z.boolean(),
  weekend: z.array(weekday).max(6),
  weekStart: weekday,
  graceMin: z.int().min(0).max(240),
  maxShiftHours: z.int().min(1).max(LIMITS.maxShiftHours),
  selfieRetentionDays: z.int().min(1).max(36_500).nullable(),
  // Every phone is given this token, so a secret one must never be accepted.
  mapboxToken: text(500).startsWith('pk.', 'must be a public Mapbox token, which starts with pk.').nullable(),
});

const DEFAULTS: Omit<Org, 'id' | 'name' | 'timezone'> = {
  selfieRequired: false,
  geofenceEnforced: false,
  weekend: [5, 6],
  weekStart: 0,
  graceMin: 0,
  maxShiftHours: 16,
  selfieRetentionDays: null,
  mapboxToken: null,
};

function toRow(org: Org): Pick<OrgRow, keyof Org> {
  return {
    ...org,
    selfieRequired: toBit(org.selfieRequired),
    geofenceEnforced: toBit(org.geofenceEnforced),
    weekend: JSON.stringify([...new Set(org.weekend)]),
  };
}

export async function createOrg(
  db: Db,
  settings: Pick<Org, 'name' | 'timezone'> & Partial<Org>,
  { isSample = false } = {},
): Promise<Org> {
  const org = { id: randomUUID(), ...DEFAULTS, ...settings };
  const never = toInstant(0);
  await db
    .insertInto('org')
    .values({
      ...toRow(org),
      isSample: toBit(isSample),
      revision: 1,
      geofenceChangedAt: never,
      selfieChangedAt: never,
    })
    .execute();
  return org;
}

export function settingsRoutes(api: Api): void {
  api.read('/admin/org', { summary: 'Read the settings' }, async ({ setup }) => setup.org);

  const route = { summary: 'Change any of the settings', body: settingsSchema.partial() };
  api.configure('PUT', '/admin/org', route, async ({ db, body, now }) => {
    const { org: before } = await loadSetup(db);
    const org = { ...before, ...body };
    await db
      .updateTable('org')
      .set({
        ...toRow(org),
        ...(org.geofenceEnforced !== before.geofenceEnforced && { geofenceChangedAt: toInstant(now) }),
        ...(org.selfieRequired !== before.selfieRequired && { selfieChangedAt: toInstant(now) }),
      })
      .execute();
    return (await loadSetup(db)).org;
  });
}
