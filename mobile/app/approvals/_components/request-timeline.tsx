import { i18n } from '@lingui/core';
import type { AnyRequest, ApprovalStep } from '@workforce/core/requests';
import type { ReactElement } from 'react';
import { Timeline, type TimelineEvent } from '@/components/ui/timeline';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDateTime, formatNumber, isolate, joinFacts } from '@/utils/format';
import type { OwnRequest } from '../use-own-requests';
import { roleLabel, statusLook } from '../wording';

function holderText({ approverName, approverRole, toAdmin }: ApprovalStep): string {
  if (approverName) return isolate(approverName);
  if (toAdmin) return i18n._('Administrator');
  return approverRole ? roleLabel(approverRole) : i18n._('No approver');
}

function stepEvent(step: ApprovalStep, { steps, status }: AnyRequest, zone: string): TimelineEvent {
  const isDue = status === 'pending' && step === steps.find(({ decision }) => decision === 'waiting');
  const { label, ...marker } = {
    approved: statusLook('approved'),
    rejected: statusLook('rejected'),
    skipped: { ...statusLook('cancelled'), label: i18n._('Skipped') },
    waiting: isDue
      ? { ...statusLook('pending'), label: i18n._('Waiting for a decision') }
      : ({ icon: 'ellipsis-horizontal', tone: 'neutral', label: i18n._('Not reached yet') } as const),
  }[step.decision];
  return {
    ...marker,
    key: step.id,
    title: holderText(step),
    detail: joinFacts(
      !step.toAdmin && i18n._('Level {level}', { level: formatNumber(step.level) }),
      label,
      step.decidedAt && formatDateTime(step.decidedAt, zone),
    ),
    quote: step.comment && isolate(step.comment),
  };
}

function ownWords(request: AnyRequest): string {
  if (request.kind === 'form') return '';
  return request.kind === 'other' ? request.note : request.reason;
}

/** From the request, through each level, to a cancellation if there was one. */
export function RequestTimeline({ request }: { request: OwnRequest }): ReactElement {
  const { timezone } = useConfig().org;
  const events: TimelineEvent[] = [
    {
      key: 'requested',
      icon: 'paper-plane-outline',
      title: i18n._('Requested'),
      detail: formatDateTime(request.createdAt, timezone, 'withYear'),
      quote: isolate(ownWords(request)),
    },
    ...request.steps.map((step) => stepEvent(step, request, timezone)),
  ];
  if (request.status === 'cancelled') {
    const { label, ...marker } = statusLook('cancelled');
    const when = request.closedAt && !request.queued ? formatDateTime(request.closedAt, timezone) : undefined;
    events.push({ ...marker, key: 'cancelled', title: label, detail: when });
  }
  return <Timeline events={events} />;
}
