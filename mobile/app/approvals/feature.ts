import { i18n } from '@lingui/core';
import { leadsPeople } from '@workforce/core/organisation';
import type { AnyRequest } from '@workforce/core/requests';
import type { Feature } from '@/hooks/use-features';
import { APPROVALS_PATH, ApprovalsScreen } from '.';
import { InAppNotice } from './_components/in-app-notice';
import { RequestsScreen } from './requests';
import { REQUESTS_PATH } from './use-own-requests';
import { cancelWrite, decisionWrite, requestWrite } from './writes';

declare module '@/hooks/use-routes' {
  interface Routes {
    approvals: undefined;
    requests: undefined;
  }
}

declare module '@/hooks/use-features' {
  interface Slots {
    /** Between a request and its timeline, for content kept elsewhere, such as a form's answers. */
    requestDetail: { request: AnyRequest };
  }
}

export const approvalsFeature: Feature = {
  screens: [
    { name: 'approvals', getComponent: () => ApprovalsScreen },
    { name: 'requests', getComponent: () => RequestsScreen },
  ],
  tiles: [
    {
      icon: 'checkmark-done-outline',
      label: () => i18n._('Approvals'),
      open: (navigator) => navigator.navigate('approvals'),
      count: 'approvals',
      // A chain can name anyone.
      isShown: ({ user }, counts) => leadsPeople(user) || !!counts.approvals,
    },
  ],
  writes: [requestWrite, cancelWrite, decisionWrite],
  refusals: {
    already_cancelled: () => i18n._('This request was already cancelled.'),
    already_decided: () => i18n._('This request was already decided.'),
    not_your_turn: () => i18n._('This request now waits for another approver.'),
    comment_required: () => i18n._('Say why you reject this request.'),
  },
  slots: { overlay: InAppNotice },
  keepOffline: ({ user }) => (leadsPeople(user) ? [REQUESTS_PATH, APPROVALS_PATH] : [REQUESTS_PATH]),
};
