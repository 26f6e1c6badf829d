import type { Feature } from '@/hooks/use-features';
import { ProfileScreen } from '.';

declare module '@/hooks/use-routes' {
  interface Routes {
    profile: undefined;
  }
}

export const profileFeature: Feature = {
  screens: [{ name: 'profile', getComponent: () => ProfileScreen }],
};
