import { i18n } from '@lingui/core';
import { Group } from '@mantine/core';
import { type DateRange, lengthInDays } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import { type ReactNode, useState } from 'react';
import { date } from '../form/inputs';
import { formatNumber } from '../locales/format';

export function rangeProblem(range: DateRange): string | null {
  // A date field reports years such as 0020 while one is being typed.
  if (range.from < '1970' || range.to < '1970') return i18n._('Choose both dates.');
  if (range.to < range.from) return i18n._('The last day is before the first.');
  if (lengthInDays(range) <= LIMITS.rangeDays) return null;
  return i18n._('Choose at most {count} days.', { count: formatNumber(LIMITS.rangeDays) });
}

interface RangeFilterProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  /** Further filters. */
  children?: ReactNode;
}

export function RangeFilter({ range, onChange, children }: RangeFilterProps): ReactNode {
  return (
    <Group align="start" gap="xs">
      {date.control({
        label: i18n._('First day'),
        value: range.from,
        onChange: (from) => onChange({ ...range, from: from ?? '' }),
      })}
      {date.control({
        label: i18n._('Last day'),
        value: range.to,
        error: rangeProblem(range),
        onChange: (to) => onChange({ ...range, to: to ?? '' }),
      })}
      {children}
    </Group>
  );
}

/** `range` is the last valid one, so that a half-typed date asks nothing of the server. */
export function useRange(initial: DateRange): { range: DateRange; filter: RangeFilterProps } {
  const [typed, setTyped] = useState(initial);
  const [range, setRange] = useState(initial);
  function onChange(changed: DateRange): void {
    setTyped(changed);
    if (!rangeProblem(changed)) setRange(changed);
  }
  return { range, filter: { range: typed, onChange } };
}
