import { i18n } from '@lingui/core';
import type { IsoDate } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import { type DayPlan, emptyPlan } from '@workforce/core/plan';
import { type Duty, hasDuty, type Rota, shiftOfDuty, WEEKDAYS, withDuty } from '@workforce/core/rota';
import { type ReactElement, useMemo, useState } from 'react';
import { ActionButton, useAction } from '@/components/form/submit';
import { queuedLook } from '@/components/attendance/looks';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Heading } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDate, isolate } from '@/utils/format';
import { spokenLook, usePlanLook } from '../plan-look';
import { assignWrite, clearWrite } from '../rota-writes';
import { useSaveRota } from '../use-save-rota';
import { useTeam } from '../use-team';
import { DayHistory } from './day-history';
import { PlanCard } from './plan-card';
import { RotaSummary } from './rota-summary';

interface Props {
  person: Person;
  date: IsoDate;
  onClose: () => void;
}

function DutyChoice({
  duty,
  date,
  checked,
  onPress,
}: {
  duty: Duty;
  date: IsoDate;
  checked: boolean;
  onPress: () => void;
}): ReactElement {
  const look = usePlanLook()(withDuty(emptyPlan(date), duty));
  return (
    <Touchable role="radio" aria-checked={checked} label={spokenLook(look)} onPress={onPress}>
      <Inline>
        <Icon
          name={checked ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          colour={checked ? colours.hero : colours.muted}
        />
        <Stack grow>
          <PlanCard look={look} pills={[]} />
        </Stack>
      </Inline>
    </Touchable>
  );
}

function ChangeDay({ person, date, onClose, plan }: Props & { plan: DayPlan | undefined }): ReactElement {
  const { shifts } = useConfig();
  const save = useSaveRota();
  const [chosen, setChosen] = useState<Duty | null>(null);
  const duties: Duty[] = [...shifts, 'off', 'none'];
  const keyOf = (duty: Duty): string => (typeof duty === 'string' ? duty : duty.id);
  const rota = useMemo(
    (): Rota => ({ from: date, to: date, patterns: new Map([[person.id, WEEKDAYS.map(() => chosen)]]) }),
    [date, person.id, chosen],
  );
  const saving = useAction(async () => {
    if (!chosen) return undefined;
    const day = { userIds: [person.id], from: date, to: date };
    const duty = {
      shiftId: shiftOfDuty(chosen)?.id ?? null,
      offWeekdays: chosen === 'off' ? [...WEEKDAYS] : [],
    };
    const problem = await (chosen === 'none'
      ? save(clearWrite, day, [person])
      : save(assignWrite, { ...day, ...duty }, [person]));
    return problem ?? onClose();
  });
  const isChecked = (duty: Duty): boolean =>
    chosen ? keyOf(duty) === keyOf(chosen) : !!plan && hasDuty(plan, duty);

  return (
    <>
      <Stack gap="sm" role="radiogroup" aria-label={i18n._('Shift')}>
        {duties.map((duty) => (
          <DutyChoice
            key={keyOf(duty)}
            duty={duty}
            date={date}
            checked={isChecked(duty)}
            onPress={() => setChosen(duty)}
          />
        ))}
      </Stack>
      {chosen && <RotaSummary warningsOnly rota={rota} people={[person]} />}
      {chosen && (
        <ActionButton
          action={saving}
          label={chosen === 'none' ? i18n._('Clear this day') : i18n._('Save schedule')}
        />
      )}
    </>
  );
}

/** One report's day. A supervisor reads it, and a manager can change it. */
export function PersonDaySheet(props: Props): ReactElement {
  const { person, date, onClose } = props;
  const mayChange = useConfig().user.role === 'manager';
  const team = useTeam({ from: date, to: date });
  const plan = team.planOf(person.id, date);
  const look = usePlanLook()(plan);
  const isQueued = team.isQueued(person.id, date);
  // For a plain day, the ticked choice already says what it holds.
  const isPlain = mayChange && !isQueued && plan && !plan.holiday && !plan.leave;
  return (
    <Sheet title={isolate(person.name)} onClose={onClose}>
      <Heading>{formatDate(date, 'full')}</Heading>
      {!isPlain && <PlanCard look={look} pills={isQueued ? [queuedLook()] : []} />}
      {mayChange && <ChangeDay {...props} plan={plan} />}
      <DayHistory userId={person.id} date={date} />
    </Sheet>
  );
}
