import { i18n } from '@lingui/core';
import { needsOutcome } from '@workforce/core/tasks';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-sheet';
import { ActionButton, useAction } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Caption, Text } from '@/components/ui/text';
import { newId } from '@/device/ids';
import { useEnqueue } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import { isolate, joinFacts } from '@/utils/format';
import { type Entry, isTask, stepLabel, stepsOpenTo } from '../entries';
import { type Step, stepWrite } from '../writes';
import { EntryRow, type EntryRowProps } from './entry-row';

function useTakeStep(entry: Entry): (status: Step, outcome?: string) => Promise<void> {
  const enqueue = useEnqueue();
  return (status, outcome) =>
    enqueue(stepWrite, {
      payload: { id: newId(), status, outcome },
      local: { kind: isTask(entry) ? 'tasks' : 'meetings', targetId: entry.id, title: entry.title },
    });
}

function FinishSheet({
  entry,
  step,
  onClose,
}: {
  entry: Entry;
  step: Step;
  onClose: () => void;
}): ReactElement {
  const form = useForm({ defaultValues: { outcome: '' } });
  const takeStep = useTakeStep(entry);
  return (
    <FormSheet
      form={form}
      title={isolate(entry.title)}
      submitLabel={stepLabel(entry, step)}
      onSubmit={({ outcome }) => takeStep(step, outcome.trim())}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="outcome"
        label={needsOutcome(step) ? i18n._('Outcome') : i18n._('Note (optional)')}
        hint={i18n._('This cannot be undone.')}
        required={needsOutcome(step)}
        input={{ multiline: true }}
      />
    </FormSheet>
  );
}

function factsOf(entry: Entry): [label: string, value: string][] {
  const outcome: [string, string] = [i18n._('Outcome'), isolate(entry.outcome ?? '')];
  if (isTask(entry)) {
    return [
      [i18n._('Description'), isolate(entry.description)],
      [i18n._('Assigned by'), isolate(entry.creatorName)],
      outcome,
    ];
  }
  return [
    [i18n._('Organiser'), isolate(entry.organizerName)],
    [i18n._('Attendees'), joinFacts(...entry.attendees.map(({ name }) => isolate(name)))],
    outcome,
  ];
}

export function EntrySheet({ onClose, ...row }: EntryRowProps & { onClose: () => void }): ReactElement {
  const { entry } = row;
  const { user } = useConfig();
  const takeStep = useTakeStep(entry);
  const start = useAction(() => takeStep('in_progress'));
  const [finishing, setFinishing] = useState<Step | null>(null);
  return (
    <Sheet title={isTask(entry) ? i18n._('Task') : i18n._('Meeting')} onClose={onClose}>
      <EntryRow {...row} />
      {factsOf(entry)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Stack key={label} gap="none">
            <Caption>{label}</Caption>
            <Text>{value}</Text>
          </Stack>
        ))}
      {stepsOpenTo(entry, user.id).map((step) =>
        step === 'in_progress' ? (
          <ActionButton key={step} action={start} variant="secondary" label={stepLabel(entry, step)} />
        ) : (
          <Button
            key={step}
            variant={step === 'cancelled' ? 'danger' : 'primary'}
            label={stepLabel(entry, step)}
            onPress={() => setFinishing(step)}
          />
        ),
      )}
      {finishing && <FinishSheet entry={entry} step={finishing} onClose={() => setFinishing(null)} />}
    </Sheet>
  );
}
