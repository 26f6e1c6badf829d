import { i18n } from '@lingui/core';
import type { Visit } from '@workforce/core/visits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { useTakeStep } from '../writes';

interface Props {
  visit: Visit;
  step: 'notes' | 'skip';
  onClose: () => void;
}

export function TextStepSheet({ visit, step, onClose }: Props): ReactElement {
  const takeStep = useTakeStep(visit);
  const form = useForm({ defaultValues: { text: visit.notes ?? '' } });
  const isSkip = step === 'skip';
  return (
    <FormSheet
      form={form}
      title={isSkip ? i18n._('Skip visit') : i18n._('Visit notes')}
      submitLabel={isSkip ? i18n._('Skip visit') : i18n._('Save notes')}
      onSubmit={({ text }) =>
        isSkip ? takeStep('skip', { reason: text.trim() }) : takeStep('notes', { notes: text.trim() })
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={isSkip ? i18n._('Reason') : i18n._('Notes')}
        hint={isSkip ? i18n._('A skipped visit cannot be reopened.') : undefined}
        required={isSkip}
        input={{ multiline: true }}
      />
    </FormSheet>
  );
}
