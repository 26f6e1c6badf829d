import { i18n } from '@lingui/core';
import type { AttendanceDay } from '@workforce/core/attendance';
import type { IsoDate } from '@workforce/core/dates';
import type { ReactElement } from 'react';
import { DayCard } from '@/components/attendance/day-card';
import { flagTag } from '@/components/attendance/looks';
import { PunchRow } from '@/components/attendance/punch-row';
import { Fact } from '@/components/ui/figures';
import { Card } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Slot } from '@/components/ui/slot';
import { Caption, Heading } from '@/components/ui/text';
import { useDays } from '@/hooks/api/attendance';
import { formatDuration } from '@/utils/format';

function HoursSum({ day }: { day: AttendanceDay }): ReactElement {
  return (
    <Card gap="sm">
      <Heading>{i18n._('How the hours add up')}</Heading>
      <Fact label={i18n._('Time clocked in')} value={formatDuration(day.pairedMin)} />
      {day.breakMin > 0 && (
        <Fact label={i18n._('Less the shift’s break')} value={formatDuration(day.breakMin)} />
      )}
      <Fact strong label={i18n._('Worked')} value={formatDuration(day.workedMin)} />
      {day.overtimeMin > 0 && (
        <Fact label={i18n._('Of which overtime')} value={formatDuration(day.overtimeMin)} />
      )}
      {day.gapMin > 0 && (
        <Caption>
          {i18n._('{duration} clocked out between punches is not counted.', {
            duration: formatDuration(day.gapMin),
          })}
        </Caption>
      )}
    </Card>
  );
}

export function DayBreakdown({ date, userId }: { date: IsoDate; userId: string }): ReactElement | null {
  const { days, isKnown, queued } = useDays({ from: date, to: date }, userId);
  const [day] = days;
  if (!day || (!isKnown(date) && day.punches.length === 0)) return null;
  return (
    <>
      <DayCard day={day} />
      {day.flags.includes('forgotten_out') && (
        <Notice
          tone="warning"
          title={flagTag('forgotten_out').label}
          detail={i18n._(
            'That time counts for nothing until a supervisor or a correction adds the real clock-out.',
          )}
        />
      )}
      {day.flags.includes('changed_after_correction') && (
        <Notice tone="warning" title={flagTag('changed_after_correction').label} />
      )}
      <Card>
        <Heading>{i18n._('Punches')}</Heading>
        {day.punches.length === 0 && <Caption>{i18n._('No punches on this day')}</Caption>}
        {day.punches.map((punch) => (
          <PunchRow key={punch.id} punch={punch} date={date} queued={queued.has(punch.id)}>
            <Slot name="punch" given={{ day, userId, punch }} />
          </PunchRow>
        ))}
      </Card>
      {day.lastOut && <HoursSum day={day} />}
      <Slot name="dayDetail" given={{ day, userId }} />
    </>
  );
}
