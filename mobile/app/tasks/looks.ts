import { i18n } from '@lingui/core';
import type { Meeting, MeetingStatus, Priority, TaskStatus } from '@workforce/core/tasks';
import { dateInZone } from '@workforce/core/zone';
import type { PillProps } from '@/components/ui/pill';
import { formatDateTime, formatTimeOn } from '@/utils/format';

export type Status = TaskStatus | MeetingStatus;

const STATUS_LOOKS: Record<Status, () => PillProps> = {
  open: () => ({ label: i18n._('To do'), tone: 'neutral' }),
  in_progress: () => ({ label: i18n._('In progress'), tone: 'pending' }),
  done: () => ({ label: i18n._('Done'), tone: 'good' }),
  scheduled: () => ({ label: i18n._('Planned'), tone: 'pending' }),
  held: () => ({ label: i18n._('Held'), tone: 'good' }),
  cancelled: () => ({ label: i18n._('Cancelled'), tone: 'neutral' }),
};

const PRIORITY_LOOKS: Record<Priority, () => PillProps> = {
  low: () => ({ label: i18n._('Low'), tone: 'neutral', icon: 'flag-outline' }),
  medium: () => ({ label: i18n._('Medium'), tone: 'neutral', icon: 'flag-outline' }),
  high: () => ({ label: i18n._('High'), tone: 'warning', icon: 'flag-outline' }),
  urgent: () => ({ label: i18n._('Urgent'), tone: 'warning', icon: 'flag' }),
};

export const statusLook = (status: Status): PillProps => STATUS_LOOKS[status]();

export const priorityLook = (priority: Priority): PillProps => PRIORITY_LOOKS[priority]();

export const dueText = (deadline: string, zone: string): string =>
  i18n._('Due {when}', { when: formatDateTime(deadline, zone, 'medium') });

export function meetingTime({ start, end }: Pick<Meeting, 'start' | 'end'>, zone: string): string {
  const date = dateInZone(Date.parse(start), zone);
  return `${formatDateTime(start, zone, 'medium')} – ${formatTimeOn(date, end, zone)}`;
}
