import { i18n } from '@lingui/core';
import { widenRange } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import { type PersonDay, previewRota, type Rota } from '@workforce/core/rota';
import { type ReactElement, useMemo } from 'react';
import { Notice } from '@/components/ui/notice';
import { useToday } from '@/hooks/auth/use-account';
import { formatDate, formatNumber, isolate, joinFacts } from '@/utils/format';
import { useTeam } from '../use-team';
import { offDayCount, peopleCount, shiftCount } from '../words';

const EXAMPLES = 3;

function examplesOf(days: readonly PersonDay[], people: readonly Person[]): string {
  const lines = days
    .slice(0, EXAMPLES)
    .map(({ userId, date }) =>
      joinFacts(isolate(people.find(({ id }) => id === userId)?.name ?? ''), formatDate(date)),
    );
  const rest = days.length - lines.length;
  return [...lines, ...(rest > 0 ? [i18n._('and {count} more', { count: formatNumber(rest) })] : [])].join(
    '\n',
  );
}

interface Props {
  /** Memoise it: a year's preview for a large crew is slow to work out. */
  rota: Rota;
  people: readonly Person[];
  /** For a single day, where the counts say nothing new. */
  warningsOnly?: boolean;
}

/** What saving will do, and what deserves a second look first. */
export function RotaSummary({ rota, people, warningsOnly }: Props): ReactElement {
  const today = useToday();
  const { planOf, read } = useTeam(widenRange(rota, 1));
  const preview = useMemo(() => previewRota(rota, planOf), [rota, planOf]);
  const { shifts, offDays, onHolidays, replaced, leaveClashes, overlaps, isComplete } = preview;
  const lists = [
    {
      days: warningsOnly ? [] : replaced,
      tone: 'neutral',
      title: i18n._('Scheduled days to be replaced: {count}', { count: formatNumber(replaced.length) }),
    },
    {
      days: leaveClashes,
      tone: 'warning',
      title: i18n._('Shifts on approved leave: {count}', { count: formatNumber(leaveClashes.length) }),
    },
    {
      days: overlaps,
      tone: 'warning',
      title: i18n._('Shifts that overlap a night shift: {count}', { count: formatNumber(overlaps.length) }),
    },
  ] as const;
  const holidayNote = i18n._('Shifts on a holiday, which need not be worked: {count}', {
    count: formatNumber(onHolidays),
  });

  return (
    <>
      {!warningsOnly && (
        <Notice
          tone="pending"
          icon="calendar"
          title={joinFacts(peopleCount(rota.patterns.size), shiftCount(shifts), offDayCount(offDays))}
          detail={onHolidays > 0 ? holidayNote : undefined}
        />
      )}
      {lists.map(
        ({ days, tone, title }) =>
          days.length > 0 && (
            <Notice key={title} tone={tone} title={title} detail={examplesOf(days, people)} />
          ),
      )}
      {rota.from < today && (
        <Notice
          tone="warning"
          title={i18n._('Changing past days changes their lateness, absence and overtime.')}
        />
      )}
      {!isComplete && (
        <Notice
          tone="neutral"
          title={
            read.state === 'loading'
              ? i18n._('Checking what is already scheduled…')
              : i18n._('Some of these dates are not downloaded, so what they hold could not be checked.')
          }
        />
      )}
    </>
  );
}
