import { i18n } from '@lingui/core';
import type { DateRange, IsoDate } from '@workforce/core/dates';
import type { Shift } from '@workforce/core/organisation';
import type { Period, PlanTotals } from '@workforce/core/schedule-view';
import { formatDate, formatDuration, formatShiftHours, isolate, joinFacts } from '@/utils/format';

export const shiftCount = (count: number): string =>
  i18n._('{count, plural, one {# shift} other {# shifts}}', { count });

export const offDayCount = (count: number): string =>
  i18n._('{count, plural, one {# off day} other {# off days}}', { count });

export const peopleCount = (count: number): string =>
  i18n._('{count, plural, one {# person} other {# people}}', { count });

export function totalsText({ shifts, offDays, holidays, leaveDays }: PlanTotals): string {
  return joinFacts(
    shiftCount(shifts),
    offDayCount(offDays),
    holidays > 0 && i18n._('{count, plural, one {# holiday} other {# holidays}}', { count: holidays }),
    leaveDays > 0 &&
      i18n._('{count, plural, one {# day of leave} other {# days of leave}}', { count: leaveDays }),
  );
}

export const shiftText = (shift: Pick<Shift, 'name' | 'start' | 'end'>): string =>
  joinFacts(isolate(shift.name), formatShiftHours(shift));

export const breakText = ({ breakMin }: Shift): string =>
  breakMin > 0 ? i18n._('Break {duration}', { duration: formatDuration(breakMin) }) : '';

/** The year is given only when it is not this one. */
export function periodTitle(period: Period, { from, to }: DateRange, today: IsoDate): string {
  if (period === 'month') return formatDate(from, 'month');
  const isThisYear = to.slice(0, 4) === today.slice(0, 4);
  if (period === 'day') return formatDate(from, isThisYear ? 'full' : 'withYear');
  return `${formatDate(from, 'short')} – ${formatDate(to, isThisYear ? 'short' : 'withYear')}`;
}
