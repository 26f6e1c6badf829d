import { i18n } from '@lingui/core';
import { toInstant } from '@workforce/core/dates';
import { canEdit, canVoid, daysAround } from '@workforce/core/manual-punch';
import type { Person } from '@workforce/core/organisation';
import type { Punch } from '@workforce/core/punch';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-sheet';
import { ReasonField } from '@/components/form/reason-field';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { newId } from '@/device/ids';
import { useTimeline } from '@/hooks/api/attendance';
import { useEnqueue } from '@/hooks/api/writes';
import { unlockProblem } from '@/hooks/auth/unlock-gate';
import { useConfig } from '@/hooks/auth/use-account';
import type { Slots } from '@/hooks/use-features';
import { punchDate } from '../entry-text';
import { basedOn, voidPunchWrite } from '../punch-writes';
import { useReport } from '../use-records';
import { DayPreview } from './day-preview';
import { ManualPunchSheet } from './manual-punch-sheet';

function VoidSheet({
  person,
  punch,
  onClose,
}: {
  person: Person;
  punch: Punch;
  onClose: () => void;
}): ReactElement {
  const enqueue = useEnqueue();
  const range = daysAround(punchDate(punch, useConfig().org.timezone));
  const known = useTimeline(range, person.id);
  const form = useForm({ defaultValues: { reason: '' } });

  async function save({ reason }: { reason: string }): Promise<string | void> {
    const problem = await unlockProblem(i18n._('Unlock to void the punch'));
    if (problem) return problem;
    await enqueue(voidPunchWrite, {
      payload: { id: newId(), reason: reason.trim(), phoneAt: toInstant(Date.now()), ...basedOn(punch) },
      local: { personName: person.name, before: punch },
    });
  }

  return (
    <FormSheet
      form={form}
      title={i18n._('Void punch')}
      submitLabel={i18n._('Unlock and void')}
      submitIcon="finger-print"
      onSubmit={save}
      onClose={onClose}
    >
      <Row
        icon="person-outline"
        title={person.name}
        detail={i18n._('The punch stops counting and stays in view. This cannot be undone.')}
      />
      <DayPreview known={known} range={range} punch={{ ...punch, voided: true }} />
      <ReasonField
        control={form.control}
        name="reason"
        common={[i18n._('Wrong person'), i18n._('Entered twice')]}
      />
    </FormSheet>
  );
}

export function PunchActions({ punch, userId }: Slots['punch']): ReactElement | null {
  const person = useReport(userId);
  // The form keeps the punch as it was on opening. A fresher copy would hide someone else's edit from the server.
  const [open, setOpen] = useState<{ form: 'edit' | 'void'; punch: Punch } | null>(null);
  if (!person) return null;
  const close = (): void => setOpen(null);
  // A crew punch gets its id from the server, so it cannot be named while it is queued.
  const isNamed = punch.source === 'manual' || punch.receivedAt !== null;
  return (
    <>
      {isNamed && canVoid(punch) && (
        <Inline wrap>
          {canEdit(punch) && (
            <Button
              compact
              variant="secondary"
              label={i18n._('Edit')}
              onPress={() => setOpen({ form: 'edit', punch })}
            />
          )}
          <Button
            compact
            variant="danger"
            label={i18n._('Void')}
            onPress={() => setOpen({ form: 'void', punch })}
          />
        </Inline>
      )}
      {open?.form === 'edit' && <ManualPunchSheet start={{ person, editing: open.punch }} onClose={close} />}
      {open?.form === 'void' && <VoidSheet person={person} punch={open.punch} onClose={close} />}
    </>
  );
}
