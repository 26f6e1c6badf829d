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

export const wholeMinutes = (ms: number): number => Math.floor(ms / MINUTE_MS);

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

// A month's timesheet names the same few dates millions of times.
const datesByDay = new Map<number, IsoDate>();
const MAX_CACHED_DATES = 5000;

export function utcDateOf(ms: number): IsoDate {
  const day = Math.floor(ms / DAY_MS);
  let date = datesByDay.get(day);
  if (date === undefined) {
    const moment = new Date(ms);
    date = `${moment.getUTCFullYear()}-${twoDigits(moment.getUTCMonth() + 1)}-${twoDigits(moment.getUTCDate())}`;
    if (datesByDay.size >= MAX_CACHED_DATES) datesByDay.clear();
    datesByDay.set(day, date);
  }
  return date;
}

const sinceMidnight = (ms: number): number => Math.floor(ms) - Math.floor(ms / DAY_MS) * DAY_MS;

export function utcTimeOf(ms: number): ClockTime {
  const minutes = wholeMinutes(sinceMidnight(ms));
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** The same text as `toISOString`, which is several times slower. */
export function toInstant(ms: number): Instant {
  const digits = String(100_000 + (sinceMidnight(ms) % MINUTE_MS));
  return `${utcDateOf(ms)}T${utcTimeOf(ms)}:${digits.slice(1, 3)}.${digits.slice(3)}Z`;
}

export const minutesIntoDay = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const addDays = (date: IsoDate, days: number): IsoDate => utcDateOf(Date.parse(date) + days * DAY_MS);

/** 0 is Sunday. */
export const weekdayOf = (date: IsoDate): number => new Date(date).getUTCDay();

export const lengthInDays = ({ from, to }: DateRange): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

export function datesIn(range: DateRange): IsoDate[] {
  const first = Date.parse(range.from);
  const last = Date.parse(range.to);
  const dates = [];
  for (let ms = first; ms <= last; ms += DAY_MS) dates.push(utcDateOf(ms));
  return dates;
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
