import type { ReactElement } from 'react';
import { type Control, type FieldValues, useWatch } from 'react-hook-form';
import { SideBySide } from '@/components/ui/side-by-side';
import type { FieldProps } from './field';
import { MomentField } from './moment-field';

type End<Values extends FieldValues> = Pick<FieldProps<Values, string>, 'name' | 'label' | 'check'>;

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  first: End<Values>;
  last: End<Values>;
  oneDay?: boolean;
}

/** The last day's picker opens on the first day, which may be months from today. */
export function DateRangeFields<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, first, last, oneDay } = props;
  const firstDay: string = useWatch({ control, name: first.name });
  return (
    <SideBySide>
      <MomentField control={control} mode="date" required {...first} />
      {!oneDay && <MomentField control={control} mode="date" required suggestion={firstDay} {...last} />}
    </SideBySide>
  );
}
