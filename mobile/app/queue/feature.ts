import { i18n } from '@lingui/core';
import type { Feature } from '@/hooks/use-features';
import { QueueScreen } from '.';

declare module '@/hooks/use-routes' {
  interface Routes {
    queue: undefined;
  }
}

export const queueFeature: Feature = {
  screens: [{ name: 'queue', getComponent: () => QueueScreen }],
  tiles: [
    {
      icon: 'cloud-upload-outline',
      label: () => i18n._('Sync'),
      open: (navigator) => navigator.navigate('queue'),
    },
  ],
};
