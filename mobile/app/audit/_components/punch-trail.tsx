import { i18n } from '@lingui/core';
import type { AuditPage } from '@workforce/core/audit';
import type { IsoDate } from '@workforce/core/dates';
import type { Punch } from '@workforce/core/punch';
import type { ReactElement } from 'react';
import { queuedLook } from '@/components/attendance/looks';
import { Caption } from '@/components/ui/text';
import { Timeline, type TimelineEvent } from '@/components/ui/timeline';
import { useRead } from '@/hooks/api/reads';
import { useUnreflected } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import { isolate, joinFacts } from '@/utils/format';
import { bylineOf, quoted, summaryOf } from '../entry-text';
import { changeIn } from '../punch-writes';
import { auditPath } from '../use-records';

const MAX_ENTRIES = 200;

/** One punch's entries, newest first, under this phone's changes to it that they do not show yet. */
export function PunchTrail({ punch, date }: { punch: Punch; date: IsoDate }): ReactElement {
  const { org, user } = useConfig();
  const isStored = punch.receivedAt !== null;
  const read = useRead<AuditPage>(
    isStored ? auditPath({ userId: punch.userId, punchId: punch.id, limit: MAX_ENTRIES }) : null,
  );
  const entries = read.data?.entries ?? [];
  const unsent = useUnreflected(read).flatMap((item): TimelineEvent[] => {
    const change = changeIn(item, user.id);
    if (change?.after.id !== punch.id || entries.some(({ after }) => after.version === change.after.version))
      return [];
    const detail = joinFacts(isolate(user.name), item.state === 'queued' && queuedLook().label);
    return [
      { key: item.id, ...summaryOf(change, date, org.timezone), detail, quote: quoted(change.after.reason) },
    ];
  });
  const stored = entries.map((entry) => ({
    key: entry.id,
    ...summaryOf(entry, date, org.timezone),
    detail: bylineOf(entry, org.timezone),
    quote: quoted(entry.reason),
  }));
  return (
    <>
      <Timeline events={[...unsent.reverse(), ...stored]} />
      {isStored && read.state !== 'ready' && (
        <Caption>
          {read.state === 'loading' ? i18n._('Loading') : i18n._('Connect to see this punch’s history.')}
        </Caption>
      )}
    </>
  );
}
