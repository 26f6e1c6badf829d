import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** iOS is `inactive` under a permission or Face ID dialog, while the app is still on screen. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

interface Visibility {
  isVisible: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
}

/** Tab screens stay mounted, so timers, polling and GPS must stop while one is not visible. This renders nothing anew. */
export function useVisibility(): Visibility {
  const screen = useContext(NavigationContext);
  return useMemo(
    () => ({
      isVisible: () => isInForeground() && (screen?.isFocused() ?? true),
      subscribe(onChange) {
        const appState = AppState.addEventListener('change', onChange);
        const stops = [screen?.addListener('focus', onChange), screen?.addListener('blur', onChange)];
        return () => {
          appState.remove();
          for (const stop of stops) stop?.();
        };
      },
    }),
    [screen],
  );
}

/** Each change renders the component, which delays the next screen. So it stays true unless it `matters` now. */
export function useVisible({ matters = true } = {}): boolean {
  const { isVisible, subscribe } = useVisibility();
  return useSyncExternalStore(subscribe, () => !matters || isVisible());
}
