import { i18n } from '@lingui/core';
import { datesIn, type IsoDate } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import { coverOn } from '@workforce/core/team-cover';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { queuedLook } from '@/components/attendance/looks';
import { Input } from '@/components/form/text-field';
import { ListScreen } from '@/components/ui/list-screen';
import { Row } from '@/components/ui/row';
import type { ScreenProps } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useToday } from '@/hooks/auth/use-account';
import { isolate, joinFacts } from '@/utils/format';
import { matchingName } from '@workforce/core/name-search';
import type { Place } from '../place';
import { spokenLook, usePlanLook } from '../plan-look';
import { type Team, useTeam } from '../use-team';
import { CalendarCard, CellRow, DayCell, WeekdayNames } from './calendar';
import { PersonDaySheet } from './person-day-sheet';
import { CoverCard, TeamMonth } from './team-month';

const SEARCH_FROM_PEOPLE = 12;

/** The list draws only the lines in view. */
interface Line {
  key: string;
  render: () => ReactElement;
}

type OpenDay = (person: Person, date: IsoDate) => void;

function PersonWeek({
  person,
  dates,
  team,
  open,
}: {
  person: Person;
  dates: IsoDate[];
  team: Team;
  open: OpenDay;
}): ReactElement {
  const lookOf = usePlanLook();
  const today = useToday();
  // Keyed by column, so that another week reuses the cells.
  const cells = dates.map((date, column) => {
    const look = lookOf(team.planOf(person.id, date));
    return (
      <DayCell
        key={column}
        date={date}
        look={look}
        spoken={joinFacts(person.name, spokenLook(look))}
        mark={team.isQueued(person.id, date) ? 'queued' : undefined}
        isToday={date === today}
        onPress={() => open(person, date)}
      />
    );
  });
  return (
    <CalendarCard>
      <Text weight="semibold" style={styles.name}>
        {isolate(person.name)}
      </Text>
      <CellRow cells={cells} />
    </CalendarCard>
  );
}

function dayLines(date: IsoDate, people: readonly Person[], team: Team, open: OpenDay): Line[] {
  return coverOn(date, people, team.planOf).flatMap((group) => [
    { key: group.key, render: () => <CoverCard group={group} /> },
    ...group.members.map(({ person, plan }) => ({
      key: person.id,
      render: () => (
        <View style={styles.member}>
          <Row
            title={isolate(person.name)}
            detail={plan.leave?.halfDay ? i18n._('Half day of leave') : undefined}
            pill={team.isQueued(person.id, date) ? queuedLook() : null}
            onPress={() => open(person, date)}
          />
        </View>
      ),
    })),
  ]);
}

function linesOf(place: Place, people: readonly Person[], team: Team, open: OpenDay): Line[] {
  if (people.length === 0) return [];
  if (place.period === 'day') return dayLines(place.date, people, team, open);
  if (place.period === 'month')
    return [{ key: 'month', render: () => <TeamMonth place={place} team={team} /> }];
  const dates = datesIn(place.range);
  return people.map((person) => ({
    key: `week ${person.id}`,
    render: () => <PersonWeek person={person} dates={dates} team={team} open={open} />,
  }));
}

export function TeamSchedule({ place, screen }: { place: Place; screen: ScreenProps }): ReactElement {
  const team = useTeam(place.range);
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<{ person: Person; date: IsoDate } | null>(null);
  const isSearchable = place.period !== 'month' && team.people.length >= SEARCH_FROM_PEOPLE;
  const people = isSearchable ? matchingName(team.people, search) : team.people;
  const lines = linesOf(place, people, team, (person, date) => setOpened({ person, date }));

  return (
    <>
      <ListScreen
        {...screen}
        read={team.read}
        items={lines}
        keyOf={({ key }) => key}
        renderItem={({ render }) => render()}
        empty={{
          icon: 'people-outline',
          title: team.people.length > 0 ? i18n._('Nobody matches.') : i18n._('Nobody reports to you yet'),
        }}
      >
        {screen.children}
        {isSearchable && (
          <Input
            label={i18n._('Search by name')}
            placeholder={i18n._('Search by name')}
            value={search}
            onChangeText={setSearch}
          />
        )}
        {place.period === 'week' && lines.length > 0 && (
          <View style={styles.weekdays}>
            <WeekdayNames />
          </View>
        )}
      </ListScreen>
      {opened && <PersonDaySheet {...opened} onClose={() => setOpened(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: space.sm },
  member: { marginTop: -space.sm, marginBottom: -space.xs, paddingHorizontal: space.md },
  weekdays: { marginBottom: -space.sm, paddingHorizontal: space.xs + 1 },
});
