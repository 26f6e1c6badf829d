import { i18n } from '@lingui/core';
import type { AttendanceDay } from '@workforce/core/attendance';
import { neededSkippedIns, type SkippedPunch } from '@workforce/core/crew';
import { daysAround, type MissingOut, suggestMissingOut } from '@workforce/core/manual-punch';
import type { Person } from '@workforce/core/organisation';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useTimeline } from '@/hooks/api/attendance';
import { useRead } from '@/hooks/api/reads';
import { useConfig } from '@/hooks/auth/use-account';
import { useNow } from '@/hooks/use-now';
import { formatTimeOn, isolate } from '@/utils/format';
import { useRereadOnShow } from '../use-records';
import { ManualPunchSheet, type PunchStart } from './manual-punch-sheet';

const SOURCE_NOTES: Record<MissingOut['from'], () => string> = {
  shift: () => i18n._('This is the end of the shift. Change it if they left at another time.'),
  crew_punch: () => i18n._('This is the time of a crew punch that skipped them.'),
};

export function DayActions({ day, person }: { day: AttendanceDay; person: Person }): ReactElement {
  const { org } = useConfig();
  const now = useNow();
  const { date } = day;
  const range = daysAround(date);
  const { timeline } = useTimeline(range, person.id);
  const skippedPath = `/crew/skipped?from=${range.from}&to=${range.to}&userId=${person.id}`;
  const skipped = useRead<{ skipped: SkippedPunch[] }>(skippedPath).data?.skipped ?? [];
  useRereadOnShow(`userId=${person.id}`);
  const [start, setStart] = useState<PunchStart | null>(null);

  const skippedOuts = skipped.filter(({ kind }) => kind === 'out').map(({ at }) => at);
  const missingOut = suggestMissingOut(date, timeline, skippedOuts, org, now);
  const missingOutNote = missingOut ? SOURCE_NOTES[missingOut.from]() : undefined;
  return (
    <>
      {neededSkippedIns(date, timeline, skipped, org).map(({ at, actorName }) => (
        <Notice
          key={at}
          tone="warning"
          title={i18n._('{name} tried to clock them in at {time}', {
            name: isolate(actorName),
            time: formatTimeOn(date, at, org.timezone),
          })}
          detail={i18n._(
            'They seemed to be in, but a clock-out that arrived later shows that they were not.',
          )}
        >
          <Button
            compact
            variant="light"
            label={i18n._('Add the missing in')}
            onPress={() => setStart({ kind: 'in', at, note: SOURCE_NOTES.crew_punch() })}
          />
        </Notice>
      ))}
      {(missingOut || day.flags.includes('forgotten_out')) && (
        <Button
          icon="log-out-outline"
          label={i18n._('Add the missing out')}
          onPress={() => setStart({ kind: 'out', date, at: missingOut?.at, note: missingOutNote })}
        />
      )}
      <Button
        variant="secondary"
        icon="create-outline"
        label={i18n._('Manual punch')}
        onPress={() => setStart({ kind: day.open ? 'out' : 'in', date })}
      />
      {start && <ManualPunchSheet start={{ ...start, person }} onClose={() => setStart(null)} />}
    </>
  );
}
