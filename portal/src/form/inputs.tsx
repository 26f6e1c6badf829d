import { i18n } from '@lingui/core';
import {
  Checkbox,
  Group,
  MultiSelect,
  NativeSelect,
  Switch,
  Textarea,
  TextInput,
  type TextInputProps,
} from '@mantine/core';
import { LIMITS } from '@workforce/core/limits';
import { type ReactNode, useState } from 'react';
import { formatNumber, formatWeekday } from '../locales/format';
import type { ControlProps, Input, Option } from './field';
import { parseCoordinates, parseNumber } from './parse';

export const text = (options: TextInputProps = {}): Input<string | null> => ({
  control: ({ value, onChange, ...props }) => (
    <TextInput
      maxLength={LIMITS.nameLength}
      autoComplete="off"
      {...options}
      {...props}
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value)}
    />
  ),
});

export const date = text({ type: 'date', max: '2999-12-31' });
export const time = text({ type: 'time' });

export const note: Input<string> = {
  control: ({ onChange, ...props }) => (
    <Textarea
      rows={3}
      maxLength={LIMITS.noteLength}
      {...props}
      onChange={({ target }) => onChange(target.value)}
    />
  ),
};

export const coordinates: Input<string | null> = {
  ...text({ placeholder: '24.7743, 46.7386', styles: { input: { direction: 'ltr' } } }),
  problem: (typed) =>
    parseCoordinates(typed)
      ? null
      : i18n._('Enter the latitude, then the longitude, with a comma between them.'),
};

/** Keeps the text as typed, in either script's digits, and reports its number. */
function NumberControl({ value, onChange, ...props }: ControlProps<number | null>): ReactNode {
  const [typed, setTyped] = useState(String(value ?? ''));
  return (
    <TextInput
      {...props}
      inputMode="decimal"
      value={typed}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(parseNumber(target.value));
      }}
    />
  );
}

export const number = (min: number, max: number, step: 1 | 0.5 = 1): Input<number | null> => ({
  control: (props) => <NumberControl {...props} />,
  problem(value) {
    if (value >= min && value <= max && value % step === 0) return null;
    const bounds = { min: formatNumber(min), max: formatNumber(max) };
    return step === 1
      ? i18n._('Enter a whole number from {min} to {max}.', bounds)
      : i18n._('Enter whole or half days, from {min} to {max}.', bounds);
  },
});

export const toggle: Input<boolean> = {
  control: ({ value, onChange, ...props }) => (
    <Switch {...props} checked={value} onChange={({ target }) => onChange(target.checked)} />
  ),
};

export const choice = (options: Option[]): Input<string> => ({
  control: ({ onChange, ...props }) => (
    <NativeSelect {...props} data={options} onChange={({ target }) => onChange(target.value)} />
  ),
});

export const several = (options: Option[]): Input<string[]> => ({
  control: (props) => (
    <MultiSelect
      {...props}
      data={options}
      searchable
      hidePickedOptions
      limit={50}
      nothingFoundMessage={i18n._('Nothing matches this search.')}
    />
  ),
});

const weekdayOptions = (): Option[] =>
  Array.from({ length: 7 }, (_, day) => ({ value: String(day), label: formatWeekday(day) }));

export const weekday: Input<number> = {
  control: ({ value, onChange, ...props }) =>
    choice(weekdayOptions()).control({
      ...props,
      value: String(value),
      onChange: (day) => onChange(Number(day)),
    }),
};

export const weekdays: Input<number[]> = {
  control: ({ value, onChange, ...props }) => (
    <Checkbox.Group {...props} value={value.map(String)} onChange={(days) => onChange(days.map(Number))}>
      <Group my="xs">
        {weekdayOptions().map((option) => (
          <Checkbox key={option.value} radius="sm" {...option} />
        ))}
      </Group>
    </Checkbox.Group>
  ),
};
