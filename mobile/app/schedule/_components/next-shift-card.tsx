import { i18n } from '@lingui/core';
import { addDays, type IsoDate } from '@workforce/core/dates';
import { nextShift } from '@workforce/core/schedule-view';
import { windowsOf, workDateAt } from '@workforce/core/stays';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { useNow } from '@/hooks/use-now';
import { useNavigator } from '@/hooks/use-routes';
import { formatDate } from '@/utils/format';
import { useKeptPlans } from '../use-changes';
import { shiftText } from '../words';

function dayName(date: IsoDate, today: IsoDate): string {
  if (date === today) return i18n._('Today');
  return date === addDays(today, 1) ? i18n._('Tomorrow') : formatDate(date, 'full');
}

export function NextShiftCard(): ReactElement | null {
  const { timezone } = useConfig().org;
  const navigator = useNavigator();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const now = useNow();
  const { plans, changed } = useKeptPlans();
  // Beyond a month that is not downloaded, a later shift could pass for the next one.
  const coming = plans
    .filter(({ date }) => date >= today)
    .filter(({ date }, index) => date === addDays(today, index));
  const soonest = nextShift(coming, now, timezone);
  const recent = plans.filter(({ date }) => date === today || date === yesterday);
  // The hero above already shows the current day's shift.
  const next = soonest?.date === workDateAt(now, windowsOf(recent, timezone), timezone) ? null : soonest;
  const changes = changed.filter((date) => date >= today);
  const [firstChange] = changes;
  if (!next && !firstChange) return null;
  const open = (date: IsoDate) => (): void => navigator.navigate('schedule', { date });
  return (
    <Card gap="sm">
      {next && (
        <Row
          icon="calendar-outline"
          overline={i18n._('Next shift')}
          title={dayName(next.date, today)}
          detail={shiftText(next.shift)}
          onPress={open(next.date)}
        />
      )}
      {firstChange && (
        <Row
          icon="swap-horizontal"
          tone="warning"
          title={i18n._(
            '{count, plural, one {# day in your schedule changed} other {# days in your schedule changed}}',
            { count: changes.length },
          )}
          onPress={open(firstChange)}
        />
      )}
    </Card>
  );
}
