import type { ReactElement } from 'react';

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`; empty when nothing is chosen. */
  value: string;
  /** Where the picker opens while nothing is chosen. */
  suggestion: string;
  onChange: (value: string) => void;
  /** What stands on the screen. Tapping it opens the picker. */
  children: ReactElement;
}
