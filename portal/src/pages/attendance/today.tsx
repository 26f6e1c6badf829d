import { i18n } from '@lingui/core';
import { Button } from '@mantine/core';
import { toInstant } from '@workforce/core/dates';
import type { TodayRow } from '@workforce/core/timesheet';
import { type ReactNode, useState } from 'react';
import { readAgain, useConfig, useEveryone } from '../../api/reads';
import { formatMoment } from '../../locales/format';
import { Icon } from '../../ui/icon';
import { Page } from '../../ui/page';
import { Tag } from '../../ui/tag';
import { DayTag, warningTags } from '../labels';
import { timeColumns } from './columns';
import { DayPanel } from './day-panel';
import { EveryoneTable } from './everyone-table';
import { NextSteps } from './next-steps';

const statusTags = (row: TodayRow): ReactNode => (
  <>
    {row.clock === 'in' && <Tag tone="good">{i18n._('Clocked in')}</Tag>}
    <DayTag day={row} />
    {warningTags([...new Set([...row.flags, row.clock === 'forgotten' && ('forgotten_out' as const)])])}
  </>
);

export function TodayPage(): ReactNode {
  const { org, shifts } = useConfig();
  const read = useEveryone<TodayRow>('/admin/today');
  const [open, setOpen] = useState<TodayRow | null>(null);
  const refresh = (
    <Button
      variant="default"
      leftSection={<Icon name="refresh" />}
      loading={read.isFetching}
      onClick={readAgain}
    >
      {i18n._('Refresh')}
    </Button>
  );
  return (
    <Page
      title={i18n._('Today')}
      about={
        read.data &&
        i18n._('As of {time}', { time: formatMoment(toInstant(read.dataUpdatedAt), org.timezone) })
      }
      actions={refresh}
    >
      <NextSteps />
      <EveryoneTable
        read={read}
        onOpen={setOpen}
        filters={[
          [i18n._('Clocked in'), ({ clock }) => clock === 'in'],
          [i18n._('Late'), ({ status }) => status === 'late'],
          [i18n._('Not in yet'), ({ status }) => status === 'scheduled'],
          [i18n._('Absent'), ({ status }) => status === 'absent'],
          [i18n._('On leave'), ({ status }) => status === 'leave'],
        ]}
        columns={[
          [i18n._('Shift'), ({ shiftId }) => shifts.find(({ id }) => id === shiftId)?.name],
          [i18n._('Status'), statusTags],
          ...timeColumns(org.timezone),
        ]}
      />
      {open && <DayPanel person={open} date={open.date} onClose={() => setOpen(null)} />}
    </Page>
  );
}
