import { i18n } from '@lingui/core';
import type { Language } from '@workforce/core/organisation';
import { messages as arabic } from './compiled/ar';
import { messages as english } from './compiled/en';

const STORAGE_KEY = 'portal-language';

export const isArabic = (): boolean => i18n.locale === 'ar';

/** As in the app: the Gregorian calendar, with Arabic-Indic digits in Arabic. */
export const formatLocale = (): string => i18n.locales?.[0] ?? 'en-GB';

export const preferredLanguage = (): Language =>
  (localStorage.getItem(STORAGE_KEY) ?? navigator.language).startsWith('ar') ? 'ar' : 'en';

export function activateLanguage(locale: Language): void {
  const [messages, formats, dir] = locale === 'ar' ? [arabic, 'ar-EG', 'rtl'] : [english, 'en-GB', 'ltr'];
  Object.assign(document.documentElement, { lang: locale, dir });
  i18n.loadAndActivate({ locale, locales: [formats], messages });
}

export function switchLanguage(): void {
  const other = isArabic() ? 'en' : 'ar';
  localStorage.setItem(STORAGE_KEY, other);
  activateLanguage(other);
}
