import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** iOS is `inactive` under a permission or Face ID dialog, while the app is still on screen. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Tab screens stay mounted, so timers, polling and GPS must stop while this is false. */
export function useVisible(): boolean {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const appState = AppState.addEventListener('change', notify);
      const stops = [screen?.addListener('focus', notify), screen?.addListener('blur', notify)];
      return () => {
        appState.remove();
        for (const stop of stops) stop?.();
      };
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => isInForeground() && (screen?.isFocused() ?? true));
}
