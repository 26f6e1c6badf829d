import { i18n } from '@lingui/core';
import type { Selfie } from '@workforce/core/selfies';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-sheet';
import { ReasonField } from '@/components/form/reason-field';
import { Text } from '@/components/ui/text';
import { colours } from '@/constants/theme';
import { isolate } from '@/utils/format';
import { useJudge } from '../use-selfies';

export function DisputeSheet({ selfie, onClose }: { selfie: Selfie; onClose: () => void }): ReactElement {
  const judge = useJudge();
  const form = useForm({ defaultValues: { reason: '' } });
  const usualReasons = [
    i18n._('Not this person'),
    i18n._('Face cannot be seen'),
    i18n._('Not taken just then'),
  ];
  return (
    <FormSheet
      form={form}
      title={i18n._('Dispute selfie')}
      submitLabel={i18n._('Dispute')}
      submitIcon="flag-outline"
      onSubmit={({ reason }) => judge([selfie], { verdict: 'disputed', reason: reason.trim() })}
      onClose={onClose}
    >
      <Text colour={colours.body}>
        {i18n._('{name} will see your reason. The punch is marked, and its hours stay as they are.', {
          name: isolate(selfie.person.name),
        })}
      </Text>
      <ReasonField control={form.control} name="reason" required common={usualReasons} />
    </FormSheet>
  );
}
