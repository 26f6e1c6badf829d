import { i18n } from '@lingui/core';
import { Button, Group, Text } from '@mantine/core';
import type { Attendance, AttendanceDay } from '@workforce/core/attendance';
import type { IsoDate } from '@workforce/core/dates';
import { canVoid } from '@workforce/core/manual-punch';
import type { Person } from '@workforce/core/organisation';
import { type Punch, syncDelayMin } from '@workforce/core/punch';
import { type ReactNode, useState } from 'react';
import { withQuery } from '../../api/client';
import { useConfig, useNameOf, useRead } from '../../api/reads';
import { formatDate, formatDuration, formatMoment, isolate, listOf } from '../../locales/format';
import { type Column, DataTable } from '../../ui/data-table';
import { Loaded } from '../../ui/loaded';
import { Panel } from '../../ui/panel';
import { Tag } from '../../ui/tag';
import { DayTag, punchLabels, sourceLabels, warningTags } from '../labels';
import { ManualPunchForm, VoidPanel } from './punch-forms';

const punchText = ({ kind, at }: Punch, zone: string, date?: IsoDate): string =>
  `${punchLabels()[kind]} ${formatMoment(at, zone, date)}`;

function Punches({ day, onVoid }: { day: AttendanceDay; onVoid: (punch: Punch) => void }): ReactNode {
  const { org, sites, user } = useConfig();
  const nameOf = useNameOf();
  const mayVoid = (punch: Punch): boolean => canVoid(punch) && punch.userId !== user.id;
  const actions: Column<Punch> = [
    i18n._('Action'),
    (punch) =>
      mayVoid(punch) && (
        <Button variant="default" onClick={() => onVoid(punch)}>
          {i18n._('Void')}
        </Button>
      ),
  ];
  return (
    <DataTable
      rows={day.punches}
      empty={i18n._('No punches on this day.')}
      columns={[
        [i18n._('Punch'), (punch) => punchText(punch, org.timezone, day.date)],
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
        ...(day.punches.some(mayVoid) ? [actions] : []),
      ]}
    />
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
  const { org, user } = useConfig();
  const [voiding, setVoiding] = useState<Punch | null>(null);
  if (voiding) {
    const description = listOf([isolate(person.name), punchText(voiding, org.timezone)]);
    return <VoidPanel punch={voiding} description={description} onClose={() => setVoiding(null)} />;
  }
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
              <Punches day={day} onVoid={setVoiding} />
              {person.id === user.id ? (
                <Text c="dimmed">
                  {i18n._('Only your supervisor or another admin can change your own punches.')}
                </Text>
              ) : (
                <ManualPunchForm userId={person.id} day={day} />
              )}
            </>
          )
        }
      </Loaded>
    </Panel>
  );
}
