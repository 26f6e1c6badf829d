import { i18n } from '@lingui/core';
import {
  type ClockTime,
  type Instant,
  type IsoDate,
  lengthInDays,
  toInstant,
  widenRange,
} from '@workforce/core/dates';
import { daysAround, manualPunchFrom, manualPunchProblem } from '@workforce/core/manual-punch';
import type { Person } from '@workforce/core/organisation';
import { type Punch, PUNCH_KINDS, type PunchKind } from '@workforce/core/punch';
import { dateInZone, momentInZone, timeInZone } from '@workforce/core/zone';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { punchKindLabel } from '@/components/attendance/looks';
import { SegmentField, SelectField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { MomentField } from '@/components/form/moment-field';
import { ReasonField } from '@/components/form/reason-field';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { SideBySide } from '@/components/ui/side-by-side';
import { ReadPlaceholder } from '@/components/ui/states';
import { newId } from '@/device/ids';
import { useDays } from '@/hooks/api/attendance';
import { useReports } from '@/hooks/api/reports';
import { useEnqueue } from '@/hooks/api/writes';
import { unlockProblem } from '@/hooks/auth/unlock-gate';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { formatDateTime, joinFacts } from '@/utils/format';
import { basedOn, editPunchWrite, manualPunchWrite } from '../punch-writes';
import { punchRefusals } from '../refusals';
import { useRereadOnShow } from '../use-records';
import { DayChangeCard, DayPreview } from './day-preview';

const MAX_PREVIEW_DAYS = 62;

interface Values {
  userId: string;
  kind: PunchKind;
  date: IsoDate;
  time: ClockTime;
  reason: string;
}

export interface PunchStart {
  /** Without one, the form asks whose punch it is. */
  person?: Person;
  kind?: PunchKind;
  date?: IsoDate;
  at?: Instant;
  /** Where the time that is filled in came from. */
  note?: string;
  /** The punch to edit, as it stood when the form was opened. */
  editing?: Punch;
}

const reasonsToAdd = (): string[] => [
  i18n._('Forgot to punch'),
  i18n._('Phone not working'),
  i18n._('Worked off site'),
];
const reasonsToEdit = (): string[] => [i18n._('Wrong time entered'), i18n._('Worked longer')];

/** Enters a manual punch, or edits one. */
export function ManualPunchSheet({
  start,
  onClose,
}: {
  start: PunchStart;
  onClose: () => void;
}): ReactElement {
  const { editing, person: fixedPerson } = start;
  const { org, user } = useConfig();
  const zone = org.timezone;
  const today = useToday();
  const enqueue = useEnqueue();
  const { data: reports = [], ...reportsRead } = useReports({ withLeavers: true });
  const [id] = useState(newId);
  const givenAt = editing?.at ?? start.at;
  const given = {
    date: givenAt ? dateInZone(Date.parse(givenAt), zone) : (start.date ?? today),
    time: givenAt ? timeInZone(Date.parse(givenAt), zone) : '',
  };
  const form = useForm<Values>({
    defaultValues: {
      userId: fixedPerson?.id ?? '',
      kind: editing?.kind ?? start.kind ?? 'in',
      ...given,
      reason: '',
    },
  });
  const { control } = form;
  const [userId, kind, date, time] = useWatch({ control, name: ['userId', 'kind', 'date', 'time'] });
  const person = fixedPerson ?? reports.find((report) => report.id === userId);

  const shownDate = date || given.date;
  // An edit changes the day that the punch leaves, too. That day is shown unless it is months away.
  const [first = shownDate, last = shownDate] = editing ? [shownDate, given.date].sort() : [];
  const bothDays = widenRange({ from: first, to: last }, 1);
  const range = lengthInDays(bothDays) <= MAX_PREVIEW_DAYS ? bothDays : daysAround(shownDate);
  const known = useDays(range, person?.id);
  useRereadOnShow(person ? `userId=${person.id}` : null);

  function punchFrom(values: Omit<Values, 'reason'>): Punch {
    // An untouched time keeps its seconds, and its side of a clock change.
    const isAsGiven = values.date === given.date && values.time === given.time;
    const at = isAsGiven && givenAt ? givenAt : toInstant(momentInZone(values.date, values.time, zone));
    const fields = { userId: values.userId, kind: values.kind, at };
    return editing ? { ...editing, ...fields } : manualPunchFrom({ id, reason: '', ...fields }, user.id);
  }

  function checkTime(_: string, values: Values): string | undefined {
    if (!values.date || !person) return undefined;
    const punch = punchFrom(values);
    if (punch.at === editing?.at && punch.kind === editing.kind) return i18n._('Nothing is changed yet.');
    const problem = manualPunchProblem(punch, known.timeline.punches, Date.now());
    return problem ? punchRefusals[problem]() : undefined;
  }

  async function save(values: Values): Promise<string | void> {
    if (!person) return i18n._('You are not allowed to do this.');
    const problem = await unlockProblem(i18n._('Unlock to save the punch'));
    if (problem) return problem;
    const { at } = punchFrom(values);
    const content = {
      id,
      kind: values.kind,
      at,
      reason: values.reason.trim(),
      phoneAt: toInstant(Date.now()),
    };
    const local = { personName: person.name };
    await (editing
      ? enqueue(editPunchWrite, {
          payload: { ...content, ...basedOn(editing) },
          local: { ...local, before: editing },
        })
      : enqueue(manualPunchWrite, { payload: { ...content, source: 'manual', userId: person.id }, local }));
  }

  const draft = person && date && time ? punchFrom({ userId, kind, date, time }) : null;
  const untouchedDay =
    person && !draft && known.isKnown(shownDate) && known.days.find((day) => day.date === shownDate);
  return (
    <FormSheet
      form={form}
      title={editing ? i18n._('Edit punch') : i18n._('Manual punch')}
      submitLabel={i18n._('Unlock and save')}
      submitIcon="finger-print"
      onSubmit={save}
      onClose={onClose}
    >
      {fixedPerson ? (
        <Row
          icon="person-outline"
          title={fixedPerson.name}
          detail={
            editing && joinFacts(punchKindLabel(editing.kind), formatDateTime(editing.at, zone, 'medium'))
          }
        />
      ) : (
        <SelectField
          control={control}
          name="userId"
          label={i18n._('Person')}
          required
          options={reports.map((report) => ({ value: report.id, label: report.name }))}
        />
      )}
      {!fixedPerson && <ReadPlaceholder read={reportsRead} />}
      <SegmentField
        control={control}
        name="kind"
        label={i18n._('Punch')}
        options={PUNCH_KINDS.map((value) => ({ value, label: punchKindLabel(value) }))}
      />
      <SideBySide>
        <MomentField control={control} name="date" mode="date" label={i18n._('Date')} required />
        <MomentField
          control={control}
          name="time"
          mode="time"
          label={i18n._('Time')}
          required
          check={checkTime}
        />
      </SideBySide>
      {start.note && draft?.at === givenAt && <Notice tone="neutral" title={start.note} />}
      {untouchedDay && <DayChangeCard before={untouchedDay} after={untouchedDay} />}
      {draft && <DayPreview known={known} range={range} punch={draft} />}
      <ReasonField control={control} name="reason" common={editing ? reasonsToEdit() : reasonsToAdd()} />
    </FormSheet>
  );
}
