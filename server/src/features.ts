import { approvalsFeature } from './approvals/feature';
import { attendanceFeature } from './attendance/feature';
import { auditFeature } from './audit/feature';
import { authFeature } from './auth/feature';
import { correctionsFeature } from './corrections/feature';
import { crewFeature } from './crew/feature';
import type { Migrations } from './database/tables';
import { exportsFeature } from './exports/feature';
import type { Feature } from './feature';
import { formsFeature } from './forms/feature';
import { receiptMigrations } from './http/receipts';
import { importsFeature } from './imports/feature';
import { leaveFeature } from './leave/feature';
import { mediaFeature } from './media/feature';
import { organisationFeature } from './organisation/feature';
import { peopleFeature } from './people/feature';
import { pingsFeature } from './pings/feature';
import { portalFeature } from './portal/feature';
import { projectsFeature } from './projects/feature';
import { punchesFeature } from './punches/feature';
import { scheduleFeature } from './schedule/feature';
import { selfiesFeature } from './selfies/feature';
import { tasksFeature } from './tasks/feature';
import { visitsFeature } from './visits/feature';

/** In the order that their sample data builds on each other. */
export const features: Feature[] = [
  organisationFeature,
  peopleFeature,
  authFeature,
  scheduleFeature,
  punchesFeature,
  attendanceFeature,
  mediaFeature,
  selfiesFeature,
  auditFeature,
  crewFeature,
  approvalsFeature,
  leaveFeature,
  correctionsFeature,
  projectsFeature,
  tasksFeature,
  pingsFeature,
  formsFeature,
  visitsFeature,
  importsFeature,
  exportsFeature,
  portalFeature,
];

export const migrations: Migrations = Object.fromEntries(
  [receiptMigrations, ...features.map((feature) => feature.migrations ?? {})].flatMap(Object.entries),
);
