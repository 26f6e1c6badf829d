import { i18n } from '@lingui/core';
import type { Feature } from '@/hooks/use-features';
import { LeaveScreen } from '.';
import { leaveRefusals } from './refusals';
import { LEAVE_PATH } from './use-ledger';

declare module '@/hooks/use-routes' {
  interface Routes {
    leave: undefined;
  }
}

export const leaveFeature: Feature = {
  screens: [{ name: 'leave', getComponent: () => LeaveScreen }],
  tiles: [
    {
      icon: 'airplane-outline',
      label: () => i18n._('Leave'),
      open: (navigator) => navigator.navigate('leave'),
    },
  ],
  refusals: leaveRefusals,
  keepOffline: () => [LEAVE_PATH],
};
