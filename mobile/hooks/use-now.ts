import { SECOND_MS } from '@workforce/core/dates';
import { useCallback, useSyncExternalStore } from 'react';
import { useVisible } from './use-visible';

/** Rounded up, so that a punch taken this second is never still in the future. */
const currentSecond = (): number => Math.ceil(Date.now() / SECOND_MS) * SECOND_MS;

/** The time at each render. While visible, the component also renders every `stepMs`. */
export function useNow(stepMs = 20 * SECOND_MS): number {
  const visible = useVisible();
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = visible ? setInterval(notify, stepMs) : undefined;
      return () => clearInterval(timer);
    },
    [visible, stepMs],
  );
  return useSyncExternalStore(subscribe, currentSecond);
}
