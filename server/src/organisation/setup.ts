import type { Instant } from '@workforce/core/dates';
import type { Holiday, Org, Shift, Site } from '@workforce/core/organisation';
import type { Db } from '../database/tables';
import { listHolidays, listShifts, listSites } from './queries';

/** The configuration that nearly every request needs. */
export interface Setup {
  org: Org;
  sites: Site[];
  shifts: Shift[];
  holidays: Holiday[];
  revision: number;
  isSample: boolean;
  /** When the geofence or a site last changed. */
  geofenceChangedAt: Instant;
  selfieChangedAt: Instant;
}

export async function loadSetup(db: Db): Promise<Setup> {
  const row = await db.selectFrom('org').selectAll().executeTakeFirstOrThrow();
  const { revision, isSample, geofenceChangedAt, selfieChangedAt, ...org } = row;
  return {
    org: {
      ...org,
      selfieRequired: org.selfieRequired === 1,
      geofenceEnforced: org.geofenceEnforced === 1,
      weekend: JSON.parse(org.weekend) as number[],
    },
    sites: await listSites(db),
    shifts: await listShifts(db),
    holidays: await listHolidays(db),
    revision,
    isSample: isSample === 1,
    geofenceChangedAt,
    selfieChangedAt,
  };
}

/** Each request reads the revision with its token, so a change made on another server is seen at once. */
export function setupCache(db: Db): (revision: number) => Promise<Setup> {
  let cached: Setup | null = null;
  return async (revision) => {
    if (cached?.revision !== revision) cached = await loadSetup(db);
    return cached;
  };
}

/** Tells every server and every phone that the configuration changed. */
export async function touchEveryone(db: Db): Promise<void> {
  await db
    .updateTable('org')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .execute();
}
