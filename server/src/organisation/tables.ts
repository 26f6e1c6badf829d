import type { Instant } from '@workforce/core/dates';
import type { Holiday, Org, Shift, Site } from '@workforce/core/organisation';
import { type Bit, type Migrations, primaryKey, required } from '../database/tables';

export interface OrgRow extends Omit<Org, 'selfieRequired' | 'geofenceEnforced' | 'weekend'> {
  selfieRequired: Bit;
  geofenceEnforced: Bit;
  /** JSON. */
  weekend: string;
  isSample: Bit;
  revision: number;
  geofenceChangedAt: Instant;
  selfieChangedAt: Instant;
}

declare module '../database/tables' {
  interface Tables {
    org: OrgRow;
    sites: Omit<Site, 'active'> & { active: Bit };
    shifts: Shift;
    holidays: Holiday;
  }
}

export const migrations: Migrations = {
  '0010-organisation': {
    async up(db) {
      await db.schema
        .createTable('org')
        .addColumn('id', 'text', primaryKey)
        .addColumn('name', 'text', required)
        .addColumn('timezone', 'text', required)
        .addColumn('selfieRequired', 'integer', required)
        .addColumn('geofenceEnforced', 'integer', required)
        .addColumn('weekend', 'text', required)
        .addColumn('weekStart', 'integer', required)
        .addColumn('graceMin', 'integer', required)
        .addColumn('maxShiftHours', 'integer', required)
        .addColumn('selfieRetentionDays', 'integer')
        .addColumn('mapboxToken', 'text')
        .addColumn('isSample', 'integer', required)
        .addColumn('revision', 'integer', required)
        .addColumn('geofenceChangedAt', 'text', required)
        .addColumn('selfieChangedAt', 'text', required)
        .execute();
      await db.schema
        .createTable('sites')
        .addColumn('id', 'text', primaryKey)
        .addColumn('name', 'text', required)
        .addColumn('lat', 'double precision', required)
        .addColumn('lng', 'double precision', required)
        .addColumn('radiusM', 'double precision', required)
        .addColumn('active', 'integer', required)
        .execute();
      await db.schema
        .createTable('shifts')
        .addColumn('id', 'text', primaryKey)
        .addColumn('name', 'text', required)
        .addColumn('start', 'text', required)
        .addColumn('end', 'text', required)
        .addColumn('breakMin', 'integer', required)
        .addColumn('colourIndex', 'integer', required)
        .execute();
      await db.schema
        .createTable('holidays')
        .addColumn('id', 'text', primaryKey)
        .addColumn('date', 'text', required)
        .addColumn('name_en', 'text', required)
        .addColumn('name_ar', 'text', required)
        .execute();
    },
  },
};
