import { i18n } from '@lingui/core';
import type { DayFlag, DayStatus } from '@workforce/core/attendance';
import type { Role } from '@workforce/core/organisation';
import type { PunchKind, PunchSource } from '@workforce/core/punch';
import type { RequestKind } from '@workforce/core/requests';
import type { PunchMark } from '@workforce/core/stays';
import type { DayFigures } from '@workforce/core/timesheet';
import type { Tone } from '@workforce/core/tokens';
import type { ReactNode } from 'react';
import { formatDuration } from '../locales/format';
import { Tag } from '../ui/tag';

export const LANGUAGE_NAMES = { en: 'English', ar: 'العربية' };

export const roleLabels = (): Record<Role, string> => ({
  employee: i18n._('Employee'),
  supervisor: i18n._('Supervisor'),
  manager: i18n._('Manager'),
});

export const requestLabels = (): Record<RequestKind, string> => ({
  leave: i18n._('Leave'),
  correction: i18n._('Correction'),
  form: i18n._('Form'),
  other: i18n._('Other request'),
});

export const punchLabels = (): Record<PunchKind, string> => ({
  in: i18n._('Clock-in'),
  out: i18n._('Clock-out'),
});

export const sourceLabels = (): Record<PunchSource, string> => ({
  self: i18n._('Own phone'),
  supervisor: i18n._('Supervisor'),
  bulk: i18n._('Crew punch'),
  manual: i18n._('Manual'),
});

export function DayTag({ day }: { day: DayFigures }): ReactNode {
  if (day.flags.includes('forgotten_out')) return <Tag tone="bad">{i18n._('Open')}</Tag>;
  const looks: Record<DayStatus, [Tone, string]> = {
    present: ['good', i18n._('Present')],
    late: ['warning', i18n._('Late {duration}', { duration: formatDuration(day.lateMin) })],
    absent: ['bad', i18n._('Absent')],
    incomplete: ['warning', i18n._('No clock-in')],
    leave: ['warning', i18n._('On leave')],
    holiday: ['good', i18n._('Holiday')],
    off: ['neutral', i18n._('Off day')],
    scheduled: ['pending', i18n._('Scheduled')],
    unscheduled: ['neutral', i18n._('Unscheduled')],
  };
  const [tone, label] = looks[day.status];
  return <Tag tone={tone}>{label}</Tag>;
}

type Warning = DayFlag | PunchMark | 'delayed';

export function warningTags(warnings: readonly (Warning | false | null)[]): ReactNode[] {
  const labels: Record<Warning, string> = {
    outside_site: i18n._('Outside site area'),
    clock_skew: i18n._('Phone clock was wrong'),
    mock_location: i18n._('Simulated location'),
    selfie_missing: i18n._('No selfie'),
    selfie_reused: i18n._('Selfie used before'),
    selfie_disputed: i18n._('Selfie disputed'),
    forgotten_out: i18n._('No clock-out'),
    manual: i18n._('Manual'),
    changed_after_correction: i18n._('Punch arrived after a correction'),
    repeated_in: i18n._('Not counted: already in'),
    out_without_in: i18n._('Not counted: no clock-in'),
    past_limit: i18n._('Not counted: too long after clock-in'),
    voided: i18n._('Voided'),
    superseded: i18n._('Replaced by a correction'),
    delayed: i18n._('Synced late'),
  };
  return warnings.flatMap((warning) =>
    warning
      ? [
          <Tag key={warning} tone="warning">
            {labels[warning]}
          </Tag>,
        ]
      : [],
  );
}

export const activeTag = (active: boolean): ReactNode => (
  <Tag tone={active ? 'good' : 'neutral'}>{active ? i18n._('Active') : i18n._('Disabled')}</Tag>
);
