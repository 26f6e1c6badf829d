import { i18n } from '@lingui/core';
import { LIMITS } from '@workforce/core/limits';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { FieldFrame, type FieldProps, useField } from './field';
import { Input } from './text-field';

interface Props<Values extends FieldValues> extends Omit<FieldProps<Values, string>, 'label'> {
  /** Reasons that a tap fills in. */
  common: string[];
}

export function ReasonField<Values extends FieldValues>({ common, ...field }: Props<Values>): ReactElement {
  const { value, onChange, frame } = useField<Values, string>({
    label: i18n._('Reason'),
    required: i18n._('Give a reason. It is kept in the audit trail.'),
    ...field,
  });
  return (
    <>
      <FieldFrame {...frame}>
        <Input
          label={frame.label}
          invalid={!!frame.error}
          value={value}
          onChangeText={onChange}
          maxLength={LIMITS.noteLength}
        />
      </FieldFrame>
      <Inline wrap>
        {common.map((reason) => (
          <Button
            key={reason}
            compact
            variant={reason === value ? 'primary' : 'secondary'}
            label={reason}
            onPress={() => onChange(reason)}
          />
        ))}
      </Inline>
    </>
  );
}
