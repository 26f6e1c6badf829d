import { SECOND_MS } from '@workforce/core/dates';
import type { Language } from '@workforce/core/organisation';
import { reloadAppAsync } from 'expo';
import { reloadAsync } from 'expo-updates';
import { I18nManager, type TextStyle } from 'react-native';

const RELOAD_MS = 5 * SECOND_MS;

/** Asks for the language's layout direction. True when that takes a reload. */
export function requestDirection(language: Language): boolean {
  const rightToLeft = language === 'ar';
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  return I18nManager.isRTL !== rightToLeft;
}

/** Ends only if the reload did not happen. */
export async function reloadApp(): Promise<void> {
  // expo-updates cannot reload a development build.
  await (__DEV__ ? reloadAppAsync() : reloadAsync());
  // Both answer while this runtime is still running, and it must start nothing that it cannot finish.
  await new Promise((resolve) => setTimeout(resolve, RELOAD_MS));
}

/** Under a right-to-left layout, React Native reads `left` as the start of the line. */
export const alignToStart: TextStyle = { textAlign: 'left' };

/** Props for the outermost view. The native layout needs none. */
export const directionProps: (language: Language) => object = () => ({});
