import type { Feature } from '@/hooks/use-features';
import { ClockScreen } from '.';
import { InterruptedClockIn } from './_components/interrupted-clock-in';
import { punchWrite } from './punch-write';

declare module '@/hooks/use-routes' {
  interface Routes {
    clock: undefined;
  }
}

export const clockFeature: Feature = {
  screens: [{ name: 'clock', getComponent: () => ClockScreen }],
  writes: [punchWrite],
  slots: { overlay: InterruptedClockIn },
};
