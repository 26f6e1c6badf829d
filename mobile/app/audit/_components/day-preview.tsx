import { i18n } from '@lingui/core';
import type { AttendanceDay, DayPunch } from '@workforce/core/attendance';
import type { DateRange } from '@workforce/core/dates';
import { type DayChange, previewPunch } from '@workforce/core/manual-punch';
import type { Punch } from '@workforce/core/punch';
import type { ReactElement } from 'react';
import { flagTag } from '@/components/attendance/looks';
import { Figures } from '@/components/ui/figures';
import { Card, Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Pill, type PillProps } from '@/components/ui/pill';
import { Caption, Heading } from '@/components/ui/text';
import { colours } from '@/constants/theme';
import type { KnownTimeline } from '@/hooks/api/attendance';
import { useConfig } from '@/hooks/auth/use-account';
import { useNow } from '@/hooks/use-now';
import { formatDate, formatDuration, joinFacts } from '@/utils/format';
import { punchText } from '../entry-text';

function hoursText({ workedMin, open }: AttendanceDay): string {
  if (!open) return formatDuration(workedMin);
  return joinFacts(workedMin > 0 && formatDuration(workedMin), i18n._('Open'));
}

export function DayChangeCard({ before, after, punchId }: DayChange & { punchId?: string }): ReactElement {
  const { timezone } = useConfig().org;
  const pillOf = (punch: DayPunch): PillProps => ({
    label: joinFacts(punchText(punch, after.date, timezone), punch.mark && flagTag(punch.mark).label),
    ...(punch.id === punchId
      ? { tone: punch.mark ? 'warning' : 'pending', icon: 'create-outline' }
      : { tone: 'neutral' }),
  });
  return (
    <Card gap="sm">
      <Heading>{formatDate(after.date, 'full')}</Heading>
      {after.punches.length === 0 && <Caption>{i18n._('No punches on this day')}</Caption>}
      <Inline gap="xs" wrap>
        {after.punches.map((punch) => (
          <Pill key={punch.id} {...pillOf(punch)} />
        ))}
      </Inline>
      {punchId && (
        <Figures
          figures={[
            { label: i18n._('Worked before'), value: hoursText(before) },
            { label: i18n._('Worked after'), value: hoursText(after), colour: colours.hero },
          ]}
        />
      )}
    </Card>
  );
}

interface Props {
  known: KnownTimeline;
  range: DateRange;
  /** The punch as it would be stored. */
  punch: Punch;
}

/** The punches and hours, before and after, of each day that the punch would change. */
export function DayPreview({ known, range, punch }: Props): ReactElement {
  const { org } = useConfig();
  const changes = previewPunch(punch, range, known.timeline, org, useNow());
  if (changes.every(({ after }) => known.isKnown(after.date))) {
    return (
      <>
        {changes.map((change) => (
          <DayChangeCard key={change.after.date} {...change} punchId={punch.id} />
        ))}
      </>
    );
  }
  if (known.read.state === 'loading') return <Caption>{i18n._('Loading')}</Caption>;
  return (
    <Notice
      tone="neutral"
      title={i18n._('This day is not downloaded, so its hours cannot be shown. You can still save.')}
    />
  );
}
