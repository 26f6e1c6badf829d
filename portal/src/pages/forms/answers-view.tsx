import { i18n } from '@lingui/core';
import type {
  Answer,
  FormAssignment,
  FormField,
  FormsReply,
  FormTemplate,
  Labelled,
} from '@workforce/core/forms';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reads';
import { formatDate } from '../../locales/format';
import { isArabic } from '../../locales/language';
import { Facts } from '../../ui/facts';
import { Loaded } from '../../ui/loaded';
import { Photo } from '../../ui/photo';

export interface AssignedForm extends FormAssignment {
  template: FormTemplate;
}

export const titleOf = ({ title, title_ar }: FormTemplate): string => (isArabic() && title_ar) || title;

const labelOf = ({ label_en, label_ar }: Labelled): string => (isArabic() ? label_ar : label_en);

/** Each assignment beside the version of the questions that it answers. */
export const withTemplates = ({ assignments, templates }: FormsReply): AssignedForm[] =>
  assignments.flatMap((form) => {
    const template = templates.find(
      ({ id, version }) => id === form.templateId && version === form.templateVersion,
    );
    return template ? [{ ...form, template }] : [];
  });

function shown(field: FormField, answer: Answer | undefined): ReactNode {
  if (field.type === 'checkbox') return answer ? i18n._('Yes') : i18n._('No');
  if (answer === undefined) return i18n._('Not answered');
  const typed = String(answer);
  if (field.type === 'photo') return <Photo id={typed} label={labelOf(field)} />;
  if (field.type === 'date') return formatDate(typed);
  const option = field.options?.find(({ value }) => value === typed);
  return option ? labelOf(option) : typed;
}

export function AnswersView({ form }: { form: AssignedForm }): ReactNode {
  return (
    <Facts
      facts={form.template.fields.map((field) => [labelOf(field), shown(field, form.values[field.key])])}
    />
  );
}

export function SubmittedAnswers({ assignmentId }: { assignmentId: string }): ReactNode {
  const read = useRead(`/forms/${assignmentId}`, withTemplates);
  return <Loaded read={read}>{([form]) => form && <AnswersView form={form} />}</Loaded>;
}
