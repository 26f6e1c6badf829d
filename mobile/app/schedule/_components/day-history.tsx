import { i18n } from '@lingui/core';
import type { IsoDate } from '@workforce/core/dates';
import type { EntryVersion } from '@workforce/core/rota';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/layout';
import { Timeline, type TimelineEvent } from '@/components/ui/timeline';
import { useRead } from '@/hooks/api/reads';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDateTime, isolate } from '@/utils/format';
import { shiftText } from '../words';

function eventOf(version: EntryVersion, zone: string): TimelineEvent {
  const { id, shift, assignedByName, assignedAt, replacedByName, replacedAt } = version;
  const assigned = i18n._('Assigned by {name}, {when}', {
    name: isolate(assignedByName),
    when: formatDateTime(assignedAt, zone),
  });
  const event = { key: id, title: shift ? shiftText(shift) : i18n._('Off day') };
  if (!replacedAt) return { ...event, icon: 'calendar-outline', detail: assigned };
  const removed = i18n._('Removed by {name}, {when}', {
    name: isolate(replacedByName ?? ''),
    when: formatDateTime(replacedAt, zone),
  });
  return { ...event, icon: 'swap-horizontal', tone: 'neutral', detail: `${assigned}\n${removed}` };
}

/** Who assigned the day and what it replaced, when that has been read. The day is complete without it. */
export function DayHistory({ userId, date }: { userId: string; date: IsoDate }): ReactElement | null {
  const { timezone } = useConfig().org;
  const { data } = useRead<{ versions: EntryVersion[] }>(`/schedule/history?date=${date}&userId=${userId}`);
  if (!data?.versions.length) return null;
  return (
    <Card>
      <Timeline events={data.versions.map((version) => eventOf(version, timezone))} />
    </Card>
  );
}
