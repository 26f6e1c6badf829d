import { i18n } from '@lingui/core';
import type { WriteBody } from '@workforce/core/api';
import type { CorrectionBody } from '@workforce/core/correction';
import type { LeaveBody } from '@workforce/core/leave';
import type {
  AnyRequest,
  DecisionBody,
  FormContent,
  PendingStep,
  RequestContent,
} from '@workforce/core/requests';
import type { Write } from '@/hooks/api/writes';
import { isolate, joinFacts } from '@/utils/format';
import { describeRequest } from './wording';

type RequestBody = LeaveBody | CorrectionBody | (WriteBody & { title: string; note: string });

const PATHS = { leave: '/leave', correction: '/corrections', other: '/requests' };

export const requestWrite: Write<RequestBody, Exclude<RequestContent, FormContent>, AnyRequest> = {
  op: 'request',
  icon: 'paper-plane-outline',
  path: (_, { kind }) => PATHS[kind],
  describe({ local }, { org }) {
    const { title, detail } = describeRequest(local, org.timezone);
    return { title, detail: joinFacts(detail, isolate(local.kind === 'other' ? local.note : local.reason)) };
  },
};

export const cancelWrite: Write<WriteBody, AnyRequest, AnyRequest> = {
  op: 'request.cancel',
  icon: 'close-circle-outline',
  path: (_, { id }) => `/requests/${id}/cancel`,
  describe({ local }, { org }) {
    const { title, detail } = describeRequest(local, org.timezone);
    return { title: i18n._('Cancellation'), detail: joinFacts(title, detail) };
  },
};

export const decisionWrite: Write<DecisionBody, PendingStep, AnyRequest> = {
  op: 'request.decide',
  icon: 'checkmark-done-outline',
  path: (_, { id }) => `/approvals/${id}/decision`,
  describe({ payload, local: { request } }, { org }) {
    const { title, detail } = describeRequest(request, org.timezone);
    return {
      title: payload.decision === 'approved' ? i18n._('Your approval') : i18n._('Your rejection'),
      detail: joinFacts(isolate(request.userName), title, detail, isolate(payload.comment ?? '')),
    };
  },
};
