import { i18n } from '@lingui/core';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServerSetupScreen } from '@/app/entry/server-setup';
import { SignInScreen } from '@/app/entry/sign-in';
import { AccountProvider } from '@/components/providers/account-provider';
import { loadFonts } from '@/constants/fonts';
import { colours } from '@/constants/theme';
import { directionProps } from '@/device/direction';
import { transport } from '@/device/network';
import { openStorage } from '@/device/storage';
import { vault } from '@/device/vault';
import { AppController, phoneLanguage } from '@/hooks/auth/app-controller';
import { ControllerContext, useController } from '@/hooks/auth/use-account';
import { FeaturesContext } from '@/hooks/use-features';
import { activateLanguage } from '@/locales/language';
import { NewerDatabaseError } from '@/offline/local-database';
import { usePhoneState } from '@/store';
import { AppLock } from './_components/app-lock';
import { CrashBoundary, CrashedApp } from './_components/crash-boundary';
import { StartFailure } from './_components/start-failure';
import { Tabs } from './_components/tabs';
import { features } from './features';

type Start = { controller: AppController } | { failure: 'newer_data' | 'storage' };

async function start(): Promise<Start> {
  try {
    const controller = new AppController({ database: await openStorage(), vault, transport });
    await controller.restore();
    return { controller };
  } catch (error) {
    if (!i18n.locale) activateLanguage(phoneLanguage());
    await loadFonts(phoneLanguage());
    return { failure: error instanceof NewerDatabaseError ? 'newer_data' : 'storage' };
  }
}

function CurrentStage(): ReactElement {
  const { account } = useController();
  const { server, status } = usePhoneState(({ signIn }) => signIn);
  if (!server) return <ServerSetupScreen />;
  if (status !== 'signed_in' || !account) return <SignInScreen server={server} />;
  return (
    <AccountProvider key={account.key} account={account}>
      <AppLock>
        <Tabs />
      </AppLock>
    </AccountProvider>
  );
}

function InLanguage(): ReactElement {
  const language = usePhoneState(({ signIn }) => signIn.language);
  // Texts are translated as they render, so a new language renders everything anew.
  return (
    <KeyboardAvoidingView key={language} behavior="padding" style={styles.app} {...directionProps(language)}>
      <CrashBoundary fallback={CrashedApp}>
        <CurrentStage />
      </CrashBoundary>
    </KeyboardAvoidingView>
  );
}

export function App(): ReactElement {
  const [started, setStarted] = useState<Start | null>(null);
  useEffect(() => {
    const starting = start();
    void starting.then(setStarted);
    // Android can end the activity and mount the app again in the same runtime. Two drainers must not share a queue.
    return () => void starting.then((ended) => 'controller' in ended && ended.controller.account?.close());
  }, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.app}>
      <StatusBar style="light" />
      {started && 'failure' in started && <StartFailure cause={started.failure} />}
      {started && 'controller' in started && (
        <Provider store={started.controller.store}>
          <ControllerContext value={started.controller}>
            <FeaturesContext value={features}>
              <InLanguage />
            </FeaturesContext>
          </ControllerContext>
        </Provider>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colours.navy } });
