import { i18n } from '@lingui/core';
import { LIMITS } from '@workforce/core/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton, useSubmit } from '@/components/form/submit';
import { PASSWORD_INPUT, TextField, VERBATIM } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useController } from '@/hooks/auth/use-account';
import { usePhoneState } from '@/store';
import { isolate } from '@/utils/format';
import { problemText } from '@/utils/problem-text';
import { EntryCard } from './_components/entry-card';
import { LanguageButton } from './_components/language-button';
import { WaitingPunches } from './_components/waiting-punches';

export function SignInScreen({ server }: { server: string }): ReactElement {
  const controller = useController();
  const { last, status } = usePhoneState(({ signIn }) => signIn);
  const wasForcedOut = status === 'forced_out';
  const form = useForm({
    defaultValues: { username: wasForcedOut && last ? last.config.user.username : '', password: '' },
  });
  const submit = useSubmit(form, async (credentials) => {
    const problem = await controller.signIn(server, credentials);
    return problem && problemText(problem);
  });

  return (
    <EntryCard
      title={i18n._('Sign in')}
      detail={isolate(server.replace('https://', ''))}
      corner={<LanguageButton />}
    >
      {wasForcedOut && (
        <Notice
          tone="warning"
          title={i18n._('The server signed you out. Sign in again, or ask your administrator.')}
        />
      )}
      {last && <WaitingPunches {...last} />}
      <TextField
        control={form.control}
        name="username"
        label={i18n._('Username or e-mail')}
        required
        input={{ ...VERBATIM, inputMode: 'email', autoComplete: 'username', maxLength: LIMITS.emailLength }}
      />
      <TextField
        control={form.control}
        name="password"
        label={i18n._('Password')}
        required
        input={{
          ...PASSWORD_INPUT,
          autoComplete: 'current-password',
          returnKeyType: 'go',
          onSubmitEditing: submit.run,
        }}
      />
      <ActionButton action={submit} label={i18n._('Sign in')} />
      <Button
        variant="light"
        compact
        label={i18n._('Change server')}
        onPress={() => void controller.forgetServer()}
      />
    </EntryCard>
  );
}
