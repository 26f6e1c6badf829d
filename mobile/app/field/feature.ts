import { i18n } from '@lingui/core';
import type { Feature } from '@/hooks/use-features';
import { MyDayScreen } from '.';
import { VISITS_PATH } from './use-visits';
import { VisitScreen } from './visit';
import { stepWrites } from './writes';

declare module '@/hooks/use-routes' {
  interface Routes {
    myDay: undefined;
    visit: { id: string };
  }
}

export const fieldFeature: Feature = {
  screens: [
    { name: 'myDay', getComponent: () => MyDayScreen },
    { name: 'visit', getComponent: () => VisitScreen },
  ],
  tiles: [
    {
      icon: 'map-outline',
      label: () => i18n._('My Day'),
      isShown: ({ user }) => user.isFieldEngineer,
      open: (navigator) => navigator.navigate('myDay'),
    },
  ],
  writes: Object.values(stepWrites),
  refusals: {
    visit_pending: () => i18n._('Check in to this visit first.'),
    visit_in_progress: () => i18n._('This visit is already in progress.'),
    visit_done: () => i18n._('This visit is already done.'),
    visit_skipped: () => i18n._('This visit was skipped.'),
  },
  keepOffline: ({ user }) => (user.isFieldEngineer ? [VISITS_PATH] : []),
};
