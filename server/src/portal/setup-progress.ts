import { SETUP_STEPS, type SetupProgress, type SetupStep } from '@workforce/core/timesheet';
import type { Api } from '../http/api';

export function setupProgressRoute(api: Api): void {
  const route = { summary: 'List what a new organisation has yet to set up' };
  api.read('/admin/setup', route, async ({ db, setup }): Promise<SetupProgress> => {
    const holdsMoreThan = async (count: number, table: 'users' | 'scheduleEntries'): Promise<boolean> =>
      (
        await db
          .selectFrom(table)
          .select('id')
          .limit(count + 1)
          .execute()
      ).length > count;
    const done: Record<SetupStep, boolean> = {
      sites: setup.sites.length > 0,
      // The first admin is there from the start.
      people: await holdsMoreThan(1, 'users'),
      shifts: setup.shifts.length > 0,
      schedule: await holdsMoreThan(0, 'scheduleEntries'),
    };
    return { remaining: SETUP_STEPS.filter((step) => !done[step]) };
  });
}
