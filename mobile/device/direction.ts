import type { Language } from '@workforce/core/organisation';
import { reloadAppAsync } from 'expo';
import { reloadAsync } from 'expo-updates';
import { I18nManager, type TextStyle } from 'react-native';

/** Asks for the language's layout direction. True when that takes a reload. */
export function requestDirection(language: Language): boolean {
  const rightToLeft = language === 'ar';
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  return I18nManager.isRTL !== rightToLeft;
}

/** expo-updates cannot reload a development build. */
export const reloadApp = (): Promise<void> => (__DEV__ ? reloadAppAsync() : reloadAsync());

/** Under a right-to-left layout, React Native reads `left` as the start of the line. */
export const alignToStart: TextStyle = { textAlign: 'left' };

/** Props for the outermost view. The native layout needs none. */
export const directionProps: (language: Language) => object = () => ({});
