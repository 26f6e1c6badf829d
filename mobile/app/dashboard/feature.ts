import { leadsPeople } from '@workforce/core/organisation';
import { REPORTS_PATH } from '@/hooks/api/reports';
import type { Feature } from '@/hooks/use-features';
import { DashboardScreen } from '.';

export const dashboardFeature: Feature = {
  screens: [{ name: 'home', getComponent: () => DashboardScreen }],
  keepOffline: ({ user }) => (leadsPeople(user) ? [REPORTS_PATH] : []),
};
