import { i18n } from '@lingui/core';
import { Group, Text, Title } from '@mantine/core';
import type { Attendance, AttendanceDay } from '@workforce/core/attendance';
import { type IsoDate, toInstant } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import { type PunchKind, syncDelayMin } from '@workforce/core/punch';
import { momentInZone } from '@workforce/core/zone';
import type { ReactNode } from 'react';
import { send, withQuery } from '../../api/client';
import { useConfig, useNameOf, useRead } from '../../api/reads';
import { optionsFrom } from '../../form/field';
import { Form } from '../../form/form';
import { choice, date as dateInput, note, time } from '../../form/inputs';
import { formatDate, formatDuration, formatMoment, isolate, listOf } from '../../locales/format';
import { DataTable } from '../../ui/data-table';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { Tag } from '../../ui/tag';
import { DayTag, punchLabels, sourceLabels, warningTags } from '../labels';

function Punches({ day }: { day: AttendanceDay }): ReactNode {
  const { org, sites } = useConfig();
  const nameOf = useNameOf();
  return (
    <DataTable
      rows={day.punches}
      empty={i18n._('No punches on this day.')}
      columns={[
        [
          i18n._('Punch'),
          ({ kind, at }) => `${punchLabels()[kind]} ${formatMoment(at, org.timezone, day.date)}`,
        ],
        [i18n._('Site'), ({ siteId }) => sites.find(({ id }) => id === siteId)?.name],
        [
          i18n._('Source'),
          ({ source, enteredBy }) =>
            listOf([sourceLabels()[source], enteredBy && isolate(nameOf(enteredBy))]),
        ],
        [i18n._('Reason'), ({ reason }) => reason],
        [
          i18n._('Flags'),
          (punch) => warningTags([...punch.flags, punch.mark, syncDelayMin(punch) > 0 && 'delayed']),
        ],
      ]}
    />
  );
}

/** Being an admin gives sight of everyone. Entering a punch needs a place above the person in the reporting line. */
function ManualPunch({ userId, day }: { userId: string; day: AttendanceDay }): ReactNode {
  const { timezone } = useConfig().org;
  const reports = useRead<{ people: Person[] }>('/reports').data?.people;
  if (!reports) return null;
  if (!reports.some(({ id }) => id === userId)) {
    return (
      day.flags.includes('forgotten_out') && (
        <Notice tone="warning">
          {i18n._(
            'To settle this day, their supervisor or manager enters the missing clock-out, or they request a correction in the app.',
          )}
        </Notice>
      )
    );
  }
  return (
    <>
      <Title order={2}>{i18n._('Add a manual punch')}</Title>
      <Form<{ kind: PunchKind; date: IsoDate; at: string; reason: string }>
        key={day.punches.length}
        initial={{ kind: day.open ? 'out' : 'in', date: day.date, at: '', reason: '' }}
        fields={[
          { name: 'kind', label: i18n._('Punch'), input: choice(optionsFrom(punchLabels())) },
          { name: 'date', label: i18n._('Date'), input: dateInput },
          { name: 'at', label: i18n._('Time'), input: time },
          {
            name: 'reason',
            label: i18n._('Reason'),
            hint: i18n._('It goes into the audit trail with your name.'),
            input: note,
          },
        ]}
        submit={({ kind, date, at, reason }, id) =>
          send('POST', '/punches', {
            id,
            source: 'manual',
            userId,
            kind,
            reason,
            at: toInstant(momentInZone(date, at, timezone)),
          })
        }
        savedText={i18n._('Saved.')}
      />
    </>
  );
}

export function DayPanel({
  person,
  date,
  onClose,
}: {
  person: Person;
  date: IsoDate;
  onClose: () => void;
}): ReactNode {
  const read = useRead<Attendance>(withQuery('/attendance', { userId: person.id, from: date, to: date }));
  return (
    <Panel wide title={person.name} onClose={onClose}>
      <Loaded read={read}>
        {({ days: [day] }) =>
          day && (
            <>
              <Group gap="xs">
                <Text fw={600}>{formatDate(date)}</Text>
                <DayTag day={day} />
                <Tag>{i18n._('Worked {duration}', { duration: formatDuration(day.workedMin) })}</Tag>
              </Group>
              <Punches day={day} />
              <ManualPunch userId={person.id} day={day} />
            </>
          )
        }
      </Loaded>
    </Panel>
  );
}
