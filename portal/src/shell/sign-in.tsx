import { i18n } from '@lingui/core';
import { Paper, Stack, Text, Title } from '@mantine/core';
import { colours, radii } from '@workforce/core/tokens';
import type { ReactNode } from 'react';
import { signIn } from '../api/client';
import { Form } from '../form/form';
import { text } from '../form/inputs';
import { LanguageButton } from './header-buttons';
import mark from './mark.svg';

export function SignIn(): ReactNode {
  return (
    <Stack component="main" className="on-navy" mih="100dvh" align="center" justify="center" p="md">
      <img src={mark} alt="" width={72} height={72} />
      <Title ta="center">{i18n._('Workforce Attendance')}</Title>
      <Text c={colours.mutedOnDark}>{i18n._('Admin portal')}</Text>
      <Paper radius={radii.signIn} p="xl" w="100%" maw={420} c={colours.text}>
        <Form
          initial={{ username: '', password: '' }}
          fields={[
            {
              name: 'username',
              label: i18n._('Username or e-mail'),
              input: text({ autoComplete: 'username', maxLength: undefined }),
            },
            {
              name: 'password',
              label: i18n._('Password'),
              input: text({ type: 'password', autoComplete: 'current-password', maxLength: undefined }),
            },
          ]}
          action={i18n._('Sign in')}
          submit={signIn}
        />
      </Paper>
      <LanguageButton />
    </Stack>
  );
}
