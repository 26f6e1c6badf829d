import { i18n } from '@lingui/core';
import { type IsoDate, widenRange } from '@workforce/core/dates';
import { layOutDay } from '@workforce/core/day-layout';
import { dueShift } from '@workforce/core/plan';
import { nextShift, totalPlans } from '@workforce/core/schedule-view';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useDays } from '@/hooks/api/attendance';
import { useConfig } from '@/hooks/auth/use-account';
import { useNow } from '@/hooks/use-now';
import { useNavigator } from '@/hooks/use-routes';
import { formatDate, formatDuration, joinFacts } from '@/utils/format';
import { usePlanLook } from '../plan-look';
import { useKeptPlans } from '../use-changes';
import { shiftText } from '../words';
import type { DayMark } from './calendar';
import { DayHistory } from './day-history';
import { HourTimeline } from './hour-timeline';
import { pillsOf, PlanCard } from './plan-card';

function FreeDay({ date }: { date: IsoDate }): ReactElement {
  const { timezone } = useConfig().org;
  const { plans } = useKeptPlans();
  // Past the kept months, or before them, the first kept shift would not be the next one.
  const isKept = plans.some((plan) => plan.date === date);
  const later = plans.filter((plan) => plan.date > date);
  const next = isKept ? nextShift(later, -Infinity, timezone) : null;
  return (
    <EmptyState
      icon="cafe-outline"
      title={i18n._('No shift on this day')}
      detail={
        next
          ? i18n._('Next: {shift}', { shift: joinFacts(formatDate(next.date), shiftText(next.shift)) })
          : undefined
      }
    />
  );
}

export function OwnDay({ date, mark }: { date: IsoDate; mark: DayMark | undefined }): ReactElement | null {
  const { org, user } = useConfig();
  const navigator = useNavigator();
  const now = useNow();
  const lookOf = usePlanLook();
  const { days } = useDays(widenRange({ from: date, to: date }, 1));
  const day = days.find((each) => each.date === date);
  if (!day) return null;
  const layout = layOutDay(date, days, org.timezone, now);
  const look = lookOf(day.plan);
  const duration = formatDuration(totalPlans([day.plan], org.timezone).scheduledMin);
  const detail = joinFacts(look.detail, dueShift(day.plan) && i18n._('{duration} scheduled', { duration }));

  return (
    <>
      <PlanCard look={{ ...look, detail }} pills={pillsOf(day, mark)} />
      {layout ? <HourTimeline date={date} layout={layout} /> : <FreeDay date={date} />}
      {(day.punches.length > 0 || day.status === 'absent') && (
        <Button
          variant="secondary"
          label={i18n._('Day detail')}
          onPress={() => navigator.navigate('day', { date })}
        />
      )}
      <DayHistory userId={user.id} date={date} />
    </>
  );
}
