import { i18n } from '@lingui/core';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { DraftLoader, DraftSheet } from '@/components/form/draft-sheet';
import { ActionButton, ErrorsAbove, useAction, useSubmit } from '@/components/form/submit';
import { newId } from '@/device/ids';
import { useEnqueue } from '@/hooks/api/writes';
import { useDraftKeeper } from '@/hooks/use-draft-keeper';
import type { Draft } from '@/offline/drafts';
import { answersIn, type Entries, type FormDraft, photosIn, startingEntries, toDraft } from '../entries';
import { submitWrite } from '../submit-write';
import { draftKeyOf, type Form } from '../use-forms';
import { titleOf } from '../wording';
import { Question } from './question';

interface Props {
  assigned: Form;
  saveDraft: (formId: string, draft: Draft<FormDraft>) => Promise<void>;
  onClose: () => void;
}

function Questions({
  assigned,
  draft,
  saveDraft,
  onClose,
}: Props & { draft: Draft<FormDraft> | null }): ReactElement {
  const enqueue = useEnqueue();
  // Held, so that an edit which arrives while the sheet is open cannot move the questions.
  const [template] = useState(draft?.value.template ?? assigned.template);
  const form = useForm<Entries>({ defaultValues: startingEntries(template, draft) });
  const keeper = useDraftKeeper(form, (values) => saveDraft(assigned.id, toDraft(template, values)));
  const keepForLater = useAction(async () => {
    if (await keeper.keep()) onClose();
  });
  const submit = useSubmit(form, async (values) => {
    await enqueue(submitWrite, {
      payload: { id: newId(), templateVersion: template.version, values: answersIn(template, values) },
      local: { formId: assigned.id, template },
      photos: photosIn(values),
      endsDraft: draftKeyOf(assigned.id),
    });
    onClose();
  });
  return (
    <DraftSheet title={titleOf(template)} keeper={keeper} onClose={onClose}>
      {template.fields.map((field, index) => (
        <Question key={field.key} field={field} index={index} control={form.control} keeper={keeper} />
      ))}
      <ErrorsAbove form={form} />
      <ActionButton action={submit} icon="send-outline" label={i18n._('Submit')} />
      <ActionButton
        action={{ ...keepForLater, problem: keeper.problem }}
        variant="secondary"
        label={i18n._('Save draft')}
      />
    </DraftSheet>
  );
}

export function FillSheet(props: Props): ReactElement {
  const { assigned, onClose } = props;
  return (
    <DraftLoader<FormDraft>
      draftKey={draftKeyOf(assigned.id)}
      title={titleOf(assigned.template)}
      onClose={onClose}
    >
      {(draft) => <Questions {...props} draft={draft} />}
    </DraftLoader>
  );
}
