import { i18n } from '@lingui/core';
import type { CrewStatus, SkipCode } from '@workforce/core/crew';
import { clockLook, type Look } from '@/components/attendance/looks';
import type { Member } from './use-crew';

export const STATUSES = ['in', 'out', 'leave', 'off'] as const satisfies CrewStatus[];

export function statusLook(status: CrewStatus): Look {
  if (status === 'leave') return { label: i18n._('On leave'), tone: 'warning', icon: 'airplane-outline' };
  return status === 'off'
    ? { label: i18n._('Off'), tone: 'neutral', icon: 'moon-outline' }
    : clockLook(status);
}

export const FILTERS = ['all', 'due', 'forgot', ...STATUSES] as const;
export type CrewFilter = (typeof FILTERS)[number];

export function filterLabel(filter: CrewFilter): string {
  if (filter === 'all') return i18n._('All');
  if (filter === 'due') return i18n._('Due but not in');
  return filter === 'forgot' ? i18n._('Forgot to clock out') : statusLook(filter).label;
}

export function passes({ status, isDue, openDates }: Member, filter: CrewFilter): boolean {
  if (filter === 'due') return isDue;
  if (filter === 'forgot') return openDates.length > 0;
  return filter === 'all' || filter === status;
}

export const SKIP_TEXTS: Record<SkipCode, () => string> = {
  already_in: () => i18n._('Already in'),
  already_out: () => i18n._('Already out'),
  forbidden: () => i18n._('No longer in your crew'),
  account_disabled: () => i18n._('Account disabled'),
};
