import { i18n } from '@lingui/core';
import { wholeMinutes } from '@workforce/core/dates';
import { timeInZone } from '@workforce/core/zone';
import type { ReactElement } from 'react';
import { ForgottenNotice } from '@/app/clock/_components/forgotten-notice';
import { PunchButton, PunchNotice } from '@/app/clock/_components/punch-controls';
import { currentPlan, standingText } from '@/app/clock/clock-text';
import { usePunch } from '@/app/clock/use-punch';
import { QueueButton } from '@/app/queue/_components/queue-button';
import { RejectedItems } from '@/app/queue/_components/rejected-items';
import { clockLook, planText } from '@/components/attendance/looks';
import { Hero } from '@/components/ui/hero';
import { Screen } from '@/components/ui/screen';
import { Slot } from '@/components/ui/slot';
import { useClockState } from '@/hooks/api/attendance';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDuration, formatTime } from '@/utils/format';
import { TileGrid } from './_components/tile-grid';
import { WeekStrip } from './_components/week-strip';

function greeting(time: string): string {
  if (time >= '04:00' && time < '12:00') return i18n._('Good morning');
  return time >= '12:00' && time < '17:00' ? i18n._('Good afternoon') : i18n._('Good evening');
}

export function DashboardScreen(): ReactElement {
  const config = useConfig();
  const { timezone } = config.org;
  const { clock, timeline, isKnown, now } = useClockState();
  const plan = currentPlan(clock, timeline, now, timezone);
  const punching = usePunch();

  return (
    <Screen
      title={greeting(timeInZone(now, timezone))}
      action={<QueueButton />}
      top={
        <Hero
          above={isKnown(plan.date) ? planText(plan) : config.org.name}
          figure={
            clock.status === 'in'
              ? formatDuration(wholeMinutes(now - clock.stay.start))
              : formatTime(now, timezone)
          }
          below={standingText(clock, plan, now, config)}
          pill={clockLook(clock.status)}
        >
          <PunchButton variant="light" punching={punching} kind={clock.status === 'out' ? 'in' : 'out'} />
        </Hero>
      }
    >
      <PunchNotice punching={punching} />
      <ForgottenNotice clock={clock} />
      <RejectedItems />
      <Slot name="dashboard" given={{}} />
      <WeekStrip />
      <TileGrid />
    </Screen>
  );
}
