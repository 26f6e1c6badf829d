import { i18n } from '@lingui/core';
import { LANGUAGES, type Role } from '@workforce/core/organisation';
import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useAction } from '@/components/form/submit';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/choices';
import { Card, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ConfirmSheet } from '@/components/ui/sheet';
import { Caption, Heading, Text } from '@/components/ui/text';
import { colours, radii } from '@/constants/theme';
import { unlockProblem } from '@/hooks/auth/unlock-gate';
import { useConfig, useController } from '@/hooks/auth/use-account';
import { useLeavingWarning } from '@/hooks/use-leaving-warning';
import { LANGUAGE_NAMES } from '@/locales/language';
import { usePhoneState } from '@/store';
import { isolate, joinFacts } from '@/utils/format';
import { PasswordSheet } from './_components/password-sheet';

const AVATAR = 84;

const ROLE_NAMES: Record<Role, () => string> = {
  employee: () => i18n._('Employee'),
  supervisor: () => i18n._('Supervisor'),
  manager: () => i18n._('Manager'),
};

function Identity(): ReactElement {
  const { user, org } = useConfig();
  return (
    <Stack gap="none" style={styles.identity}>
      <View aria-hidden style={styles.avatar}>
        <Text size="hero" weight="bold" colour={colours.onDark} allowFontScaling={false}>
          {[...user.name][0]?.toUpperCase()}
        </Text>
      </View>
      <Text size="title" weight="bold" centred>
        {user.name}
      </Text>
      <Text colour={colours.muted} centred>
        {joinFacts(
          ROLE_NAMES[user.role](),
          user.isFieldEngineer && i18n._('Field engineer'),
          isolate(org.name),
        )}
      </Text>
    </Stack>
  );
}

export function ProfileScreen(): ReactElement {
  const controller = useController();
  const { language, server, lockOnOpening } = usePhoneState(({ signIn }) => signIn);
  const [open, setOpen] = useState<'password' | 'passwordChanged' | 'server' | 'signOut' | null>(null);
  const close = (): void => setOpen(null);
  const warning = useLeavingWarning();
  const lockLabel = i18n._('Lock the app');
  const toggleLock = useAction(
    async () => (await unlockProblem(lockLabel)) ?? controller.save({ lockOnOpening: !lockOnOpening }),
  );

  return (
    <Screen title={i18n._('Profile')} top={<View style={styles.banner} />}>
      <Identity />
      <Card gap="sm">
        <Heading>{i18n._('Language')}</Heading>
        <Segmented
          onLight
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={(chosen) =>
            chosen !== language && void controller.switchLanguage(chosen, { reopenOnProfile: true })
          }
        />
      </Card>
      <Card>
        <Row
          icon="finger-print"
          title={lockLabel}
          detail={i18n._('Ask for your fingerprint, face or passcode on opening')}
          trailing={
            <Switch
              aria-label={lockLabel}
              value={lockOnOpening}
              onValueChange={toggleLock.run}
              trackColor={{ true: colours.action, false: colours.muted }}
            />
          }
        />
        {toggleLock.problem && <Notice tone="bad" title={toggleLock.problem} />}
        <Row icon="key-outline" title={i18n._('Change password')} onPress={() => setOpen('password')} />
        {open === 'passwordChanged' && (
          <Notice tone="good" title={i18n._('Password changed. Your other phones are signed out.')} />
        )}
        <Row
          icon="server-outline"
          title={i18n._('Server address')}
          detail={isolate(server ?? '')}
          onPress={() => setOpen('server')}
        />
      </Card>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={i18n._('Sign out')}
        onPress={() => setOpen('signOut')}
      />
      <Caption centred>{i18n._('Version {version}', { version: Constants.expoConfig?.version })}</Caption>

      {open === 'password' && (
        <PasswordSheet
          onChanged={() => setOpen('passwordChanged')}
          onClose={() => setOpen((shown) => (shown === 'password' ? null : shown))}
        />
      )}
      {open === 'server' && (
        <ConfirmSheet
          title={i18n._('Changing the server signs you out')}
          detail={warning}
          confirmLabel={i18n._('Change server')}
          onConfirm={() => void controller.forgetServer()}
          onClose={close}
        />
      )}
      {open === 'signOut' && (
        <ConfirmSheet
          title={i18n._('Sign out?')}
          detail={warning}
          confirmLabel={i18n._('Sign out')}
          onConfirm={() => void controller.signOut()}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { height: AVATAR / 4 },
  identity: { alignItems: 'center', marginTop: -AVATAR * 0.7 },
  avatar: {
    width: AVATAR,
    height: AVATAR,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colours.page,
    backgroundColor: colours.hero,
  },
});
