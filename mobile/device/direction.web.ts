import type { Language } from '@workforce/core/organisation';
import type { TextStyle } from 'react-native';

const directionOf = (language: Language): string => (language === 'ar' ? 'rtl' : 'ltr');

/** A browser changes direction without a reload. */
export function requestDirection(language: Language): boolean {
  document.documentElement.lang = language;
  document.documentElement.dir = directionOf(language);
  return false;
}

export const reloadApp = async (): Promise<void> => window.location.reload();

export const alignToStart: TextStyle = {};

export const directionProps = (language: Language): object => ({ dir: directionOf(language) });
