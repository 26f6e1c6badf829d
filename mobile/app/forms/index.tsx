import { i18n } from '@lingui/core';
import { type ReactElement, useState } from 'react';
import { queuedLook } from '@/components/attendance/looks';
import { Segmented } from '@/components/ui/choices';
import { ListScreen } from '@/components/ui/list-screen';
import type { PillProps } from '@/components/ui/pill';
import { CardRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDateTime } from '@/utils/format';
import { AnswerList } from './_components/answer-list';
import { FillSheet } from './_components/fill-sheet';
import { type Form, useForms } from './use-forms';
import { titleOf } from './wording';

const EMPTY: Record<Form['status'], () => { title: string; detail: string }> = {
  todo: () => ({ title: i18n._('No forms to do'), detail: i18n._('Forms assigned to you appear here.') }),
  draft: () => ({
    title: i18n._('No drafts'),
    detail: i18n._('A form that you start and leave waits here.'),
  }),
  submitted: () => ({
    title: i18n._('No submitted forms'),
    detail: i18n._('Open a form under To do to fill it in.'),
  }),
};

function lookOf({ status, approval, queued }: Form): PillProps | null {
  if (status === 'todo') return null;
  if (status === 'draft') return { label: i18n._('Draft'), tone: 'neutral' };
  if (queued) return queuedLook();
  if (approval === 'pending') return { label: i18n._('Pending'), tone: 'pending' };
  if (approval === 'rejected') return { label: i18n._('Rejected'), tone: 'bad' };
  return { label: approval === 'approved' ? i18n._('Approved') : i18n._('Sent'), tone: 'good' };
}

export function FormsScreen(): ReactElement {
  const { timezone } = useConfig().org;
  const { forms, read, saveDraft } = useForms();
  const [filter, setFilter] = useState<Form['status']>('todo');
  const [open, setOpen] = useState<Form | null>(null);
  const close = (): void => setOpen(null);
  const filters = [
    { value: 'todo', label: i18n._('To do') },
    { value: 'draft', label: i18n._('Drafts') },
    { value: 'submitted', label: i18n._('Submitted') },
  ] as const;

  function dateLine({ status, updatedAt }: Form): string {
    const when = formatDateTime(updatedAt, timezone);
    return status === 'submitted'
      ? i18n._('Submitted {when}', { when })
      : i18n._('Assigned {when}', { when });
  }

  return (
    <>
      <ListScreen
        back
        title={i18n._('Forms')}
        read={read}
        top={<Segmented options={filters} value={filter} onChange={setFilter} />}
        items={forms.filter(({ status }) => status === filter)}
        keyOf={({ id }) => id}
        empty={{ icon: 'document-text-outline', ...EMPTY[filter]() }}
        renderItem={(form) => (
          <CardRow
            icon="document-text-outline"
            title={titleOf(form.template)}
            detail={dateLine(form)}
            pill={lookOf(form)}
            onPress={() => setOpen(form)}
          />
        )}
      />
      {open?.status === 'submitted' ? (
        <Sheet title={titleOf(open.template)} onClose={close}>
          <AnswerList form={open} />
        </Sheet>
      ) : (
        open && <FillSheet assigned={open} saveDraft={saveDraft} onClose={close} />
      )}
    </>
  );
}
