import { i18n } from '@lingui/core';
import type { Role } from '@workforce/core/organisation';
import type { AnyRequest, RequestContent, RequestKind, RequestStatus } from '@workforce/core/requests';
import { titleOf } from '@/app/forms/wording';
import type { Look } from '@/components/attendance/looks';
import type { IconName } from '@/components/ui/icon';
import { formatDate, formatDateRange, formatTimeOn, isolate, joinFacts, localName } from '@/utils/format';

export const KIND_ICONS: Record<RequestKind, IconName> = {
  leave: 'airplane-outline',
  correction: 'create-outline',
  form: 'document-text-outline',
  other: 'chatbox-ellipses-outline',
};

export function statusLook(status: RequestStatus): Look {
  const looks: Record<RequestStatus, Look> = {
    pending: { label: i18n._('Pending'), tone: 'pending', icon: 'hourglass-outline' },
    approved: { label: i18n._('Approved'), tone: 'good', icon: 'checkmark' },
    rejected: { label: i18n._('Rejected'), tone: 'bad', icon: 'close' },
    cancelled: { label: i18n._('Cancelled'), tone: 'neutral', icon: 'remove' },
  };
  return looks[status];
}

export const roleLabel = (role: Role): string =>
  ({ employee: i18n._('Employee'), supervisor: i18n._('Supervisor'), manager: i18n._('Manager') })[role];

export const formatDays = (count: number): string =>
  count === 0.5 ? i18n._('Half a day') : i18n._('{count, plural, one {# day} other {# days}}', { count });

/** What is asked for, in two lines. */
export function describeRequest(content: RequestContent, zone: string): { title: string; detail?: string } {
  switch (content.kind) {
    case 'leave': {
      const dates = formatDateRange({ from: content.start, to: content.end });
      return { title: localName(content), detail: joinFacts(dates, formatDays(content.days)) };
    }
    case 'correction': {
      const { date, proposedIn, proposedOut } = content;
      return {
        title: i18n._('Correction for {date}', { date: formatDate(date) }),
        detail: joinFacts(
          proposedIn && i18n._('Clock-in {when}', { when: formatTimeOn(date, proposedIn, zone) }),
          proposedOut && i18n._('Clock-out {when}', { when: formatTimeOn(date, proposedOut, zone) }),
        ),
      };
    }
    case 'form':
      return { title: isolate(titleOf(content)) };
    default:
      return { title: isolate(content.title) };
  }
}

export function waitingText({ steps }: AnyRequest): string | undefined {
  const step = steps.find(({ decision }) => decision === 'waiting');
  if (!step) return undefined;
  return step.approverName
    ? i18n._('Waiting for {name}', { name: isolate(step.approverName) })
    : i18n._('Waiting for the administrator');
}
