import { i18n } from '@lingui/core';
import type { IsoDate } from '@workforce/core/dates';
import { newPunch, type OwnPunchBody } from '@workforce/core/punch';
import { traceStays } from '@workforce/core/stays';
import { dateInZone } from '@workforce/core/zone';
import { type ReactElement, useState } from 'react';
import { OwnRequestSheet } from '@/app/approvals/_components/own-request-sheet';
import { RequestRow } from '@/app/approvals/_components/request-row';
import { type OwnRequest, useOwnRequests } from '@/app/approvals/use-own-requests';
import { punchWrite } from '@/app/clock/punch-write';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/layout';
import { useDays, useTimeline } from '@/hooks/api/attendance';
import { isItemOf } from '@/hooks/api/writes';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import type { Slots } from '@/hooks/use-features';
import { useNavigator } from '@/hooks/use-routes';
import type { RefusedPunch } from '../proposal-form';
import { CorrectionSheet } from './correction-sheet';

interface Target {
  date: IsoDate;
  refused?: RefusedPunch;
}

function useCorrectionsOn(date: IsoDate): OwnRequest[] {
  return useOwnRequests().requests.filter(
    (request) => request.kind === 'correction' && request.date === date,
  );
}

function RequestButton({ date, refused, compact }: Target & { compact?: boolean }): ReactElement {
  const [asking, setAsking] = useState(false);
  const { days, timeline, isKnown } = useDays({ from: date, to: date });
  const [day] = days;
  return (
    <>
      <Button
        compact={compact}
        variant={compact ? 'light' : 'secondary'}
        label={i18n._('Request correction')}
        onPress={() => setAsking(true)}
      />
      {asking && day && (
        <CorrectionSheet
          day={day}
          timeline={isKnown(date) ? timeline : null}
          refused={refused}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** Inside a notice. Once the day has a correction pending, it leads to that day instead. */
export function NoticeAction(target: Target): ReactElement {
  const navigator = useNavigator();
  const { date } = target;
  return useCorrectionsOn(date).some(({ status }) => status === 'pending') ? (
    <Button
      compact
      variant="light"
      icon="hourglass-outline"
      label={i18n._('Correction pending')}
      onPress={() => navigator.navigate('day', { date })}
    />
  ) : (
    <RequestButton {...target} compact />
  );
}

function OwnDayCorrections({ date }: Target): ReactElement {
  const corrections = useCorrectionsOn(date);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const opened = corrections.find(({ id }) => id === openedId);
  return (
    <>
      {corrections.map((request) => (
        <Card key={request.id}>
          <RequestRow request={request} onPress={() => setOpenedId(request.id)} />
        </Card>
      ))}
      <RequestButton date={date} />
      {opened && <OwnRequestSheet request={opened} onClose={() => setOpenedId(null)} />}
    </>
  );
}

export function DayCorrections({ day: { date }, userId }: Slots['dayDetail']): ReactElement | null {
  const { user } = useConfig();
  const today = useToday();
  return userId === user.id && date <= today ? <OwnDayCorrections date={date} /> : null;
}

/** The punch would have counted on its shift's date, which is not always its own. */
function RefusedPunchAction({ body: { id, kind, at } }: { body: OwnPunchBody }): ReactElement {
  const { org, user } = useConfig();
  const ownDate = dateInZone(Date.parse(at), org.timezone);
  const { punches, plans } = useTimeline({ from: ownDate, to: ownDate }).timeline;
  const refused = newPunch({ id, kind, at, userId: user.id, source: 'self' });
  const placed = traceStays([...punches, refused], plans, org).placed.find(({ punch }) => punch === refused);
  return <NoticeAction date={placed?.date ?? ownDate} refused={refused} />;
}

export function RejectedItemAction({ item }: Slots['rejectedItem']): ReactElement | null {
  return isItemOf(punchWrite, item) ? <RefusedPunchAction body={item.payload} /> : null;
}
