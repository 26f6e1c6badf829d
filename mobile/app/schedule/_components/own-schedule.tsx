import { i18n } from '@lingui/core';
import type { AttendanceDay } from '@workforce/core/attendance';
import { type IsoDate, weekdayOf } from '@workforce/core/dates';
import { totalPlans } from '@workforce/core/schedule-view';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Card, Inline, Stack } from '@/components/ui/layout';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours, space, TOUCH_SIZE } from '@/constants/theme';
import { useDays } from '@/hooks/api/attendance';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { formatDate, formatDayOfMonth, formatDuration, formatWeekday, joinFacts } from '@/utils/format';
import type { Place } from '../place';
import { type PlanLook, spokenLook, usePlanLook } from '../plan-look';
import { useChangeMarks } from '../use-changes';
import { totalsText } from '../words';
import { DayCell, type DayMark, Legend, MonthGrid } from './calendar';
import { OwnDay } from './own-day';
import { pillsOf, PlanCard } from './plan-card';

interface ShownDay {
  day: AttendanceDay;
  look: PlanLook;
  mark: DayMark | undefined;
}

interface ViewProps {
  place: Place;
  shown: readonly ShownDay[];
  today: IsoDate;
}

function Totals({ days }: { days: readonly AttendanceDay[] }): ReactElement {
  const plans = days.map(({ plan }) => plan);
  const totals = totalPlans(plans, useConfig().org.timezone);
  return (
    <Inline spread wrap gap="xs">
      <Caption weight="semibold" colour={colours.body}>
        {totalsText(totals)}
      </Caption>
      <Caption>{i18n._('{duration} scheduled', { duration: formatDuration(totals.scheduledMin) })}</Caption>
    </Inline>
  );
}

function DayRow({
  day,
  look,
  mark,
  isToday,
  onPress,
}: ShownDay & { isToday: boolean; onPress: () => void }): ReactElement {
  const pills = pillsOf(day, mark);
  return (
    <Touchable
      label={joinFacts(formatDate(day.date, 'full'), spokenLook(look), ...pills.map(({ label }) => label))}
      onPress={onPress}
    >
      <Inline>
        <Stack gap="none" style={styles.date}>
          <Caption
            centred
            weight={isToday ? 'bold' : 'regular'}
            colour={isToday ? colours.hero : colours.muted}
            maxFontSizeMultiplier={1.15}
          >
            {formatWeekday(weekdayOf(day.date))}
          </Caption>
          <Text
            centred
            size="lead"
            weight="bold"
            colour={isToday ? colours.hero : colours.text}
            maxFontSizeMultiplier={1.3}
          >
            {formatDayOfMonth(day.date)}
          </Text>
        </Stack>
        <Stack grow>
          <PlanCard look={look} pills={pills} />
        </Stack>
        <Icon name="chevron-forward" size={14} colour={colours.muted} />
      </Inline>
    </Touchable>
  );
}

function DayRows({ place, shown, today }: ViewProps): ReactElement {
  return (
    <Card gap="sm" style={styles.rows}>
      {shown.map((each) => (
        <DayRow
          key={each.day.date}
          {...each}
          isToday={each.day.date === today}
          onPress={() => place.openDay(each.day.date)}
        />
      ))}
    </Card>
  );
}

function Month({ place, shown, today }: ViewProps): ReactElement {
  const byDate = new Map(shown.map((each) => [each.day.date, each]));
  function renderDay(date: IsoDate): ReactElement | undefined {
    const each = byDate.get(date);
    return (
      each && (
        <DayCell
          date={date}
          look={each.look}
          spoken={spokenLook(each.look)}
          mark={each.mark}
          isToday={date === today}
          isChosen={date === place.date}
          onPress={() => (date === place.date ? place.openDay(date) : place.choose(date))}
        />
      )
    );
  }
  return (
    <>
      <MonthGrid date={place.date} renderDay={renderDay} />
      <DayRows place={place} today={today} shown={shown.filter(({ day }) => day.date === place.date)} />
      <Legend looks={shown.map(({ look }) => look)} marks={shown.map(({ mark }) => mark)} />
    </>
  );
}

export function OwnSchedule({ place, screen }: { place: Place; screen: ScreenProps }): ReactElement {
  const today = useToday();
  const lookOf = usePlanLook();
  const { days, isKnown, queued, read } = useDays(place.range);
  const changed = useChangeMarks(place.range);
  const markOf = (date: IsoDate): DayMark | undefined => {
    if (queued.has(date)) return 'queued';
    return changed.has(date) ? 'changed' : undefined;
  };
  const shown = days.map((day) => ({
    day,
    look: lookOf(isKnown(day.date) ? day.plan : undefined),
    mark: markOf(day.date),
  }));
  const Calendar = place.period === 'week' ? DayRows : Month;
  const hasDays = days.some(({ date }) => isKnown(date));

  return (
    <Screen {...screen} read={read}>
      {screen.children}
      {hasDays && place.period === 'day' && <OwnDay date={place.date} mark={markOf(place.date)} />}
      {hasDays && place.period !== 'day' && (
        <>
          {read.state === 'ready' && <Totals days={days} />}
          <Calendar place={place} shown={shown} today={today} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { padding: space.sm },
  date: { width: TOUCH_SIZE },
});
