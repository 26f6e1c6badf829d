import { i18n } from '@lingui/core';
import type { AttendanceDay, DayFlag, DayPunch, DayStatus } from '@workforce/core/attendance';
import type { ClockState } from '@workforce/core/clock-state';
import type { DayPlan } from '@workforce/core/plan';
import { type PunchKind, syncDelayMin } from '@workforce/core/punch';
import type { PunchMark } from '@workforce/core/stays';
import type { PillProps } from '@/components/ui/pill';
import { formatDuration, formatShiftHours, isolate, joinFacts, localName } from '@/utils/format';

/** A status as a word, a colour and a shape, so that colour never stands alone. */
export type Look = Required<PillProps>;

export const punchKindLabel = (kind: PunchKind): string => (kind === 'in' ? i18n._('In') : i18n._('Out'));

export const queuedLook = (): Look => ({
  label: i18n._('Queued'),
  tone: 'pending',
  icon: 'cloud-upload-outline',
});

export function clockLook(status: ClockState['status']): Look {
  const looks: Record<typeof status, Look> = {
    in: { label: i18n._({ id: 'clock state: In', message: 'In' }), tone: 'good', icon: 'radio-button-on' },
    out: {
      label: i18n._({ id: 'clock state: Out', message: 'Out' }),
      tone: 'neutral',
      icon: 'radio-button-off',
    },
    forgotten: { label: i18n._('Open'), tone: 'warning', icon: 'alert-circle-outline' },
  };
  return looks[status];
}

export function dayLook(day: AttendanceDay): Look {
  if (day.open) return clockLook(day.flags.includes('forgotten_out') ? 'forgotten' : 'in');
  const looks: Record<DayStatus, () => Look> = {
    present: () => ({ label: i18n._('Present'), tone: 'good', icon: 'checkmark' }),
    late: () => ({
      label: i18n._('Late {duration}', { duration: formatDuration(day.lateMin) }),
      tone: 'warning',
      icon: 'alarm-outline',
    }),
    absent: () => ({
      label: day.plan.leave ? i18n._('Half absent') : i18n._('Absent'),
      tone: 'bad',
      icon: 'close',
    }),
    incomplete: () => ({ label: i18n._('No clock-in'), tone: 'warning', icon: 'alert-circle-outline' }),
    leave: () => ({ label: i18n._('On leave'), tone: 'warning', icon: 'airplane-outline' }),
    holiday: () => ({ label: i18n._('Holiday'), tone: 'good', icon: 'flag-outline' }),
    off: () => ({ label: i18n._('Off'), tone: 'neutral', icon: 'moon-outline' }),
    scheduled: () => ({ label: i18n._('Scheduled'), tone: 'pending', icon: 'time-outline' }),
    unscheduled: () => ({ label: i18n._('Not scheduled'), tone: 'neutral', icon: 'remove' }),
  };
  return looks[day.status]();
}

/** What the day holds, in one line. */
export function planText({ shift, isOff, holiday, leave }: DayPlan): string {
  if (holiday) return localName(holiday);
  if (leave && !leave.halfDay) return localName(leave);
  if (shift)
    return joinFacts(isolate(shift.name), formatShiftHours(shift), leave && i18n._('Half day of leave'));
  return isOff ? i18n._('Off day') : i18n._('No shift scheduled');
}

const WARNINGS: Record<DayFlag | PunchMark, () => string> = {
  outside_site: () => i18n._('Outside site area'),
  clock_skew: () => i18n._('Phone clock was wrong'),
  mock_location: () => i18n._('Simulated location'),
  selfie_missing: () => i18n._('No selfie'),
  selfie_reused: () => i18n._('Selfie used before'),
  selfie_disputed: () => i18n._('Selfie disputed'),
  forgotten_out: () => i18n._('No clock-out'),
  manual: () => i18n._('Manual'),
  changed_after_correction: () => i18n._('Punch arrived after a correction'),
  repeated_in: () => i18n._('Not counted: already in'),
  out_without_in: () => i18n._('Not counted: no clock-in'),
  past_limit: () => i18n._('Not counted: too long after clock-in'),
  voided: () => i18n._('Voided'),
  superseded: () => i18n._('Replaced by a correction'),
};

export const flagTag = (flag: DayFlag | PunchMark): PillProps => ({
  label: WARNINGS[flag](),
  tone: 'warning',
});

export function punchTags(punch: DayPunch): PillProps[] {
  const tags = [...(punch.source === 'manual' ? ['manual' as const] : []), ...punch.flags].map(flagTag);
  if (punch.mark) tags.push({ ...flagTag(punch.mark), tone: 'neutral' });
  const delay = syncDelayMin(punch);
  if (delay)
    tags.push({
      label: i18n._('Sent {duration} later', { duration: formatDuration(delay) }),
      tone: 'neutral',
    });
  return tags;
}
