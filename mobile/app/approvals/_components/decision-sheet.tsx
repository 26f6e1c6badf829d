import { i18n } from '@lingui/core';
import { type Decision, lacksComment, type PendingStep } from '@workforce/core/requests';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-sheet';
import { ActionButton, useSubmit } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { newId } from '@/device/ids';
import { useEnqueue } from '@/hooks/api/writes';
import { unlockProblem } from '@/hooks/auth/unlock-gate';
import { decisionWrite } from '../writes';
import { RequestDetail } from './request-detail';

export function DecisionSheet({ step, onClose }: { step: PendingStep; onClose: () => void }): ReactElement {
  const enqueue = useEnqueue();
  const form = useForm({ defaultValues: { comment: '' } });

  async function decide(decision: Decision, comment: string): Promise<string | null> {
    const problem = await unlockProblem(
      decision === 'approved' ? i18n._('Unlock to approve') : i18n._('Unlock to reject'),
    );
    if (problem) return problem;
    await enqueue(decisionWrite, { payload: { id: newId(), decision, comment }, local: step });
    return null;
  }

  const reject = useSubmit(form, async ({ comment }) => {
    if (lacksComment({ decision: 'rejected', comment })) {
      return form.setError('comment', { message: i18n._('Say why you reject this request.') });
    }
    return (await decide('rejected', comment)) ?? onClose();
  });

  return (
    <FormSheet
      form={form}
      title={i18n._('Review request')}
      submitLabel={i18n._('Approve')}
      submitIcon="finger-print"
      onSubmit={({ comment }) => decide('approved', comment)}
      onClose={onClose}
    >
      <RequestDetail request={step.request} />
      <TextField
        control={form.control}
        name="comment"
        label={i18n._('Comment')}
        hint={i18n._('Needed only to reject.')}
        input={{ multiline: true }}
      />
      <ActionButton action={reject} variant="danger" icon="finger-print" label={i18n._('Reject')} />
    </FormSheet>
  );
}
