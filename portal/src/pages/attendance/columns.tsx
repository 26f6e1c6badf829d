import { i18n } from '@lingui/core';
import type { DayFigures } from '@workforce/core/timesheet';
import { formatDuration, formatMoment } from '../../locales/format';
import type { Column } from '../../ui/data-table';

export const durationCell = (minutes: number): string => (minutes > 0 ? formatDuration(minutes) : '');

export const timeColumns = (zone: string): Column<DayFigures>[] => [
  [i18n._('First in'), ({ firstIn, date }) => firstIn && formatMoment(firstIn, zone, date)],
  [i18n._('Last out'), ({ lastOut, date }) => lastOut && formatMoment(lastOut, zone, date)],
  [i18n._('Worked'), ({ workedMin }) => durationCell(workedMin)],
];
