import { i18n } from '@lingui/core';
import { leadsPeople } from '@workforce/core/organisation';
import type { Feature } from '@/hooks/use-features';
import { SelfiesScreen } from '.';
import { DaySelfies } from './_components/day-selfies';
import { monthPath } from './use-selfies';
import { verdictWrite } from './verdict-write';

declare module '@/hooks/use-routes' {
  interface Routes {
    selfies: undefined;
  }
}

export const selfiesFeature: Feature = {
  screens: [{ name: 'selfies', getComponent: () => SelfiesScreen }],
  tiles: [
    {
      icon: 'camera-outline',
      label: () => i18n._('Selfies'),
      open: (navigator) => navigator.navigate('selfies'),
      count: 'selfies',
      isShown: ({ org, user }, counts) => leadsPeople(user) && (org.selfieRequired || !!counts.selfies),
    },
  ],
  writes: [verdictWrite],
  refusals: {
    selfie_required: () => i18n._('Clocking in needs a selfie. Clock in again and take one.'),
    already_reviewed: () => i18n._('Someone disputed this selfie in the meantime.'),
    photo_missing: () => i18n._('The server could not take one of the photos.'),
  },
  slots: { dayDetail: DaySelfies },
  keepOffline: ({ org, user }, today) => (org.selfieRequired ? [monthPath(today, user.id)] : []),
  followPunches: ({ user }, { from }) => [monthPath(from, user.id)],
};
