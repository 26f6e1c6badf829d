import type { FormSubmission, FormTemplate } from '@workforce/core/forms';
import type { Write } from '@/hooks/api/writes';
import { isolate, joinFacts } from '@/utils/format';
import { answerText, labelOf, titleOf } from './wording';

export const submitWrite: Write<FormSubmission, { formId: string; template: FormTemplate }> = {
  op: 'form.submit',
  icon: 'document-text-outline',
  path: (_, { formId }) => `/forms/${formId}/submit`,
  describe: ({ payload, local: { template } }) => ({
    title: titleOf(template),
    detail: joinFacts(
      ...template.fields.map(
        (field) => `${isolate(labelOf(field))}: ${isolate(answerText(field, payload.values[field.key]))}`,
      ),
    ),
  }),
};
