import { i18n } from '@lingui/core';
import { datesIn, type IsoDate } from '@workforce/core/dates';
import { type CoverGroup, coverOn, headCount } from '@workforce/core/team-cover';
import { type ReactElement, useMemo } from 'react';
import { Stack } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import { tones } from '@/constants/theme';
import { useToday } from '@/hooks/auth/use-account';
import { formatDate, formatNumber } from '@/utils/format';
import type { Place } from '../place';
import { type PlanLook, usePlanLook } from '../plan-look';
import type { Team } from '../use-team';
import { peopleCount } from '../words';
import { DayCell, MonthGrid } from './calendar';
import { PlanCard } from './plan-card';

/** A shift, or a reason for having none, with its head count. */
export function CoverCard({ group: { kind, plan, members } }: { group: CoverGroup }): ReactElement {
  // The kind of leave, and a half day of it, belong to one member and not to the group.
  const look = usePlanLook()(kind === 'leave' ? plan : { ...plan, leave: null });
  return (
    <PlanCard
      look={kind === 'leave' ? { ...look, detail: '' } : look}
      pills={[{ label: peopleCount(members.length), tone: 'neutral', icon: 'people' }]}
    />
  );
}

export function TeamMonth({ place, team }: { place: Place; team: Team }): ReactElement {
  const today = useToday();
  const lookOf = usePlanLook();
  const { people, planOf } = team;
  const { from, to } = place.range;
  const cover = useMemo(
    () => new Map(datesIn({ from, to }).map((date) => [date, coverOn(date, people, planOf)])),
    [from, to, people, planOf],
  );
  const coverOf = (date: IsoDate): CoverGroup[] => cover.get(date) ?? [];
  const coverText = (groups: readonly CoverGroup[]): string =>
    i18n._('{count} of {total} on shift', {
      count: formatNumber(headCount(groups)),
      total: formatNumber(people.length),
    });

  function coverLook(groups: readonly CoverGroup[]): PlanLook {
    const count = headCount(groups);
    const [only] = groups.length === 1 ? groups : [];
    if (only && count === 0) return lookOf(only.plan);
    const tone = count > 0 ? tones.pending : tones.neutral;
    return { ...tone, icon: 'person', label: coverText(groups), short: formatNumber(count), detail: '' };
  }

  function renderDay(date: IsoDate): ReactElement {
    const look = coverLook(coverOf(date));
    return (
      <DayCell
        date={date}
        look={look}
        spoken={look.label}
        mark={people.some(({ id }) => team.isQueued(id, date)) ? 'queued' : undefined}
        isToday={date === today}
        isChosen={date === place.date}
        onPress={() => (date === place.date ? place.openDay(date) : place.choose(date))}
      />
    );
  }

  const chosen = coverOf(place.date);
  return (
    <Stack gap="sm">
      <Caption>{i18n._('People on shift each day')}</Caption>
      <MonthGrid date={place.date} renderDay={renderDay} />
      <Row
        title={formatDate(place.date, 'full')}
        detail={coverText(chosen)}
        onPress={() => place.openDay(place.date)}
      />
      {chosen.map((group) => (
        <CoverCard key={group.key} group={group} />
      ))}
    </Stack>
  );
}
