import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { QueueButton } from '@/app/queue/_components/queue-button';
import { clockLook } from '@/components/attendance/looks';
import { PunchRow } from '@/components/attendance/punch-row';
import { FixNotice } from '@/components/location/fix-notice';
import { Hero } from '@/components/ui/hero';
import { Card } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Heading } from '@/components/ui/text';
import { useClockState, useDays } from '@/hooks/api/attendance';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { formatDate, formatTime } from '@/utils/format';
import { ForgottenNotice } from './_components/forgotten-notice';
import { PunchButton, PunchNotice } from './_components/punch-controls';
import { SelfieFrame } from './_components/selfie-frame';
import { SiteCard } from './_components/site-card';
import { currentPlan, standingText } from './clock-text';
import { useLiveFix } from './use-live-fix';
import { usePunch } from './use-punch';

export function ClockScreen(): ReactElement {
  const config = useConfig();
  const today = useToday();
  const { clock, timeline, now } = useClockState();
  const plan = currentPlan(clock, timeline, now, config.org.timezone);
  const { days, queued } = useDays({ from: plan.date, to: plan.date });
  const punches = days.flatMap((day) => day.punches);
  const live = useLiveFix();
  const punching = usePunch(live.fix);
  const { progress } = punching;
  const repeatsGuidance = progress.phase === 'failed' && progress.problem.cause === live.problem;

  return (
    <Screen
      title={i18n._('Clock')}
      action={<QueueButton />}
      top={
        <Hero
          above={formatDate(today, 'full')}
          figure={formatTime(now, config.org.timezone)}
          below={standingText(clock, plan, now, config)}
          pill={clockLook(clock.status)}
        />
      }
      footer={
        <>
          {!repeatsGuidance && <PunchNotice punching={punching} />}
          <PunchButton punching={punching} kind={clock.status === 'out' ? 'in' : 'out'} />
        </>
      }
    >
      <ForgottenNotice clock={clock} />
      {live.problem ? <FixNotice problem={live.problem} onRetry={live.retry} /> : <SiteCard {...live} />}
      {config.org.selfieRequired && clock.status === 'out' && (
        <Card>
          <SelfieFrame selfie={punching.selfie} width={120} />
        </Card>
      )}
      {punches.length > 0 && (
        <Card>
          <Heading>{i18n._('Punches')}</Heading>
          {punches.map((punch) => (
            <PunchRow key={punch.id} punch={punch} date={today} queued={queued.has(punch.id)} />
          ))}
        </Card>
      )}
    </Screen>
  );
}
