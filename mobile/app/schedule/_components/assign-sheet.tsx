import { i18n } from '@lingui/core';
import { type DateRange, type IsoDate, lengthInDays, rangeHolds } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import { type Assignment, assignmentRota, WEEKDAYS } from '@workforce/core/rota';
import { type ReactElement, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CheckField, SelectField } from '@/components/form/choice-fields';
import { DateRangeFields } from '@/components/form/date-range-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { PeopleField } from '@/components/form/people-field';
import { ReadPlaceholder } from '@/components/ui/states';
import { useReports } from '@/hooks/api/reports';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { formatNumber } from '@/utils/format';
import { assignWrite } from '../rota-writes';
import { useSaveRota } from '../use-save-rota';
import { shiftText } from '../words';
import { RotaSummary } from './rota-summary';
import { WeekdaysField } from './weekdays-field';

interface Values extends DateRange {
  reportIds: string[];
  withMe: boolean;
  shiftId: string;
  offWeekdays: number[];
}

function rangeProblem(range: DateRange): string | undefined {
  if (range.to < range.from) return i18n._('The last day is before the first.');
  if (lengthInDays(range) <= LIMITS.rangeDays) return undefined;
  return i18n._('Choose at most {count} days at a time.', { count: formatNumber(LIMITS.rangeDays) });
}

const lacksShift = ({ shiftId, offWeekdays }: Pick<Assignment, 'shiftId' | 'offWeekdays'>): boolean =>
  !shiftId && offWeekdays.length < WEEKDAYS.length;

function toAssignment({ reportIds, withMe, shiftId, ...rest }: Values, ownId: string): Assignment {
  return { ...rest, userIds: withMe ? [...reportIds, ownId] : reportIds, shiftId: shiftId || null };
}

interface Props {
  /** The dates in view, which the form starts from. */
  range: DateRange;
  onSaved: (from: IsoDate) => void;
  onClose: () => void;
}

export function AssignSheet({ range, onSaved, onClose }: Props): ReactElement {
  const { user, org, shifts } = useConfig();
  const today = useToday();
  const reports = useReports();
  const save = useSaveRota();
  const form = useForm<Values>({
    defaultValues: {
      reportIds: [],
      withMe: false,
      // Past days are changed only on purpose.
      from: rangeHolds(range, today) ? today : range.from,
      to: range.to,
      shiftId: '',
      offWeekdays: org.weekend,
    },
  });
  const { control } = form;
  const values = useWatch({ control }) as Values;
  const rota = useMemo(() => {
    const assignment = toAssignment(values, user.id);
    const isReady = assignment.userIds.length > 0 && !lacksShift(assignment) && !rangeProblem(assignment);
    return isReady ? assignmentRota(assignment, shifts) : null;
  }, [values, user.id, shifts]);
  const people = [user, ...(reports.data ?? [])];

  async function submit(chosen: Values): Promise<string | undefined> {
    const problem = await save(assignWrite, toAssignment(chosen, user.id), people);
    if (!problem) onSaved(chosen.from);
    return problem;
  }

  return (
    <FormSheet
      form={form}
      title={i18n._('Assign shifts')}
      submitLabel={i18n._('Save schedule')}
      onSubmit={submit}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="shiftId"
        label={i18n._('Shift')}
        hint={
          shifts.length === 0 ? i18n._('There are no shifts yet. Your administrator adds them.') : undefined
        }
        options={shifts.map((shift) => ({ value: shift.id, label: shiftText(shift) }))}
        check={(_, all) => (lacksShift(all) ? i18n._('Choose a shift.') : undefined)}
      />
      <DateRangeFields
        control={control}
        first={{ name: 'from', label: i18n._('From') }}
        last={{ name: 'to', label: i18n._('To'), check: (_, all) => rangeProblem(all) }}
      />
      <WeekdaysField control={control} name="offWeekdays" label={i18n._('Off days')} />
      <ReadPlaceholder read={reports} />
      <PeopleField
        control={control}
        name="reportIds"
        label={i18n._('Employees')}
        people={reports.data ?? []}
        check={(ids, { withMe }) =>
          ids.length > 0 || withMe ? undefined : i18n._('Choose at least one person.')
        }
      />
      <CheckField control={control} name="withMe" label={i18n._('Include me')} />
      {rota && <RotaSummary rota={rota} people={people} />}
    </FormSheet>
  );
}
