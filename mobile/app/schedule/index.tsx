import { i18n } from '@lingui/core';
import type { IsoDate } from '@workforce/core/dates';
import { leadsPeople } from '@workforce/core/organisation';
import { type Period, periodRange, stepDate } from '@workforce/core/schedule-view';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Segmented, UnderlineFilter } from '@/components/ui/choices';
import { DateStepper } from '@/components/ui/date-stepper';
import type { ScreenProps } from '@/components/ui/screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { useParams } from '@/hooks/use-routes';
import { useSetting } from '@/hooks/use-setting';
import { AssignSheet } from './_components/assign-sheet';
import { CopyWeekSheet } from './_components/copy-week-sheet';
import { OwnSchedule } from './_components/own-schedule';
import { SwipeArea } from './_components/swipe-area';
import { TeamSchedule } from './_components/team-schedule';
import type { Place } from './place';
import { periodTitle } from './words';

type Scope = 'own' | 'team';

/** The pickers can be typed into, and pass through years such as 0002 on the way. */
const isUsableDate = (date: IsoDate): boolean => /^(19[7-9]|2[0-8]\d)\d-/.test(date);

export function ScheduleScreen(): ReactElement {
  const { user, org } = useConfig();
  const today = useToday();
  const link = useParams<'schedule'>();
  const [period, savePeriod] = useSetting<Period>('schedulePeriod', 'week');
  // No date means today, so that a screen left open follows midnight.
  const [chosen, setChosen] = useState<IsoDate | undefined>(link?.date);
  const [scope, setScope] = useState<Scope>('own');
  const [sheet, setSheet] = useState<'assign' | 'copy' | null>(null);
  const [followed, setFollowed] = useState(link);
  if (link !== followed) {
    setFollowed(link);
    if (link) {
      setChosen(link.date);
      setScope('own');
    }
  }

  const date = chosen ?? today;
  const range = periodRange(period, date, org.weekStart);
  const isTeam = scope === 'team' && leadsPeople(user);
  const choose = (next: IsoDate): void => setChosen(isUsableDate(next) ? next : chosen);
  const step = (direction: number): void => choose(stepDate(period, date, direction));
  // A phone too full to remember the view still shows it.
  const setPeriod = (next: Period): void => void savePeriod(next).catch(() => undefined);
  const place: Place = {
    period,
    date,
    range,
    choose,
    openDay(day) {
      choose(day);
      setPeriod('day');
    },
  };
  const periods = [
    { value: 'day', label: i18n._('Day') },
    { value: 'week', label: i18n._('Week') },
    { value: 'month', label: i18n._('Month') },
  ] as const;
  const scopes = [
    { value: 'own', label: i18n._('My schedule') },
    { value: 'team', label: i18n._('Team') },
  ] as const;
  const screen: ScreenProps = {
    title: i18n._('Schedule'),
    action: <Button compact variant="onDark" label={i18n._('Today')} onPress={() => setChosen(undefined)} />,
    top: (
      <>
        <Segmented options={periods} value={period} onChange={setPeriod} />
        <DateStepper title={periodTitle(period, range, today)} date={date} onStep={step} onJump={choose} />
      </>
    ),
    children: leadsPeople(user) && <UnderlineFilter options={scopes} value={scope} onChange={setScope} />,
    footer: user.role === 'manager' && (
      <SideBySide>
        {isTeam && period === 'week' && (
          <Button
            variant="secondary"
            icon="copy-outline"
            label={i18n._('Copy week')}
            onPress={() => setSheet('copy')}
          />
        )}
        <Button icon="add" label={i18n._('Assign')} onPress={() => setSheet('assign')} />
      </SideBySide>
    ),
  };
  const Body = isTeam ? TeamSchedule : OwnSchedule;

  return (
    <>
      <SwipeArea onStep={step}>
        <Body place={place} screen={screen} />
      </SwipeArea>
      {sheet === 'assign' && (
        <AssignSheet
          range={range}
          onClose={() => setSheet(null)}
          onSaved={(from) => {
            choose(from);
            setScope('team');
          }}
        />
      )}
      {sheet === 'copy' && <CopyWeekSheet week={range} onClose={() => setSheet(null)} onSaved={choose} />}
    </>
  );
}
