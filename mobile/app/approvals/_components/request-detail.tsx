import { i18n } from '@lingui/core';
import type { Instant } from '@workforce/core/dates';
import type { RequestOf } from '@workforce/core/requests';
import type { ReactElement } from 'react';
import { Fact } from '@/components/ui/figures';
import { Card } from '@/components/ui/layout';
import { Slot } from '@/components/ui/slot';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDate, formatTimeOn } from '@/utils/format';
import type { OwnRequest } from '../use-own-requests';
import { RequestRow } from './request-row';
import { RequestTimeline } from './request-timeline';

function RecordedTimes({ request }: { request: RequestOf<'correction'> }): ReactElement {
  const { timezone } = useConfig().org;
  const shown = (at: Instant | null): string =>
    at ? formatTimeOn(request.date, at, timezone) : i18n._('Missing');
  return (
    <>
      <Fact label={i18n._('Recorded clock-in')} value={shown(request.recordedIn)} />
      <Fact label={i18n._('Recorded clock-out')} value={shown(request.recordedOut)} />
    </>
  );
}

export function RequestDetail({ request }: { request: OwnRequest }): ReactElement {
  return (
    <>
      <Card gap="sm">
        <RequestRow request={request} />
        {request.kind === 'leave' && (
          <>
            <Fact label={i18n._('Start date')} value={formatDate(request.start, 'withYear')} />
            <Fact label={i18n._('End date')} value={formatDate(request.end, 'withYear')} />
          </>
        )}
        {request.kind === 'correction' && <RecordedTimes request={request} />}
      </Card>
      <Slot name="requestDetail" given={{ request }} />
      <RequestTimeline request={request} />
    </>
  );
}
