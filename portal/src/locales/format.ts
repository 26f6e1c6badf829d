import { i18n } from '@lingui/core';
import { addDays, type ClockTime, type Instant, type IsoDate } from '@workforce/core/dates';
import { arabicDigits } from '@workforce/core/digits';
import { dateInZone, timeInZone } from '@workforce/core/zone';
import { formatLocale, isArabic } from './language';

const A_SUNDAY = '2023-01-01';

const dateWith = (date: IsoDate, parts: Intl.DateTimeFormatOptions): string =>
  new Date(date).toLocaleDateString(formatLocale(), { ...parts, timeZone: 'UTC' });

export const formatNumber = (value: number): string =>
  value.toLocaleString(formatLocale(), { maximumFractionDigits: 6 });

export const formatDate = (date: IsoDate): string =>
  dateWith(date, { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' });

/** 0 is Sunday. */
export const formatWeekday = (weekday: number): string =>
  dateWith(addDays(A_SUNDAY, weekday), { weekday: 'long' });

export const formatClockTime = (time: ClockTime): string => (isArabic() ? arabicDigits(time) : time);

/** The time alone when the moment falls on `date`, else with its own date. */
export function formatMoment(moment: Instant, zone: string, date?: IsoDate): string {
  const ms = Date.parse(moment);
  const time = formatClockTime(timeInZone(ms, zone));
  const ownDate = dateInZone(ms, zone);
  if (ownDate === date) return time;
  return listOf([dateWith(ownDate, { day: 'numeric', month: 'short', year: 'numeric' }), time]);
}

export function formatDuration(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60].map(formatNumber);
  return totalMinutes < 60
    ? i18n._('{minutes}m', { minutes })
    : i18n._('{hours}h {minutes}m', { hours, minutes });
}

export const listOf = (parts: readonly (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(isArabic() ? '، ' : ', ');

export const localName = (named: { name_en: string; name_ar: string }): string =>
  isArabic() ? named.name_ar : named.name_en;

/** Keeps typed text in its own direction inside a sentence. */
export const isolate = (text: string): string => `\u2068${text}\u2069`;
