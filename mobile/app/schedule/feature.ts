import { monthOf } from '@workforce/core/dates';
import { leadsPeople } from '@workforce/core/organisation';
import type { Feature } from '@/hooks/use-features';
import { ScheduleScreen } from '.';
import { NextShiftCard } from './_components/next-shift-card';
import { ROTA_WRITES } from './rota-writes';
import { teamPath } from './use-team';

declare module '@/hooks/use-routes' {
  interface Routes {
    /** With a date, it opens one's own schedule there. */
    schedule: { date: string } | undefined;
  }
}

export const scheduleFeature: Feature = {
  screens: [{ name: 'schedule', getComponent: () => ScheduleScreen }],
  writes: ROTA_WRITES,
  slots: { dashboard: NextShiftCard },
  keepOffline: ({ user }, today) =>
    leadsPeople(user) ? [0, 1, -1, 2].map((offset) => teamPath(monthOf(today, offset))) : [],
};
