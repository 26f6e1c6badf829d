import { type IsoDate, monthOf } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import { attendancePath } from '@/hooks/api/attendance';
import type { Feature } from '@/hooks/use-features';
import { AttendanceScreen } from '.';
import { DayScreen } from './day';

declare module '@/hooks/use-routes' {
  interface Routes {
    attendance: undefined;
    personAttendance: { person: Person };
    day: { date: IsoDate; person?: Person };
  }
}

export const attendanceFeature: Feature = {
  screens: [
    { name: 'attendance', getComponent: () => AttendanceScreen },
    { name: 'personAttendance', getComponent: () => AttendanceScreen },
    { name: 'day', under: 'attendance', getComponent: () => DayScreen },
  ],
  keepOffline: (_, today) => [0, -1, 1, 2].map((offset) => attendancePath(monthOf(today, offset))),
  isReadAtStart: true,
  followPunches: (_, month) => [attendancePath(month)],
};
