/** A calendar date, `YYYY-MM-DD`. It names no moment and belongs to no zone. */
export type IsoDate = string;
/** A moment, in ISO 8601. */
export type Instant = string;
/** A wall-clock time, `HH:MM`. */
export type ClockTime = string;

/** Both ends are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toInstant = (ms: number): Instant => new Date(ms).toISOString();

export const wholeMinutes = (ms: number): number => Math.floor(ms / MINUTE_MS);

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function utcDateOf(ms: number): IsoDate {
  const moment = new Date(ms);
  return `${moment.getUTCFullYear()}-${twoDigits(moment.getUTCMonth() + 1)}-${twoDigits(moment.getUTCDate())}`;
}

export const utcTimeOf = (ms: number): ClockTime => toInstant(ms).slice(11, 16);

export const minutesIntoDay = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const addDays = (date: IsoDate, days: number): IsoDate => utcDateOf(Date.parse(date) + days * DAY_MS);

/** 0 is Sunday. */
export const weekdayOf = (date: IsoDate): number => new Date(date).getUTCDay();

export const lengthInDays = ({ from, to }: DateRange): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

export function datesIn(range: DateRange): IsoDate[] {
  const first = Date.parse(range.from);
  return Array.from({ length: lengthInDays(range) }, (_, index) => utcDateOf(first + index * DAY_MS));
}

export const rangeHolds = ({ from, to }: DateRange, date: IsoDate): boolean => from <= date && date <= to;

export const widenRange = ({ from, to }: DateRange, days: number): DateRange => ({
  from: addDays(from, -days),
  to: addDays(to, days),
});

export function weekOf(date: IsoDate, weekStart: number): DateRange {
  const from = addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));
  return { from, to: addDays(from, 6) };
}

/** The month that holds `date`, or the one `offset` months from it. */
export function monthOf(date: IsoDate, offset = 0): DateRange {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7)) - 1 + offset;
  return { from: utcDateOf(Date.UTC(year, month, 1)), to: utcDateOf(Date.UTC(year, month + 1, 0)) };
}

/** Every whole month that the range touches. */
export function monthsIn({ from, to }: DateRange): DateRange[] {
  const months: DateRange[] = [];
  for (let month = monthOf(from); month.from <= to; month = monthOf(month.from, 1)) months.push(month);
  return months;
}
