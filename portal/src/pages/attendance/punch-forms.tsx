import { i18n } from '@lingui/core';
import { Text, Title } from '@mantine/core';
import type { AttendanceDay } from '@workforce/core/attendance';
import { type IsoDate, toInstant } from '@workforce/core/dates';
import type { Punch, PunchKind } from '@workforce/core/punch';
import { momentInZone } from '@workforce/core/zone';
import type { ReactNode } from 'react';
import { send } from '../../api/client';
import { useConfig } from '../../api/reads';
import { optionsFrom } from '../../form/field';
import { Form, FormPanel } from '../../form/form';
import { choice, date as dateInput, note, time } from '../../form/inputs';
import { punchLabels } from '../labels';

const reasonField = (): { name: 'reason'; label: string; hint: string; input: typeof note } => ({
  name: 'reason',
  label: i18n._('Reason'),
  hint: i18n._('It goes into the audit trail with your name.'),
  input: note,
});

export function ManualPunchForm({ userId, day }: { userId: string; day: AttendanceDay }): ReactNode {
  const { timezone } = useConfig().org;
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
          reasonField(),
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

interface VoidProps {
  punch: Punch;
  description: string;
  onClose: () => void;
}

export function VoidPanel({ punch, description, onClose }: VoidProps): ReactNode {
  return (
    <FormPanel
      title={i18n._('Void punch')}
      action={i18n._('Void punch')}
      initial={{ reason: '' }}
      fields={[reasonField()]}
      submit={({ reason }, id) =>
        send('POST', `/punches/${punch.id}/void`, { id, version: punch.version, reason })
      }
      onClose={onClose}
    >
      <Text fw={600}>{description}</Text>
      <Text>{i18n._('The punch stops counting and stays in view. This cannot be undone.')}</Text>
    </FormPanel>
  );
}
