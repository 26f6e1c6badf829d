import { i18n } from '@lingui/core';
import { toInstant } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import { endsAfterStart, MAX_ATTENDEES, type MeetingBody } from '@workforce/core/tasks';
import { momentInZone } from '@workforce/core/zone';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-sheet';
import { MomentField } from '@/components/form/moment-field';
import { PeopleField } from '@/components/form/people-field';
import { TextField } from '@/components/form/text-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { ReadPlaceholder } from '@/components/ui/states';
import { newId } from '@/device/ids';
import { useRead } from '@/hooks/api/reads';
import { useEnqueue } from '@/hooks/api/writes';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { formatNumber } from '@/utils/format';
import { meetingWrite, TEAMMATES_PATH } from '../writes';

type Values = Record<'title' | 'place' | 'date' | 'startTime' | 'endTime' | 'endDate', string> & {
  attendeeIds: string[];
};

function timesOf(
  { date, startTime, endDate, endTime }: Values,
  zone: string,
): Pick<MeetingBody, 'start' | 'end'> {
  return {
    start: toInstant(momentInZone(date, startTime, zone)),
    end: toInstant(momentInZone(endDate || date, endTime, zone)),
  };
}

function checkAttendees(ids: string[]): string | undefined {
  if (ids.length <= MAX_ATTENDEES) return undefined;
  return i18n._('The most attendees allowed: {count}', { count: formatNumber(MAX_ATTENDEES) });
}

export function MeetingForm({
  onSaved,
  onClose,
}: {
  onSaved: () => void;
  onClose: () => void;
}): ReactElement {
  const { timezone } = useConfig().org;
  const enqueue = useEnqueue();
  const team = useRead<{ people: Person[] }>(TEAMMATES_PATH);
  const people = team.data?.people ?? [];
  const form = useForm<Values>({
    defaultValues: {
      title: '',
      place: '',
      date: useToday(),
      startTime: '',
      endTime: '',
      endDate: '',
      attendeeIds: [],
    },
  });
  const { control } = form;

  function checkEnd(_: string, values: Values): string | undefined {
    if (!values.date || !values.startTime || endsAfterStart(timesOf(values, timezone))) return undefined;
    return i18n._('A meeting must end after it starts.');
  }

  async function save(values: Values): Promise<void> {
    const { title, place, attendeeIds } = values;
    const payload = {
      id: newId(),
      title: title.trim(),
      place: place.trim(),
      attendeeIds,
      ...timesOf(values, timezone),
    };
    const attendees = people.filter(({ id }) => attendeeIds.includes(id));
    await enqueue(meetingWrite, { payload, local: { attendees } });
    onSaved();
  }

  return (
    <FormSheet
      form={form}
      title={i18n._('New meeting')}
      submitLabel={i18n._('Save meeting')}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField control={control} name="title" label={i18n._('Title')} required />
      <MomentField control={control} name="date" mode="date" label={i18n._('Date')} required />
      <SideBySide>
        <MomentField control={control} name="startTime" mode="time" label={i18n._('Starts at')} required />
        <MomentField
          control={control}
          name="endTime"
          mode="time"
          label={i18n._('Ends at')}
          required
          check={checkEnd}
        />
      </SideBySide>
      <MomentField control={control} name="endDate" mode="date" label={i18n._('End date, if later')} />
      <TextField control={control} name="place" label={i18n._('Place')} />
      <ReadPlaceholder read={team} />
      {people.length > 0 && (
        <PeopleField
          control={control}
          name="attendeeIds"
          label={i18n._('Attendees')}
          people={people}
          check={checkAttendees}
        />
      )}
    </FormSheet>
  );
}
