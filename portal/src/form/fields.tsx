import { i18n } from '@lingui/core';
import { Fragment, type ReactNode } from 'react';
import type { Field, Input } from './field';

const shownOf = <Values,>(fields: Field<Values>[], values: Values): Field<Values>[] =>
  fields.filter(({ shownIf }) => shownIf?.(values) ?? true);

function isBlank(value: unknown): boolean {
  if (Array.isArray(value)) return value.length === 0;
  return typeof value === 'string' ? value.trim() === '' : value === null || value === undefined;
}

export function problemsIn<Values>(fields: Field<Values>[], values: Values): Record<string, string> {
  const problems: Record<string, string> = {};
  for (const field of shownOf(fields, values)) {
    const value = values[field.name];
    const problem = isBlank(value)
      ? !field.optional && i18n._('This is required.')
      : ((field.input as Input<unknown>).problem?.(value as object) ?? field.problem?.(values));
    if (problem) problems[field.name] = problem;
  }
  return problems;
}

interface FieldsProps<Values> {
  fields: Field<Values>[];
  values: Values;
  errors: Record<string, ReactNode>;
  onChange: (name: string, value: unknown) => void;
}

export function Fields<Values>({ fields, values, errors, onChange }: FieldsProps<Values>): ReactNode {
  return shownOf(fields, values).map(({ name, label, hint, input }) => (
    <Fragment key={name}>
      {(input as Input<unknown>).control({
        label,
        description: hint,
        error: errors[name],
        value: values[name],
        onChange: (value) => onChange(name, value),
      })}
    </Fragment>
  ));
}
