import { i18n } from '@lingui/core';
import type { Feature } from '@/hooks/use-features';
import { FormsScreen } from '.';
import { RequestAnswers } from './_components/answer-list';
import { submitWrite } from './submit-write';
import { FORMS_PATH } from './use-forms';

declare module '@/hooks/use-routes' {
  interface Routes {
    forms: undefined;
  }
}

export const formsFeature: Feature = {
  screens: [{ name: 'forms', getComponent: () => FormsScreen }],
  tiles: [
    {
      icon: 'document-text-outline',
      label: () => i18n._('Forms'),
      count: 'forms',
      open: (navigator) => navigator.navigate('forms'),
    },
  ],
  writes: [submitWrite],
  refusals: {
    form_submitted: () => i18n._('This form was already submitted.'),
    answer_required: () => i18n._('A required answer is missing.'),
  },
  slots: { requestDetail: RequestAnswers },
  keepOffline: () => [FORMS_PATH],
};
