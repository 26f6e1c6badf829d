import { i18n } from '@lingui/core';
import { Button, Group } from '@mantine/core';
import type { Attendance } from '@workforce/core/attendance';
import { type DateRange, type IsoDate, monthOf } from '@workforce/core/dates';
import { syncDelayMin } from '@workforce/core/punch';
import type { SheetPerson, TimesheetRow } from '@workforce/core/timesheet';
import { type ReactNode, useState } from 'react';
import { withQuery } from '../../api/client';
import { useConfig, useEveryone, useRead, useToday } from '../../api/reads';
import { formatDate, formatNumber } from '../../locales/format';
import { DataTable } from '../../ui/data-table';
import { Download } from '../../ui/download';
import { RangeFilter, rangeProblem, useRange } from '../../ui/filters';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Page } from '../../ui/page';
import { Panel } from '../../ui/panel';
import { DayTag, warningTags } from '../labels';
import { durationCell, timeColumns } from './columns';
import { DayPanel } from './day-panel';
import { EveryoneTable } from './everyone-table';

const MONTH_DAYS = 31;

function PersonDays({
  person,
  range,
  onClose,
}: {
  person: SheetPerson;
  range: DateRange;
  onClose: () => void;
}): ReactNode {
  const { timezone } = useConfig().org;
  const read = useRead<Attendance>(withQuery('/attendance', { ...range, userId: person.id }));
  const [date, setDate] = useState<IsoDate | null>(null);
  if (date) return <DayPanel person={person} date={date} onClose={() => setDate(null)} />;
  return (
    <Panel wide title={person.name} onClose={onClose}>
      <Loaded read={read}>
        {({ days }) => (
          <DataTable
            rows={days}
            pageSize={MONTH_DAYS}
            empty=""
            onOpen={(day) => setDate(day.date)}
            columns={[
              [i18n._('Date'), (day) => formatDate(day.date)],
              [i18n._('Status'), (day) => <DayTag day={day} />],
              ...timeColumns(timezone),
              [i18n._('Overtime'), (day) => durationCell(day.overtimeMin)],
              [
                i18n._('Flags'),
                (day) => warningTags([...day.flags, day.punches.some(syncDelayMin) && 'delayed']),
              ],
            ]}
          />
        )}
      </Loaded>
    </Panel>
  );
}

const hasOpenDays = (row: TimesheetRow): boolean => row.openDates.length > 0;

export function TimesheetsPage(): ReactNode {
  const today = useToday();
  const thisMonth = { from: monthOf(today).from, to: today };
  const { range, filter } = useRange(thisMonth);
  const read = useEveryone<TimesheetRow>('/admin/timesheets', range);
  const [open, setOpen] = useState<TimesheetRow | null>(null);
  const download = !rangeProblem(filter.range) && (
    <Download
      url={withQuery('/admin/timesheet.csv', range)}
      name={`timesheet-${range.from}-to-${range.to}.csv`}
    >
      {i18n._('Download for payroll')}
    </Download>
  );

  return (
    <Page
      title={i18n._('Timesheets')}
      about={i18n._('Open a person to see their days. The file has a row for each person and day.')}
      actions={download}
    >
      <RangeFilter {...filter}>
        <Group gap="xs" style={{ alignSelf: 'end' }}>
          <Button variant="subtle" onClick={() => filter.onChange(thisMonth)}>
            {i18n._('This month')}
          </Button>
          <Button variant="subtle" onClick={() => filter.onChange(monthOf(today, -1))}>
            {i18n._('Last month')}
          </Button>
        </Group>
      </RangeFilter>
      {read.data?.some(hasOpenDays) && (
        <Notice tone="warning">
          {i18n._(
            'Some days are Open: a stay with no clock-out counts nothing. Settle them before you run payroll.',
          )}
        </Notice>
      )}
      <EveryoneTable
        read={read}
        onOpen={setOpen}
        filters={[
          [i18n._('With Open days'), hasOpenDays],
          [i18n._('With flags'), (row) => row.flags.length + row.delayedPunches > 0],
        ]}
        columns={[
          [i18n._('Present'), (row) => formatNumber(row.present)],
          [i18n._('Late'), (row) => formatNumber(row.late)],
          [i18n._('Absent'), (row) => formatNumber(row.absent)],
          [i18n._('Open days'), (row) => formatNumber(row.openDates.length)],
          [i18n._('Worked'), (row) => durationCell(row.workedMin)],
          [i18n._('Overtime'), (row) => durationCell(row.overtimeMin)],
          [i18n._('Flags'), (row) => warningTags([...row.flags, row.delayedPunches > 0 && 'delayed'])],
        ]}
      />
      {open && <PersonDays person={open} range={range} onClose={() => setOpen(null)} />}
    </Page>
  );
}
