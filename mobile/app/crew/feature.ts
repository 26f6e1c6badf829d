import { i18n } from '@lingui/core';
import { leadsPeople } from '@workforce/core/organisation';
import { REPORTS_PATH } from '@/hooks/api/reports';
import type { Feature } from '@/hooks/use-features';
import { CrewScreen } from '.';
import { SurpriseNotices } from './_components/results';
import { crewPunchWrite } from './crew-write';
import { CREW_PATH } from './use-crew';

declare module '@/hooks/use-routes' {
  interface Routes {
    crew: undefined;
  }
}

export const crewFeature: Feature = {
  screens: [{ name: 'crew', getComponent: () => CrewScreen }],
  tiles: [
    {
      icon: 'people-outline',
      label: () => i18n._('Crew'),
      open: (navigator) => navigator.navigate('crew'),
      isShown: ({ user }) => leadsPeople(user),
    },
  ],
  writes: [crewPunchWrite],
  slots: { dashboard: SurpriseNotices },
  keepOffline: ({ user }) => (leadsPeople(user) ? [CREW_PATH, REPORTS_PATH] : []),
};
