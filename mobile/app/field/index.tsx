import { i18n } from '@lingui/core';
import { type MyDay, myDay, type Visit } from '@workforce/core/visits';
import { type ReactElement, useMemo, useState } from 'react';
import { queuedLook } from '@/components/attendance/looks';
import { MarkerMap } from '@/components/map/marker-map';
import { Button } from '@/components/ui/button';
import { UnderlineFilter } from '@/components/ui/choices';
import { Figures } from '@/components/ui/figures';
import { Hero } from '@/components/ui/hero';
import { Card } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/list-screen';
import { CardRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { useNavigator } from '@/hooks/use-routes';
import { formatDate, formatNumber, formatTimeOn, isolate } from '@/utils/format';
import { markerOf, statusLook } from './looks';
import { useVisits } from './use-visits';

const COUNTED = ['done', 'in_progress', 'pending', 'skipped'] as const;

function DayHero({ day, onOpen }: { day: MyDay; onOpen: (id: string) => void }): ReactElement {
  const { visits, counts, next } = day;
  const today = useToday();
  const progress = { done: formatNumber(counts.done), total: formatNumber(visits.length) };
  const customer = isolate(next?.customer ?? '');
  const isUnderWay = next?.status === 'in_progress';
  const upNext = isUnderWay
    ? i18n._('Now at {customer}', { customer })
    : i18n._('Next: {customer}', { customer });
  return (
    <Hero
      above={formatDate(today, 'full')}
      figure={i18n._('{done} of {total} done', progress)}
      below={next ? upNext : i18n._('No visits left today')}
      pill={statusLook(next?.status ?? 'done')}
    >
      {next && (
        <Button
          variant="light"
          label={isUnderWay ? i18n._('Continue visit') : i18n._('Open next visit')}
          onPress={() => onOpen(next.id)}
        />
      )}
    </Hero>
  );
}

export function MyDayScreen(): ReactElement {
  const today = useToday();
  const { timezone } = useConfig().org;
  const navigator = useNavigator();
  const { visits, queued, read } = useVisits();
  const [view, setView] = useState<'list' | 'map'>('list');
  const day = useMemo(() => myDay([...visits.values()], today), [visits, today]);
  const open = (id: string): void => navigator.navigate('visit', { id });

  const hasVisits = day.visits.length > 0;
  const screen = {
    back: true,
    title: i18n._('My Day'),
    read,
    top: hasVisits && <DayHero day={day} onOpen={open} />,
  };
  const views = [
    { value: 'list', label: i18n._('List') },
    { value: 'map', label: i18n._('Map') },
  ] as const;
  const figures = COUNTED.map((status) => ({
    label: statusLook(status).label,
    value: formatNumber(day.counts[status]),
  }));
  const summary = hasVisits && (
    <>
      <Card>
        <Figures figures={figures} />
      </Card>
      <UnderlineFilter options={views} value={view} onChange={setView} />
    </>
  );
  if (hasVisits && view === 'map') {
    return (
      <Screen {...screen}>
        {summary}
        <MarkerMap markers={day.visits.map(markerOf)} onPress={open} />
      </Screen>
    );
  }

  function row(visit: Visit): ReactElement {
    const { icon, ...pill } = statusLook(visit.status);
    const times = [visit.checkInAt, visit.checkOutAt].flatMap((at) =>
      at ? formatTimeOn(today, at, timezone) : [],
    );
    return (
      <CardRow
        icon={icon}
        tone={pill.tone}
        overline={i18n._('Visit {number}', { number: formatNumber(visit.order) })}
        title={visit.customer}
        detail={times.join(' – ')}
        pill={pill}
        tags={queued.has(visit.id) ? [queuedLook()] : []}
        onPress={() => open(visit.id)}
      />
    );
  }
  return (
    <ListScreen
      {...screen}
      items={day.visits}
      keyOf={({ id }) => id}
      renderItem={row}
      empty={{
        icon: 'map-outline',
        title: i18n._('No visits today'),
        detail: i18n._('Visits planned for you appear here.'),
      }}
    >
      {summary}
    </ListScreen>
  );
}
