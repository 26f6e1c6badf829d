import type { ReactNode } from 'react';

export interface ControlProps<Value> {
  value: Value;
  onChange(value: Value): void;
  label: string;
  description?: string;
  error?: ReactNode;
}

/** One way to enter a value, with the rules that such a value must keep. */
export interface Input<Value> {
  control(props: ControlProps<Value>): ReactNode;
  /** Not asked about a blank. */
  problem?(value: NonNullable<Value>): string | null;
}

export type Field<Values> = {
  [Name in keyof Values & string]: {
    name: Name;
    label: string;
    hint?: string;
    optional?: boolean;
    input: Input<Values[Name]>;
    shownIf?: (values: Values) => boolean;
    /** A rule that spans fields. */
    problem?: (values: Values) => string | null;
  };
}[keyof Values & string];

export interface Option {
  value: string;
  label: string;
}

export const optionsOf = (items: readonly { id: string; name: string }[]): Option[] =>
  items.map(({ id, name }) => ({ value: id, label: name }));

export const optionsFrom = (labels: Record<string, string>): Option[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
