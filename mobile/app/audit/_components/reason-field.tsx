import { i18n } from '@lingui/core';
import { LIMITS } from '@workforce/core/limits';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { FieldFrame, useField } from '@/components/form/field';
import { Input } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Reasons that a tap fills in. */
  common: string[];
}

export function ReasonField<Values extends FieldValues>({ common, ...field }: Props<Values>): ReactElement {
  const { value, onChange, frame } = useField<Values, string>({
    ...field,
    label: i18n._('Reason'),
    required: i18n._('Give a reason. It is kept in the audit trail.'),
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
