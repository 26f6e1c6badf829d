import { i18n } from '@lingui/core';
import type { Punch } from '@workforce/core/punch';
import type { ReactElement } from 'react';
import { RejectedItem } from '@/app/queue/_components/item-row';
import { Card, Stack } from '@/components/ui/layout';
import { Caption, Heading } from '@/components/ui/text';
import { useOutboxItems } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import type { DaySlot } from '@/hooks/use-features';
import { punchDate, punchText } from '../entry-text';
import { changeIn } from '../punch-writes';
import { useReport } from '../use-records';
import { DayActions } from './day-actions';
import { PunchTrail } from './punch-trail';

function hasTrail({ source, version, receivedAt }: Punch): boolean {
  return source === 'manual' || version > 1 || (source !== 'self' && receivedAt !== null);
}

/** The day's audit trail for anyone who can see the day, and the ways to mend it for those who may. */
export function DayAudit({ day, userId }: DaySlot): ReactElement {
  const { org, user } = useConfig();
  const person = useReport(userId);
  const audited = day.punches.filter(hasTrail);
  // Without this, a change that the server refused would just vanish from the screen it was made on.
  const refused = useOutboxItems()
    .filter((item) => item.state === 'rejected')
    .filter((item) => {
      const change = changeIn(item, user.id);
      if (change?.after.userId !== userId) return false;
      return (
        day.punches.some(({ id }) => id === change.after.id) ||
        punchDate(change.after, org.timezone) === day.date
      );
    });
  return (
    <>
      {refused.map((item) => (
        <RejectedItem key={item.id} item={item} />
      ))}
      {person && <DayActions day={day} person={person} />}
      {audited.length > 0 && (
        <Card>
          <Heading>{i18n._('Audit trail')}</Heading>
          {audited.map((punch) => (
            <Stack key={punch.id} gap="xs">
              {audited.length > 1 && (
                <Caption weight="semibold">{punchText(punch, day.date, org.timezone)}</Caption>
              )}
              <PunchTrail punch={punch} date={day.date} />
            </Stack>
          ))}
        </Card>
      )}
    </>
  );
}
