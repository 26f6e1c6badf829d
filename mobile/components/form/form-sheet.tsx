import { i18n } from '@lingui/core';
import { type ReactElement, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import type { IconName } from '@/components/ui/icon';
import { ConfirmSheet, Sheet, type SheetProps } from '@/components/ui/sheet';
import { ActionButton, type Attempt, ErrorsAbove, useSubmit } from './submit';

interface Props<Values extends FieldValues> extends SheetProps {
  form: UseFormReturn<Values>;
  submitLabel: string;
  submitIcon?: IconName;
  /** The sheet closes when this works. Otherwise it shows the problem and keeps what was typed. */
  onSubmit: Attempt<Values>;
}

export function FormSheet<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { form, title, submitLabel, submitIcon, onSubmit, onClose, children } = props;
  const { isDirty } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState(false);
  const submit = useSubmit(form, async (values) => (await onSubmit(values)) ?? onClose());
  return (
    <Sheet title={title} onClose={isDirty ? () => setLeaving(true) : onClose}>
      {children}
      <ErrorsAbove form={form} />
      <ActionButton action={submit} label={submitLabel} icon={submitIcon} />
      {leaving && (
        <ConfirmSheet
          title={i18n._('Discard this?')}
          detail={i18n._('What you entered has not been saved.')}
          confirmLabel={i18n._('Discard')}
          onConfirm={onClose}
          onClose={() => setLeaving(false)}
        />
      )}
    </Sheet>
  );
}
