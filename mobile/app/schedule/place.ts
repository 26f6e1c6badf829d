import type { DateRange, IsoDate } from '@workforce/core/dates';
import type { Period } from '@workforce/core/schedule-view';

/** Where the user stands in the calendar, and the ways to move. */
export interface Place {
  period: Period;
  date: IsoDate;
  /** The day, week or month that holds `date`. */
  range: DateRange;
  choose: (date: IsoDate) => void;
  openDay: (date: IsoDate) => void;
}
