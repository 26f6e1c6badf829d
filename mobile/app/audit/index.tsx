import { i18n } from '@lingui/core';
import type { AuditEntry, AuditFilter, AuditPage, AuditPeople } from '@workforce/core/audit';
import type { Person } from '@workforce/core/organisation';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/list-screen';
import { Pill } from '@/components/ui/pill';
import { CardRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Heading, Text } from '@/components/ui/text';
import { colours } from '@/constants/theme';
import { combineReads, useRead, useReads } from '@/hooks/api/reads';
import { useConfig } from '@/hooks/auth/use-account';
import { useNavigator, useParams } from '@/hooks/use-routes';
import { formatDate, isolate, joinFacts } from '@/utils/format';
import { FilterSheet } from './_components/filter-sheet';
import { PunchTrail } from './_components/punch-trail';
import { bylineOf, punchDate, quoted, summaryOf } from './entry-text';
import { auditPath, useRereadOnShow } from './use-records';

const NO_PEOPLE: AuditPeople = { people: [], actors: [] };

function filterLabels({ userId, actorId, from, to }: AuditFilter, { people, actors }: AuditPeople): string[] {
  const nameOf = (id: string, among: Person[]): string =>
    isolate(among.find((person) => person.id === id)?.name ?? '…');
  return [
    userId && i18n._('Person: {name}', { name: nameOf(userId, people) }),
    actorId && i18n._('Changed by: {name}', { name: nameOf(actorId, actors) }),
    from && i18n._('From {date}', { date: formatDate(from, 'withYear') }),
    to && i18n._('Until {date}', { date: formatDate(to, 'withYear') }),
  ].flatMap((label) => label || []);
}

function EntryRow({ entry, onPress }: { entry: AuditEntry; onPress: () => void }): ReactElement {
  const { timezone } = useConfig().org;
  const date = punchDate(entry.after, timezone);
  return (
    <CardRow
      {...summaryOf(entry, date, timezone)}
      overline={joinFacts(isolate(entry.userName), formatDate(date, 'withYear'))}
      detail={bylineOf(entry, timezone)}
      onPress={onPress}
    >
      {!!entry.reason && <Text colour={colours.body}>{quoted(entry.reason)}</Text>}
    </CardRow>
  );
}

function HistorySheet({ entry, onClose }: { entry: AuditEntry; onClose: () => void }): ReactElement {
  const date = punchDate(entry.after, useConfig().org.timezone);
  return (
    <Sheet title={i18n._('This punch’s history')} onClose={onClose}>
      <Heading>{joinFacts(isolate(entry.userName), formatDate(date, 'withYear'))}</Heading>
      <PunchTrail punch={entry.after} date={date} />
    </Sheet>
  );
}

function Trail({
  filter,
  onFilter,
}: {
  filter: AuditFilter;
  onFilter: (filter: AuditFilter) => void;
}): ReactElement {
  const [cursors, setCursors] = useState<number[]>([]);
  const [filtering, setFiltering] = useState(false);
  const [opened, setOpened] = useState<AuditEntry | null>(null);
  const pages = useReads<AuditPage>(
    [undefined, ...cursors].map((before) => auditPath({ ...filter, before })),
  );
  const choices = useRead<AuditPeople>('/audit/people').data ?? NO_PEOPLE;
  useRereadOnShow('/audit');

  // New entries move a page's end. The pages after it would leave a gap, so they are read again from there.
  const moved = cursors.findIndex((cursor, index) => pages[index]?.data?.next !== cursor);
  if (moved >= 0) setCursors(cursors.slice(0, moved));
  const next = pages[pages.length - 1]?.data?.next;
  const labels = filterLabels(filter, choices);
  return (
    <>
      <ListScreen
        back
        title={i18n._('Audit trail')}
        action={
          <Button
            compact
            variant="onDark"
            icon="funnel-outline"
            label={i18n._('Filter')}
            onPress={() => setFiltering(true)}
          />
        }
        read={combineReads(pages)}
        items={pages.flatMap(({ data }) => data?.entries ?? [])}
        keyOf={({ id }) => id}
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => setOpened(entry)} />}
        onEndReached={() => next && setCursors([...cursors, next])}
        empty={{
          icon: 'shield-checkmark-outline',
          title: labels.length > 0 ? i18n._('No entries match') : i18n._('No entries yet'),
          detail: i18n._(
            'Every punch that is entered, edited or voided for someone is listed here for good.',
          ),
        }}
      >
        {labels.length > 0 && (
          <Inline wrap>
            {labels.map((label) => (
              <Pill key={label} label={label} tone="pending" />
            ))}
            <Button compact variant="secondary" label={i18n._('Clear filter')} onPress={() => onFilter({})} />
          </Inline>
        )}
      </ListScreen>
      {filtering && (
        <FilterSheet {...choices} filter={filter} onChange={onFilter} onClose={() => setFiltering(false)} />
      )}
      {opened && <HistorySheet entry={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

export function AuditScreen(): ReactElement {
  const { filter } = useParams<'audit'>();
  const navigator = useNavigator();
  return (
    <Trail
      key={auditPath(filter)}
      filter={filter}
      onFilter={(next) => navigator.setParams({ filter: next })}
    />
  );
}
