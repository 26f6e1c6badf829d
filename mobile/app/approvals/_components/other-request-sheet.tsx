import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { newId } from '@/device/ids';
import { useEnqueue } from '@/hooks/api/writes';
import { requestWrite } from '../writes';

export function OtherRequestSheet({ onClose }: { onClose: () => void }): ReactElement {
  const enqueue = useEnqueue();
  const form = useForm({ defaultValues: { title: '', note: '' } });
  return (
    <FormSheet
      form={form}
      title={i18n._('New request')}
      submitLabel={i18n._('Send request')}
      onClose={onClose}
      onSubmit={(asked) =>
        enqueue(requestWrite, { payload: { id: newId(), ...asked }, local: { kind: 'other', ...asked } })
      }
    >
      <TextField control={form.control} name="title" label={i18n._('Title')} required />
      <TextField control={form.control} name="note" label={i18n._('Note')} input={{ multiline: true }} />
    </FormSheet>
  );
}
