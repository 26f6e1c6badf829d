import { i18n } from '@lingui/core';
import { type IsoDate, rangeHolds } from '@workforce/core/dates';
import {
  balanceOf,
  type LeaveAsked,
  leaveCost,
  type LeaveCost,
  leaveDatesProblem,
  leaveProblem,
  remainingDays,
  yearOf,
} from '@workforce/core/leave';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { formatDays } from '@/app/approvals/wording';
import { requestWrite } from '@/app/approvals/writes';
import { CheckField, SelectField } from '@/components/form/choice-fields';
import { DateRangeFields } from '@/components/form/date-range-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Fact } from '@/components/ui/figures';
import { Card } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import { newId } from '@/device/ids';
import { useTimeline } from '@/hooks/api/attendance';
import { useEnqueue } from '@/hooks/api/writes';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { formatNumber, localName } from '@/utils/format';
import { leaveRefusals } from '../refusals';
import { useLedger } from '../use-ledger';

type Values = LeaveAsked & { reason: string };

/** Further off is a slip of the finger. */
const YEARS_IN_REACH = 5;

const askedIn = ({ leaveTypeId, start, end, halfDay }: Values): LeaveAsked => ({
  leaveTypeId,
  start,
  end: halfDay ? start : end,
  halfDay,
});

const isInReach = (date: IsoDate, today: IsoDate): boolean =>
  Math.abs(yearOf(date) - yearOf(today)) <= YEARS_IN_REACH;

function checkEnd(values: Values): string | undefined {
  const problem = values.start ? leaveDatesProblem(askedIn(values)) : null;
  if (!problem) return undefined;
  return problem === 'end_before_start'
    ? i18n._('The end is before the start.')
    : i18n._('Ask for at most a year at a time.');
}

/** Null until the dates make sense. An estimate where the schedule for them cannot be fetched. */
function useCost(asked: LeaveAsked): (LeaveCost & { isEstimate: boolean }) | null {
  const { org } = useConfig();
  const today = useToday();
  const isComplete = isInReach(asked.start, today) && !leaveDatesProblem(asked);
  const range = isComplete ? { from: asked.start, to: asked.end } : { from: today, to: today };
  const { timeline, read } = useTimeline(range);
  if (!isComplete) return null;
  const plans = timeline.plans.filter(({ date }) => rangeHolds(range, date));
  const isEstimate = read.state === 'offline' || read.state === 'failed';
  return { ...leaveCost(plans, asked.halfDay, org), isEstimate };
}

export function LeaveSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { ledger } = useLedger();
  const today = useToday();
  const enqueue = useEnqueue();
  const form = useForm<Values>({
    defaultValues: { leaveTypeId: ledger.types[0]?.id ?? '', start: '', end: '', halfDay: false, reason: '' },
  });
  const { control } = form;
  const asked = useWatch({ control, compute: askedIn });
  const type = ledger.types.find(({ id }) => id === asked.leaveTypeId);
  const cost = useCost(asked);

  async function submit({ reason }: Values): Promise<string | void> {
    if (!type || !cost) return i18n._('Choose a leave type and its dates.');
    const { isEstimate, ...charged } = cost;
    const problem = leaveProblem(ledger, type, { ...asked, ...charged });
    // The server knows the off days that an estimate misses.
    if (problem && (!isEstimate || problem.code === 'overlap')) return leaveRefusals[problem.code]();
    const { name_en, name_ar } = type;
    await enqueue(requestWrite, {
      payload: { id: newId(), ...asked, reason },
      local: { kind: 'leave', ...asked, ...charged, name_en, name_ar, reason },
    });
  }

  return (
    <FormSheet
      form={form}
      title={i18n._('Request leave')}
      submitLabel={i18n._('Send request')}
      onSubmit={submit}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="leaveTypeId"
        label={i18n._('Leave type')}
        options={ledger.types.map((option) => ({ value: option.id, label: localName(option) }))}
        required
      />
      <DateRangeFields
        control={control}
        first={{
          name: 'start',
          label: i18n._('Start date'),
          check: (start) => (isInReach(start, today) ? undefined : i18n._('Check the year.')),
        }}
        last={{ name: 'end', label: i18n._('End date'), check: (_, values) => checkEnd(values) }}
        oneDay={asked.halfDay}
      />
      <CheckField control={control} name="halfDay" label={i18n._('Half a day')} />
      {type && cost && (
        <Card gap="xs">
          <Fact strong label={i18n._('This request uses')} value={formatDays(cost.days)} />
          {Object.keys(cost.daysByYear).map((year) => (
            <Fact
              key={year}
              label={i18n._('Available in {year}', { year: formatNumber(Number(year)) })}
              value={formatDays(remainingDays(balanceOf(ledger, type, Number(year))))}
            />
          ))}
          {cost.isEstimate && (
            <Caption>{i18n._('An estimate: your schedule for these dates is not on this phone.')}</Caption>
          )}
        </Card>
      )}
      <TextField control={control} name="reason" label={i18n._('Reason')} input={{ multiline: true }} />
    </FormSheet>
  );
}
