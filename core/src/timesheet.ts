import type { AttendanceDay, AttendanceSummary, DayFlag } from './attendance';
import type { ClockState } from './clock-state';
import type { IsoDate } from './dates';
import type { User } from './organisation';

export type SheetPerson = Pick<User, 'id' | 'name' | 'username'>;

/** Some people's rows, in no order that matters to a reader. */
export interface PeoplePage<Row> {
  rows: Row[];
  /** Pass it as `after` for the next page. Null on the last. */
  next: string | null;
}

export type DayFigures = Pick<
  AttendanceDay,
  'date' | 'status' | 'firstIn' | 'lastOut' | 'workedMin' | 'lateMin' | 'open' | 'flags'
>;

/** A row of `GET /admin/today`. The day is an earlier one while a stay that began then runs. */
export interface TodayRow extends SheetPerson, DayFigures {
  clock: ClockState['status'];
  shiftId: string | null;
}

/** A row of `GET /admin/timesheets`. */
export interface TimesheetRow extends SheetPerson, AttendanceSummary {
  /** Days with a forgotten clock-out, whose stay counts nothing until it is settled. */
  openDates: IsoDate[];
  flags: DayFlag[];
  /** Punches that reached the server more than 10 minutes after they were taken. */
  delayedPunches: number;
}

/** Such a day keeps someone who has been disabled on the timesheet. */
export const bearsOnPay = (day: AttendanceDay): boolean => day.punches.length > 0 || day.plan.leave !== null;

export const SETUP_STEPS = ['sites', 'people', 'shifts', 'schedule'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** The reply of `GET /admin/setup`. */
export interface SetupProgress {
  remaining: SetupStep[];
}
