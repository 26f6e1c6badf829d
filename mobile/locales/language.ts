import { i18n } from '@lingui/core';
import type { Language } from '@workforce/core/organisation';
import { messages as arabic } from './compiled/ar';
import { messages as english } from './compiled/en';
import { PluralRules } from './plural-rules';

if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules });

/** Both use the Gregorian calendar, and Egypt's Arabic has Arabic-Indic digits on every platform. */
const FORMAT_LOCALES: Record<Language, string> = { en: 'en-GB', ar: 'ar-EG' };

export const currentLanguage = (): Language => (i18n.locale === 'ar' ? 'ar' : 'en');

export const isRightToLeft = (): boolean => currentLanguage() === 'ar';

export const formatLocale = (): string => FORMAT_LOCALES[currentLanguage()];

export function activateLanguage(language: Language): void {
  const messages = language === 'ar' ? arabic : english;
  i18n.loadAndActivate({ locale: language, locales: [FORMAT_LOCALES[language]], messages });
}

/** Each in its own language, so that someone who cannot read the current one can still find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };
