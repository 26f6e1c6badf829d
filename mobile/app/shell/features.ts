import { approvalsFeature } from '@/app/approvals/feature';
import { attendanceFeature } from '@/app/attendance/feature';
import { auditFeature } from '@/app/audit/feature';
import { clockFeature } from '@/app/clock/feature';
import { correctionsFeature } from '@/app/corrections/feature';
import { crewFeature } from '@/app/crew/feature';
import { dashboardFeature } from '@/app/dashboard/feature';
import { fieldFeature } from '@/app/field/feature';
import { formsFeature } from '@/app/forms/feature';
import { leaveFeature } from '@/app/leave/feature';
import { pingsFeature } from '@/app/pings/feature';
import { profileFeature } from '@/app/profile/feature';
import { projectsFeature } from '@/app/projects/feature';
import { queueFeature } from '@/app/queue/feature';
import { scheduleFeature } from '@/app/schedule/feature';
import { selfiesFeature } from '@/app/selfies/feature';
import { tasksFeature } from '@/app/tasks/feature';
import type { Feature } from '@/hooks/use-features';

/** Their order is the order of the Dashboard's tiles and cards. */
export const features: readonly Feature[] = [
  dashboardFeature,
  clockFeature,
  attendanceFeature,
  profileFeature,
  scheduleFeature,
  approvalsFeature,
  crewFeature,
  leaveFeature,
  correctionsFeature,
  projectsFeature,
  tasksFeature,
  formsFeature,
  fieldFeature,
  selfiesFeature,
  auditFeature,
  pingsFeature,
  queueFeature,
];
