import { i18n } from '@lingui/core';
import type { Feature } from '@/hooks/use-features';
import { DayCorrections, NoticeAction, RejectedItemAction } from './_components/entry-points';
import { doesNotFitText } from './proposal-form';

export const correctionsFeature: Feature = {
  tiles: [
    {
      icon: 'paper-plane-outline',
      label: () => i18n._('Requests'),
      open: (navigator) => navigator.navigate('requests'),
    },
  ],
  refusals: { correction_does_not_fit: doesNotFitText },
  slots: { dayDetail: DayCorrections, forgottenOut: NoticeAction, rejectedItem: RejectedItemAction },
};
