import { i18n } from '@lingui/core';
import { addDays, type IsoDate } from '@workforce/core/dates';
import type { ReactElement } from 'react';
import { DateStepper } from '@/components/ui/date-stepper';
import { Screen } from '@/components/ui/screen';
import { useTimeline } from '@/hooks/api/attendance';
import { useConfig } from '@/hooks/auth/use-account';
import { useNavigator, useParams } from '@/hooks/use-routes';
import { formatDate } from '@/utils/format';
import { DayBreakdown } from './_components/day-breakdown';

export function DayScreen(): ReactElement {
  const { date, person } = useParams<'day'>();
  const { user } = useConfig();
  const navigator = useNavigator();
  const userId = person?.id ?? user.id;
  const { read } = useTimeline({ from: date, to: date }, userId);
  const show = (next: IsoDate): void => navigator.setParams({ date: next });
  return (
    <Screen
      back
      title={person?.name ?? i18n._('Day detail')}
      read={read}
      top={
        <DateStepper
          title={formatDate(date, 'full')}
          date={date}
          onStep={(step) => show(addDays(date, step))}
          onJump={show}
        />
      }
    >
      <DayBreakdown key={`${userId} ${date}`} date={date} userId={userId} />
    </Screen>
  );
}
