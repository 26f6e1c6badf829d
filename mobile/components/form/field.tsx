import { i18n } from '@lingui/core';
import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { colours, radii, space, tones } from '@/constants/theme';

export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** True, or the words for leaving it blank. */
  required?: boolean | string;
  /** Returns what is wrong, in words, or nothing. */
  check?: (value: Value, values: Values) => string | undefined;
}

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  frame: { label: string; hint?: string; error?: string };
}

const isBlank = (value: unknown): boolean =>
  Array.isArray(value) ? value.length === 0 : value === false || String(value ?? '').trim() === '';

export function useField<Values extends FieldValues, Value>(
  props: FieldProps<Values, Value>,
): BoundField<Value> {
  const { control, name, label, hint, required, check } = props;
  const validate = (value: Value, values: Values): string | undefined => {
    if (required && isBlank(value)) return required === true ? i18n._('This is required.') : required;
    return check?.(value, values);
  };
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return {
    value: field.value,
    onChange: field.onChange,
    frame: { label, hint, error: fieldState.error?.message },
  };
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: Partial<BoundField<unknown>['frame']> & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      {!!label && (
        <Text weight="semibold" colour={colours.body}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" colour={tones.bad.text}>
          {error}
        </Text>
      ) : (
        !!hint && <Caption>{hint}</Caption>
      )}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.page,
  },
  invalid: { borderColor: tones.bad.text },
});
