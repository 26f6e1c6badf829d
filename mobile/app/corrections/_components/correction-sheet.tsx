import { i18n } from '@lingui/core';
import type { AttendanceDay, Timeline } from '@workforce/core/attendance';
import { planCorrection, proposalProblem } from '@workforce/core/correction';
import type { PunchKind } from '@workforce/core/punch';
import type { ReactElement } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { requestWrite } from '@/app/approvals/writes';
import { CheckField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { MomentField } from '@/components/form/moment-field';
import { TextField } from '@/components/form/text-field';
import { Stack } from '@/components/ui/layout';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { colours } from '@/constants/theme';
import { newId } from '@/device/ids';
import { useEnqueue } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDate } from '@/utils/format';
import {
  doesNotFitText,
  PROPOSAL_PROBLEMS,
  proposalOf,
  type ProposalValues,
  type RefusedPunch,
  startingValues,
} from '../proposal-form';

function EndFields({ control, kind }: { control: Control<ProposalValues>; kind: PunchKind }): ReactElement {
  const proposed = useWatch({ control, name: `${kind}.proposed` });
  const labels = {
    in: {
      choice: i18n._('Correct the clock-in'),
      date: i18n._('Clock-in date'),
      time: i18n._('Clock-in time'),
    },
    out: {
      choice: i18n._('Correct the clock-out'),
      date: i18n._('Clock-out date'),
      time: i18n._('Clock-out time'),
    },
  }[kind];
  return (
    <Stack gap="xs">
      <CheckField control={control} name={`${kind}.proposed`} label={labels.choice} />
      {proposed && (
        <SideBySide>
          {(['date', 'time'] as const).map((mode) => (
            <MomentField
              key={mode}
              control={control}
              name={`${kind}.${mode}`}
              mode={mode}
              label={labels[mode]}
              required
            />
          ))}
        </SideBySide>
      )}
    </Stack>
  );
}

interface Props {
  day: AttendanceDay;
  /** Null where the day was never fetched, so that only the server can judge the times. */
  timeline: Timeline | null;
  refused?: RefusedPunch;
  onClose: () => void;
}

export function CorrectionSheet({ day, timeline, refused, onClose }: Props): ReactElement {
  const { org } = useConfig();
  const enqueue = useEnqueue();
  const form = useForm({ defaultValues: startingValues(day, org.timezone, refused) });

  async function submit(values: ProposalValues): Promise<string | void> {
    const proposal = proposalOf(values, day.date, org.timezone);
    const problem = proposalProblem(proposal, Date.now());
    if (problem) return PROPOSAL_PROBLEMS[problem]();
    if (timeline && !planCorrection(proposal, timeline, org)) return doesNotFitText();
    const asked = { ...proposal, reason: values.reason };
    await enqueue(requestWrite, {
      payload: { id: newId(), ...asked },
      local: { kind: 'correction', ...asked, recordedIn: day.firstIn, recordedOut: day.lastOut },
    });
  }

  return (
    <FormSheet
      form={form}
      title={i18n._('Request correction')}
      submitLabel={i18n._('Send request')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text colour={colours.body}>
        {i18n._('{date} changes once this is approved. The punches it replaces stay on record.', {
          date: formatDate(day.date, 'full'),
        })}
      </Text>
      <EndFields control={form.control} kind="in" />
      <EndFields control={form.control} kind="out" />
      <TextField
        control={form.control}
        name="reason"
        label={i18n._('Reason')}
        required
        input={{ multiline: true }}
      />
    </FormSheet>
  );
}
