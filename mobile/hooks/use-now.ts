import { SECOND_MS } from '@workforce/core/dates';
import { useCallback, useSyncExternalStore } from 'react';
import { onEachTick } from '@/utils/ticks';
import { useVisibility } from './use-visible';

/** Rounded up, so that a punch taken this second is never still in the future. */
const currentSecond = (): number => Math.ceil(Date.now() / SECOND_MS) * SECOND_MS;

/** A reading of the time at each render. While visible, the component also renders when a step changes it. */
export function useTimeAs<Reading extends number | string>(
  read: (now: number) => Reading,
  stepMs = 20 * SECOND_MS,
): Reading {
  const visibility = useVisibility();
  const subscribe = useCallback(
    (notify: () => void) => {
      const currentStep = (): number => Math.floor(currentSecond() / stepMs);
      let shownStep = currentStep();
      let stopTicks: (() => void) | undefined;
      function tick(): void {
        shownStep = currentStep();
        notify();
      }
      function follow(): void {
        stopTicks?.();
        if (!visibility.isVisible()) return;
        stopTicks = onEachTick(stepMs, tick);
        if (shownStep !== currentStep()) tick();
      }
      follow();
      const stopFollowing = visibility.subscribe(follow);
      return () => {
        stopFollowing();
        stopTicks?.();
      };
    },
    [visibility, stepMs],
  );
  return useSyncExternalStore(subscribe, () => read(currentSecond()));
}

export const useNow = (stepMs?: number): number => useTimeAs((now) => now, stepMs);
