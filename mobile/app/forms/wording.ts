import { i18n } from '@lingui/core';
import type { Answer, FormField, FormTemplate, Labelled } from '@workforce/core/forms';
import { isRightToLeft } from '@/locales/language';
import { formatDate, formatNumber, localName } from '@/utils/format';

export const labelOf = ({ label_en, label_ar }: Labelled): string =>
  localName({ name_en: label_en, name_ar: label_ar });

export const titleOf = ({ title, title_ar }: Pick<FormTemplate, 'title' | 'title_ar'>): string =>
  (isRightToLeft() && title_ar) || title;

export function answerText({ type, options }: FormField, answer: Answer | undefined): string {
  if (type === 'checkbox') return answer ? i18n._('Yes') : i18n._('No');
  if (answer === undefined) return i18n._('Not answered');
  if (type === 'number') return formatNumber(Number(answer));
  if (type === 'date') return formatDate(String(answer), 'withYear');
  if (type === 'photo') return i18n._('Photo');
  const option = options?.find(({ value }) => value === answer);
  return option ? labelOf(option) : String(answer);
}
