import { i18n } from '@lingui/core';
import type { AttendanceDay } from '@workforce/core/attendance';
import type { Instant } from '@workforce/core/dates';
import type { ReactElement } from 'react';
import { Figures } from '@/components/ui/figures';
import { Card, Inline } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Heading } from '@/components/ui/text';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDuration, formatTime } from '@/utils/format';
import { dayLook, planText } from './looks';
import { TimeBar } from './time-bar';

const NO_FIGURE = '–';

export function DayCard({ day }: { day: AttendanceDay }): ReactElement {
  const { org } = useConfig();
  const time = (at: Instant | null): string => (at ? formatTime(at, org.timezone) : NO_FIGURE);
  const worked = day.open && day.workedMin === 0 ? i18n._('Open') : formatDuration(day.workedMin);
  return (
    <Card>
      <Inline spread wrap>
        <Heading>{planText(day.plan)}</Heading>
        <Pill {...dayLook(day)} />
      </Inline>
      <Figures
        figures={[
          { label: i18n._('First in'), value: time(day.firstIn) },
          { label: i18n._('Last out'), value: time(day.lastOut) },
          { label: i18n._('Worked'), value: day.firstIn ? worked : NO_FIGURE },
        ]}
      />
      <TimeBar day={day} />
    </Card>
  );
}
