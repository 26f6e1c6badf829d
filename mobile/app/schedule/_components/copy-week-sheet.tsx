import { i18n } from '@lingui/core';
import { addDays, type DateRange, type IsoDate } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import { copyOfWeek, repetitionRota } from '@workforce/core/rota';
import { type ReactElement, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { SelectField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { PeopleField } from '@/components/form/people-field';
import { Sheet } from '@/components/ui/sheet';
import { ReadPlaceholder } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { colours } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDate, formatDateRange, joinFacts } from '@/utils/format';
import { repeatWrite } from '../rota-writes';
import { useSaveRota } from '../use-save-rota';
import { type Team, useTeam } from '../use-team';
import { RotaSummary } from './rota-summary';

const MAX_WEEKS = Math.floor(LIMITS.rangeDays / 7);

interface Props {
  week: DateRange;
  onSaved: (from: IsoDate) => void;
  onClose: () => void;
}

function weekOptions({ to }: DateRange): { value: string; label: string }[] {
  return Array.from({ length: MAX_WEEKS }, (_, index) => ({
    value: String(index + 1),
    label: joinFacts(
      i18n._('{count, plural, one {# week} other {# weeks}}', { count: index + 1 }),
      i18n._('until {date}', { date: formatDate(addDays(to, 7 * (index + 1)), 'short') }),
    ),
  }));
}

function CopyForm({
  week: { from, to },
  team: { people, planOf },
  onSaved,
  onClose,
}: Props & { team: Team }): ReactElement {
  const { shifts } = useConfig();
  const save = useSaveRota();
  const form = useForm({ defaultValues: { weeks: '1', userIds: people.map(({ id }) => id) } });
  const { control } = form;
  const weeks = useWatch({ control, name: 'weeks' });
  const userIds = useWatch({ control, name: 'userIds' });
  const copy = useMemo(
    () => copyOfWeek({ from, to }, Number(weeks), userIds, planOf),
    [from, to, weeks, userIds, planOf],
  );
  const rota = useMemo(() => repetitionRota(copy, shifts), [copy, shifts]);

  async function submit(): Promise<string | undefined> {
    if (copy.people.length === 0) return i18n._('These people have nothing scheduled in this week.');
    const problem = await save(repeatWrite, copy, people);
    if (!problem) onSaved(copy.from);
    return problem;
  }

  return (
    <FormSheet
      form={form}
      title={i18n._('Copy week')}
      submitLabel={i18n._('Save schedule')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text colour={colours.body}>
        {i18n._('Repeats the shifts and off days of {week}. Unscheduled days copy nothing.', {
          week: formatDateRange({ from, to }),
        })}
      </Text>
      <SelectField
        control={control}
        name="weeks"
        label={i18n._('Repeat for')}
        options={weekOptions({ from, to })}
      />
      <PeopleField
        control={control}
        name="userIds"
        label={i18n._('Employees')}
        people={people}
        required={i18n._('Choose at least one person.')}
      />
      {copy.people.length > 0 && <RotaSummary rota={rota} people={people} />}
    </FormSheet>
  );
}

/** Waits for the whole week, since half of one would copy as if the rest were unscheduled. */
export function CopyWeekSheet(props: Props): ReactElement {
  const team = useTeam(props.week);
  if (team.read.state === 'ready') return <CopyForm {...props} team={team} />;
  return (
    <Sheet title={i18n._('Copy week')} onClose={props.onClose}>
      <ReadPlaceholder read={team.read} />
    </Sheet>
  );
}
