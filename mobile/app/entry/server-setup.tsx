import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton, useSubmit } from '@/components/form/submit';
import { TextField, VERBATIM } from '@/components/form/text-field';
import { suggestedServer } from '@/device/network';
import { useController } from '@/hooks/auth/use-account';
import type { Failure } from '@/offline/http';
import { usePhoneState } from '@/store';
import { problemText } from '@/utils/problem-text';
import { tidyAddress } from '@/utils/server-address';
import { EntryCard } from './_components/entry-card';
import { LanguageButton } from './_components/language-button';

function probeText(failure: Failure): string {
  if (failure === 'unreachable')
    return i18n._('Nothing answered at this address. Check it, and your connection.');
  if (failure === 'not_our_server') return i18n._('This address is not a Workforce Attendance server.');
  return problemText(failure);
}

export function ServerSetupScreen(): ReactElement {
  const controller = useController();
  const lastServer = usePhoneState(({ signIn }) => signIn.last?.server);
  const form = useForm({ defaultValues: { address: lastServer ?? suggestedServer } });
  const submit = useSubmit(form, async ({ address }) => {
    const tidied = tidyAddress(address);
    if ('problem' in tidied) {
      return tidied.problem === 'not_https'
        ? i18n._('Address must use https')
        : i18n._('This is not a web address.');
    }
    const failure = await controller.chooseServer(tidied.address);
    return failure && probeText(failure);
  });

  return (
    <EntryCard
      title={i18n._('Connect to your organisation')}
      detail={i18n._('Your administrator gives you this address.')}
      corner={<LanguageButton />}
    >
      <TextField
        control={form.control}
        name="address"
        label={i18n._('Server address')}
        required
        input={{
          ...VERBATIM,
          inputMode: 'url',
          maxLength: 300,
          placeholder: 'attendance.example.com',
          onSubmitEditing: submit.run,
        }}
      />
      <ActionButton action={submit} label={i18n._('Continue')} />
    </EntryCard>
  );
}
