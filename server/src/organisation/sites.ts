import { toInstant } from '@workforce/core/dates';
import { z } from 'zod';
import { toBit } from '../database/tables';
import { upsert } from '../database/upsert';
import { adminResource } from '../http/admin-resource';
import type { Api, Context } from '../http/api';
import { name, point } from '../http/fields';
import { listSites } from './queries';

const MAX_RADIUS_M = 100_000;
const GEOFENCE_FIELDS = ['lat', 'lng', 'radiusM', 'active'] as const;

async function noteGeofenceChange({ db, now }: Context): Promise<void> {
  await db
    .updateTable('org')
    .set({ geofenceChangedAt: toInstant(now) })
    .execute();
}

export function siteRoutes(api: Api): void {
  adminResource(api, {
    kind: 'sites',
    noun: 'site',
    schema: z.object({ name, ...point, radiusM: z.number().min(1).max(MAX_RADIUS_M), active: z.boolean() }),
    defaults: { active: true },
    list: listSites,
    async save(context, site, before) {
      await upsert(context.db, 'sites', { ...site, active: toBit(site.active) });
      if (GEOFENCE_FIELDS.some((field) => site[field] !== before?.[field])) await noteGeofenceChange(context);
    },
    usedBy: [['punches', 'siteId', 'punches']],
    async remove(context, { id }) {
      await context.db.deleteFrom('sites').where('id', '=', id).execute();
      await noteGeofenceChange(context);
    },
  });
}
