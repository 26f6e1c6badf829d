import { i18n } from '@lingui/core';
import { addDays, toInstant } from '@workforce/core/dates';
import { PRIORITIES, type Priority, type TaskBody } from '@workforce/core/tasks';
import { momentInZone } from '@workforce/core/zone';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { SegmentField, SelectField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { MomentField } from '@/components/form/moment-field';
import { TextField } from '@/components/form/text-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { newId } from '@/device/ids';
import { useReports } from '@/hooks/api/reports';
import { useEnqueue } from '@/hooks/api/writes';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { priorityLook } from '../looks';
import { taskWrite } from '../writes';

type Values = Record<'title' | 'description' | 'assigneeId' | 'date' | 'time', string> & {
  priority: Priority;
};

export function TaskForm({
  onSaved,
  onClose,
}: {
  onSaved: (task: TaskBody) => void;
  onClose: () => void;
}): ReactElement {
  const { org, user } = useConfig();
  const enqueue = useEnqueue();
  const reports = useReports().data ?? [];
  const tomorrow = addDays(useToday(), 1);
  const form = useForm<Values>({
    defaultValues: {
      title: '',
      description: '',
      assigneeId: user.id,
      date: tomorrow,
      time: '17:00',
      priority: 'medium',
    },
  });
  const { control } = form;
  const assignees = [user, ...reports];

  async function save({ title, description, assigneeId, date, time, priority }: Values): Promise<void> {
    const deadline = toInstant(momentInZone(date, time, org.timezone));
    const payload = {
      id: newId(),
      title: title.trim(),
      description: description.trim(),
      assigneeId,
      deadline,
      priority,
    };
    const assigneeName = assignees.find(({ id }) => id === assigneeId)?.name ?? '';
    await enqueue(taskWrite, { payload, local: { assigneeName } });
    onSaved(payload);
  }

  return (
    <FormSheet
      form={form}
      title={i18n._('New task')}
      submitLabel={i18n._('Save task')}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField control={control} name="title" label={i18n._('Title')} required />
      <TextField
        control={control}
        name="description"
        label={i18n._('Description')}
        input={{ multiline: true }}
      />
      {user.role === 'manager' && (
        <SelectField
          control={control}
          name="assigneeId"
          label={i18n._('Assignee')}
          options={assignees.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <SideBySide>
        <MomentField control={control} name="date" mode="date" label={i18n._('Deadline')} required />
        <MomentField control={control} name="time" mode="time" label={i18n._('Due at')} required />
      </SideBySide>
      <SegmentField
        control={control}
        name="priority"
        label={i18n._('Priority')}
        options={PRIORITIES.map((value) => ({ value, label: priorityLook(value).label }))}
      />
    </FormSheet>
  );
}
