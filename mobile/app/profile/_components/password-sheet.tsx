import { i18n } from '@lingui/core';
import { LIMITS } from '@workforce/core/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-sheet';
import { PASSWORD_INPUT, TextField } from '@/components/form/text-field';
import { useAccount } from '@/hooks/auth/use-account';
import { problemOf } from '@/offline/http';
import { formatNumber } from '@/utils/format';
import { problemText } from '@/utils/problem-text';

/** The one write that skips the outbox: a password must never be stored on the phone. */
export function PasswordSheet({
  onChanged,
  onClose,
}: {
  onChanged: () => void;
  onClose: () => void;
}): ReactElement {
  const { client } = useAccount();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const lengthRule = i18n._('Use at least {count} characters.', {
    count: formatNumber(LIMITS.minPasswordLength),
  });
  return (
    <FormSheet
      form={form}
      title={i18n._('Change password')}
      submitLabel={i18n._('Save')}
      onClose={onClose}
      onSubmit={async (passwords) => {
        const reply = await client.post('/auth/password', passwords);
        return reply.outcome === 'ok' ? onChanged() : problemText(problemOf(reply));
      }}
    >
      <TextField
        control={form.control}
        name="currentPassword"
        label={i18n._('Current password')}
        required
        input={{ ...PASSWORD_INPUT, autoComplete: 'current-password' }}
      />
      <TextField
        control={form.control}
        name="newPassword"
        label={i18n._('New password')}
        hint={lengthRule}
        check={(value) => (value.length < LIMITS.minPasswordLength ? lengthRule : undefined)}
        input={{ ...PASSWORD_INPUT, autoComplete: 'new-password' }}
      />
    </FormSheet>
  );
}
