import { i18n } from '@lingui/core';
import type { ClockState } from '@workforce/core/clock-state';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { Slot } from '@/components/ui/slot';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDate, formatDateTime } from '@/utils/format';

/** Leads through a forgotten clock-out: out, then in. */
export function ForgottenNotice({ clock: { status, stay } }: { clock: ClockState }): ReactElement | null {
  const { org } = useConfig();
  if (!stay || status === 'in' || stay.end !== null) return null;
  const date = formatDate(stay.date);
  const words =
    status === 'forgotten'
      ? {
          title: i18n._('You did not clock out on {date}', { date }),
          detail: i18n._(
            'You clocked in on {when}. First clock out to close that day, then clock in for today.',
            {
              when: formatDateTime(stay.start, org.timezone),
            },
          ),
        }
      : {
          title: i18n._('Now clock in when you start work'),
          detail: i18n._('{date} stays Open, with no hours, until its real clock-out is added.', { date }),
        };
  return (
    <Notice tone="warning" {...words}>
      <Slot name="forgottenOut" given={{ date: stay.date }} />
    </Notice>
  );
}
