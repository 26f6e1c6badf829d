import { i18n } from '@lingui/core';
import { addDays } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import { type ReactElement, useState } from 'react';
import { Segmented } from '@/components/ui/choices';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { Heading } from '@/components/ui/text';
import { useDays } from '@/hooks/api/attendance';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { useParams } from '@/hooks/use-routes';
import { formatDate } from '@/utils/format';
import { DayBreakdown } from './_components/day-breakdown';
import { History } from './_components/history';

function Today({ person, ...screen }: ScreenProps & { person?: Person }): ReactElement {
  const today = useToday();
  const { user } = useConfig();
  const userId = person?.id ?? user.id;
  const { days, read } = useDays({ from: addDays(today, -1), to: addDays(today, 1) }, userId);
  // A night shift that is still running is "today" to the person working it.
  const date = days.find((day) => day.spans.some(({ end }) => end === null))?.date ?? today;
  return (
    <Screen {...screen} read={read}>
      <Heading>{formatDate(date, 'full')}</Heading>
      <DayBreakdown date={date} userId={userId} />
    </Screen>
  );
}

/** One's own attendance, or a report's. */
export function AttendanceScreen(): ReactElement {
  const person = useParams<'attendance' | 'personAttendance'>()?.person;
  const [view, setView] = useState<'today' | 'history'>('today');
  const views = [
    { value: 'today', label: i18n._('Today') },
    { value: 'history', label: i18n._('History') },
  ] as const;
  const Body = view === 'today' ? Today : History;
  return (
    <Body
      key={person?.id}
      person={person}
      back={!!person}
      title={person?.name ?? i18n._('Attendance')}
      top={<Segmented options={views} value={view} onChange={setView} />}
    />
  );
}
