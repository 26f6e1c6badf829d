import { compareText } from '@workforce/core/collections';
import { toInstant } from '@workforce/core/dates';
import { type FormAssignment, type FormsReply, type FormTemplate, templateKey } from '@workforce/core/forms';
import { useMemo } from 'react';
import { type ReadStatus, useRead } from '@/hooks/api/reads';
import { isItemOf, useUnreflected } from '@/hooks/api/writes';
import { useAccount } from '@/hooks/auth/use-account';
import { useSetting } from '@/hooks/use-setting';
import type { Draft } from '@/offline/drafts';
import type { OutboxItem } from '@/offline/outbox';
import { submitWrite } from './submit-write';

export const FORMS_PATH = '/forms';

export interface Form extends FormAssignment {
  template: FormTemplate;
  queued?: boolean;
}

export const draftKeyOf = (formId: string): string => `form ${formId}`;

export function withTemplates({ assignments, templates }: FormsReply): Form[] {
  const byKey = new Map(templates.map((template) => [templateKey(template.id, template.version), template]));
  return assignments.flatMap((assignment) => {
    const template = byKey.get(templateKey(assignment.templateId, assignment.templateVersion));
    return template ? [{ ...assignment, template }] : [];
  });
}

function asOnPhone(form: Form, unreflected: readonly OutboxItem[], draftIds: readonly string[]): Form {
  if (form.status === 'submitted') return form;
  for (const item of unreflected) {
    if (!isItemOf(submitWrite, item) || item.local.formId !== form.id) continue;
    const sent = {
      values: item.payload.values,
      template: item.local.template,
      queued: item.state === 'queued',
    };
    return { ...form, ...sent, status: 'submitted', updatedAt: toInstant(item.createdAt) };
  }
  return draftIds.includes(form.id) ? { ...form, status: 'draft' } : form;
}

interface Forms {
  forms: Form[];
  read: ReadStatus;
  saveDraft: (formId: string, draft: Draft<unknown>) => Promise<void>;
}

export function useForms(): Forms {
  const { drafts } = useAccount();
  const read = useRead<FormsReply>(FORMS_PATH);
  const unreflected = useUnreflected(read);
  // Listed apart from the drafts themselves, so that the list loads no photos.
  const [draftIds, setDraftIds] = useSetting<string[]>('formDrafts', []);
  const { data } = read;
  const forms = useMemo(
    () =>
      (data ? withTemplates(data).map((form) => asOnPhone(form, unreflected, draftIds)) : []).sort((a, b) =>
        compareText(b.updatedAt, a.updatedAt),
      ),
    [data, unreflected, draftIds],
  );

  async function saveDraft(formId: string, draft: Draft<unknown>): Promise<void> {
    await drafts.save(draftKeyOf(formId), draft);
    const live = new Set([formId, ...forms.filter(({ status }) => status === 'draft').map(({ id }) => id)]);
    // The rest belong to forms that were submitted or withdrawn since.
    for (const id of draftIds) if (!live.has(id)) await drafts.remove(draftKeyOf(id));
    await setDraftIds([...live]);
  }
  return { forms, read, saveDraft };
}
