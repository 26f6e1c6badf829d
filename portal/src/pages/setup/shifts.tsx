import { i18n } from '@lingui/core';
import { minutesIntoDay } from '@workforce/core/dates';
import type { Shift } from '@workforce/core/organisation';
import { endsNextDay } from '@workforce/core/plan';
import type { ReactNode } from 'react';
import { number, text, time } from '../../form/inputs';
import { ResourcePage } from '../../form/resource-page';
import { formatClockTime, formatDuration } from '../../locales/format';

const DAY_MIN = 24 * 60;

const spanMin = (shift: Pick<Shift, 'start' | 'end'>): number =>
  minutesIntoDay(shift.end) - minutesIntoDay(shift.start) + (endsNextDay(shift) ? DAY_MIN : 0);

function endText(shift: Shift): string {
  const hours = formatClockTime(shift.end);
  return endsNextDay(shift) ? i18n._('{hours} next day', { hours }) : hours;
}

export function ShiftsPage(): ReactNode {
  return (
    <ResourcePage
      kind="shifts"
      title={i18n._('Shifts')}
      about={i18n._('Changing a shift’s hours leaves past days as they were.')}
      addLabel={i18n._('Add shift')}
      empty={i18n._('No shifts yet.')}
      nameOf={(shift: Shift) => shift.name}
      columns={[
        [i18n._('Name'), (shift) => shift.name],
        [i18n._('Starts'), (shift) => formatClockTime(shift.start)],
        [i18n._('Ends'), endText],
        [i18n._('Break'), (shift) => formatDuration(shift.breakMin)],
        [i18n._('Paid time'), (shift) => formatDuration(spanMin(shift) - shift.breakMin)],
      ]}
      valuesOf={(shift) => ({ name: '', start: '', end: '', breakMin: 0, ...shift })}
      fields={() => [
        { name: 'name', label: i18n._('Name'), input: text() },
        { name: 'start', label: i18n._('Starts'), input: time },
        {
          name: 'end',
          label: i18n._('Ends'),
          hint: i18n._('An earlier time than the start means the next day.'),
          input: time,
        },
        {
          name: 'breakMin',
          label: i18n._('Unpaid break, in minutes'),
          hint: i18n._('It is taken off each day’s time. Leave it at 0 where staff clock out for breaks.'),
          input: number(0, DAY_MIN),
          problem: (shift) =>
            shift.breakMin >= spanMin(shift) ? i18n._('The break must be shorter than the shift.') : null,
        },
      ]}
    />
  );
}
