import { i18n } from '@lingui/core';
import { type AttendanceDay, summarise } from '@workforce/core/attendance';
import { addDays, type DateRange, type IsoDate, lengthInDays, monthOf, weekOf } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import type { Person } from '@workforce/core/organisation';
import { type ReactElement, useState } from 'react';
import { dayLook, flagTag } from '@/components/attendance/looks';
import { MomentPicker } from '@/components/form/moment-field';
import { UnderlineFilter } from '@/components/ui/choices';
import { Figures } from '@/components/ui/figures';
import { Card } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/list-screen';
import { Notice } from '@/components/ui/notice';
import { CardRow } from '@/components/ui/row';
import type { ScreenProps } from '@/components/ui/screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { Caption } from '@/components/ui/text';
import { useDays } from '@/hooks/api/attendance';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { useNavigator } from '@/hooks/use-routes';
import { formatDate, formatDuration, formatNumber, formatTime, joinFacts } from '@/utils/format';

/** Moves one end, and drags the other along where the range would run backwards or grow too long. */
function withEnd(range: DateRange, end: keyof DateRange, date: IsoDate): DateRange {
  const moved = { ...range, [end]: date };
  if (moved.to < moved.from) return { from: date, to: date };
  if (lengthInDays(moved) <= LIMITS.rangeDays) return moved;
  const longest = LIMITS.rangeDays - 1;
  return end === 'from'
    ? { from: date, to: addDays(date, longest) }
    : { from: addDays(date, -longest), to: date };
}

function RangePicker({
  range,
  onChange,
}: {
  range: DateRange;
  onChange: (range: DateRange) => void;
}): ReactElement {
  const today = useToday();
  const presets = [
    { label: i18n._('This week'), range: { ...weekOf(today, useConfig().org.weekStart), to: today } },
    { label: i18n._('This month'), range: { ...monthOf(today), to: today } },
    { label: i18n._('Last month'), range: monthOf(today, -1) },
  ];
  const matching = presets.filter(
    (preset) => preset.range.from === range.from && preset.range.to === range.to,
  );
  return (
    <Card>
      <UnderlineFilter
        options={presets.map(({ label }) => ({ label, value: label }))}
        value={matching.pop()?.label}
        onChange={(chosen) => onChange(presets.find(({ label }) => label === chosen)?.range ?? range)}
      />
      <SideBySide>
        {(['from', 'to'] as const).map((end) => (
          <MomentPicker
            key={end}
            mode="date"
            label={end === 'from' ? i18n._('From') : i18n._('To')}
            value={range[end]}
            onChange={(date) => onChange(withEnd(range, end, date))}
          />
        ))}
      </SideBySide>
    </Card>
  );
}

function Summary({ days }: { days: readonly AttendanceDay[] }): ReactElement {
  const { present, late, absent, workedMin } = summarise(days);
  return (
    <Card>
      <Figures
        figures={[
          { label: i18n._('Present'), value: formatNumber(present) },
          { label: i18n._('Late'), value: formatNumber(late) },
          { label: i18n._('Absent'), value: formatNumber(absent) },
          { label: i18n._('Total hours'), value: formatDuration(workedMin) },
        ]}
      />
    </Card>
  );
}

function DayRow({ day, person }: { day: AttendanceDay; person?: Person }): ReactElement {
  const { timezone } = useConfig().org;
  const navigator = useNavigator();
  const { date, firstIn, lastOut, workedMin, breakMin, overtimeMin } = day;
  return (
    <CardRow
      title={formatDate(date)}
      detail={[firstIn, lastOut].flatMap((at) => (at ? formatTime(at, timezone) : [])).join(' – ')}
      pill={dayLook(day)}
      tags={day.flags.map(flagTag)}
      onPress={() => navigator.navigate('day', { date, person })}
    >
      {lastOut && (
        <Caption>
          {joinFacts(
            i18n._('Worked {duration}', { duration: formatDuration(workedMin) }),
            breakMin > 0 && i18n._('Break {duration}', { duration: formatDuration(breakMin) }),
            overtimeMin > 0 && i18n._('Overtime {duration}', { duration: formatDuration(overtimeMin) }),
          )}
        </Caption>
      )}
    </CardRow>
  );
}

export function History({ person, ...screen }: ScreenProps & { person?: Person }): ReactElement {
  const today = useToday();
  const [chosen, setChosen] = useState<DateRange | null>(null);
  const range = chosen ?? { ...monthOf(today), to: today };
  const { days, read } = useDays(range, person?.id);
  const listed = days
    .filter(({ status, punches }) => status !== 'unscheduled' || punches.length > 0)
    .reverse();
  const isPartial = read.state !== 'ready' && read.state !== 'loading' && listed.length > 0;
  return (
    <ListScreen
      {...screen}
      read={read}
      items={listed}
      keyOf={({ date }) => date}
      renderItem={(day) => <DayRow day={day} person={person} />}
      empty={{ icon: 'calendar-clear-outline', title: i18n._('No shifts or punches on these dates') }}
    >
      <RangePicker range={range} onChange={setChosen} />
      {read.state === 'ready' && <Summary days={days} />}
      {isPartial && (
        <Notice
          tone="neutral"
          title={i18n._('Some of these dates are not downloaded, so there are no totals.')}
        />
      )}
    </ListScreen>
  );
}
