import { i18n } from '@lingui/core';
import type { ClockTime, DateRange, Instant, IsoDate } from '@workforce/core/dates';
import { arabicDigits } from '@workforce/core/digits';
import type { Shift } from '@workforce/core/organisation';
import { endsNextDay } from '@workforce/core/plan';
import { dateInZone, timeInZone } from '@workforce/core/zone';
import { formatLocale, isRightToLeft } from '@/locales/language';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  short: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Making a formatter is slow on Hermes.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

const localDigits = (text: string): string => (isRightToLeft() ? arabicDigits(text) : text);

const toMs = (moment: Instant | number): number => (typeof moment === 'number' ? moment : Date.parse(moment));

export function formatDate(date: IsoDate, style: DateStyle = 'medium'): string {
  const key = `${formatLocale()} ${style}`;
  let format = dateFormats.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat(formatLocale(), { ...DATE_STYLES[style], timeZone: 'UTC' });
    dateFormats.set(key, format);
  }
  return format.format(Date.parse(date));
}

export const formatDateRange = ({ from, to }: DateRange, style: DateStyle = 'short'): string =>
  from === to ? formatDate(from, style) : `${formatDate(from, style)} – ${formatDate(to, style)}`;

/** Short enough for seven across a small phone, which Intl's Arabic names are not. 0 is Sunday. */
export function formatWeekday(weekday: number): string {
  const names = [
    i18n._('Sun'),
    i18n._('Mon'),
    i18n._('Tue'),
    i18n._('Wed'),
    i18n._('Thu'),
    i18n._('Fri'),
    i18n._('Sat'),
  ];
  return names[weekday] ?? '';
}

export const formatNumber = (value: number): string =>
  isRightToLeft() ? arabicDigits(String(value)).replace('.', '٫') : String(value);

export const formatDayOfMonth = (date: IsoDate): string => formatNumber(Number(date.slice(8)));

export const formatClockTime = (time: ClockTime): string => localDigits(time);

export const formatTime = (moment: Instant | number, zone: string): string =>
  formatClockTime(timeInZone(toMs(moment), zone));

export function formatDateTime(moment: Instant | number, zone: string, style: DateStyle = 'short'): string {
  return i18n._('{date}, {time}', {
    date: formatDate(dateInZone(toMs(moment), zone), style),
    time: formatTime(moment, zone),
  });
}

/** The time alone when the moment falls on `date`, else with its own date. */
export function formatTimeOn(date: IsoDate, moment: Instant | number, zone: string): string {
  return dateInZone(toMs(moment), zone) === date ? formatTime(moment, zone) : formatDateTime(moment, zone);
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n._('{minutes}m', { minutes: formatNumber(minutes) });
  if (minutes === 0) return i18n._('{hours}h', { hours: formatNumber(hours) });
  return i18n._('{hours}h {minutes}m', { hours: formatNumber(hours), minutes: formatNumber(minutes) });
}

export function formatDistance(metres: number): string {
  const text =
    metres < 1000
      ? i18n._('{metres} m', { metres: formatNumber(Math.round(metres)) })
      : i18n._('{kilometres} km', { kilometres: formatNumber(Math.round(metres / 100) / 10) });
  // A line must not break before the unit.
  return text.replace(' ', '\u00a0');
}

export function formatShiftHours(shift: Pick<Shift, 'start' | 'end'>): string {
  const hours = `${formatClockTime(shift.start)} – ${formatClockTime(shift.end)}`;
  return endsNextDay(shift) ? i18n._('{hours} next day', { hours }) : hours;
}

/** Keeps text that someone typed in its own direction inside a line of the other. */
export function isolate(text: string): string {
  const otherScript = isRightToLeft() ? /[a-z]/i : /[\u0590-\u08ff]/;
  return otherScript.test(text) ? `\u2068${text}\u2069` : text;
}

/** Joins the facts that are present into one line. Arabic's zero is a dot, so there a comma parts them. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(isRightToLeft() ? '، ' : ' · ');
}

export function localName(named: { name_en: string; name_ar: string }): string {
  return isRightToLeft() ? named.name_ar : named.name_en;
}
