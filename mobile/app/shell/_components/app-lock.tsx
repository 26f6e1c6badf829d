import { i18n } from '@lingui/core';
import { MINUTE_MS } from '@workforce/core/dates';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { EntryCard } from '@/app/entry/_components/entry-card';
import { ActionButton, useAction } from '@/components/form/submit';
import { Button } from '@/components/ui/button';
import { Caption } from '@/components/ui/text';
import { unlockProblem } from '@/hooks/auth/unlock-gate';
import { useController } from '@/hooks/auth/use-account';
import { useLeavingWarning } from '@/hooks/use-leaving-warning';
import { usePhoneState, usePhoneStore } from '@/store';
import { signInChanged } from '@/store/slices/sign-in';

/** Long enough for a trip to the camera or to Settings. */
const RELOCK_AFTER_MS = 2 * MINUTE_MS;

function LockScreen(): ReactElement {
  const controller = useController();
  const warning = useLeavingWarning();
  const unlock = useAction(async () => {
    const problem = await unlockProblem(i18n._('Unlock Workforce Attendance'));
    if (!problem) controller.store.dispatch(signInChanged({ locked: false }));
    return problem;
  });
  const askAtOnce = useEffectEvent(unlock.run);
  useEffect(() => askAtOnce(), []);
  return (
    <EntryCard
      title={i18n._('Locked')}
      detail={i18n._('Use your fingerprint, face or passcode to continue.')}
    >
      <ActionButton action={unlock} icon="finger-print" label={i18n._('Unlock')} />
      <Button
        variant="secondary"
        label={i18n._('Sign in with a password')}
        onPress={() => void controller.signOut()}
      />
      <Caption centred>{warning}</Caption>
    </EntryCard>
  );
}

/** Hides the app until it is unlocked. The screens stay mounted, so nothing half typed is lost. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const store = usePhoneStore();
  const { locked, lockOnOpening } = usePhoneState(({ signIn }) => signIn);

  useEffect(() => {
    if (!lockOnOpening) return;
    let leftAt: number | null = null;
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt = Date.now();
      if (state !== 'active' || leftAt === null) return;
      if (Math.abs(Date.now() - leftAt) > RELOCK_AFTER_MS) store.dispatch(signInChanged({ locked: true }));
      leftAt = null;
    });
    return () => watching.remove();
  }, [lockOnOpening, store]);

  return (
    <>
      <View style={locked ? styles.hidden : styles.shown}>{children}</View>
      {locked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
