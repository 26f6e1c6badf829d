import { i18n } from '@lingui/core';
import type { DayPunch } from '@workforce/core/attendance';
import type { IsoDate } from '@workforce/core/dates';
import type { ReactElement, ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDistance, formatTimeOn, isolate, joinFacts } from '@/utils/format';
import { punchKindLabel, punchTags, queuedLook } from './looks';

interface Props {
  punch: DayPunch;
  /** The work date that it is listed under. */
  date: IsoDate;
  queued: boolean;
  children?: ReactNode;
}

export function PunchRow({ punch, date, queued, children }: Props): ReactElement {
  const { org, sites } = useConfig();
  const site = sites.find(({ id }) => id === punch.siteId);
  const distance = punch.flags.includes('outside_site') && formatDistance(punch.distanceM ?? 0);
  const isManual = punch.source === 'manual';
  const directionIcon = punch.kind === 'in' ? 'log-in-outline' : 'log-out-outline';
  const countedTone = punch.kind === 'in' ? 'good' : 'pending';
  return (
    <Row
      topAligned
      icon={isManual ? 'create-outline' : directionIcon}
      tone={punch.mark ? 'neutral' : countedTone}
      title={joinFacts(punchKindLabel(punch.kind), formatTimeOn(date, punch.at, org.timezone))}
      detail={joinFacts(
        site && isolate(site.name),
        distance && i18n._('{distance} away', { distance }),
        !isManual && punch.source !== 'self' && i18n._('Taken by a supervisor'),
        punch.reason && isolate(punch.reason),
      )}
      pill={queued ? queuedLook() : { label: i18n._('Synced'), tone: 'good' }}
      tags={punchTags(punch)}
    >
      {children}
    </Row>
  );
}
