import { i18n } from '@lingui/core';
import type { ReactNode } from 'react';
import { AuditTrailPage } from '../pages/attendance/audit';
import { SelfiesPage } from '../pages/attendance/selfies';
import { TimesheetsPage } from '../pages/attendance/timesheets';
import { TodayPage } from '../pages/attendance/today';
import { AnswersPage } from '../pages/forms/answers';
import { TemplatesPage } from '../pages/forms/templates';
import { PeoplePage } from '../pages/people/people';
import { RequestsPage } from '../pages/requests';
import { ChainsPage } from '../pages/setup/chains';
import { HolidaysPage } from '../pages/setup/holidays';
import { LeaveTypesPage } from '../pages/setup/leave-types';
import { ProjectsPage } from '../pages/setup/projects';
import { SchedulePage } from '../pages/setup/schedule';
import { SettingsPage } from '../pages/setup/settings';
import { ShiftsPage } from '../pages/setup/shifts';
import { SitesPage } from '../pages/setup/sites';
import { VisitsPage } from '../pages/setup/visits';
import type { IconName } from '../ui/icon';

interface Section {
  heading: string;
  pages: { path: string; label: string; icon: IconName; page: () => ReactNode }[];
}

export const sections = (): Section[] => [
  {
    heading: i18n._('Records'),
    pages: [
      { path: 'today', label: i18n._('Today'), icon: 'today-outline', page: TodayPage },
      { path: 'timesheets', label: i18n._('Timesheets'), icon: 'stats-chart-outline', page: TimesheetsPage },
      { path: 'requests', label: i18n._('Requests'), icon: 'checkmark-done-outline', page: RequestsPage },
      { path: 'selfies', label: i18n._('Selfies'), icon: 'camera-outline', page: SelfiesPage },
      { path: 'audit', label: i18n._('Audit trail'), icon: 'shield-checkmark-outline', page: AuditTrailPage },
      { path: 'answers', label: i18n._('Form answers'), icon: 'document-text-outline', page: AnswersPage },
    ],
  },
  {
    heading: i18n._('Planning'),
    pages: [
      { path: 'people', label: i18n._('People'), icon: 'people-outline', page: PeoplePage },
      { path: 'schedule', label: i18n._('Schedule'), icon: 'calendar-outline', page: SchedulePage },
      { path: 'projects', label: i18n._('Projects'), icon: 'briefcase-outline', page: ProjectsPage },
      { path: 'visits', label: i18n._('Visits'), icon: 'map-outline', page: VisitsPage },
    ],
  },
  {
    heading: i18n._('Organisation'),
    pages: [
      { path: 'sites', label: i18n._('Sites'), icon: 'location-outline', page: SitesPage },
      { path: 'shifts', label: i18n._('Shifts'), icon: 'time-outline', page: ShiftsPage },
      { path: 'holidays', label: i18n._('Holidays'), icon: 'flag-outline', page: HolidaysPage },
      { path: 'leave-types', label: i18n._('Leave types'), icon: 'airplane-outline', page: LeaveTypesPage },
      { path: 'chains', label: i18n._('Approval chains'), icon: 'git-commit-outline', page: ChainsPage },
      { path: 'templates', label: i18n._('Form templates'), icon: 'create-outline', page: TemplatesPage },
      { path: 'settings', label: i18n._('Settings'), icon: 'settings-outline', page: SettingsPage },
    ],
  },
];
